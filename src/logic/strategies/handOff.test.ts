import { expect, test } from 'vitest';

import { blankSizing, holdsOnlyAccount } from '../sizing/inputs';
import { condor, trade } from '../testing/solving';
import { STRATEGIES } from './catalog';
import { resized, sizingFor, soldOption } from './handOff';
import { isWheelTrade } from './strategy';

const TODAY = '2027-01-06';
const sized = ({ strategy, inputs }) => sizingFor(strategy, inputs);
const sold = (solved, today = TODAY) => soldOption(solved.strategy, solved, today);

test.each([
  [trade('cash-secured-put', [[50, 1]], { contracts: 3 }), 50, 5000],
  [trade('covered-call', [[105, 2]], { underlyingPrice: 100.5 }), 105, 10_050],
  [trade('naked-put', [[50, 1]], { contracts: 3, margin: 4000 }), 50, 1333.34],
  [trade('naked-call', [[50, 1]], { contracts: 5, margin: 2016, marginWasFor: 1 }), 50, 2016],
  [condor([90, 95, 105, 115], 2, { contracts: 2, fees: 5.2 }), 95, 800],
  [trade('naked-put', [[50, 1]]), 50, null],
  [trade('bull-put-spread', []), null, null],
])('$strategy.id is sized by what one contract ties up', (solved, strike, marginPerContract) => {
  expect(sized(solved)).toEqual({ strike, marginPerContract });
});

test('a count from Sizing takes a total margin with it', () => {
  const [naked, secured] = ['naked-put', 'cash-secured-put'].map((id) => trade(id, []).strategy);
  expect(resized(naked, 6, 1333.34)).toEqual({ contracts: 6, margin: 8000.04, marginWasFor: 0 });
  expect(resized(secured, 4, 5000)).toEqual({ contracts: 4 });
});

test('Sizing’s work is made again by the next hand-off only if all but the account was handed over', () => {
  const handed = { strike: 50, marginPerContract: 5000 };
  const account = { ...blankSizing(), capital: 100_000, riskPct: 20 };
  const fromTrade = { ...account, ...handed, trade: handed };
  const works = [account, fromTrade, { ...account, ...handed }, { ...fromTrade, marginPerContract: 900 }];
  expect(works.map(holdsOnlyAccount)).toEqual([true, true, false, false]);
});

test('puts and the covered call start a wheel', () => {
  expect(STRATEGIES.filter(isWheelTrade).map(({ id }) => id)).toEqual([
    'covered-call',
    'cash-secured-put',
    'naked-put',
  ]);
});

test('a put goes to its wheel with its dates and its total fees', () => {
  const more = {
    ticker: 'KO',
    underlyingPrice: 52,
    contracts: 4,
    dte: 30,
    fees: 0.65,
    feeUnit: 'perContract',
  };
  expect(sold(trade('cash-secured-put', [[50, 1]], more))).toEqual({
    ...{ ticker: 'KO', underlyingPrice: 52, quote: null, type: 'put', strike: 50, premium: 1, contracts: 4 },
    ...{ fees: 2.6, date: TODAY, expiry: '2027-02-05', costBasis: null },
  });
});

test('a covered call’s shares cost their basis, or else the price', () => {
  const basis = (costBasis) =>
    sold(trade('covered-call', [[24, 0.25]], { underlyingPrice: 21.5, costBasis })).costBasis;
  expect([basis(29), basis(null)]).toEqual([29, 21.5]);
});

test.each([
  [30, '2027-02-05', '2027-01-13', TODAY],
  [1, TODAY, TODAY, TODAY],
])('%d days to %s, handed on on %s, were sold on %s', (dte, expiry, today, date) => {
  expect(sold(trade('cash-secured-put', [[50, 1]], { dte, expiry }), today)).toMatchObject({ date, expiry });
});
