import { describe, expect, test } from 'vitest';

import { blankEntry, blankOutcome } from '../../wheel/inputs';
import { firstChoices } from '../changes';
import { fixture, imported, ledgerTotals, previewOf } from '../testing/importing';
import { schwabFile } from '../testing/layouts';

const JANUARY = [
  '01/05/2026,Buy,ABC,100,-5000',
  '01/15/2026,Cash Dividend,ABC,,25',
  '01/20/2026,Sell to Open,ABC 02/20/2026 52.00 C,1,100',
];
const FEBRUARY = [
  '02/20/2026,Expired,ABC 02/20/2026 52.00 C,1,',
  '02/23/2026,Sell to Open,ABC 03/20/2026 53.00 C,1,79.35,0.65',
];
const BOTH = schwabFile(...JANUARY, ...FEBRUARY);

/** The stored wheels after a file, and after the user has changed the first one. */
function edited(text: string, edit: (entries, inputs) => unknown) {
  const wheels = structuredClone(imported(text));
  edit(wheels[0].inputs.cycles, wheels[0].inputs);
  return wheels;
}
const typedCall = {
  ...blankEntry(9, 'call', null),
  date: '2026-02-23',
  strike: 53,
  premium: 0.75,
  outcomes: [blankOutcome('open', null)],
};
const expire = (entry) => Object.assign(entry.outcomes[0], { kind: 'expired', atExpiry: true, after: 8 });

describe('a later file', () => {
  test('extends the same wheel, and says what is new', () => {
    const stored = imported(schwabFile(...JANUARY));
    expect(previewOf(BOTH, stored).offers).toMatchObject([
      { newRows: 2, knownRows: 3, cash: -4795.65, rivals: [] },
    ]);
    expect(imported(BOTH, stored)).toMatchObject([{ id: stored[0].id, outputs: { breakevens: [48.2] } }]);
  });

  test('is taken for a stored ticker even when it sells no option', () => {
    expect(
      ledgerTotals(imported(schwabFile('02/02/2026,Buy,ABC,100,-4000'), imported(schwabFile(...JANUARY))))
        .breakeven,
    ).toBe(44.5);
  });

  test('keeps edits, deletions, the price and entries made by hand', () => {
    const stored = edited(schwabFile(...JANUARY), (entries, inputs) => {
      entries[2].premium = 1.25;
      entries.splice(1, 1);
      entries.push({ ...blankEntry(7, 'cash', null), amount: -3 });
      inputs.underlyingPrice = 51;
    });
    const [{ inputs }] = imported(BOTH, stored);
    expect(inputs).toMatchObject({
      underlyingPrice: 51,
      cycles: [
        { type: 'purchase' },
        { premium: 1.25, outcomes: [{ kind: 'expired' }] },
        { amount: -3, source: null },
        { strike: 53 },
      ],
    });
  });

  test('does not double the steps that were entered by hand meanwhile', () => {
    const stored = edited(schwabFile(...JANUARY), (entries) => [expire(entries[2]), entries.push(typedCall)]);
    expect(previewOf(BOTH, stored).offers[0].warnings).toEqual([{ kind: 'matched', count: 1 }]);
    expect(imported(BOTH, stored)[0].inputs.cycles).toEqual(imported(BOTH)[0].inputs.cycles);
  });

  test('keeps an ending that it does not reach, and corrects one that it does', () => {
    const stored = edited(schwabFile(...JANUARY), (entries) => expire(entries[2]));
    const endingAfter = (row: string) =>
      imported(schwabFile(row), stored)[0].inputs.cycles[2].outcomes.map(({ kind }) => kind);
    expect(endingAfter('02/02/2026,Cash Dividend,ABC,,5')).toEqual(['expired']);
    expect(endingAfter('02/20/2026,Assigned,ABC 02/20/2026 52.00 C,1,')).toEqual(['assigned']);
  });

  test('adds a further fill that is identical to a stored one', () => {
    const [{ inputs }] = imported(schwabFile(...JANUARY, JANUARY[2]), imported(schwabFile(...JANUARY)));
    expect(inputs.cycles[2]).toMatchObject({ contracts: 2, premium: 1 });
  });

  test('corrects a trade that an earlier one brought', () => {
    const uncorrected = fixture('fidelity').replace(/^(?:05\/|04\/24).*\n/gm, '');
    expect(imported(fixture('fidelity'), imported(uncorrected))[0].inputs.cycles).toEqual(
      imported(fixture('fidelity'))[0].inputs.cycles,
    );
  });

  test('keeps the cost typed for shares held before, until an earlier file shows their purchase', () => {
    const stored = edited(
      schwabFile(JANUARY[2], '02/02/2026,Sell,ABC,40,2000'),
      (entries) => (entries[0].price = 30),
    );
    const later = imported(schwabFile('02/25/2026,Sell,ABC,60,3000'), stored);
    expect(later[0].inputs.cycles[0]).toMatchObject({ mark: 'heldBefore', shares: 100, price: 30 });
    expect(imported(schwabFile(JANUARY[0]), later)[0].inputs.cycles[0]).toMatchObject({
      mark: null,
      price: 50,
    });
  });

  test('that clashes with an edit is kept, with a warning and without figures', () => {
    const stored = edited(schwabFile(...JANUARY), (entries) => entries.shift());
    const sale = schwabFile('02/02/2026,Sell,ABC,100,5100');
    expect(previewOf(sale, stored).offers[0].standing().clashes).toBe(true);
    expect(imported(sale, stored)[0].outputs.netProfit).toBeUndefined();
  });
});

describe('shares that the user says were held before the files', () => {
  const call = schwabFile(JANUARY[2]);
  const called = ['02/20/2026,Assigned,ABC 02/20/2026 52.00 C,1,', '02/20/2026,Sell,ABC,100,5200'];
  const withBasis = (contracts: number) =>
    edited(call, (_, inputs) => Object.assign(inputs, { costBasis: 40, contracts }));
  const purchase = { ...blankEntry(9, 'purchase', null), date: '2025-06-02', shares: 100, price: 40 };

  test.each([
    ['a cost basis', withBasis(1)],
    ['a purchase', edited(call, (entries) => entries.unshift(purchase))],
  ])('as %s are the ones that a later file pays on and calls away', (_, stored) => {
    const paid = imported(schwabFile('02/02/2026,Cash Dividend,ABC,,25'), stored);
    expect(paid).toMatchObject([{ outputs: { breakevens: [39] } }]);
    expect(imported(schwabFile(...called), paid)).toMatchObject([{ outputs: { netProfit: 1325 } }]);
  });

  test('keep their wheel going while some are left', () => {
    const later = schwabFile(...called, '02/24/2026,Sell to Open,ABC 03/20/2026 50.00 P,1,100');
    expect(imported(later, withBasis(3))).toMatchObject([{ outputs: { breakevens: [33] } }]);
    const counted = edited(schwabFile(JANUARY[2], ...called, FEBRUARY[1]), ([held]) =>
      Object.assign(held, { shares: 300, price: 40 }),
    );
    expect(ledgerTotals(counted).breakeven).toBe(33.1);
    expect(imported(later, counted)).toMatchObject([{ outputs: { breakevens: [32.6] } }]);
  });

  test('give way to their purchase in an earlier file', () => {
    expect(imported(schwabFile(JANUARY[0]), withBasis(1))).toMatchObject([{ outputs: { breakevens: [49] } }]);
  });
});

test('a purchase entered by hand gives way to its several fills, and one that the file lacks is named', () => {
  const fills = schwabFile('02/02/2026,Buy,ABC,60,-2400', '02/02/2026,Buy,ABC,40,-1602');
  const typed = (shares: number) =>
    edited(schwabFile(...JANUARY), (entries) =>
      entries.push({ ...blankEntry(9, 'purchase', null), date: '2026-02-02', shares, price: 40 }),
    );
  expect(ledgerTotals(imported(fills, typed(100)))).toMatchObject({ shares: 200, breakeven: 44.51 });
  expect(previewOf(fills, typed(7)).offers[0].warnings).toEqual([{ kind: 'unmatched', count: 1 }]);
});

test('a copy of an imported wheel stays as it is, and doubles nothing', () => {
  const [original] = imported(schwabFile(...JANUARY));
  const copy = { ...original, id: 'copy', title: `${original.title} (from backup)` };
  const wheels = imported(BOTH, [copy, original]);
  expect(wheels).toContain(copy);
  expect(wheels.find(({ id }) => id === original.id).inputs.cycles).toEqual(imported(BOTH)[0].inputs.cycles);
});

describe.each([
  [
    'entered by hand',
    () => edited(BOTH, (_, inputs) => Object.assign(inputs, { imported: null, ticker: 'abc ' })),
  ],
  ['from another broker', () => imported(fixture('robinhood'))],
  [
    'whose note of its trades is damaged',
    () => edited(BOTH, (_, inputs) => (inputs.imported = '["schwab","ABC",null,[[1]]]')),
  ],
])('a ticker with a wheel %s', (_, make) => {
  const stored = make();

  test('is asked about, and nothing is imported unasked', () => {
    const plan = previewOf(BOTH, stored);
    expect([plan.offers[0].rivals, firstChoices(plan)]).toEqual([stored, {}]);
    expect(imported(BOTH, stored, { ABC: 'add' })).toEqual(stored);
  });

  test('can give way to the file’s', () => {
    expect(imported(BOTH, stored, { ABC: 'replace' }).map(({ id }) => id === stored[0].id)).toEqual([false]);
  });

  test('can be kept beside it, and is not asked about again', () => {
    const both = imported(schwabFile(...JANUARY), stored, { ABC: 'both' });
    expect(both).toHaveLength(2);
    expect(previewOf(BOTH, both).offers[0].rivals).toEqual([]);
  });
});
