import { describe, expect, test } from 'vitest';

import { cellsOf, COLUMNS } from '../export/columns';
import { readTyped, toTyped } from '../forms/typed';
import { FIRST_PREFERENCES } from '../preferences';
import { contentOf } from '../records/content';
import { holdsUnsavedWork, sameWork } from '../records/draft';
import { unwrap } from '../records/stored';
import { fromDraftText } from '../records/storedDraft';
import { blankOf, fixing, plain, US } from '../testing/solving';
import { boxDefinition } from './definition';
import { boxOn, DAY, loanOn, percent, ratesOf } from './testing/boxes';

const rowOf = (content) => Object.fromEntries(plain(cellsOf(content)).map((cell, at) => [COLUMNS[at], cell]));
const savedRow = (inputs) => rowOf(contentOf('box', boxOn(DAY, inputs)));
const isUnsaved = (draft) => holdsUnsavedWork(draft, FIRST_PREFERENCES, US.separators);

describe('what is saved and exported', () => {
  test('the three rates are kept apart, and the released columns mean what they did', () => {
    const box = {
      expiry: '2027-02-19',
      premium: 995.07,
      amountWanted: 250_000,
      fees: 1.3,
      feeUnit: 'perContract',
    };
    const afterFees = 300_000 / (298_521 - 15.6);
    expect(savedRow(box)).toMatchObject({
      rate: expect.closeTo(0.04185, 6),
      rateAfterFees: expect.closeTo(afterFees ** (365 / 44) - 1, 10),
      allInRate: expect.closeTo(afterFees ** (365 / 46) - 1, 10),
      ...{ premium: 99_507, dte: 44, loanDays: 46, contracts: 3, fees: 15.6 },
      ...{ tradeDate: DAY, expiry: '2027-02-19', refName: 'SOFR', refRate: 0.0387, refDate: '2027-01-05' },
    });
  });

  test('strikes that the app chose are exported', () => {
    const loan = {
      mode: 'inverse',
      amountWanted: 200_000,
      targetRate: 3.92,
      dte: 1080,
      lowK: null,
      highK: null,
    };
    expect(savedRow(loan)).toMatchObject({ lowK: 5000, highK: 7250, contracts: 1, fees: null });
  });

  test.each([
    ['overnight', 'Typed overnight'],
    ['annual', 'Typed annual'],
  ])('a typed %s rate is not exported as SOFR', (manualRefKind, refName) => {
    const row = savedRow({ dte: 365, premium: 950, manualRefRate: 5, manualRefKind });
    expect(row).toMatchObject({ refName, refRate: 0.05, refDate: null });
  });
});

test('choices on an empty form are no unsaved work', () => {
  const values = toTyped(boxDefinition, blankOf(boxDefinition), US);
  const draft = (changes) => ({ calculator: 'box', source: null, values: { ...values, ...changes } });
  const untyped = [{ mode: 'debit' }, { index: 'DAX' }, { priced: { date: DAY, fixing: null } }];
  expect(untyped.map(draft).map(isUnsaved)).toEqual([false, false, false]);
  expect(isUnsaved(draft({ expiry: '2027-02-19' }))).toBe(true);
});

describe('format 1', () => {
  const SOFR = fixing('SOFR', 4.31, '2027-01-05');
  const NUMBERS = {
    ...{ lowK: 5000, highK: 6000, dte: 44, premium: 995.07, contracts: 1 },
    ...{ targetRate: null, targetBps: null, fees: null, amountWanted: null, manualRefRate: null },
  };
  const OLD = {
    ...{ index: 'SPX', mode: 'credit', premiumUnit: 'points', side: 'borrow', targetKind: 'rate' },
    ...{ manualRefKind: 'overnight', reference: SOFR, ...NUMBERS },
  };

  function recordOf(changes, at = `${DAY}T12:00:00`) {
    const createdAt = new Date(at).toISOString();
    const outputs = {
      rate: 0,
      premium: 0,
      rateAfterFees: 0,
      refName: 'SOFR',
      refRate: null,
      refDate: null,
      spreadBps: null,
    };
    const identity = {
      id: 'old',
      title: 'Old',
      createdAt,
      updatedAt: createdAt,
      kind: 'box',
      strategy: null,
    };
    return unwrap({ format: 1, record: { ...identity, inputs: { ...OLD, ...changes }, outputs } });
  }

  /** With a record, the draft is that record's as format 1 opened it. */
  function draftOf(changes, record = null) {
    const inputs = { ...OLD, ...changes };
    const { reference, picked, dte, ...work } = inputs;
    const texts = Object.keys(NUMBERS).map((name) => [name, String(inputs[name] ?? '')]);
    const stored = {
      format: 1,
      separators: US.separators,
      values: { ...inputs, ...Object.fromEntries(texts) },
      recordId: record && 'old',
      savedInputs: record && JSON.stringify({ ...work, term: picked ?? dte }),
    };
    return fromDraftText('box', JSON.stringify(stored), US, record).draft;
  }

  const inputsOf = (draft) => readTyped(boxDefinition, draft.values, US.separators).inputs;
  const later = (inputs) => loanOn('2027-02-01', inputs, ratesOf(3, '2027-01-29'));

  test.each([
    ['typed days', {}, '4.1850', 44, 0.0431],
    ['a picked expiry', { picked: '2027-02-19' }, '4.1850', 46, 0.0431],
    ['a typed rate', { reference: null, manualRefRate: 6, manualRefKind: 'annual' }, '4.1850', 44, 0.06],
    ['no rate', { reference: null }, '4.1850', 44, undefined],
    ['an amount', { amountWanted: 500_000 }, '4.1850', 44, 0.0431],
    [
      'a target and fees',
      { mode: 'inverse', targetRate: 4.5, fees: 50, picked: '2027-02-19' },
      '4.5000',
      46,
      0.0431,
    ],
  ])('a box with %s opens as it was saved, and its draft does not look edited', (_, changes, ...expected) => {
    const record = recordOf(changes);
    const draft = draftOf(changes, record);
    for (const { deal, terms } of [record.inputs, inputsOf(draft)].map(later)) {
      expect([percent(deal.rate), terms.term.loanDays, terms.reference?.quoted]).toEqual(expected);
      expect([terms.term.tradeDate, terms.term.days, terms.contracts]).toEqual([DAY, 44, 1]);
    }
    expect(percent(record.outputs.rate)).toBe(expected[0]);
    expect([isUnsaved(draft), sameWork('box', record.inputs, draft.source.inputs)]).toEqual([false, true]);
    expect(contentOf('box', boxOn('2027-02-01', record.inputs)).inputs).toEqual(record.inputs);
  });

  test('a picked expiry dates the trade, whenever the record was first saved', () => {
    expect(recordOf({ picked: '2027-02-19' }, '2026-11-02T12:00:00').inputs.saved.date).toBe(DAY);
  });

  test('an expiry picked on another exchange is its month’s on this one', () => {
    expect(recordOf({ index: 'DAX', picked: '2027-06-17', dte: 163 }).inputs.expiry).toBe('2027-06-18');
  });

  test('an unsaved draft keeps the day of a picked expiry’s days, and otherwise counts from today', () => {
    const drafts = [{ picked: '2027-02-19' }, {}].map((changes) => draftOf({ reference: null, ...changes }));
    expect(drafts.map(isUnsaved)).toEqual([true, true]);
    expect(drafts.map((draft) => later(inputsOf(draft)).terms.term.tradeDate)).toEqual([DAY, '2027-02-01']);
  });
});
