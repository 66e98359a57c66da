export interface Separators {
  decimal: '.' | ',';
  group: string;
  /** Groups as 12,34,567. */
  lakhs?: true;
}

const LAKH_REGIONS = ['IN', 'BD', 'NP', 'BT'];

/**
 * The marks to show beside Latin digits. A device may report none, or marks that belong with
 * another script's digits; those get the usual partner of the decimal mark.
 */
export function separatorsFor(
  decimalMark: string | null,
  groupMark: string | null,
  region: string | null = null,
): Separators {
  const decimal = decimalMark === ',' ? ',' : '.';
  const usable = groupMark !== null && groupMark !== decimal && /^[.,'’\s]$/.test(groupMark);
  return {
    decimal,
    group: usable ? groupMark : decimal === '.' ? ',' : '.',
    ...(LAKH_REGIONS.includes(region ?? '') && { lakhs: true }),
  };
}
