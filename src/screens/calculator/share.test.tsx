import { screen, within } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { expectResults, fill, launchApp, press, settle } from '../../../jest/app';
import { receiveShare } from '../../../jest/phone';

const card = () => screen.queryByTestId('share-card', { includeHiddenElements: true });

async function openTrade() {
  await launchApp('/strategies/cash-secured-put');
  await fill({ 'shortPut.strike': 50, 'shortPut.premium': 1 });
}

async function share() {
  await press('action-share');
  await settle(1000);
}

test('the composed card is captured, and goes to the share sheet as a PNG', async () => {
  await openTrade();
  const received = receiveShare();
  await press('action-share');
  for (const text of ['Cash-secured put', '$49.00'])
    expect(within(card()).getAllByText(text, { includeHiddenElements: true })).not.toEqual([]);
  await settle(1000);

  const [[view, options]] = captureRef.mock.calls;
  // Android flattens a view that only lays out, and then has nothing to capture.
  expect(view.props).toMatchObject({ testID: 'share-card', collapsable: false });
  expect(options.format).toBe('png');
  expect([received.mimeType, received.text]).toEqual(['image/png', 'pixels']);
  expect(received.file.name).toMatch(/^cash-secured-put-\d{4}-\d\d-\d\d\.png$/);
  expect(card()).toBeNull();
});

test('a second tap opens no second sheet, and backing out of the sheet is no failure', async () => {
  await openTrade();
  let backOut;
  shareAsync.mockReturnValueOnce(new Promise((resolve) => (backOut = resolve)));
  await share();
  await share();
  expect(shareAsync).toHaveBeenCalledTimes(1);

  backOut();
  await settle();
  expect([card(), screen.queryByTestId('toast')]).toEqual([null, null]);
  await share();
  expect(shareAsync).toHaveBeenCalledTimes(2);
});

test.each([
  ['capture', captureRef],
  ['share sheet', shareAsync],
])('a %s that fails says so, and the next try works', async (_, failing) => {
  await openTrade();
  failing.mockRejectedValueOnce(new Error('Out of memory.'));
  await share();
  expect(screen.getByTestId('toast')).toHaveTextContent(/could not be shared/);
  expectResults({ breakevens: '$49.00' });

  const received = receiveShare();
  await share();
  expect(received.text).toBe('pixels');
});
