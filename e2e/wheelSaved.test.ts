import { expect, test } from 'vitest';

import { solvedContent } from '../src/logic/records/content';
import { recordOf } from '../src/logic/records/testing/samples';
import { call, put, wheel } from '../src/logic/testing/campaigns';
import { entriesOf, everythingStored, store } from './support/stored';
import { appForSuite, expectAbsent, expectPhrase, expectResults, expectValues } from './support/suite';
import { assignedPut, closeSheet, fillEntry, step } from './support/wheel';

const app = appForSuite();

/** The saved wheels, each as its ticker and its total. */
async function savedWheels(screen) {
  const entries = Object.entries(await everythingStored(screen)).filter(([key]) => key.startsWith('record:'));
  const records = entries.map(([, text]) => JSON.parse(text).record);
  return records.map(({ inputs, outputs }) => `${inputs.ticker} ${outputs.total}`).sort();
}

const expectSaved = (screen, wheels) => expect.poll(() => savedWheels(screen)).toEqual(wheels);

test('a saved wheel keeps each step, undoes each, and takes no other ticker', async () => {
  const screen = await app.open('/strategies/wheel');
  await assignedPut(screen, { strike: 50, premium: 1 });
  await screen.fill({ ticker: 'KO', underlyingPrice: 45 });
  await screen.press('save');
  await expectAbsent(screen, 'action-save');

  await step(screen, 'dividend', 1);
  await expectAbsent(screen, 'action-cycles.1.details');
  await step(screen, 'sellCall', 1, { strike: 52, premium: '0.80' });
  await step(screen, 'cycles.1.roll', 1);
  await expectSaved(screen, ['KO -320']);
  await step(screen, 'dividend', 2, { price: '0.50' });
  await expectSaved(screen, ['KO -270']);
  await screen.press('undo');
  await expectSaved(screen, ['KO -320']);
  await screen.press('undoStep');
  await expectSaved(screen, ['KO -400']);

  await screen.fill({ ticker: 'PEP', underlyingPrice: 60 });
  await expectPhrase(screen, 'result-notKept', 'saved KO wheel');
  await screen.go('/strategies/wheel');
  await expectPhrase(screen, 'result-notKept', 'saved KO wheel');
  await screen.press('backToSaved');
  await expectValues(screen, { ticker: 'KO' });

  await screen.press('duplicate');
  await expectPhrase(screen, 'result-whatIf', 'what-if');
  await screen.fill({ underlyingPrice: 55 });
  await screen.press('newWheel');
  await expectValues(screen, { ticker: '', underlyingPrice: '' });
  await expectSaved(screen, ['KO -400', 'KO 600']);

  await screen.go('/strategies/wheels');
  await screen.byId('wheel-row').first().click();
  await screen.fill({ ticker: 'PEP' });
  await screen.press('startWheel');
  await expectAbsent(screen, 'action-cycles.0.details');
  await expectValues(screen, { ticker: 'PEP', underlyingPrice: '' });
  await expectSaved(screen, ['KO -400', 'KO 600']);
});

test('a split, a hedge and other cash are under More', async () => {
  const screen = await app.open('/strategies/wheel');
  await screen.fill({ costBasis: '1.20', contracts: 10, underlyingPrice: '0.875' });
  await step(screen, 'sellCall', 0, { strike: '1.50', premium: '0.10' });
  await screen.press('moreEntries');
  await step(screen, 'split', 1, { splitFrom: 8, splitTo: 1 });
  await expectResults(screen, {
    shares: '125',
    breakevens: '$8.80',
    netProfit: '$100.00',
    total: '−$225.00',
  });
  await expectPhrase(screen, 'open-option', '10 × 12 call');

  await step(screen, 'otherCash', 2, { amount: '-5' });
  await step(screen, 'buyPut', 3, { strike: 8, premium: '0.50', contracts: 1 });
  await expectResults(screen, { breakevens: '$9.20', total: '−$180.00', maxLoss: '$355.00' });
  await step(screen, 'cycles.3.boughtBack', 3, { buyback: 1 });
  await expectResults(screen, { 'cycles.3.cash': '+$50.00', total: '−$180.00' });
});

test('a 53rd cycle continues in a linked wheel, which follows a mended entry of the first', async () => {
  const screen = await app.open('/history');
  const { inputs } = wheel([put(60, 1, 'assigned'), ...Array(51).fill(call(70, 1, 'expired'))]);
  await store(screen, entriesOf([recordOf(solvedContent('wheel', inputs), 1)]));
  await screen.go('/history');
  await screen.byId('history-row').click();
  await expectResults(screen, { breakevens: '$8.00' });
  await expectAbsent(screen, 'action-cycles.0.details');

  await screen.press('addCycle');
  await screen.page.keyboard.type('1');
  await expectResults(screen, { breakevens: '$7.00' });
  await expectPhrase(screen, 'action-earlierWheel', '52 cycles · 100 shares · Breakeven $8.00');

  await screen.press('earlierWheel');
  await screen.press('earlierEntries');
  await screen.press('cycles.0.details');
  await fillEntry(screen, 0, { premium: 3 });
  await closeSheet(screen);
  await screen.press('laterWheel');
  await expectPhrase(screen, 'action-earlierWheel', 'Breakeven $6.00');
  await expectResults(screen, { breakevens: '$5.00', netProfit: '$5,500.00' });
});
