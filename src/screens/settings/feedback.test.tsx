import { setStringAsync } from 'expo-clipboard';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { expo } from '../../../app.json';
import { launchApp, press, type } from '../../../jest/app';

const MESSAGE = 'Is 1+1 & 5% right?';
const BODY = `${MESSAGE}\n\nApp version ${expo.version}`;

async function write(address = 'help@example.com') {
  process.env.EXPO_PUBLIC_FEEDBACK_ADDRESS = address;
  await launchApp('/settings/feedback');
  await press('choice-category-question');
  await type('message', MESSAGE);
}
const inField = () => screen.getByTestId('input-message').props.value;

test('opens the composer with the message, the version and nothing else', async () => {
  await write();
  await press('action-send');
  expect(composeAsync.mock.calls).toEqual([
    [{ recipients: ['help@example.com'], subject: 'Options Premium Calculator: Question', body: BODY }],
  ]);
  // Only iOS can tell that the mail went.
  expect(inField()).toBe(Platform.OS === 'ios' ? '' : MESSAGE);
});

test('cancelling the composer keeps the message', async () => {
  await write();
  composeAsync.mockResolvedValueOnce({ status: 'cancelled' });
  await press('action-send');
  expect(screen.getByTestId('outcome')).toHaveTextContent(/Not sent/);
  expect(inField()).toBe(MESSAGE);
});

test('with no mail app, the message can be copied', async () => {
  await write();
  isAvailableAsync.mockResolvedValueOnce(false);
  await press('action-send');
  expect(screen.getByTestId('outcome')).toHaveTextContent(/No mail app.*help@example\.com/);
  await press('action-copy');
  expect(setStringAsync).toHaveBeenCalledWith(expect.stringContaining(BODY));
});

test('a composer that fails to open keeps the message', async () => {
  await write();
  composeAsync.mockRejectedValueOnce(new Error('Mail services are not available.'));
  await press('action-send');
  expect(screen.getByTestId('outcome')).toHaveTextContent(/help@example\.com/);
  expect(inField()).toBe(MESSAGE);
});

test('a blank message opens nothing', async () => {
  await write();
  await type('message', ' ');
  await press('action-send');
  expect(screen.getByTestId('error-message')).toBeTruthy();
  expect(composeAsync).not.toHaveBeenCalled();
});

test('a build with no address offers only to copy', async () => {
  await write('');
  expect(screen.queryByTestId('action-send')).toBeNull();
  expect(screen.getByText(/no feedback address/)).toBeTruthy();
});
