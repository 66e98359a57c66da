import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { playWheel } from '../wheel/calculator';
import { campaigns, grossOf, sharesMoved, type Deal } from './testing/campaign';
import { imported, ledgerTotals, previewOf } from './testing/importing';
import { LAYOUTS, rowsOf } from './testing/layouts';

const SEEDED = { seed: 14, numRuns: 25 };
const entriesOf = (wheels) => wheels.map(({ inputs }) => inputs.cycles);

/** By plain sums over the deals: a wheel's net cost runs from the last time that nothing was left. */
function expectedOf(deals: readonly Deal[]) {
  let [cash, shares, contracts, netCost, wheels, held] = [0, 0, 0, 0, 1, false];
  for (const deal of deals) {
    if (held && shares === 0 && contracts === 0) [netCost, wheels, held] = [0, wheels + 1, false];
    cash += grossOf(deal) - deal.fees;
    if (deal.kind !== 'dividend' && deal.kind !== 'tax') netCost -= grossOf(deal);
    shares += sharesMoved(deal);
    held ||= shares > 0;
    if (deal.option) contracts += Math.abs(deal.quantity) * (deal.kind === 'open' ? 1 : -1);
  }
  return { cash: cash / 100, shares, wheels, breakeven: shares > 0 ? netCost / 100 / shares : null };
}

describe.each(Object.entries(LAYOUTS))('%s', (reader, write) => {
  test('a random campaign imports to its own figures, as in every other layout', () => {
    fc.assert(
      fc.property(campaigns(), (deals) => {
        const text = write(rowsOf(deals));
        const wheels = imported(text);
        const { problems, cash, shares, breakeven } = ledgerTotals(wheels);
        const expected = expectedOf(deals);
        expect(previewOf(text).reader.id).toBe(reader);
        expect([problems, cash.toNumber(), shares, wheels.length]).toEqual([
          [],
          expected.cash,
          expected.shares,
          expected.wheels,
        ]);
        if (expected.breakeven !== null) expect(breakeven).toBeCloseTo(expected.breakeven, 8);
        expect(wheels.map(({ outputs }) => outputs)).toEqual(
          imported(LAYOUTS.schwab(rowsOf(deals))).map(({ outputs }) => outputs),
        );
      }),
      SEEDED,
    );
  });

  test('importing twice, in any order of rows, or in overlapping halves either way round, equals importing once', () => {
    fc.assert(
      fc.property(campaigns(), fc.nat(), fc.nat(), fc.boolean(), (deals, a, b, laterFirst) => {
        const rows = rowsOf(deals);
        const once = imported(write(rows));
        expect(imported(write(rows), once)).toEqual(once);
        expect(entriesOf(imported(write([...rows].reverse())))).toEqual(entriesOf(once));

        // The halves are cut at any row, also between the two rows of an assignment. Their overlap holds
        // a whole day's openings, since identical fills can only be told apart by their count.
        const openings = rows.flatMap((row, at) => (row.kind === 'open' && row.quantity < 0 ? at : []));
        const { date } = rows[openings[a % openings.length]];
        const [from, to] = [
          rows.findIndex((row) => row.date === date),
          rows.findLastIndex((row) => row.date === date),
        ];
        const halves = [rows.slice(0, to + 1 + (b % 6)), rows.slice(Math.max(0, from - (a % 3)))];
        if (laterFirst) halves.reverse();
        const inHalves = imported(write(halves[1]), imported(write(halves[0])));
        expect(entriesOf(inHalves)).toEqual(entriesOf(once));
        expect(inHalves.map(({ inputs }) => playWheel(inputs).problems)).toEqual(once.map(() => ({})));
      }),
      SEEDED,
    );
  });
});
