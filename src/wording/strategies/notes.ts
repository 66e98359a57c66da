import type { Answer } from '@/logic/forms/calculator';
import type { Format } from '@/logic/numbers/format';
import type { StrategyResult } from '@/logic/strategies/calculator';
import type { StrategyInputs } from '@/logic/strategies/inputs';
import { marginMismatch } from '@/logic/strategies/margin';
import { isWheelTrade, type Strategy } from '@/logic/strategies/strategy';

import { counted } from '../counts';
import { present, type Remark } from '../report';

export type StrategyAnswer = Answer<StrategyInputs, StrategyResult>;

function inTheMoney(strategy: Strategy, { intrinsic, atPrice }: StrategyResult, format: Format) {
  if (!intrinsic?.gt(0) || !atPrice) return null;
  const unchanged = `If the price stays here, the result is ${format.money(atPrice)}.`;
  if (!isWheelTrade(strategy))
    return `In the money: the yield needs the price to move past the short strike. ${unchanged}`;
  const counts = 'In the money: the yield counts only time value.';
  return strategy.capital === 'shares' ? counts : `${counts} ${unchanged}`;
}

/** What the figures would not show by themselves. */
export function strategyFootnote(
  strategy: Strategy,
  { inputs, result }: StrategyAnswer,
  format: Format,
): Remark | undefined {
  const notes = present(
    inputs.fees && 'Breakeven is before fees.',
    inTheMoney(strategy, result, format),
    result.safeSide && `No ${result.safeSide} risk: the credit covers that wing.`,
  );
  return notes.length > 0 ? { id: 'note', text: notes.join(' '), tone: 'secondary' } : undefined;
}

export function strategyRemarks({ inputs, result }: StrategyAnswer, format: Format): Remark[] {
  const { legs, underlyingPrice: price, fees } = inputs;
  const mismatch = marginMismatch(inputs);
  const abovePrice =
    price !== null && legs.some(({ type, premium }) => type === 'call' && (premium ?? 0) >= price);
  return present<Remark>(
    result.losesEverywhere && {
      id: 'noProfit',
      tone: 'red',
      text: `${fees ? 'After fees this' : 'This'} trade loses money at every price.`,
    },
    abovePrice && {
      id: 'premiumCheck',
      tone: 'orange',
      text: 'The call’s premium is above the share price. Check that it is per share.',
    },
    mismatch && {
      id: 'marginCheck',
      tone: 'orange',
      text: `The yield uses a margin that was entered for ${counted(mismatch.was, 'contract', format)}.`,
    },
  );
}
