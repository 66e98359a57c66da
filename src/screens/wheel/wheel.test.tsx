import {
  mockAndroidDialogDateChange,
  mockAndroidDialogDismissal,
} from '@react-native-community/datetimepicker/jest';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { desk } from '@/state/drafts';

import { expectResults, fill, keypads, launchApp, press, settle, type } from '../../../jest/app';

// Open work outlives a launch within one test file.
beforeEach(() => desk.discardAll());

/** Android answers from a dialog; iOS shows a control in the row once the row has a date. */
async function pickDate(field, date) {
  if (Platform.OS === 'android') mockAndroidDialogDateChange(date);
  await press(`action-${field}.pick`);
  if (Platform.OS === 'ios')
    fireEvent(screen.getByTestId(`input-${field}`), 'change', { nativeEvent: { timestamp: date.getTime() } });
  await settle();
}

test('each added cycle opens the decimal keypad on its premium', async () => {
  await launchApp('/strategies/wheel');
  await type('costBasis', '50');
  for (const [index, premium] of ['1.2', '0.8', '1.0'].entries()) {
    const field = `cycles.${index}.premium`;
    await press('action-addCycle');
    expect(screen.getByTestId(`input-${field}`)).toHaveProp('autoFocus', true);
    expect(keypads(field)).toEqual(['decimal']);
    await type(field, premium);
  }
  expectResults({ breakevens: '$47.00' });
});

test('dates from the system’s picker are the days chosen, whatever the hour', async () => {
  await launchApp('/strategies/wheel');
  await press('action-sellPut');
  await fill({ 'cycles.0.strike': 50, 'cycles.0.premium': 1 });
  await pickDate('cycles.0.date', new Date(2026, 0, 5, 23, 30));
  await press('action-done');

  await press('action-cycles.0.boughtBack');
  await type('cycles.0.buyback', '0.25');
  await pickDate('cycles.0.closeDate', new Date(2026, 2, 19, 0, 30));
  await press('action-done');
  // $75 on $5,000 in a fifth of a year.
  expectResults({ netProfit: '$75.00', days: '73 days', annualized: '7.50%' });
});

test('backing out of the picker leaves the entry without a date', async () => {
  await launchApp('/strategies/wheel');
  await press('action-sellPut');
  if (Platform.OS === 'android') mockAndroidDialogDismissal();
  await press('action-cycles.0.date.pick');
  if (Platform.OS === 'ios') await press('choice-cycles.0.date-none');
  expect(screen.getByTestId('action-cycles.0.date.pick')).toHaveTextContent(/Add a date/);

  await pickDate('cycles.0.date', new Date(2026, 0, 5, 12));
  await press('action-done');
  expect(screen.getByTestId('action-cycles.0.details')).toHaveTextContent(/5\sJan/);
});
