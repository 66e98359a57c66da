import { describe, expect, test } from 'vitest';

import { planMerge } from '../records/merge';
import { readable, toStored } from '../records/stored';
import { COPYING } from '../records/testing/samples';
import { nextVersion } from '../records/versions';
import { CALLED_AWAY, entry, put, wheel, workedWheel } from '../testing/campaigns';
import { countingIn, tickerOf } from './copies';
import { awaitingOutcome, isUnderWater, overviewOf, standingOf, wantsPrice } from './overview';
import { openUntil, saved, sixWheels, TODAY } from './testing/portfolio';

const ids = (records) => records.map(({ id }) => id);
const closed = saved(workedWheel(CALLED_AWAY, { ticker: 'AAPL' }), 9);

test('the soonest expiry comes first, then options without one, then bare shares; closed wheels stand apart', () => {
  const undated = saved(wheel([put(10, 1, 'open')], { ticker: 'ZM' }), 8);
  const overview = overviewOf([closed, undated, ...sixWheels()]);
  expect(overview.open.map(tickerOf)).toEqual(['KO', 'PFE', 'SOFI', 'AMD', 'MSFT', 'ZM', 'T']);
  expect(overview.closed).toEqual([closed]);
  expect(overview.open.filter(isUnderWater).map(tickerOf)).toEqual(['PFE', 'SOFI']);
});

test('an option asks for its outcome from the day after its expiry', () => {
  const waiting = (today) => sixWheels().filter((record) => awaitingOutcome(record, today).length > 0);
  expect(waiting('2026-10-16')).toEqual([]);
  expect(waiting(TODAY).map(tickerOf)).toEqual(['KO']);
});

test('the wheels’ sum is complete only when each has its price and its figures', () => {
  const summed = (...more) => {
    const { amount, ...rest } = standingOf([...sixWheels(), ...more]);
    return { amount: amount.toNumber(), ...rest };
  };
  expect(summed()).toMatchObject({ amount: -144.1, complete: true, open: 6, underWater: 2 });
  expect(summed(closed)).toMatchObject({ amount: 848.1, complete: true, closed: 1 });
  expect(summed(saved(workedWheel()))).toMatchObject({ amount: 648.1, complete: false, unpriced: 1 });
  const merged = saved(wheel([put(10, 1, 'assigned'), entry('event', { mark: 'merger' })]));
  expect(summed(merged)).toMatchObject({ amount: -144.1, complete: false, unknown: 1 });
});

test('only running wheels with a ticker want a price, and no what-if', () => {
  const others = [closed, saved(workedWheel()), saved(workedWheel('open', { ticker: 'KO', counted: false }))];
  expect(others.filter(wantsPrice)).toEqual([]);
  expect(sixWheels().filter(wantsPrice)).toHaveLength(6);
});

describe('nothing counts twice', () => {
  const ko = (number, inputs = {}, ends: unknown = 'open') =>
    saved(workedWheel(ends, { ticker: 'KO', ...inputs }), number);

  test('a what-if stays out, even when it is the newer and the only one', () => {
    const [real, whatIf] = [ko(1), ko(2, { counted: false })];
    expect(overviewOf([whatIf, real])).toMatchObject({
      counted: [real],
      uncounted: [{ record: whatIf, why: 'whatIf' }],
    });
    expect(overviewOf([whatIf]).counted).toEqual([]);
  });

  test('of one wheel saved again and again, the last counts', () => {
    const twins = [ko(1), ko(3, { ticker: ' ko' }, CALLED_AWAY), ko(2)];
    const { counted, uncounted } = overviewOf(twins);
    expect(counted).toEqual([twins[1]]);
    expect(uncounted.map(({ why, twin }) => [why, twin])).toEqual(Array(2).fill(['copy', twins[1]]));
  });

  test('a backup’s copy stays out, also after the first entry was mended on one side', () => {
    const changed = (inputs, version) => nextVersion(ko(1), ko(1, inputs), version, new Date(0));
    const [mine, theirs] = [changed({ contracts: 3 }, 'mine'), changed({ fees: 1 }, 'theirs')];
    const copying = { ...COPYING, titleOfCopy: (title) => `${title} (from backup)` };
    const [copy] = readable(planMerge([toStored(mine)], [toStored(theirs)], copying).writes);
    for (const records of [
      [mine, copy],
      [copy, mine],
    ])
      expect(ids(overviewOf(records).counted)).toEqual([mine.id]);
  });

  test('another ticker, day or size is another campaign', () => {
    const sold = (number, ticker, date, contracts) =>
      saved(wheel([put(50, 1, openUntil('2026-11-20'), { date })], { ticker, contracts }), number);
    const records = [
      sold(1, 'A', TODAY, 1),
      sold(2, 'B', TODAY, 1),
      sold(3, 'A', '2026-10-20', 1),
      sold(4, 'A', TODAY, 2),
    ];
    expect(overviewOf(records).uncounted).toEqual([]);
  });

  test.each([null, false])(
    'one with counted %s can be counted beside its twin, or in its place',
    (counted) => {
      const records = [ko(1, { counted }), ko(2)];
      const after = (how) =>
        overviewOf(
          countingIn(overviewOf(records).uncounted[0], how).map(([record, now]) => ({
            ...record,
            inputs: { ...record.inputs, counted: now },
          })),
        ).counted;
      expect(ids(after('beside')).sort()).toEqual(ids(records));
      expect(ids(after('instead'))).toEqual([records[0].id]);
    },
  );
});
