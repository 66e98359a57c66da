import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { anyTarget, boxOn, cashAt, DAY, savedOn } from '@/logic/box/testing/boxes';
import { SEEDED, US } from '@/logic/testing/solving';

import { orderWords } from './order';

const wordsFor = (answer) => orderWords(answer, answer.result.loan, answer.result.loan.order, US);
const firstLine = (...given) => wordsFor(boxOn(...given)).text.split('\n')[0];

test('the order copies as text, with its expiry and its root', () => {
  const answer = boxOn(DAY, { expiry: '2027-12-17', premium: 963.204, contracts: 2 });
  expect(wordsFor(answer).text.split('\n')).toEqual([
    'Sell 2 SPX box, expiring 17 Dec 2027. All four legs share one root: SPX or SPXW, never both.',
    'Sell 2 SPX 5,000 call',
    'Buy 2 SPX 5,000 put',
    'Buy 2 SPX 6,000 call',
    'Sell 2 SPX 6,000 put',
    'Limit, net credit in points: 963.21',
  ]);
});

test('typed days name no expiry, and weeks later still end where they did', () => {
  const typed = { dte: 527, premium: 940 };
  expect(firstLine(DAY, typed)).toMatch(/^Sell 1 SPX box, 527 days to expiry\. No expiry is chosen yet\./);
  expect(firstLine('2027-02-10', savedOn(DAY, typed))).toMatch(
    /^Sell 1 SPX box, 527 days from 6 Jan 2027 to 16 Jun 2028\. The price is that of 6 Jan 2027, not today’s\./,
  );
});

test('the copied order is the card, and comes to the cash that the card shows', () => {
  const amounts = fc.option(fc.integer({ min: 1e4, max: 2e6 }), { freq: 2 });
  const sizings = fc.constantFrom({}, { sizeBy: 'contracts' }, { lowK: null, highK: null });
  const read = (text) => Number(text.replace(/[$,]/g, ''));
  let ordered = 0;
  fc.assert(
    fc.property(anyTarget, amounts, sizings, ({ day, inputs }, amountWanted, sizing) => {
      const answer = boxOn(day, { ...inputs, amountWanted, ...sizing });
      if (typeof answer.result?.loan?.order !== 'object') return;
      ordered += 1;
      const { summary, legs, limit, filled, text } = wordsFor(answer);
      const [first, ...rest] = text.split('\n');
      expect(first.startsWith(summary)).toBe(true);
      expect(rest).toEqual([
        ...legs.map((leg) => `${leg.value} ${leg.label}`),
        `${limit.label}: ${limit.value}`,
      ]);

      const counts = new Set([first, ...rest.slice(0, 4)].map((line) => read(line.split(' ')[1])));
      expect([...counts]).toEqual([answer.result.loan.terms.contracts]);
      expect(read(filled[1].value)).toBeCloseTo(
        cashAt(inputs, read(rest[4].split(': ')[1]), [...counts][0]),
        2,
      );
    }),
    SEEDED,
  );
  expect(ordered).toBeGreaterThan(180);
});
