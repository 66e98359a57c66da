import { hasProblems } from '../forms/calculator';
import type { Problems } from '../forms/problem';
import type { StrategyInputs } from './inputs';
import { netCredit, widestWing } from './legs';
import { premiumProblem } from './premium';
import type { Strategy } from './strategy';

function checkStrikes(strategy: Strategy, { legs }: StrategyInputs): Problems {
  const problems: Problems = {};
  const typed = strategy.legs.flatMap(({ role, sketch: [sketched] }, index) => {
    const strike = legs[index]?.strike ?? null;
    return strike === null ? [] : [{ role, sketched, index, strike }];
  });
  typed.slice(1).forEach(({ sketched, index, strike }, at) => {
    const lower = typed[at]!;
    const mayShare = sketched === lower.sketched;
    if (strike > lower.strike || (mayShare && strike === lower.strike)) return;
    const code = mayShare ? 'strikeBelow' : 'strikeOrder';
    problems[`legs.${index}.strike`] = { code, below: lower.role, strike: lower.strike };
  });
  return problems;
}

function checkPremiums({ capital }: Strategy, inputs: StrategyInputs): Problems {
  const { legs, underlyingPrice: price, costBasis: basis } = inputs;
  const problems: Problems = {};
  legs.forEach(({ type, strike, premium }, index) => {
    // Shares that cost less than the premium would leave no capital to measure a return on.
    const known = capital === 'shares' && price !== null ? { price } : { strike, price, basis };
    const problem = premiumProblem(type, premium, known);
    if (problem) problems[`legs.${index}.premium`] = problem;
  });
  return problems;
}

function checkCredit({ legs }: StrategyInputs): Problems {
  const shortPremium = (type?: string) =>
    `legs.${legs.findIndex((leg) => leg.side === 'sell' && leg.type === (type ?? leg.type))}.premium`;
  const longs = legs.filter((leg) => leg.side === 'buy');
  // A wing may be at zero, as when a condor's whole credit is typed on one leg.
  const swapped = longs.filter(({ type }) => netCredit(legs.filter((leg) => leg.type === type))?.lt(0));
  if (swapped.length > 0)
    return Object.fromEntries(swapped.map(({ type }) => [shortPremium(type), { code: 'noCredit' }]));

  const [credit, width] = [netCredit(legs), widestWing(legs)];
  if (credit === null || longs.length === 0) return {};
  if (credit.lte(0)) return { [shortPremium()]: { code: 'noCredit' } };
  return width?.lte(credit) ? { [shortPremium()]: { code: 'creditAboveWidth', credit, width } } : {};
}

export function checkStrategy(strategy: Strategy, inputs: StrategyInputs): Problems {
  const problems = { ...checkStrikes(strategy, inputs), ...checkPremiums(strategy, inputs) };
  return hasProblems(problems) ? problems : checkCredit(inputs);
}
