import { expect, test } from 'vitest';

import { createFormat } from '@/logic/numbers/format';
import { box, BOXES, US } from '@/logic/testing/solving';

import { shown, worked } from '../testing/shown';
import { boxBreakdown } from './breakdown';
import { orderWords } from './order';
import { sourceNotice } from './reference';
import { boxReport } from './report';

const { year, borrow, lend, inverse } = BOXES;
const EUROS = createFormat(US.separators, '€');

const report = (answer, stale = false) =>
  boxReport(
    { mode: answer.inputs.mode, hasReference: answer.result.reference !== null, stale },
    answer,
    answer.inputs.index === 'DAX' ? EUROS : US,
  );

test('the rate stands beside the published reference, its conversion and the spread', () => {
  expect(shown(report(box(year)))).toEqual({
    rate: '5.2632%',
    refRate: '4.31%',
    refEffective: '4.4665%',
    spreadBps: '+79.7\u00a0bp',
    premium: '$95,000.00',
    points: '950.00',
    interest: '$5,000.00',
  });
  expect(report(box(inverse)).headline.value).toBe('$93,616.36');
});

test.each([
  [borrow, 'green', 'Borrowing by this box costs $41.22 less than at SOFR over 547 days.'],
  [year, 'red', 'Borrowing by this box costs $756.85 more than at SOFR over 365 days.'],
  [lend, 'green', 'Lending by this box earns €1.47 more than at €STR over 182 days.'],
  [
    { ...lend, fees: 6 },
    'red',
    'Lending by this box earns €4.59 less than at €STR over 182 days, after fees.',
  ],
  [{ ...inverse, targetKind: 'spread', targetBps: 0 }, 'blue', 'This box matches SOFR over 547 days.'],
  [
    { ...year, manualRefRate: 10, manualRefKind: 'annual' },
    'green',
    'Borrowing by this box costs $4,500.00 less than at your typed rate over 365 days.',
  ],
])('the sentence for %j is %s', (inputs, tone, text) => {
  expect(report(box(inputs)).remarks).toEqual([{ id: 'comparison', tone, text }]);
});

test('a published reference has its date and its notice, and a typed one says that it is typed', () => {
  const [published, typed] = [box(year), box({ ...year, manualRefRate: 4 })];
  expect(report(published).footnote.text).toBe('SOFR as of 13 Mar 2025');
  expect(report(published, true).footnote.text).toMatch(/stale/);
  expect(sourceNotice(published.result.reference)).toMatch(/New York Fed.*app’s own calculation/);
  expect(report(typed, true).footnote.text).toMatch(/^Reference typed by you/);
  expect(sourceNotice(typed.result.reference)).toBeUndefined();
});

test('with no reference the comparison is hidden, and with no days the rate is a dash', () => {
  expect(shown(report(box({ ...year, dte: null }, {})))).toEqual({
    rate: '—',
    premium: '$95,000.00',
    points: '950.00',
    interest: '$5,000.00',
  });
});

test('a rate beyond 25% is shown with a notice', () => {
  expect(report(box({ ...year, premium: 50_000 }, {}))).toMatchObject({
    headline: { value: '100.0000%' },
    remarks: [{ id: 'unusual' }],
  });
});

test('the breakdown has the cash, all three conventions and the conversion', () => {
  const sections = boxBreakdown(box(borrow), US);
  expect(worked(sections)).toMatchObject({
    Interest: ['$6,300.00', '$100,000.00 − $93,700.00'],
    'Interest at SOFR': ['$6,341.22', '$93,700.00 × ((1 + 4.4665%)^(547 ÷ 365) − 1)'],
    'Effective annual': ['4.4377%', '($100,000.00 ÷ $93,700.00)^(365 ÷ 547) − 1'],
    'Simple ACT/365': ['4.4865%', '$6,300.00 ÷ $93,700.00 × 365 ÷ 547'],
    'Simple ACT/360': ['4.4250%', '$6,300.00 ÷ $93,700.00 × 360 ÷ 547'],
    'For one day': ['0.011972%', '4.31% ÷ 360'],
    Spread: ['−2.9\u00a0bp', '4.4377% − 4.4665%'],
  });
  expect(sections.at(-1).note).toMatch(/overnight rate is not a rate for the term/);
});

test('the order copies as text', () => {
  const { inputs, result } = box({ ...inverse, contracts: 2 });
  expect(orderWords(inputs, result.order, '2027-12-17', US).text.split('\n')).toEqual([
    'Sell 2 SPX box, expiring 17 Dec 2027',
    'Sell 2 SPX 5,000 call',
    'Buy 2 SPX 5,000 put',
    'Buy 2 SPX 6,000 call',
    'Sell 2 SPX 6,000 put',
    'Limit, net credit in points: 936.17',
  ]);
});
