import { selectionAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { ROLL_INPUTS } from '@/logic/records/testing/samples';

import { expectResults, fill, launchApp, press, settle, type } from '../../../jest/app';

test('the phone ticks when the verdict changes, and only then', async () => {
  await launchApp('/roll');
  await fill(ROLL_INPUTS);
  expectResults({ netCredit: '$200.00', verdict: 'Roll' });
  selectionAsync.mockClear();

  for (const newPremium of ['4', '', '5']) await type('newPremium', newPremium);
  await press('tab-sizing');
  await press('tab-roll');
  expectResults({ netCredit: '$400.00', verdict: 'Roll' });
  expect(selectionAsync).not.toHaveBeenCalled();

  selectionAsync.mockRejectedValueOnce(new Error('This phone cannot vibrate.'));
  await type('newPremium', '2');
  await type('newPremium', '0.5');
  expectResults({ verdict: 'Hold', reason: 'Roll costs money' });
  expect(selectionAsync).toHaveBeenCalledTimes(1);

  await type('newPremium', '3');
  expect(selectionAsync).toHaveBeenCalledTimes(2);
});

test('a screen reader says the result, the verdict and a field’s error once the typing pauses', async () => {
  const say = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await launchApp('/roll');
  await fill(ROLL_INPUTS);
  await settle(1000);
  await type('buyback', '-1');
  await settle(1000);
  expect(say.mock.calls.flat()).toEqual(['Net roll credit $200.00. Roll', expect.stringMatching(/negative/)]);
});
