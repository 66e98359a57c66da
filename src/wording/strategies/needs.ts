import type { StrategyInputs } from '@/logic/strategies/inputs';
import type { Strategy } from '@/logic/strategies/strategy';

import { firstBlank, type Need } from '../waiting';

/** The blank input that each figure waits for, if any. */
export function strategyNeeds({ capital }: Strategy, inputs: StrategyInputs) {
  const { legs } = inputs;
  const named = (name: string) => (legs.length > 1 ? `${name}s` : name);
  const strikes = legs.map(({ strike }): Need => [named('strike'), strike]);
  const shortStrikes = strikes.filter((_, at) => legs[at]!.side === 'sell');
  const premiums = legs.map(({ premium }): Need => [named('premium'), premium]);
  const price: Need = ['price', inputs.underlyingPrice];
  const count: Need = ['contracts', inputs.contracts];

  const covered = capital === 'shares';
  const breakeven = [...(covered ? [price] : shortStrikes), ...premiums];
  const profit = [...(covered ? [price, ...strikes] : []), ...premiums, count];
  const loss = [...(covered ? [price] : strikes), ...premiums, count];
  const tiedUp = {
    shares: [price, count],
    strike: [...strikes, count],
    margin: [['margin', inputs.margin] as const],
    maxLoss: loss,
  }[capital];

  return {
    profit: firstBlank(...profit),
    credit: firstBlank(...premiums),
    capital: firstBlank(...tiedUp),
    periodReturn: firstBlank(...tiedUp, ...profit),
    annualized: firstBlank(...tiedUp, ...profit, ['days', inputs.dte]),
    breakeven: firstBlank(...breakeven),
    maxLoss: firstBlank(...loss),
    againstBasis: firstBlank(...strikes, ...premiums, count),
    chart: firstBlank(...loss, ...strikes),
    wheel: firstBlank(...strikes, ...premiums),
    share: firstBlank(...strikes),
  };
}
