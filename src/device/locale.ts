import { getLocales } from 'expo-localization';

import { separatorsFor, type Separators } from '@/logic/numbers/separators';

export function deviceSeparators(): Separators {
  const [{ decimalSeparator, digitGroupingSeparator, regionCode }] = getLocales();
  return separatorsFor(decimalSeparator, digitGroupingSeparator, regionCode);
}
