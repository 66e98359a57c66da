import type { Format } from '../numbers/format';
import { parseNumber, type NumberKind } from '../numbers/parse';
import type { Separators } from '../numbers/separators';
import type { Problem } from './problem';

export interface FieldRule {
  kind: NumberKind;
  /** 'any' allows zero and 'positive' does not; a number is a stated lower limit. */
  min: 'any' | 'positive' | number;
  max: number;
  whole?: true;
  /** A term in days, where 0 is what a same-day trade would type. */
  term?: true;
  /** The decimals that the field pads to once it is left. */
  places: number;
}

export const MAX_DAYS = 1095;

// The usual rules, from which each calculator's limits are made.
export const PRICE: FieldRule = { kind: 'money', min: 'any', max: 1e12, places: 2 };
export const POSITIVE_PRICE: FieldRule = { ...PRICE, min: 'positive' };
export const ROUND_AMOUNT: FieldRule = { ...POSITIVE_PRICE, places: 0 };
export const COUNT: FieldRule = { kind: 'plain', min: 'positive', max: 1e6, whole: true, places: 0 };
export const DAYS: FieldRule = { ...COUNT, min: 1, max: MAX_DAYS, term: true };
export const RATE: FieldRule = { kind: 'percent', min: -99, max: 100, places: 2 };

export const allowsNegative = ({ min }: FieldRule): boolean => typeof min === 'number' && min < 0;

export function readField(text: string, rule: FieldRule, separators: Separators): number | null | Problem {
  const value = text === '' ? null : parseNumber(text, separators, rule.kind);
  if (value === null) return null;
  if (typeof value === 'string') return { code: value };
  const { min, max } = rule;
  if (rule.term && value === 0) return { code: 'sameDay', max };
  if (typeof min === 'number' && (value < min || value > max)) return { code: 'outOfRange', min, max };
  if (typeof min === 'string' && value < 0) return { code: 'negative' };
  if (min === 'positive' && value === 0) return { code: 'zero' };
  if (value > max) return { code: 'tooLarge', max };
  return rule.whole && !Number.isInteger(value) ? { code: 'notWhole' } : value;
}

export const writeField = (value: number | null, rule: FieldRule, format: Format): string =>
  value === null ? '' : format.number(value, rule.places);

/** The text as the app writes its value. Text that cannot be read exactly stays as typed. */
export function tidyField(text: string, rule: FieldRule, typedIn: Separators, format: Format): string {
  const value = parseNumber(text, typedIn, rule.kind);
  if (typeof value === 'string' || Math.abs(value ?? 0) > Number.MAX_SAFE_INTEGER) return text;
  return writeField(value, rule, format);
}

export const withSignFlipped = (text: string): string =>
  /^\s*[-−]/.test(text) ? text.replace(/^\s*[-−]/, '') : `−${text.replace(/^\s*\+?/, '')}`;
