import { expect, test } from 'vitest';

import { account } from '../src/logic/import/testing/campaign';
import { LAYOUTS, rowsOf } from '../src/logic/import/testing/layouts';
import { fixture, offerTrades } from './support/importing';
import { download, everythingStored, fillStorage } from './support/stored';
import { appForSuite, expectAbsent, expectPhrase, expectResults } from './support/suite';

const app = appForSuite();

const WHOLE = fixture('schwab');
const UNTIL_MARCH = WHOLE.replace(/^"0[45]\/.*\n/gm, '');
const records = async (screen) =>
  Object.entries(await everythingStored(screen)).filter(([key]) => key.startsWith('record:'));

test('a file becomes a wheel, a later one extends it, and that can be undone', async () => {
  const screen = await app.open('/strategies/import');
  await offerTrades(screen, UNTIL_MARCH);
  await expectPhrase(screen, 'import-row', /ABC.*\$45\.30.*200 shares Cash −\$9,065\.20.*New: 1 wheel/);
  await screen.press('leftOut.noOptionSold');
  await expectPhrase(screen, 'left-out', /no option sold \(1\).*DEF · Line 5/);
  for (const label of ['Nothing to import', 'Import 1 ticker']) {
    await screen.byId('choice-import-ABC').press(' ');
    await expectPhrase(screen, 'action-confirm', label);
  }
  expect(await records(screen)).toEqual([]);
  await screen.press('confirm');
  await expectPhrase(screen, 'wheel-row', /^ABC.*45\.30/);
  const first = await records(screen);

  await screen.go('/strategies/import');
  await offerTrades(screen, WHOLE);
  await expectPhrase(screen, 'import-row', '4 new rows, 7 already imported');
  await screen.press('confirm');
  await expectPhrase(screen, 'wheel-row', /^ABC.*44\.40/);
  expect(JSON.stringify(await everythingStored(screen))).not.toMatch(/7734|INVENTED BANK|activity\.csv/);
  await screen.press('undo');
  await expectPhrase(screen, 'wheel-row', /^ABC.*45\.30/);
  expect((await records(screen)).map(([key]) => key)).toEqual(first.map(([key]) => key));

  await screen.byId('wheel-row').click();
  await expectResults(screen, { breakevens: '$45.30', shares: '200' });
});

test('a refused file and a failed write change nothing, and a stored ticker is asked about', async () => {
  const screen = await app.open('/strategies/import');
  await offerTrades(screen, WHOLE);
  await screen.byId('action-confirm').waitFor();
  await offerTrades(screen, '%PDF-1.7', 'statement.pdf');
  await expectPhrase(screen, 'outcome', 'This is a PDF');
  await expectAbsent(screen, 'action-confirm');
  await offerTrades(screen, Buffer.alloc(21 * 2 ** 20, 'a'));
  await expectPhrase(screen, 'outcome', '20 MB');

  await offerTrades(screen, WHOLE);
  const makeRoom = await fillStorage(screen);
  await screen.press('confirm');
  await expectPhrase(screen, 'outcome', 'your wheels are as they were');
  expect(await records(screen)).toEqual([]);
  await makeRoom();
  await screen.press('confirm');
  await screen.byId('wheel-row').waitFor();

  await screen.go('/strategies/import');
  await offerTrades(screen, fixture('robinhood'));
  await expectPhrase(screen, 'action-confirm', 'Nothing to import');
  await screen.choose('keep.ABC', 'replace');
  await screen.press('confirm');
  await screen.byId('wheel-row').waitFor();
  expect((await records(screen)).map(([, text]) => text.includes('robinhood'))).toEqual([true]);

  await screen.go('/strategies/import');
  await offerTrades(screen, fixture('robinhood'));
  await expectPhrase(screen, 'outcome', 'imported already');
  await screen.choose('account', '2');
  await screen.choose('keep.ABC', 'both');
  await screen.press('confirm');
  await screen.byId('wheel-row').filter({ hasText: 'ABC, account 2' }).waitFor();
});

test('the template imports, and a long file shows its progress and can be stopped', async () => {
  const screen = await app.open('/strategies/import');
  await offerTrades(screen, (await download(screen, 'template')).text);
  await expectPhrase(screen, 'import-row', /XYZ.*\$47\.80/);

  const throttle = await screen.page.context().newCDPSession(screen.page);
  await throttle.send('Emulation.setCPUThrottlingRate', { rate: 6 });
  await offerTrades(screen, LAYOUTS.schwab(rowsOf(account(300, 50))));
  await expect
    .poll(async () => Number(await screen.byId('progress').getAttribute('aria-valuenow')))
    .toBeGreaterThan(0);
  await screen.byId('action-cancel').dispatchEvent('click');
  await screen.byId('action-template').waitFor();
});
