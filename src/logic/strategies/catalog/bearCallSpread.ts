import type { Strategy } from '../strategy';

export const bearCallSpread: Strategy<'bear-call-spread'> = {
  id: 'bear-call-spread',
  name: 'Bear call spread',
  whenUsed: 'Mildly bearish, with a capped loss',
  help: 'You sell a call and buy a cheaper one at a higher strike. You keep the credit if the price ends below the short strike. The return is measured on the max loss.',
  legs: [
    { role: 'shortCall', sketch: [92, 9] },
    { role: 'longCall', sketch: [110, 1] },
  ],
  capital: 'maxLoss',
};
