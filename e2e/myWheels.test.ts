import { parse } from 'papaparse';
import { expect, test } from 'vitest';

import { pricedAt, saved, sixWheels, TODAY } from '../src/logic/myWheels/testing/portfolio';
import { CALLED_AWAY, workedWheel } from '../src/logic/testing/campaigns';
import type { Screen } from './support/app';
import { startClockAt } from './support/market';
import { download, entriesOf, everythingStored, store } from './support/stored';
import { appForSuite, expectAbsent, expectPhrase, expectResults } from './support/suite';

const app = appForSuite({ quotes: { KO: 43, PFE: 26, SOFI: 16, AMD: 150, T: 27 }, date: TODAY });

async function withWheels(records, route: string) {
  const screen = await app.open(null, { timezoneId: 'America/New_York' });
  await startClockAt(screen, `${TODAY}T19:00:00Z`);
  await screen.go('/roll');
  await store(screen, entriesOf(records));
  await screen.go(route);
  return screen;
}

/** From the top down. The list recycles its rows, so the page's own order says nothing. */
const rowsOn = (screen: Screen) =>
  screen.byId('wheel-row').evaluateAll((rows) =>
    rows
      .map((row: HTMLElement) => ({
        text: row.innerText.replace(/\s+/g, ' '),
        bottom: row.getBoundingClientRect().bottom,
      }))
      .sort((a, b) => a.bottom - b.bottom),
  );
const textsOn = async (screen: Screen) => (await rowsOn(screen)).map(({ text }) => text);
const tickersOn = async (screen: Screen) => (await textsOn(screen)).map((text) => text.split(' ')[0]);

test('six wheels fit one screen, an expiry takes two taps, and this month’s income one', async () => {
  const screen = await withWheels(sixWheels(), '/strategies');
  await expectPhrase(screen, 'wheels-card', /−\$144\.10.*6 open · 2 under water.*1 option past expiry/);

  await screen.press('myWheels');
  await expect
    .poll(() => textsOn(screen))
    .toEqual([
      'KO $592.20 200 shares · 2 × 49 call Was due 16 Oct Breakeven $44.40 Price $47.00, 16 Oct',
      'PFE Under water −$1,146.30 300 shares · 3 × 24 call Fri 23 Oct Breakeven $25.30 Price $21.50, 16 Oct',
      'SOFI Under water −$750.00 5 × 15 put ITM Fri 30 Oct If assigned $14.50 Price $13.00, 16 Oct',
      'AMD $320.00 1 × 140 put Fri 20 Nov If assigned $136.80 Price $150.00, 16 Oct',
      'MSFT $600.00 1 × 400 put Fri 15 Jan 2027 If assigned $394.00 Price $430.00, 16 Oct',
      'T $240.00 100 shares No call open Breakeven $24.60 Price $27.00, typed',
    ]);
  const tabs = await screen.byId('tab-strategies').boundingBox();
  expect((await rowsOn(screen))[5].bottom).toBeLessThanOrEqual(tabs.y);

  await screen.press('expired');
  await expectAbsent(screen, 'action-expired');
  await expect.poll(() => tickersOn(screen)).toEqual(['PFE', 'SOFI', 'AMD', 'MSFT', 'KO', 'T']);
  await screen.press('undo');

  await screen.press('assigned');
  await expect.poll(async () => (await textsOn(screen))[5]).toMatch(/^KO \$992\.20 Jan 2026 to Oct 2026/);
  await screen.go('/strategies');
  await screen.press('income');
  await expectResults(screen, {
    'month.options': '$925.65',
    'month.shareGains': '$200.00',
    'month.total': '$1,125.65',
    yearIncome: '$3,265.90',
    undatedIncome: '$40.00',
    netProfit: '$3,305.90',
    total: '$255.90',
  });

  await screen.byId('bar-income-3').click();
  await expectResults(screen, { 'month.total': '−$41.30' });
  await screen.press('earlierMonth');
  await expectResults(screen, { 'month.total': '$178.70' });
  await screen.press('chooseWheel');
  await screen.byId('action-oneWheel').filter({ hasText: /^KO/ }).click();
  await expectResults(screen, { yearIncome: '$992.20', 'income.2026-05': '$298.70' });

  await screen.page.clock.setSystemTime('2026-11-19T19:00:00Z');
  await screen.go('/strategies');
  await expectPhrase(screen, 'wheels-card', '5 open · 2 under water · 4 stale prices');
});

test('prices are asked for only on the tap, stay with their wheels, and obey Stay offline', async () => {
  const closed = saved(workedWheel(CALLED_AWAY, { ticker: 'AAPL' }), 9);
  const screen = await withWheels([...sixWheels(), closed], '/roll');
  const asked = [];
  screen.page.on('request', (request) => asked.push(...(/symbol=(.*)/.exec(request.url())?.slice(1) ?? [])));
  await screen.go('/strategies/wheels');
  await expectResults(screen, { allTotal: '$848.10' });
  expect(asked).toEqual([]);

  await screen.press('refreshPrices');
  await expectPhrase(screen, 'outcome', '5 prices refreshed. Unknown symbol: MSFT.');
  expect(asked.sort()).toEqual(['AMD', 'KO', 'MSFT', 'PFE', 'SOFI', 'T']);

  await store(screen, { settings: JSON.stringify({ stayOffline: true }) });
  await screen.go('/strategies/wheels');
  // 1,103.70 − 300 × 3, less the call's 300 × 2.
  await expect
    .poll(async () => (await textsOn(screen))[1])
    .toMatch(/^PFE Under water −\$396\.30.*\$26\.00, 19 Oct$/);
  const before = await everythingStored(screen);
  await screen.press('refreshPrices');
  await expectPhrase(screen, 'outcome', 'Stay offline is on');
  expect(asked).toHaveLength(6);
  expect(await everythingStored(screen)).toEqual(before);
});

test('a copy is in no total and no export until the user counts it', async () => {
  const ko = workedWheel(CALLED_AWAY, pricedAt('KO', 47));
  const copy = saved(ko, 2, {
    createdAt: saved(ko, 1).createdAt,
    title: 'KO wheel (from backup)',
    named: true,
  });
  const screen = await withWheels([saved(ko, 1), copy], '/strategies/wheels');
  async function exportedCash() {
    const { name, text } = await download(screen, 'exportTrades');
    expect(name).toBe(`options-trades-${TODAY}.csv`);
    const { data } = parse<Record<string, string>>(text, { header: true, skipEmptyLines: true });
    return data.reduce((total, { cash }) => total + Number(cash), 0).toFixed(2);
  }
  await expectResults(screen, { allTotal: '$992.20' });
  expect(await exportedCash()).toBe('992.20');
  await expectPhrase(screen, 'outcome', 'leaves out 1 wheel');

  await screen.press('countWheel');
  await screen.page.getByRole('button', { name: 'Count both' }).click();
  await expectResults(screen, { allTotal: '$1,984.40' });
  expect(await exportedCash()).toBe('1984.40');
});

test('a first wheel appears once saved, and New wheel leaves it as it is', async () => {
  const screen = await app.open('/strategies');
  await screen.byId('action-import').waitFor();
  await expectAbsent(screen, 'wheels-card');

  await screen.go('/strategies/wheels');
  await screen.press('newWheel');
  await screen.fill({ ticker: 'F', costBasis: 10, underlyingPrice: 9 });
  await screen.press('save');
  await screen.press('back');
  await expectPhrase(screen, 'wheel-row', /^F +Under water +−\$100\.00/);

  await screen.press('newWheel');
  await expect.poll(() => screen.value('costBasis')).toBe('');
  await screen.press('back');
  await screen.byId('wheel-row').click();
  await expectResults(screen, { total: '−$100.00' });
});
