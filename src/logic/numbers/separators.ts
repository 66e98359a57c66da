export interface Separators {
  decimal: '.' | ',';
  group: string;
}

/**
 * The marks to show beside Latin digits. A device may report none, or marks that belong with
 * another script's digits; those get the usual partner of the decimal mark.
 */
export function separatorsFor(decimalMark: string | null, groupMark: string | null): Separators {
  const decimal = decimalMark === ',' ? ',' : '.';
  const usable = groupMark !== null && groupMark !== decimal && /^[.,'’\s]$/.test(groupMark);
  return { decimal, group: usable ? groupMark : decimal === '.' ? ',' : '.' };
}
