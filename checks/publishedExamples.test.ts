import { expect, test } from 'vitest';

import { rollCalculator } from '@/logic/roll/calculator';
import { outcome, put, wheel } from '@/logic/testing/campaigns';
import { box, condor, plain, solve, trade } from '@/logic/testing/solving';

import { readData } from './outsideData';

const cents = (value) => Number(value.toFixed(2));

const single = (id, { strike, premium, price = null, shares, contracts = shares / 100, dte = null }) =>
  plain(trade(id, [[strike, premium]], { underlyingPrice: price, contracts, dte }).result);

/** For each kind of example, the app's figures under the names that the examples use. */
const FIGURES = {
  covered_call(inputs) {
    const { netProfit, maxLoss, breakevens } = single('covered-call', inputs);
    return { maxProfit: netProfit, netCost: maxLoss, firstProfitablePrice: cents(breakevens[0] + 0.01) };
  },
  cash_secured_put(inputs) {
    const { capital, netProfit, maxLoss, periodReturn, annualized, breakevens } = single(
      'cash-secured-put',
      inputs,
    );
    return {
      capital,
      premiumIncome: netProfit,
      cashNetOfPremium: maxLoss,
      periodReturnPct: cents(periodReturn * 100),
      annualizedPct: cents(annualized * 100),
      breakeven: breakevens[0],
    };
  },
  naked_call(inputs) {
    const { netProfit, maxLoss, breakevens } = single('naked-call', inputs);
    return {
      maxProfit: netProfit,
      maxLoss: maxLoss === 'unlimited' ? null : maxLoss,
      breakeven: breakevens[0],
    };
  },
  bull_put_spread({ longStrike, longPremium, shortStrike, shortPremium, contracts }) {
    const legs = [
      [longStrike, longPremium],
      [shortStrike, shortPremium],
    ];
    const { credit, maxLoss, units, breakevens } = plain(
      trade('bull-put-spread', legs, { contracts }).result,
    );
    return { credit, maxLossPerShare: maxLoss / units, breakeven: breakevens[0] };
  },
  iron_condor: ({ shortPut, shortCall, credit }) =>
    plain(condor([null, shortPut, shortCall, null], credit).result),
  wheel({ assignedStrike, shares, creditsTotal: [first, second], debitsTotal: [debit] }) {
    const perShare = (total) => Number((total / shares).toFixed(4));
    const rolled = [
      put(null, perShare(first), [outcome('boughtBack', { buyback: perShare(debit) })]),
      put(assignedStrike, perShare(second), 'assigned'),
    ];
    const { books, breakeven } = plain(wheel(rolled, { contracts: shares / 100 }).result);
    return { netCredit: books.premiumsKept, adjustedBreakeven: cents(breakeven) };
  },
  roll({ price, ...inputs }) {
    const result = plain(solve(rollCalculator, { ...inputs, underlyingPrice: price }).result);
    return {
      netCredit: result.netCredit,
      closedLegPnlPerShare: result.closedLegProfit / 100,
      totalIfNewExpires: result.totalIfExpires,
      buybackIntrinsic: result.oldIntrinsic,
      timeValueCreditPerShare: cents(result.timeValueGained / 100),
      timeValueCreditPct: cents((result.timeValueGained / result.origObligation) * 100),
    };
  },
  // The post gives no days. Its rate is that of 31.
  box({ pricePoints, ...inputs }) {
    const { deal } = box({ ...inputs, expiry: null, premium: pricePoints, premiumUnit: 'points', dte: 31 })
      .result.loan;
    return { simple365RatePct: Number(deal.simple365.times(100).toFixed(3)) };
  },
};

test.for(JSON.parse(readData('published-examples.json')))('$kind: $credit', ({ kind, inputs, expected }) => {
  expect(FIGURES[kind](inputs)).toMatchObject(expected);
});
