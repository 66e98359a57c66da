import { describe, expect, test } from 'vitest';

import { imported, previewOf } from './testing/importing';
import { schwabFile } from './testing/layouts';

const sold = (day: string, amount: number, ticker = 'ABC') =>
  `${day}/2026,Sell to Open,${ticker} 03/20/2026 50.00 P,1,${amount}`;
const ASSIGNED = ['03/20/2026,Assigned,ABC 03/20/2026 50.00 P,1,', '03/20/2026,Buy,ABC,100,-5000'];
const CALL = '03/23/2026,Sell to Open,ABC 04/17/2026 52.00 C,1,50';
const breakevens = (wheels) => wheels.map(({ outputs }) => outputs.breakevens[0]).sort();

describe('two accounts at one broker', () => {
  const first = imported(schwabFile(sold('01/05', 100), ...ASSIGNED));
  const second = [sold('01/05', 102), ...ASSIGNED];
  const both = imported(schwabFile(...second), first, { ABC: 'both' });

  test('are asked about, and each keeps the rows that they have in common', () => {
    expect(previewOf(schwabFile(...second), first)).toMatchObject({
      account: 2,
      offers: [{ newRows: 3, rivals: first }],
    });
    expect(breakevens(both)).toEqual([48.98, 49]);
  });

  test('each get their own later files, without the question', () => {
    expect(breakevens(imported(schwabFile(...second, CALL), both))).toEqual([48.48, 49]);
    expect(breakevens(imported(schwabFile(sold('01/05', 100), CALL), both))).toEqual([48.5, 48.98]);
  });

  test('are told apart by the user where their trades cannot do it', () => {
    expect(breakevens(imported(schwabFile(CALL), both, {}, 2))).toEqual([48.48, 49]);
    const same = schwabFile(sold('01/05', 100), ...ASSIGNED);
    expect(breakevens(imported(same, first, { ABC: 'both' }, 2))).toEqual([49, 49]);
  });
});

test.each([
  ['is narrowed to one symbol', [sold('01/05', 100), sold('03/20', 10), CALL]],
  ['starts with an assignment of the Friday before', [...ASSIGNED, CALL]],
])('a file that %s is the same account’s', (_, rows) => {
  const stored = imported(schwabFile(sold('01/05', 100), sold('02/02', 70, 'DEF'), sold('03/20', 10)));
  expect(previewOf(schwabFile(...rows), stored).account).toBe(1);
});

describe('a spreadsheet that is imported again', () => {
  const sheet = (...rows: string[]) => ['wheel,ticker,date,action,strike,quantity,price', ...rows].join('\n');
  const rows = ['IRA,ABC,2026-01-05,buy shares,,100,50', 'IRA,ABC,2026-01-20,sell call,52,1,1'];
  const stored = imported(sheet(...rows));

  test('adds its new rows', () => {
    expect(
      breakevens(imported(sheet(...rows, 'IRA,ABC,2026-01-22,buy back call,52,1,0.25'), stored)),
    ).toEqual([49.25]);
  });

  test.each([
    ['a mended price', sheet(...rows).replace(/1$/, '1.5'), 48.5],
    ['a renamed wheel', sheet(...rows).replace(/IRA/g, 'Roth'), 49],
  ])('with %s asks which to keep', (_, text, breakeven) => {
    expect(imported(text, stored)).toEqual(stored);
    const replaced = imported(text, stored, { ABC: 'replace' });
    expect([breakevens(replaced), previewOf(text, replaced).offers[0].newRows]).toEqual([[breakeven], 0]);
  });
});
