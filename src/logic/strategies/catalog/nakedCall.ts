import type { Strategy } from '../strategy';

export const nakedCall: Strategy<'naked-call'> = {
  id: 'naked-call',
  name: 'Naked call',
  whenUsed: 'Bearish or flat, with unlimited risk',
  help: 'You sell a call without holding the shares. The return is measured on the total margin that your broker holds. The loss has no limit, because the price has none.',
  legs: [{ role: 'shortCall', sketch: [106, 9] }],
  capital: 'margin',
};
