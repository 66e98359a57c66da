import { everyKind, recordOf } from '../../src/logic/records/testing/samples';
import { addQuote } from './box';
import { fixture, offerTrades } from './importing';
import { startClockAt } from './market';
import { tourMyWheels } from './myWheelsTour';
import { download, entriesOf, offerBackup, store } from './stored';

const NINE_DIGITS = '987,654,321';

/** Looks at a calculator empty, filled with its breakdown open, and with a bad field. */
async function calculator(screen, look, route: string, fields) {
  await screen.go(route);
  await look(`${route}, empty`);
  await screen.fill(fields);
  await screen.press('breakdown');
  await look(`${route}, filled`);
  const [name, value] = Object.entries(fields)[0];
  await screen.fill({ [name]: '1.2.3' });
  await look(`${route}, invalid`);
  await screen.fill({ [name]: value });
}

async function inSheet(screen, look, name: string, open: () => Promise<unknown>, close = 'done') {
  await open();
  await screen.byId(`action-${close}`).waitFor();
  await look(name);
  await screen.press(close);
}

/** Visits to every screen, sheet and dialog, with nine-digit amounts. Each calls `look` at every stop. */
export const TOURS = {
  async strategies(screen, look) {
    await screen.go('/strategies');
    await look('picker');
    await calculator(screen, look, '/strategies/covered-call', {
      ...{ underlyingPrice: '9,876.54', 'shortCall.strike': '9,900', 'shortCall.premium': 123.45 },
      ...{ contracts: 999, dte: 30, fees: 650 },
    });
    await screen.fill({ ticker: 'a' });
    await look('ticker matches');
    await calculator(screen, look, '/strategies/naked-call', {
      ...{ margin: NINE_DIGITS, 'shortCall.strike': 140, 'shortCall.premium': 12.5, contracts: '90,000' },
    });
    await calculator(screen, look, '/strategies/iron-condor', {
      ...{ underlyingPrice: '21,000', contracts: '99,999', dte: 45 },
      ...{ 'longPut.strike': '20,800', 'longPut.premium': 101.5, 'shortPut.strike': '20,950' },
      ...{ 'shortPut.premium': 131.25, 'shortCall.strike': '21,050', 'shortCall.premium': 128.75 },
      ...{ 'longCall.strike': '21,200', 'longCall.premium': 99.5 },
    });
    await inSheet(screen, look, 'help', () => screen.press('help'));
    await inSheet(screen, look, 'reset', () => screen.press('reset'), 'cancel');
  },

  async wheel(screen, look) {
    await calculator(screen, look, '/strategies/wheel', {
      ...{ costBasis: '1,234.56', contracts: '8,000', underlyingPrice: '1,100', nextStrike: '1,120' },
      nextPremium: 12.5,
    });
    await inSheet(screen, look, 'a new call', async () => {
      await screen.press('sellCall');
      await screen.fill({
        'cycles.0.strike': '1,250',
        'cycles.0.premium': 22.5,
        'cycles.0.date': '2026-01-05',
      });
    });
    await look('an open call');
    await inSheet(screen, look, 'a roll', () => screen.press('cycles.0.roll'), 'cancel');
    await inSheet(screen, look, 'an assignment', () => screen.press('cycles.0.assigned'));
    await look('a closed wheel');
  },

  async 'my wheels and import'(screen, look) {
    await tourMyWheels(screen, look);
    await screen.go('/strategies/import');
    await look('import');
    await offerTrades(screen, fixture('schwab'));
    await screen.press('leftOut.noOptionSold');
    await look('an import’s preview');
  },

  async 'roll, box and sizing'(screen, look) {
    await startClockAt(screen, '2027-01-06T15:00:00Z');
    await calculator(screen, look, '/roll', {
      ...{ origPremium: 20, origDaysTotal: 30, origDaysHeld: 21, buyback: 10, newPremium: 32.5 },
      ...{ newDte: 30, margin: '12,000', contracts: '99,999' },
      ...{ underlyingPrice: '1,195', origStrike: '1,200', newStrike: '1,190' },
    });
    await calculator(screen, look, '/box', { lowK: 5000, highK: 6000, dte: 547, premium: '93,700' });
    await addQuote(screen, 0, '2027-12-17', 963.5);
    await addQuote(screen, 1, '2031-12-19', 815);
    await look('quotes');
    await screen.press('moreInputs');
    await screen.choose('mode', 'inverse');
    await screen.fill({ targetRate: -0.549, contracts: '9,000', amountWanted: NINE_DIGITS });
    await look('inverse box');
    await inSheet(screen, look, 'expiries', () => screen.press('pickExpiry'));
    await calculator(screen, look, '/sizing', {
      ...{ capital: NINE_DIGITS, riskPct: 80, marginPerContract: '3,000', strike: 150 },
    });
  },

  async 'history and settings'(screen, look) {
    await screen.go('/history');
    await look('history, empty');
    await store(screen, entriesOf(Object.values(everyKind()).map((each, at) => recordOf(each, at))));
    await screen.go('/sizing');
    await screen.fill({ capital: NINE_DIGITS });
    await screen.tab('history');
    await screen.byId('history-row').filter({ hasText: 'Trade 12' }).click();
    await screen.byId('input-capital').waitFor();
    await screen.go('/history');
    await screen.byId('unsaved-row').waitFor();
    await screen.byId('action-rowActions').first().click();
    await look('history');
    await inSheet(screen, look, 'rename', () => screen.press('rename'), 'cancel');
    await screen.press('delete');
    await screen.byId('action-undo').waitFor();
    await look('undo');
    for (const route of [
      '/history/export',
      '/settings',
      '/settings/data',
      '/settings/feedback',
      '/nowhere',
    ]) {
      await screen.go(route);
      await look(route);
    }
    await screen.go('/settings/data');
    const backup = await download(screen, 'backup');
    await inSheet(screen, look, 'a restore’s preview', () => offerBackup(screen, backup.text), 'cancel');
  },
};
