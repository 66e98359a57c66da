import type { Strategy } from '../strategy';

export const ironCondor: Strategy<'iron-condor'> = {
  id: 'iron-condor',
  name: 'Iron condor',
  whenUsed: 'For a price that stays in a range',
  help: 'You sell a put spread below the price and a call spread above it. You keep the credit if the price ends between the short strikes. Only one side can lose, so the max loss comes from the wider wing.',
  legs: [
    { role: 'longPut', sketch: [80, 1] },
    { role: 'shortPut', sketch: [91, 3.8] },
    { role: 'shortCall', sketch: [109, 3.8] },
    { role: 'longCall', sketch: [120, 1] },
  ],
  capital: 'maxLoss',
};
