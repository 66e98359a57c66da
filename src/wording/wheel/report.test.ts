import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { campaigns } from '@/logic/testing/arbitraries';
import { call, CALLED_AWAY, entry, outcome, put, wheel, workedWheel } from '@/logic/testing/campaigns';
import { SEEDED, US } from '@/logic/testing/solving';

import { shown, worked } from '../testing/shown';
import { wheelBreakdown } from './breakdown';
import { lockedLossText } from './plan';
import { positionLines } from './position';
import { wheelReport } from './report';
import { brokerBasisNote } from './screen';

const report = (answer) => wheelReport(answer, US);

test('the all-in breakeven stands beside the adjusted one, which says that it is before fees', () => {
  const words = report(workedWheel());
  expect(shown(words)).toMatchObject({ breakevens: '$44.40', allInBreakeven: '$44.04', shares: '200' });
  expect(words.footnote.text).toMatch(/before fees/);
  expect(report(wheel([call(null, 3)], { costBasis: 50 }))).toMatchObject({
    headline: { label: 'Adjusted breakeven', value: '$47.00' },
    footnote: { text: 'Net profit is before the shares’ gain or loss.' },
  });
});

test('a closed wheel leads with its result and has no breakeven', () => {
  const words = report(workedWheel(CALLED_AWAY));
  expect(words.headline).toMatchObject({ label: 'Final result', value: '$992.20' });
  expect(shown(words)).toMatchObject({
    breakevens: '—',
    periodReturn: '9.92%',
    days: '178 days',
    annualized: '20.35%',
  });
});

test('an open put’s breakeven is labelled as if assigned', () => {
  const answer = wheel([put(50, 1.5, 'open')]);
  expect(report(answer).headline).toMatchObject({ label: 'Breakeven if assigned', value: '$48.50' });
});

test.each([
  [2, '$0.00'],
  [2.5, 'None'],
])('premiums of %d on a basis of 2 recover the cost, and the max loss is %s', (premium, maxLoss) => {
  const answer = wheel([call(null, premium)], { costBasis: 2 });
  expect(report(answer).headline.value).toBe('Cost fully recovered');
  expect(positionLines(answer, US).find(({ id }) => id === 'maxLoss').value).toBe(maxLoss);
});

test('an open question is named, and every figure is a dash', () => {
  const words = report(wheel([put(48, 1, 'assigned')], { costBasis: 50 }));
  expect(words.footnote.text).toBe('Entry 1 needs an answer.');
  expect(new Set(Object.values(shown(words)))).toEqual(new Set(['—']));
});

describe('dates that cover only a part of the campaign give no annualized yield', () => {
  const bought = (more) => entry('purchase', { shares: 100, price: 50, ...more });
  const sold = (ends) => call(52, 1, ends, { date: '2026-01-06' });
  const until = [outcome('open', { date: '2026-03-19' })];

  test.each([
    ['entry 2’s end date', [bought({ date: '2026-01-05' }), sold('expired')]],
    ['entry 1’s date', [bought(), sold(until)]],
    [
      'entry 2’s end date',
      [bought({ date: '2026-01-05' }), sold('open'), entry('dividend', { price: 1, date: '2026-01-07' })],
    ],
    [
      'entry 2’s end date',
      [
        bought({ date: '2026-01-05' }),
        sold([outcome('assigned', { after: 4 })]),
        entry('dividend', { price: 1, date: '2026-01-07' }),
      ],
    ],
  ])('and ask for %s', (needed, entries) => {
    const words = report(wheel(entries));
    expect([shown(words).annualized, words.footnote.text]).toEqual([
      '—',
      expect.stringContaining(`Annualizing needs ${needed}.`),
    ]);
    expect(report(wheel(entries, { dte: 73 })).footnote?.text ?? '').not.toMatch(/needs/);
  });

  test('unlike those from its start to its end', () => {
    expect(shown(report(wheel([bought({ date: '2026-01-05' }), sold(until)]))).annualized).toBe('10.00%');
  });
});

describe('an open option that is in the money', () => {
  const line = (answer, id) => positionLines(answer, US).find((each) => each.id === id);

  test('caps the result at the current price', () => {
    const at = (underlyingPrice) => wheel([call(52, 1, 'open')], { costBasis: 50, underlyingPrice });
    expect([report(at(60)).headline.value, line(at(60), 'inTheMoney').value]).toEqual([
      '$300.00',
      '−$800.00',
    ]);
    expect([report(at(51)).headline.value, line(at(51), 'inTheMoney')]).toEqual(['$200.00', undefined]);
  });

  test('moves the price at which losses begin', () => {
    // At 44.50 the shares gain 450, the premium is 100, and the put loses 550.
    const answer = wheel([put(50, 1, 'open')], { costBasis: 40, underlyingPrice: 51 });
    expect(line(answer, 'distance').working).toMatch(/at zero at \$44\.50$/);
  });
});

test('a broker’s basis names the put whose premium it holds, or says that it has none', () => {
  const note = (...entries) =>
    brokerBasisNote(wheel(entries, { costBasis: 29.7, basisKind: 'broker' }).result.lot);
  expect(note(put(null, 1.3), put(null, 0.5))).toMatch(/premium of entry 2 .* If another put/);
  expect(note(put(null, 1.3, 'assigned'), put(null, 0.5))).toMatch(/premium of entry 1 .*again\.$/);
  expect(note(call(null, 0.5), put(null, 1.3))).toMatch(/No entry is taken/);
});

test('a sale from under an open call is marked', () => {
  const { needs } = wheel([call(52, 1, 'open'), entry('sale', { price: 51 })], { costBasis: 50 }).result;
  expect([...needs]).toEqual([[1, 'uncovers']]);
});

test('a planned call that locks in a loss says so', () => {
  const notice = (nextStrike) =>
    lockedLossText(workedWheel('expired', { nextStrike, nextPremium: 0.6 }).result.figures.plan, US);
  expect(notice(42)).toMatch(/locks in a loss of \$287\.80/);
  expect(notice(44)).toBeNull();
});

describe('the breakdown', () => {
  const tenThousandths = ({ value }) =>
    Math.round(1e4 * Number(value.replace('−', '-').replace(/[$,]/g, '')));

  /** Every section starts with lines that lead to a total. */
  function expectToAddUp(answer) {
    const sections = wheelBreakdown(answer, US);
    expect(sections.length).toBeGreaterThan(1);
    for (const { lines } of sections) {
      const end = lines.findIndex(({ total }) => total);
      const added = lines.slice(0, end).reduce((total, line) => total + tenThousandths(line), 0);
      expect(Math.abs(added - tenThousandths(lines[end]))).toBeLessThanOrEqual(lines[end].working ? 50 : 0);
    }
  }

  test('walks from the first premium to the breakeven', () => {
    const [walk] = wheelBreakdown(workedWheel(), US);
    expect(walk.lines.map(({ label, value }) => `${label} ${value}`)).toEqual([
      '1. Put sold −$300.00',
      '1. Bought back +$480.00',
      '2. Put sold −$540.00',
      '2. Assigned +$9,600.00',
      '3. Call sold −$180.00',
      '3. Bought back +$40.00',
      '5. Call sold −$220.00',
      'Net cost $8,880.00',
      'Adjusted breakeven $44.40',
    ]);
  });

  test('shows the premium that a broker’s basis had taken off', () => {
    const answer = wheel([put(null, 1.3, 'assigned')], { costBasis: 29.7, basisKind: 'broker' });
    expect(worked(wheelBreakdown(answer, US))['Paid for shares']).toEqual([
      '+$3,100.00',
      expect.stringContaining('$29.70 × 100 shares + $130.00 of put premium'),
    ]);
  });

  test('adds up where amounts have parts of a cent', () => {
    const bought = entry('purchase', { shares: 150, price: 20.0033, fees: 100 });
    expectToAddUp(wheel([bought, entry('dividend', { price: 0.2475 })]));
  });

  test('adds up in any campaign', () => {
    const started = campaigns.filter(({ entries }) => entries.length > 0);
    fc.assert(
      fc.property(started, ({ entries }) => expectToAddUp(wheel(entries))),
      SEEDED,
    );
  });
});
