import { deviceSeparators } from '@/device/locale';
import { createFormat, type Currency, type Format } from '@/logic/numbers/format';

const separators = deviceSeparators();

/** Read once a launch, so that text already typed keeps its meaning. */
export const FORMATS: Record<Currency, Format> = {
  $: createFormat(separators, '$'),
  '€': createFormat(separators, '€'),
};

export const format = FORMATS.$;
