import { hasProblems } from '../forms/calculator';
import type { Problems } from '../forms/problem';
import type { StrategyInputs } from './inputs';
import { netCredit, widestWing } from './legs';
import type { LegRole, Strategy } from './strategy';

export function checkStrategy(strategy: Strategy, { legs, underlyingPrice }: StrategyInputs): Problems {
  const problems: Problems = {};
  let lower: { below: LegRole; strike: number } | null = null;

  for (const [index, { role }] of strategy.legs.entries()) {
    const { type, strike = null, premium = null } = legs[index] ?? {};
    if (strike !== null) {
      if (lower && strike <= lower.strike)
        problems[`legs.${index}.strike`] = { code: 'strikeOrder', ...lower };
      lower = { below: role, strike };
    }
    if (premium === null) continue;
    if (type === 'put' && strike !== null && premium >= strike) {
      problems[`legs.${index}.premium`] = { code: 'premiumAboveStrike' };
    }
    if (strategy.capital === 'shares' && underlyingPrice !== null && premium >= underlyingPrice) {
      problems[`legs.${index}.premium`] = { code: 'premiumAbovePrice' };
    }
  }

  const credit = netCredit(legs);
  if (hasProblems(problems) || credit === null || !legs.some((leg) => leg.side === 'buy')) return problems;
  const shortPremium = `legs.${legs.findIndex((leg) => leg.side === 'sell')}.premium`;
  const width = widestWing(legs);
  if (credit.lte(0)) return { [shortPremium]: { code: 'noCredit' } };
  return width?.lte(credit) ? { [shortPremium]: { code: 'creditAboveWidth', credit, width } } : {};
}
