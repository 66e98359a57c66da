import { strikesOf, type RollInputs } from '@/logic/roll/inputs';

import { firstBlank, type Need } from '../waiting';

/** The blank input that each figure waits for, if any. */
export function rollNeeds(inputs: RollInputs) {
  const sold: Need = ['original premium', inputs.origPremium];
  const term: Need = ['original term', inputs.origDaysTotal];
  const buyback: Need = ['buyback', inputs.buyback];
  const premium: Need = ['new premium', inputs.newPremium];
  const days: Need = ['new days', inputs.newDte];
  const margin: Need = ['margin', inputs.margin];
  const count: Need = ['contracts', inputs.contracts];
  const strike: Need = ['strike', strikesOf(inputs).origStrike];

  return {
    netCredit: firstBlank(buyback, premium, count),
    verdict: firstBlank(sold, term, buyback, premium, days, count),
    // Under a label that already says "Original".
    original: firstBlank(['premium', inputs.origPremium], ['term', inputs.origDaysTotal], margin),
    rolled: firstBlank(buyback, premium, days, margin, count),
    holdPerDay: firstBlank(['days held', inputs.origDaysHeld], term, buyback, count),
    rollPerDay: firstBlank(premium, days, count),
    closed: firstBlank(sold, buyback, count),
    total: firstBlank(sold, buyback, premium, count),
    totalAtPrice: firstBlank(['price', inputs.underlyingPrice], strike, sold, buyback, premium, count),
    breakeven: firstBlank(strike, sold, buyback, premium, count),
    obligation: firstBlank(strike, count),
  };
}
