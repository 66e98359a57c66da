import { expect, test } from 'vitest';

import { cellsOf, COLUMNS } from '../export/columns';
import { contentOf } from '../records/content';
import { unwrap } from '../records/stored';
import { recordOf, roll, strategy } from '../records/testing/samples';
import { condor, plain, ROLL } from '../testing/solving';

const row = (content) =>
  Object.fromEntries(cellsOf(recordOf(content, 1)).map((cell, at) => [COLUMNS[at], plain(cell)]));

test('a covered call’s max profit is its result if assigned, and not its income', () => {
  expect(strategy('covered-call', [[105, 2]], { costBasis: 110 }).outputs).toEqual({
    netProfit: 700,
    maxProfit: 700,
    maxLoss: 9800,
    capital: 10_000,
    periodReturn: 0.02,
    annualized: expect.closeTo(0.2433, 4),
    breakevens: [98],
    againstBasis: -300,
  });
});

test('the CSV’s fees are the total, however they were entered', () => {
  const perContract = { contracts: 2, fees: 0.65, feeUnit: 'perContract' };
  expect(row(contentOf('iron-condor', condor([90, 95, 105, 110], 2, perContract)))).toMatchObject({
    fees: 5.2,
    netProfit: 394.8,
  });
  expect(row(roll({ ...perContract, newContracts: 3 }))).toMatchObject({ fees: 3.25, netCredit: 696.75 });
  expect(row(strategy('naked-put', [[90, 1]], { contracts: 2, fees: 1.3 })).fees).toBe(1.3);
});

test('a roll’s type is exported only once a strike gives it a meaning', () => {
  expect([row(roll()).optionType, row(roll({ origStrike: 80 })).optionType]).toEqual([null, 'put']);
});

const ofFormat1 = (kind, id, inputs, outputs) => {
  const { title, createdAt, updatedAt } = recordOf({}, 1);
  const identity = { id: recordOf({}, 1).id, title, createdAt, updatedAt };
  return unwrap({ format: 1, record: { ...identity, kind, strategy: id, inputs, outputs } });
};
const oneLeg = (type, strike, premium, underlyingPrice) => ({
  ...{ ticker: null, underlyingPrice, contracts: 1, dte: 44, fees: null, margin: 2000 },
  legs: [{ side: 'sell', type, strike, premium }],
});

test('an in-the-money put of format 1 opens with the yield of its time value', () => {
  const record = ofFormat1('strategy', 'cash-secured-put', oneLeg('put', 90, 19.5, 71), {
    annualized: 1.7973,
  });
  expect(record.inputs).toMatchObject({ feeUnit: 'total', costBasis: null, expiry: null, marginWasFor: 0 });
  expect(record.outputs).toMatchObject({ netProfit: 1950, annualized: expect.closeTo(0.0461, 4) });
});

test('records of format 1 that are refused today still open, as they were saved', () => {
  const call = ofFormat1('strategy', 'naked-call', oneLeg('call', 140, 192, 131.05), { netProfit: 19_200 });
  expect([call.inputs.legs[0].premium, call.outputs]).toEqual([192, { netProfit: 19_200 }]);

  const inputs = { ...ROLL, newPremium: 2905, origDaysHeld: null, contracts: 1 };
  expect(ofFormat1('roll', null, inputs, { netCredit: 290_400, verdict: 'roll' })).toMatchObject({
    inputs: { ...inputs, origStrike: null, fees: null, wheel: null },
    outputs: { netCredit: 290_400, verdict: 'roll' },
  });
});
