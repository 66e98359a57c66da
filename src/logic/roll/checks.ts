import type { Problem, Problems } from '../forms/problem';
import { decimal } from '../numbers/decimal';
import { premiumProblem } from '../strategies/premium';
import { daysLeftOf, strikesOf, type RollInputs } from './inputs';

const PREMIUMS = ['origPremium', 'buyback', 'newPremium'] as const;
/** A premium typed per contract is 100 times too large, and one whose decimal mark was read as thousands 1,000. */
const OUT_OF_LINE = 50;
/** Up to this share of its strike, a premium is believed whatever the others are. */
const USUAL_SHARE = 0.1;

function outOfLine(premium: number, others: (number | null)[], strike: number | null): Problem | null {
  if (others.includes(null) || (strike !== null && premium <= strike * USUAL_SHARE)) return null;
  const largest = decimal(Math.max(...(others as number[])));
  return largest.gt(0) && largest.times(OUT_OF_LINE).lte(premium)
    ? { code: 'premiumOutOfLine', times: OUT_OF_LINE, hasStrike: strike !== null }
    : null;
}

export function checkRoll(inputs: RollInputs): Problems {
  const problems: Problems = {};
  const { origStrike, newStrike } = strikesOf(inputs);
  for (const name of PREMIUMS) {
    const premium = inputs[name];
    if (premium === null) continue;
    const strike = name === 'newPremium' ? newStrike : origStrike;
    const others = PREMIUMS.filter((other) => other !== name).map((other) => inputs[other]);
    const problem =
      premiumProblem(inputs.type, premium, { strike, price: inputs.underlyingPrice }) ??
      outOfLine(premium, others, strike);
    if (problem) problems[name] = problem;
  }
  if ((daysLeftOf(inputs) ?? 0) < 0) problems.origDaysHeld = { code: 'heldTooLong' };
  return problems;
}
