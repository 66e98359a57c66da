import { expect, test } from 'vitest';

import { addQuote, CLIPBOARD, copiedOrder } from './support/box';
import { startClockAt } from './support/market';
import { appForSuite, expectAbsent, expectPhrase, expectResults, expectValues } from './support/suite';

const app = appForSuite({ sofr: 3.87, estr: 1.93, date: '2027-01-05' });

async function openBox(moment = '2027-01-06T15:00:00Z') {
  const screen = await app.open(null, { timezoneId: 'America/New_York', ...CLIPBOARD });
  await startClockAt(screen, moment);
  await screen.go('/box');
  await screen.choose('premiumUnit', 'points');
  await screen.fill({ lowK: 5000, highK: 6000 });
  await expectResults(screen, { refRate: '3.87%' });
  return screen;
}

async function comeBack(screen, day, ratePct = 3.8) {
  await screen.page.route('**/rate?name=SOFR', (route) =>
    route.fulfill({ json: { name: 'SOFR', ratePct, effectiveDate: day } }),
  );
  await screen.page.clock.setSystemTime(`${day}T15:00:00Z`);
  await screen.go('/box');
}

async function saveAndReopen(screen, day) {
  await screen.press('save');
  await expectPhrase(screen, 'toast', 'Saved');
  await comeBack(screen, day);
  await screen.tab('history');
  await screen.byId('history-row').click();
}

test('an expiry gives the days, which count down at midnight, while an old price keeps its day', async () => {
  const screen = await openBox();
  await screen.fill({ expiry: '2031-12-19', premium: 815 });
  await expectResults(screen, { rate: '4.2163%', loanDays: '1,810', spreadBps: '+21.0 bp' });
  await screen.fill({ dte: 44, premium: 995.07 });
  await expectValues(screen, { expiry: '' });
  await expectPhrase(screen, 'result-comparison', 'too close to call');
  await screen.press('useExpiry');
  await expectResults(screen, {
    rate: '4.1850%',
    loanDays: '46',
    allInRate: '3.9994%',
    spreadBps: '−0.2 bp',
  });
  await expect.poll(() => copiedOrder(screen)).toMatch(/^Sell 1 SPX box, expiring 19 Feb 2027\. All four/);

  await screen.page.clock.fastForward('15:00:00');
  await expectValues(screen, { dte: '43' });

  await comeBack(screen, '2027-02-10');
  await expectResults(screen, { rate: '4.1850%', refRate: '3.87%' });
  await expectPhrase(screen, 'result-oldPrice', '6 Jan 2027');
  await screen.fill({ premium: 998.8 });
  await expectResults(screen, { loanDays: '11', refRate: '3.80%' });

  await comeBack(screen, '2027-02-22');
  await expectPhrase(screen, 'result-noOrder', 'expiry has come');
  await expectAbsent(screen, 'action-copyOrder');
});

test('a saved box reopens as traded, prices its closing, and starts a new box of today', async () => {
  const screen = await openBox();
  await screen.fill({ highK: 7000, dte: 1080, premium: 1785 });
  await saveAndReopen(screen, '2028-01-06');
  await expectResults(screen, {
    rate: '3.9184%',
    refRate: '3.87%',
    daysLeft: '715',
    valuePoints: '1,854.94',
  });
  await screen.fill({ closePrice: 1850 });
  await expectResults(screen, { closeRate: '3.6415%', remainingRate: '4.0601%', rate: '3.9184%' });

  await screen.press('newBox');
  await expectValues(screen, { dte: '715', premium: '' });
  await screen.fill({ premium: 1850 });
  await expectResults(screen, { rate: '4.0601%', refRate: '3.80%' });
});

test('another box typed over a saved one is today’s, and stays so once it is saved', async () => {
  const screen = await openBox();
  await screen.fill({ dte: 365, premium: 950 });
  await saveAndReopen(screen, '2027-02-10');
  await expectPhrase(screen, 'result-refDate', '5 Jan 2027, as saved');
  await screen.fill({ closePrice: 955 });
  await screen.choose('index', 'RUT');
  await screen.fill({ lowK: 2000, highK: 3000, dte: 309, premium: 966 });
  await expectResults(screen, { spreadBps: '+24.3 bp' });
  await expectAbsent(screen, 'result-daysLeft');

  await screen.press('save');
  await screen.press('confirm');
  await expectResults(screen, { daysLeft: '309' });
  await expectValues(screen, { closePrice: '' });
  await comeBack(screen, '2027-02-11', 3.5);
  await expectResults(screen, { daysLeft: '308', spreadBps: '+24.3 bp' });
});

test('quotes of several expiries are compared, and one is taken into the order', async () => {
  const screen = await openBox();
  await addQuote(screen, 0, '2031-12-19', 815);
  await addQuote(screen, 0, '2027-01-15', 998.7);
  await addQuote(screen, 1, '2027-02-19', 995.07);
  await expectResults(screen, {
    'quotes.0.spreadBps': '+3.5 bp',
    'quotes.1.spreadBps': '−0.2 bp',
    'quotes.2.spreadBps': '+21.0 bp',
  });
  await screen.byId('chart-quotes').waitFor();

  await screen.press('quotes.0.remove');
  await expectValues(screen, { 'quotes.0.points': '995.07' });
  await screen.press('undo');
  await screen.fill({ highK: 6100 });
  await expectPhrase(screen, 'note-quotes.2.points', '5000/6000');
  await screen.choose('quote', '2031-12-19');
  await expectResults(screen, { allInRate: '4.2115%', 'quotes.0.spreadBps': '+3.5 bp' });
  await expect.poll(() => copiedOrder(screen)).toMatch(/expiring 19 Dec 2031.*815\.00$/s);

  await screen.choose('index', 'NDX');
  await expectAbsent(screen, 'chart-quotes');
  await screen.press('undo');
  await expectResults(screen, { 'quotes.0.spreadBps': '+3.5 bp' });
});
