/** Two 80 puts sold at 2.40 for 30 days. After 21 the price is 71, and they cost 9.20 to close. */
export const TESTED_PUTS = {
  type: 'put',
  underlyingPrice: 71,
  origStrike: 80,
  origPremium: 2.4,
  origDaysTotal: 30,
  origDaysHeld: 21,
  buyback: 9.2,
  newDte: 44,
  margin: 8000,
  contracts: 2,
};
