import { fireEvent, screen } from 'expo-router/testing-library';

import { expectResults, fill, launchApp, press, settle, type } from '../../../jest/app';

const shown = (field) => screen.getByTestId(`input-${field}`);
const PUT = { 'shortPut.strike': 100, 'shortPut.premium': 2 };

function onJanuary(day) {
  jest.setSystemTime(new Date(2027, 0, day, 12));
  return settle(5000);
}

test('a Friday fills in the days, which stay until they are recounted or typed over', async () => {
  await launchApp('/strategies/cash-secured-put');
  await onJanuary(7);
  await fill(PUT);
  await press('choice-expiry-2027-01-15');
  expect(shown('dte')).toHaveDisplayValue('8');
  expectResults({ annualized: '91.25%' });

  await onJanuary(10);
  expectResults({ annualized: '91.25%', termNote: 'The days are counted from 7 Jan 2027.' });
  await press('action-recount');
  expectResults({ annualized: '146.00%' });

  await type('dte', '73');
  expect(screen.getByTestId('choice-expiry-2027-01-15')).not.toBeChecked();
  expect(screen.queryByTestId('result-termNote')).toBeNull();
});

test('a count that changes under a typed margin asks, and one tap answers', async () => {
  await launchApp('/strategies/naked-put');
  await fill({ ...PUT, dte: 73, margin: 2000 });
  await type('contracts', '');
  await type('contracts', '5');
  expectResults({ annualized: '250.00%', marginQuestion: /for 1 contract\. Scale it for 5\?/ });
  await press('action-scaleMargin');
  expect(shown('margin')).toHaveDisplayValue('10,000');
  expectResults({ annualized: '50.00%' });

  for (const answer of [() => press('action-keepMargin'), () => type('margin', '9000')]) {
    await type('contracts', `${shown('contracts').props.value}0`);
    expect(screen.getByTestId('result-marginQuestion')).toBeVisible();
    await answer();
    expect(screen.queryByTestId('result-marginQuestion')).toBeNull();
  }
});

test('the chart reads out the price under a finger, and steps for a screen reader', async () => {
  await launchApp('/strategies/cash-secured-put');
  await fill(PUT);
  const scrubber = () => screen.getByTestId('chart-scrubber');
  fireEvent(scrubber(), 'responderGrant', { nativeEvent: { locationX: 0 } });
  expect(screen.getByTestId('chart-reading')).toHaveTextContent('At $70.00−$2,800.00');
  fireEvent(scrubber(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(scrubber()).toHaveAccessibilityValue({ text: 'At $71.50: −$2,650.00' });
});
