import type { Format } from '@/logic/numbers/format';
import type { RollResult } from '@/logic/roll/calculator';

import { profitTone, type Line } from '../report';
import { partTone } from '../tones';
import { rollNeeds } from './needs';
import type { RollAnswer } from './verdict';

function obligationChange(result: RollResult | undefined, verb: string, format: Format) {
  const change = result?.obligationChange;
  if (!change) return undefined;
  if (change.isZero()) return 'Unchanged';
  return `${format.money(change.abs())} ${change.gt(0) ? 'more' : 'less'} to ${verb} than today’s ${format.money(result.origObligation)}`;
}

function breakevenChange(result: RollResult | undefined, format: Format) {
  if (!result?.newBreakeven) return undefined;
  const from = `From ${format.money(result.origBreakeven)}, before fees`;
  return result.totalIfExpires?.lt(0)
    ? `${from}. The options alone lose at any price: this is the shares’, if assigned`
    : from;
}

/** What the roll does to the position as a whole. */
export function rollPosition(answer: RollAnswer | null, format: Format): Line[] {
  const { money, change } = format;
  const result = answer?.result;
  const needs = answer && rollNeeds(answer.inputs);
  const isCall = answer?.inputs.type === 'call';
  const whole = result?.totalAtPrice ?? result?.totalIfExpires;
  return [
    {
      id: 'captured',
      label: 'Premium captured',
      value: format.percent(result?.captured, 1),
      waitsFor: needs?.closed,
    },
    {
      id: 'closedLegProfit',
      label: 'P&L on the closed option',
      value: change(result?.closedLegProfit),
      tone: partTone(result?.closedLegProfit, whole),
      waitsFor: needs?.closed,
    },
    {
      id: 'totalIfExpires',
      label: 'Total P&L if the new one expires worthless',
      value: change(result?.totalIfExpires),
      tone: partTone(result?.totalIfExpires, whole),
      waitsFor: needs?.total,
    },
    {
      id: 'totalAtPrice',
      label: 'Total P&L if the price stays here',
      value: change(result?.totalAtPrice),
      tone: profitTone(result?.totalAtPrice),
      waitsFor: needs?.totalAtPrice,
      working: isCall && result?.totalAtPrice ? 'On the options alone, without any shares' : undefined,
    },
    {
      id: 'newBreakeven',
      label: isCall ? 'Upside breakeven' : 'Breakeven',
      value: money(result?.newBreakeven),
      waitsFor: needs?.breakeven,
      working: breakevenChange(result, format),
    },
    {
      id: 'newObligation',
      label: isCall ? 'Proceeds if assigned' : 'Cost if assigned',
      value: money(result?.newObligation),
      waitsFor: needs?.obligation,
      working: obligationChange(result, isCall ? 'receive' : 'pay', format),
    },
  ];
}
