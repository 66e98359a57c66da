import type { Strategy } from '../strategy';

export const nakedPut: Strategy<'naked-put'> = {
  id: 'naked-put',
  name: 'Naked put',
  whenUsed: 'Bullish, on margin instead of cash',
  help: 'You sell a put against margin. The return is measured on the total margin that your broker holds, but the loss can be far larger: up to the whole strike, less the premium.',
  legs: [{ role: 'shortPut', sketch: [92, 7] }],
  capital: 'margin',
};
