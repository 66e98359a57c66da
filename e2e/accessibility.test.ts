import axe from 'axe-core';
import { describe, expect, test } from 'vitest';

import { appForSuite, expectResults } from './support/suite';
import { TOURS } from './support/tour';
import { ROLL } from './support/trades';

const app = appForSuite();

async function seriousFindings({ page }) {
  if (!(await page.evaluate('window.axe !== undefined'))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(`axe.run({ resultTypes: ['violations'] })`);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

describe.each(['light', 'dark'] as const)('axe finds nothing serious in the %s theme', (colorScheme) => {
  test.each(Object.entries(TOURS))('%s', async (_, tour) => {
    // Tall enough that the floating button hides no text from the contrast check.
    const viewport = { width: 390, height: 3000 };
    const screen = await app.open(null, { colorScheme, viewport, reducedMotion: 'reduce' });
    await tour(screen, (stop) => expect.poll(() => seriousFindings(screen), { message: stop }).toEqual([]));
  });
});

async function tabTo({ page }, testId: string) {
  for (let presses = 0; presses < 40; presses += 1) {
    await page.keyboard.press('Tab');
    if (await page.evaluate((id) => document.activeElement?.getAttribute('data-testid') === id, testId))
      return;
  }
  expect.unreachable(`The Tab key does not reach ${testId}.`);
}

test('a box is priced and reset with the keyboard alone', async () => {
  const screen = await app.open('/strategies');
  const { keyboard } = screen.page;
  await tabTo(screen, 'tab-box');
  await keyboard.press('Enter');
  await tabTo(screen, 'choice-mode-inverse');
  await keyboard.press('Space');
  await tabTo(screen, 'input-lowK');
  await keyboard.type('4000\n5000\n365\n5');
  await expectResults(screen, { premium: '$95,238.10' });

  await tabTo(screen, 'action-reset');
  await keyboard.press('Enter');
  await tabTo(screen, 'action-confirm');
  await keyboard.press('Enter');
  await expectResults(screen, { rate: '—' });
});

test('a new result and a field’s message are announced', async () => {
  const screen = await app.open('/roll');
  await screen.fill(ROLL);
  const announced = (id: string) =>
    screen.byId(id).evaluate((element) => element.closest('[aria-live], [role=alert]') !== null);
  expect([await announced('result-netCredit'), await announced('result-verdict')]).toEqual([true, true]);

  await screen.fill({ buyback: 'abc' });
  expect(await announced('error-buyback')).toBe(true);
  expect(await screen.byId('input-buyback').getAttribute('aria-invalid')).toBe('true');
});

test.each([
  ['reduce', false],
  ['no-preference', true],
] as const)('with motion set to %s, a sheet’s animation is %s', async (reducedMotion, animated) => {
  const screen = await app.open('/roll', { reducedMotion });
  await screen.page.evaluate(`addEventListener('animationstart', () => (window.animated = true))`);
  await screen.press('help');
  await screen.page.getByRole('dialog').waitFor();
  expect(await screen.page.evaluate('window.animated === true')).toBe(animated);
});
