import { today } from '@/logic/dates/calendarDate';
import { startingTrade } from '@/logic/forms/calculator';
import { rollCalculator } from '@/logic/roll/calculator';
import { isUntouchedHandOff, rollOf, type OpenOption } from '@/logic/roll/handOff';
import type { RollInputs } from '@/logic/roll/inputs';
import { useStoredSettings } from '@/state/settings';

import { startWork } from '../calculator/openWork';
import { takeOver } from '../calculator/takeOver';

/** Opens Roll on a wheel's open option, with the fees that the wheel would charge. */
export function analyzeRoll(option: OpenOption) {
  takeOver('roll', rollCalculator, isUntouchedHandOff);
  startWork<RollInputs>('roll', {
    ...startingTrade(useStoredSettings.getState()),
    ...rollOf(option, today()),
  });
}
