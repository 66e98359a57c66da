import { expect, test } from 'vitest';

import { filtered } from './filter';

const LISTED = [
  { kind: 'strategy', title: 'Retirement income', inputs: { ticker: 'KO' } },
  { kind: 'strategy', title: 'BRK.B covered call 500, 30 days', inputs: { ticker: 'BRK.B' } },
  { kind: 'box', title: 'Küche (loan)', inputs: { index: 'DAX' } },
  { kind: 'roll', title: 'Income roll', inputs: { ticker: null } },
] as const;

test.each([
  ['all', '', [0, 1, 2, 3]],
  ['all', ' ko ', [0]],
  ['all', 'INCOME', [0, 3]],
  ['roll', 'income', [3]],
  ['all', 'call brk.b', [1]],
  ['all', 'dax KÜCHE (', [2]],
  ['all', 'null', []],
  ['all', '.*', []],
] as const)('%s, searched for %j', (kind, search, found) => {
  expect(filtered(LISTED, { kind, search })).toEqual(found.map((at) => LISTED[at]));
});
