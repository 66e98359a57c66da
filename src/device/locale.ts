import { getLocales } from 'expo-localization';

import { separatorsFor, type Separators } from '@/logic/numbers/separators';

export function deviceSeparators(): Separators {
  const [{ decimalSeparator, digitGroupingSeparator }] = getLocales();
  return separatorsFor(decimalSeparator, digitGroupingSeparator);
}
