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

test('a narrow condor’s chart zooms, and reads out the price under a finger without holding up the page', async () => {
  const screen = await app.open('/strategies/iron-condor', { hasTouch: true });
  await screen.fill({
    underlyingPrice: 5930,
    ...leg('longPut', 5840, 1),
    ...leg('shortPut', 5850, 2.5),
    ...leg('shortCall', 6010, 2),
    ...leg('longCall', 6015, 1),
  });
  await screen.press('zoom');
  const scrubber = screen.byId('chart-scrubber');
  await scrubber.scrollIntoViewIfNeeded();
  await expectPhrase(screen, 'chart-payoff', '5,850');

  const devTools = await screen.page.context().newCDPSession(screen.page);
  const drag = async (from, by) => {
    const { x, y, width } = await scrubber.boundingBox();
    const at = (step) => [{ x: x + width * from + (by.x * step) / 10, y: y + 60 + (by.y * step) / 10 }];
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
    for (let step = 1; step <= 10; step += 1)
      await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(step) });
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    return y;
  };
  await drag(0.2, { x: 120, y: 0 });
  await expectPhrase(screen, 'chart-reading', /^At \$5,9\d\d\.00 +\+\$250\.00$/);
  await drag(0.6, { x: 115, y: 0 });
  await expectPhrase(screen, 'chart-reading', '−$250.00');

  const before = await drag(0.5, { x: 0, y: 100 });
  await expect.poll(async () => (await scrubber.boundingBox()).y).toBeGreaterThan(before + 40);
});

test('a refused trade says so on its chart, and one with no strike is not shared', async () => {
  const screen = await app.open('/strategies/bull-put-spread', { locale: 'en-IN' });
  await screen.fill({ 'longPut.premium': 0.5, 'shortPut.premium': 1.5, contracts: '1,000' });
  await expectResults(screen, { netProfit: '$1,00,000.00' });
  await expectPhrase(screen, 'waiting-chart', 'needs the strikes');
  await screen.press('share');
  await screen.page.getByText(/to share.*strikes/).waitFor();

  await screen.fill({ 'longPut.strike': 95, 'shortPut.strike': 90 });
  await expectPhrase(screen, 'waiting-chart', 'field in red');
});
