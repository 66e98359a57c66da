import type { Strategy } from '../strategy';

export const bullPutSpread: Strategy<'bull-put-spread'> = {
  id: 'bull-put-spread',
  name: 'Bull put spread',
  whenUsed: 'Mildly bullish, with a capped loss',
  help: 'You sell a put and buy a cheaper one at a lower strike. You keep the credit if the price ends above the short strike. The return is measured on the max loss.',
  legs: [
    { role: 'longPut', sketch: [90, 1] },
    { role: 'shortPut', sketch: [108, 9] },
  ],
  capital: 'maxLoss',
};
