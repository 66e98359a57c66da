import type { Format } from '@/logic/numbers/format';

export const bytesText = (bytes: number, format: Format): string =>
  bytes < 1e6 ? `${format.number(Math.ceil(bytes / 1e3))} KB` : `${format.number(bytes / 1e6, 1, 1)} MB`;
