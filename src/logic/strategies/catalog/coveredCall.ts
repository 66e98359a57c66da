import type { Strategy } from '../strategy';

export const coveredCall: Strategy<'covered-call'> = {
  id: 'covered-call',
  name: 'Covered call',
  whenUsed: 'Income on shares you would sell at the strike',
  help: 'You hold 100 shares a contract and sell a call on them. Net profit is the result if the shares are called away. The yield counts only the premium, and of an in-the-money call only its time value, because the rest is handed back at assignment.',
  legs: [{ role: 'shortCall', sketch: [108, 8] }],
  capital: 'shares',
};
