import { expect, test } from 'vitest';

import { CALCULATOR_IDS } from '../src/logic/records/calculators';
import { hueOf } from './support/colours';
import { appForSuite, expectAbsent, expectPhrase, expectResults, expectValues } from './support/suite';
import { BOX, COVERED_CALL, ROLL, SIZING } from './support/trades';

const app = appForSuite();

const focused = ({ page }) => page.evaluate(() => document.activeElement.dataset.testid);

test.each([
  [
    'en-US',
    { '95,000': '95,000', '95.000': '95', '1,25': '1.25', '1.234,56': '1,234.56', '$1 500': '1,500' },
  ],
  ['de-DE', { '95,000': '95', '95.000': '95.000', '1.25': '1,25', '1,234.56': '1.234,56', '1,75 €': '1,75' }],
])('in %s, a field that is left shows how it was read', async (locale, readings) => {
  const screen = await app.open('/sizing', { locale });
  for (const [typed, shown] of Object.entries(readings)) {
    await screen.fill({ capital: '' });
    await screen.byId('input-capital').pressSequentially(typed);
    expect(await screen.value('capital')).toBe(typed);
    await screen.byId('input-capital').blur();
    await expectValues(screen, { capital: shown });
  }
});

test('deleting the last digit of a formatted amount leaves a tenth of it', async () => {
  const screen = await app.open('/sizing');
  await screen.fill({ ...SIZING, capital: 100000 });
  await expectValues(screen, { capital: '100,000' });
  await screen.byId('input-capital').press('End');
  await screen.page.keyboard.press('Backspace');
  await expectResults(screen, { reserve: '$8,000.00' });
});

test('a bad field turns red with its cause, blanks the results and keeps its text', async () => {
  const screen = await app.open('/strategies/covered-call');
  expect(await screen.page.getByTestId(/^error-/).count()).toBe(0);
  await screen.fill(COVERED_CALL);

  for (const [field, typed, cause] of [
    ['shortCall.premium', '1e3', 'not a number'],
    ['shortCall.premium', '1.2.3', 'out of place'],
    ['fees', '−1.25', 'negative'],
    ['contracts', '1.5', 'whole number'],
    ['dte', '1,096', 'from 1 to 1,095'],
  ]) {
    const input = screen.byId(`input-${field}`);
    await input.fill(typed);
    await input.blur();
    await expectPhrase(screen, `error-${field}`, cause);
    await expectResults(screen, { netProfit: '—', annualized: '—', breakevens: '—' });
    expect([await input.inputValue(), await hueOf(input, 'border-top-color')]).toEqual([typed, 'red']);

    await input.fill(String(COVERED_CALL[field]));
    await expectResults(screen, { annualized: '24.33%' });
    expect(await hueOf(input, 'border-top-color')).toBe('other');
  }
});

test('Save with a bad field saves nothing, and goes to that field', async () => {
  const screen = await app.open('/roll');
  await screen.fill({ ...ROLL, origPremium: 'two' });
  await screen.press('save');
  await expectPhrase(screen, 'toast', 'Fix the field');
  await expect.poll(() => focused(screen)).toBe('input-origPremium');
  await screen.tab('history');
  await screen.page.getByText('No saved calculations yet').waitFor();
});

test('the bar with Save covers no label or control, from 320 to 430 wide and at a keyboard’s height', async () => {
  const screen = await app.open(null);
  for (const route of ['/strategies/cash-secured-put', '/strategies/wheel', '/roll', '/box', '/sizing']) {
    await screen.go(route);
    const field = screen.page.locator('input').filter({ visible: true }).last();
    for (const [width, height] of [
      [320, 568],
      [360, 400],
      [390, 844],
      [430, 932],
    ]) {
      await screen.page.setViewportSize({ width, height });
      await screen.byId('action-save').click({ trial: true });
      // The page clips what it scrolls, so nothing of it can lie below its own edge.
      const pageEnd = await field.evaluate((input) => {
        let page = input.parentElement;
        while (!/auto|scroll/.test(getComputedStyle(page).overflowY)) page = page.parentElement;
        return page.getBoundingClientRect().bottom;
      });
      const bar = await screen.byId('page-actions').boundingBox();
      const save = await screen.byId('action-save').boundingBox();
      const where = `${route} at ${width}`;
      expect(bar.y, where).toBeGreaterThanOrEqual(pageEnd);
      expect(bar.height, where).toBeLessThan(2 * save.height);
      expect(save.x + save.width, where).toBeLessThanOrEqual(width);
    }
  }
});

test('default fees per contract reach forms with nothing typed, and are charged on every leg', async () => {
  const screen = await app.open('/box');
  await screen.choose('mode', 'debit');
  await screen.choose('mode', 'credit');
  await screen.press('settings');
  await screen.choose('defaultFeeUnit', 'perContract');
  await screen.fill({ defaultFees: 0.65, defaultContracts: 2 });
  await screen.press('back');
  await screen.fill(BOX);
  await expectResults(screen, { interest: '$10,005.20' });

  await screen.go('/strategies/iron-condor');
  await screen.fill({
    'longPut.premium': 1,
    'shortPut.premium': 2,
    'shortCall.premium': 2,
    'longCall.premium': 1,
  });
  await expectResults(screen, { netProfit: '$394.80' });
  await screen.choose('feeUnit', 'total');
  await expectResults(screen, { netProfit: '$399.35' });
});

test('Enter goes down the fields, and leaves the last', async () => {
  const screen = await app.open('/strategies/bull-put-spread');
  await screen.byId('input-underlyingPrice').click();
  const typed = {
    underlyingPrice: '100',
    'longPut.strike': '90',
    'longPut.premium': '0.5',
    'shortPut.strike': '95',
    'shortPut.premium': '1.5',
    dte: '30',
    contracts: '',
    fees: '',
  };
  for (const [field, text] of Object.entries(typed)) {
    expect(await focused(screen)).toBe(`input-${field}`);
    await screen.page.keyboard.type(`${text}\n`);
  }
  expect(await focused(screen)).toBeUndefined();
  await expectResults(screen, { netProfit: '$100.00', maxLoss: '$400.00' });
});

test('inputs outlive a change of tab, another strategy and a restart', async () => {
  const screen = await app.open('/strategies/covered-call');
  await screen.fill(COVERED_CALL);
  await screen.tab('sizing');
  await screen.fill({ ...SIZING, strike: 'fifty' });
  await screen.tab('strategies');
  await expectResults(screen, { annualized: '24.33%' });
  await screen.press('back');
  await screen.press('naked-call');
  await expectValues(screen, { 'shortCall.strike': '' });

  await screen.go('/strategies/covered-call');
  await expectResults(screen, { annualized: '24.33%' });
  await screen.tab('sizing');
  await expectValues(screen, { capital: '100,000', strike: 'fifty' });
});

test('Reset asks first, and then starts from the defaults', async () => {
  const screen = await app.open('/strategies/covered-call');
  await screen.fill(COVERED_CALL);
  await screen.press('settings');
  await screen.fill({ defaultContracts: 3 });
  await screen.press('back');
  await screen.press('reset');
  await screen.press('cancel');
  await expectResults(screen, { netProfit: '$700.00' });

  await screen.press('reset');
  await screen.press('confirm');
  const blank = { underlyingPrice: '', 'shortCall.strike': '', dte: '', contracts: '3' };
  await expectValues(screen, blank);
  await expectResults(screen, { netProfit: '—' });
  await screen.go('/strategies/covered-call');
  await expectValues(screen, blank);
});

test('a slim bar keeps the result in sight once its card has scrolled away', async () => {
  const screen = await app.open('/roll', { viewport: { width: 390, height: 600 } });
  const inSight = (figure) =>
    screen.page.getByText(figure, { exact: true }).evaluateAll(
      (all) =>
        all.filter((each) => {
          const { y, height } = each.getBoundingClientRect();
          return y > 0 && y < innerHeight / 2 && height > 0;
        }).length,
    );
  await screen.fill({ ...ROLL, contracts: 2 });
  await screen.byId('input-contracts').evaluate((input) => input.scrollIntoView({ block: 'center' }));
  expect((await screen.byId('result-netCredit').boundingBox()).y).toBeLessThan(0);
  await expect.poll(() => inSight('$400.00')).toBe(1);
  await screen.fill({ contracts: 3 });
  await expect.poll(() => inSight('$600.00')).toBe(1);

  await screen.page.mouse.move(10, 300);
  await screen.page.mouse.wheel(0, -5000);
  await expect.poll(async () => (await screen.byId('result-netCredit').boundingBox()).y).toBeGreaterThan(0);
  await expect.poll(() => inSight('$600.00')).toBe(1);
});

test('a roll for a debit is a Hold, in red', async () => {
  const screen = await app.open('/roll');
  await screen.fill({ ...ROLL, buyback: '3.50' });
  await expectResults(screen, { netCredit: '−$50.00', verdict: 'Hold', reason: 'Roll costs money' });
  for (const name of ['netCredit', 'reason']) expect(await hueOf(screen.byId(`result-${name}`))).toBe('red');
});

test('zero contracts is an answer, with its reason', async () => {
  const screen = await app.open('/sizing');
  await screen.fill({ ...SIZING, riskPct: 2 });
  await expectResults(screen, { maxContracts: '0', committed: '$0.00', available: '$2,000.00' });
  await expectPhrase(screen, 'result-reason', /\$3,000\.00.*\$2,000\.00/);
  await screen.fill({ riskPct: '8.7', marginPerContract: 2900 });
  await expectResults(screen, { maxContracts: '3' });
  await expectAbsent(screen, 'result-reason');
});

test('each calculator has help of its own', async () => {
  const screen = await app.open('/strategies');
  const texts = new Set();
  for (const id of CALCULATOR_IDS) {
    const isTab = ['roll', 'box', 'sizing'].includes(id);
    await (isTab ? screen.tab(id) : screen.tab('strategies').then(() => screen.press(id)));
    await screen.press('help');
    const text = await screen.page.getByRole('dialog').innerText();
    expect(text.length, id).toBeGreaterThan(200);
    texts.add(text.split('\n').slice(1).join());
    await screen.press('done');
    if (!isTab) await screen.press('back');
  }
  expect(texts.size).toBe(11);
});

test('deleting a digit of a formatted number keeps its size, also under a message', async () => {
  const screen = await app.open('/box');
  await screen.fill({ highK: 4000, lowK: 5000 });
  await screen.byId('error-highK').waitFor();
  await screen.byId('input-highK').press('End');
  await screen.page.keyboard.press('Backspace');
  expect(await screen.byId('input-highK').inputValue()).toBe('400');
});

test.each([
  ['a digit replaced', [2, 2], ['Backspace', '8'], '98,000'],
  ['digits put in front', [0, 0], ['1', '2'], '1,295,000'],
  ['its thousands typed over', [0, 2], ['1', '5', '0', '0'], '1,500,000'],
  ['the first of its zeros replaced', [4, 4], ['Backspace', '5'], '95,500'],
  ['two zeros cut', [4, 6], ['Backspace'], '950'],
])('95,000 with %s', async (_, selection, keys, capital) => {
  const screen = await app.open('/sizing');
  await screen.fill({ capital: 95_000, riskPct: 20 });
  await screen.byId('input-capital').focus();
  await screen.byId('input-capital').evaluate((input, range) => input.setSelectionRange(...range), selection);
  for (const key of [...keys, 'Tab']) await screen.page.keyboard.press(key);
  await expectValues(screen, { capital });
});
