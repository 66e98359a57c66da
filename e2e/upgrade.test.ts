import { expect, test } from 'vitest';

import records from '../src/storage/testing/format1.json';
import drafts from '../src/storage/testing/format1Drafts.json';
import { download, storeAsFormat1 } from './support/stored';
import { appForSuite, expectResults, expectValues } from './support/suite';

const app = appForSuite();

const FORMAT_1 = Object.entries({ ...records, ...drafts });
const saved = FORMAT_1.flatMap(([, stored]) => stored.record ?? []);

async function upgraded(route) {
  const screen = await app.open('/strategies', { viewport: { width: 390, height: 2000 } });
  await storeAsFormat1(
    screen,
    Object.fromEntries(FORMAT_1.map(([key, stored]) => [key, JSON.stringify(stored)])),
  );
  await screen.go(route);
  return screen;
}

test('every draft and setting of the first release is there', async () => {
  const screen = await upgraded('/settings');
  await expectValues(screen, { defaultFees: '1.30', defaultContracts: '2' });
  expect(await screen.byId('choice-theme-dark').getAttribute('aria-checked')).toBe('true');

  for (const [route, values] of Object.entries({
    '/strategies/covered-call': { ticker: 'SPY', 'shortCall.strike': '105' },
    '/strategies/cash-secured-put': { 'shortPut.premium': '1.50', fees: '0.65' },
    '/strategies/naked-put': { ticker: 'F', margin: '2,016' },
    '/strategies/naked-call': { margin: '1.2.3' },
    '/strategies/bull-put-spread': { underlyingPrice: '1,234.50' },
    '/strategies/bear-call-spread': { contracts: '4' },
    '/strategies/iron-condor': { fees: '5.' },
    '/roll': { origPremium: '2.35', margin: '1,200' },
    '/box': { lowK: '4,000', premium: '95,000.00' },
    '/sizing': { capital: '250,000' },
  })) {
    await screen.go(route);
    await expectValues(screen, values);
  }
  // The saved wheel's 44.40, less the 0.75 of a call that was never saved.
  await screen.go('/strategies/wheel');
  await expectResults(screen, { breakevens: '$43.65' });
});

test('every record of the first release is listed, opens with its figure and is backed up', async () => {
  const screen = await upgraded('/history');
  await expect.poll(() => screen.byId('history-row').count()).toBe(saved.length);

  for (const [title, results] of Object.entries({
    'Iron condor 90/95/105/110': { netProfit: '$200.00' },
    'Roll $1.00 to $3.00': { netCredit: '$200.00' },
    'Sizing $100,000': { maxContracts: '6' },
    'DAX 20000/21000': { premium: '€4,950.00' },
  })) {
    await screen.go('/history');
    await screen.byId('history-row').filter({ hasText: title }).click();
    await expectResults(screen, results);
  }

  await screen.go('/settings/data');
  const backup = JSON.parse((await download(screen, 'backup')).text);
  expect(backup.records.map(({ record }) => [record.id, record.title]).sort()).toEqual(
    saved.map(({ id, title }) => [id, title]),
  );
  expect(backup.unreadable).toEqual([]);
});
