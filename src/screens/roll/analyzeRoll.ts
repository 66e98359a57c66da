import { today } from '@/logic/dates/calendarDate';
import { startingTrade } from '@/logic/forms/calculator';
import { quoteBehind } from '@/logic/quote';
import { rollCalculator } from '@/logic/roll/calculator';
import { isUnderWay, isUntouchedHandOff, rollOf, type OpenOption } from '@/logic/roll/handOff';
import type { RollInputs } from '@/logic/roll/inputs';
import { useStoredSettings } from '@/state/settings';

import { startWork } from '../calculator/openWork';
import { isStaleQuote } from '../calculator/priceSource';
import { takeOver } from '../calculator/takeOver';

/** An old price would split today's premiums wrongly into time value and intrinsic value. */
function withoutStalePrice(option: OpenOption): Partial<RollInputs> {
  const quote = quoteBehind(option);
  return quote && isStaleQuote(quote) ? { underlyingPrice: null, quote: null } : {};
}

/** Opens Roll on a wheel's open option, with the fees that the wheel would charge, or as it was left today. */
export function analyzeRoll(option: OpenOption) {
  const handed = { ...rollOf(option, today()), ...withoutStalePrice(option) };
  const before = takeOver(
    'roll',
    rollCalculator,
    (inputs) => isUntouchedHandOff(inputs) || isUnderWay(inputs, handed),
  );
  startWork<RollInputs>(
    'roll',
    isUnderWay(before, handed)
      ? { ...before, wheel: handed.wheel }
      : { ...startingTrade(useStoredSettings.getState()), ...handed },
  );
}
