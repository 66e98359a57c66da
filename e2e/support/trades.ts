// The trades of the acceptance checks, by the names of their fields.

export const COVERED_CALL = {
  underlyingPrice: 100,
  'shortCall.strike': 105,
  'shortCall.premium': 2,
  contracts: 1,
  dte: 30,
  fees: 0,
};

export { ROLL_INPUTS as ROLL } from '../../src/logic/records/testing/samples';

export const BOX = { lowK: 4000, highK: 5000, dte: 365, premium: '95,000' };

export const SIZING = { capital: '100,000', riskPct: 20, marginPerContract: '3,000' };

/** A basis of 50, and one tap and one typed premium for each cycle: the breakeven is 47. */
export async function enterSimpleWheel(screen) {
  await screen.fill({ costBasis: 50 });
  for (const premium of ['1.2', '0.8', '1.0']) {
    await screen.press('addCycle');
    await screen.page.keyboard.type(premium);
  }
}
