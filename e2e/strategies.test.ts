import { expect, test } from 'vitest';

import { appForSuite, expectPhrase, expectResults } from './support/suite';

const app = appForSuite();

const leg = (role, strike, premium) => ({ [`${role}.strike`]: strike, [`${role}.premium`]: premium });

// Each for 2 contracts and 73 days, a fifth of a year, with $4 of fees.
test.each([
  {
    id: 'covered-call',
    inputs: { underlyingPrice: 100, ...leg('shortCall', 90, 10.5) },
    results: { netProfit: '$96.00', periodReturn: '0.48%', annualized: '2.40%', maxLoss: '$17,904.00' },
    breakeven: '$89.50',
  },
  {
    id: 'cash-secured-put',
    inputs: leg('shortPut', 50, 1),
    results: { netProfit: '$196.00', periodReturn: '1.96%', annualized: '9.80%', maxLoss: '$9,804.00' },
    breakeven: '$49.00',
  },
  {
    id: 'naked-put',
    inputs: { ...leg('shortPut', 50, 1), margin: 2000 },
    results: { netProfit: '$196.00', periodReturn: '9.80%', annualized: '49.00%', maxLoss: '$9,804.00' },
    breakeven: '$49.00',
  },
  {
    id: 'naked-call',
    inputs: { underlyingPrice: 100, ...leg('shortCall', 140, 1), margin: 2000 },
    results: { netProfit: '$196.00', periodReturn: '9.80%', annualized: '49.00%', maxLoss: 'Unlimited' },
    breakeven: '$141.00',
  },
  {
    id: 'bear-call-spread',
    inputs: { ...leg('shortCall', 105, 1.52), ...leg('longCall', 110, 0.5) },
    results: { netProfit: '$200.00', periodReturn: '25.00%', annualized: '125.00%', maxLoss: '$800.00' },
    breakeven: '$106.02',
  },
  {
    id: 'iron-condor',
    inputs: {
      ...leg('longPut', 94, 1),
      ...leg('shortPut', 95, 1.5),
      ...leg('shortCall', 105, 2),
      ...leg('longCall', 110, 0.5),
    },
    results: { netProfit: '$396.00', periodReturn: '65.56%', annualized: '327.81%', maxLoss: '$604.00' },
    breakeven: '$107.00',
  },
])(
  '$id shows its results after fees, and its breakeven on the chart',
  async ({ id, inputs, results, breakeven }) => {
    const screen = await app.open(`/strategies/${id}`);
    await screen.fill({ ...inputs, contracts: 2, dte: 73, fees: 4 });
    await expectResults(screen, { ...results, breakevens: breakeven });
    await expectPhrase(screen, 'result-note', 'before fees');
    expect(await screen.byId('chart-payoff').getAttribute('aria-label')).toContain(breakeven);
  },
);
