import { expect, test } from 'vitest';

import { boxOn, DAY, ratesOf, savedOn } from '@/logic/box/testing/boxes';
import { createFormat } from '@/logic/numbers/format';
import { box, BOXES, US } from '@/logic/testing/solving';

import { shown, worked } from '../testing/shown';
import { boxBreakdown } from './breakdown';
import { boxImage } from './image';
import { BOX_RECORD } from './record';
import { sourceNotice } from './reference';
import { boxReport, priceFigures } from './report';

const { year, borrow, lend, inverse } = BOXES;
const EUROS = createFormat(US.separators, '€');
const DATED = { expiry: '2027-01-15', premium: 998.7 };

const report = (answer, stale = false) =>
  boxReport(
    { mode: answer.inputs.mode, hasReference: answer.result.reference !== null, stale },
    answer,
    answer.inputs.index === 'DAX' ? EUROS : US,
  );

test('the headline stands over the all-in rate, the reference and the spread', () => {
  expect(shown(report(boxOn(DAY, DATED)))).toMatchObject({
    rate: '5.4173%',
    loanDays: '12',
    allInRate: '4.0361%',
    refRate: '3.87%',
    refEffective: '4.0015%',
    spreadBps: '+3.5\u00a0bp',
  });
  expect(report(box(inverse)).headline.value).toBe('$93,616.36');
});

test.each([
  [
    borrow,
    'green',
    'Borrowing by this box costs $41.22 less than at SOFR over 547 days, if SOFR stays at 4.31%. It is the cheaper loan only if SOFR averages over 4.2829%.',
  ],
  [
    year,
    'red',
    /^Borrowing by this box costs \$756\.85 more than at SOFR over 365 days, if SOFR stays at 4\.31%\./,
  ],
  [
    lend,
    'green',
    /^Lending .* €1\.47 more .* if €STR stays at 1\.93%\. It earns more only if €STR averages under 1\.988\d%\.$/,
  ],
  [{ ...lend, fees: 6 }, 'red', /earns €4\.59 less than at €STR over 182 days and after fees, if/],
  [
    { ...inverse, targetKind: 'spread', targetBps: 0 },
    'blue',
    'This box matches SOFR over 547 days, if SOFR stays at 4.31%.',
  ],
  [
    { ...year, manualRefRate: 10, manualRefKind: 'annual' },
    'green',
    /^Borrowing by this box costs \$4,500\.00 less than at your typed rate over 365 days, if that rate stays at 10\.00%\.$/,
  ],
  [
    { ...borrow, dte: 44, premium: 995.07, manualRefRate: 3.87 },
    'blue',
    /too close to call without the expiry/,
  ],
])('the sentence for %j is %s', (inputs, tone, text) => {
  expect(report(box(inputs)).remarks).toEqual([{ id: 'comparison', tone, text: expect.any(String) }]);
  expect(report(box(inputs)).remarks[0].text).toMatch(text);
});

test('a spread that is too close to call has no colour', () => {
  expect(report(boxOn(DAY, { dte: 44, premium: 995.07 })).figures.at(-1)).toMatchObject({
    id: 'spreadBps',
    tone: undefined,
  });
});

test('a published reference has its date and its notice, and a typed one says that it is typed', () => {
  const [published, typed] = [box(year), box({ ...year, manualRefRate: 4 })];
  expect(report(published).footnote.text).toBe('SOFR as of 13 Mar 2025');
  expect(report(published, true).footnote.text).toMatch(/stale/);
  expect(sourceNotice(published.result.reference)).toMatch(/New York Fed.*app’s own calculation/);
  expect(report(typed, true).footnote.text).toMatch(/^Reference typed by you/);
  expect(sourceNotice(typed.result.reference)).toBeUndefined();
});

test('a saved box says which fixing it has, or that it has none, and an old price says its day', () => {
  const reopened = (rates) => report(boxOn('2027-01-12', savedOn(DAY, DATED, rates)), true).footnote.text;
  expect([ratesOf(4), {}].map(reopened)).toEqual([
    'SOFR as of 5 Jan 2027, as saved with this box',
    'Saved without a reference rate',
  ]);
  const draft = boxOn('2027-01-12', { ...DATED, priced: { date: DAY, fixing: null } });
  expect(report(draft).remarks[0].text).toMatch(/typed on 6 Jan 2027, so these are that day’s figures/);
});

test('with no reference the comparison is hidden, and with no term the rate says what it needs', () => {
  const answer = box({ ...year, dte: null }, {});
  expect(shown(report(answer))).toEqual({ rate: '—', loanDays: '—', allInRate: '—', breakEvenRef: '—' });
  expect(report(answer).headline.waitsFor).toBe('an expiry');
  expect(priceFigures('credit', answer, US).map(({ value }) => value)).toEqual([
    '$95,000.00',
    '950.00',
    '$5,000.00',
  ]);
});

test('a rate beyond 25% is shown with a notice', () => {
  expect(report(box({ ...year, premium: 50_000 }, {}))).toMatchObject({
    headline: { value: '100.0000%' },
    remarks: [{ id: 'unusual' }],
  });
});

test('the breakdown has the cash, every convention and the conversion', () => {
  const sections = boxBreakdown(box(borrow), US);
  expect(worked(sections)).toMatchObject({
    Interest: ['$6,300.00', '$100,000.00 − $93,700.00'],
    'Interest at SOFR': ['$6,341.22', '$93,700.00 × ((1 + 4.4665%)^(547 ÷ 365) − 1)'],
    'Implied rate': ['4.4377%', '($100,000.00 ÷ $93,700.00)^(365 ÷ 547) − 1'],
    'Simple ACT/365': ['4.4865%', '$6,300.00 ÷ $93,700.00 × 365 ÷ 547'],
    'Simple ACT/360': ['4.4250%', '$6,300.00 ÷ $93,700.00 × 360 ÷ 547'],
    'Break-even overnight rate': ['4.2829%', '360 × ((1 + 4.4377%)^(1 ÷ 365) − 1)'],
    'For one day': ['0.011972%', '4.31% ÷ 360'],
    Spread: ['−2.9\u00a0bp', '4.4377% − 4.4665%'],
  });
  expect(sections.at(-1).note).toMatch(/overnight rate is not a rate for the term/);
});

test('the breakdown shows both settlement dates, and a target’s price with its fees', () => {
  const target = {
    ...DATED,
    mode: 'inverse',
    targetRate: 4,
    contracts: 3,
    fees: 1.3,
    feeUnit: 'perContract',
  };
  expect(worked(boxBreakdown(boxOn(DAY, target), US))).toMatchObject({
    'Trade settles': ['Thu 7 Jan 2027', undefined],
    'Expiry settles': ['Tue 19 Jan 2027', undefined],
    Fees: ['$15.60', '$1.30 × 4 legs × 3 contracts'],
    'Premium for one box': ['$99,876.34', '$100,000.00 ÷ (1 + 4.0000%)^(12 ÷ 365) + $5.20 fees'],
  });
});

test('an image is of its trade date, and a target’s is of a price that can be traded', () => {
  const answer = boxOn('2027-02-10', savedOn(DAY, inverse, ratesOf(4.31)));
  const image = boxImage(answer, answer.result.loan, false, US);
  expect(image.date).toBe(DAY);
  expect(shown(image.report)).toMatchObject({ premium: '$93,617.00', allInRate: '4.4995%' });
  expect(worked([{ lines: image.trade }])).toMatchObject({ 'Price in points': ['936.17', undefined] });
});

test('a title names the expiry, and the amount where the app chose the strikes', () => {
  const title = (inputs) => BOX_RECORD.title(boxOn(DAY, inputs), US);
  expect(
    [DATED, { index: 'DAX', mode: 'debit', highK: null, amountWanted: 50_000, dte: 90 }].map(title),
  ).toEqual(['SPX 5000/6000 loan, 15 Jan 2027', 'DAX €50,000 deposit, 90 days']);
});
