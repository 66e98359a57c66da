import type { Separators } from './separators';

/** Up to this many digits survive as a JavaScript number, so what is typed stays an exact decimal. */
export const MAX_DIGITS = 15;
export const MAX_PLACES = 8;
const MAX_LENGTH = 64;

export type NumberKind = 'money' | 'percent' | 'plain';
export type Unreadable = 'notANumber' | 'misplacedMark' | 'ambiguousMark' | 'tooManyDigits';

/** The zeros of the Arabic-Indic, Persian, Devanagari, Bengali and full-width digits. */
const SCRIPT_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];
const SIGNS: Record<NumberKind, RegExp | null> = {
  money: /^([-+]?)(?:US\$|USD|EUR|[$€£＄])\s*|\s*(?:USD|EUR|[$€£＄])$/i,
  percent: /^([-+]?)[%％٪]\s*|\s*[%％٪]$/,
  plain: null,
};
/** Thousands, or the Indian lakh and crore, once every group mark is an underscore. */
const GROUPED = /^(?:[1-9]\d{0,2}(?:_\d{3})+|[1-9]\d?(?:_\d{2})+_\d{3})$/;
/** The same in every locale. A long wheel reads hundreds of these on each key. */
const PLAIN = /^\d{1,9}(?:\.\d\d?)?$/;

function toAscii(text: string, separators: Separators): string {
  return text.replace(/[^ -~]/g, (character) => {
    const code = character.charCodeAt(0);
    const zero = SCRIPT_ZEROS.find((start) => code >= start && code <= start + 9);
    if (zero !== undefined) return String(code - zero);
    if (/[\u200b-\u200f\u061c\u202a-\u202e\u2066-\u2069\ufeff]/.test(character)) return '';
    if (/[\s’‘ʼ٬]/.test(character)) return ' ';
    if (/[−–－]/.test(character)) return '-';
    if (character === '٫') return separators.decimal;
    if (character === '．') return '.';
    return character === '，' ? ',' : character;
  });
}

/** Where the decimal mark stands, or the length for a whole number. */
function findDecimalMark(digits: string, separators: Separators): number | 'ambiguousMark' {
  const at = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  const mark = digits[at];
  if (mark === undefined || digits.indexOf(mark) !== at) return digits.length;
  const couldGroup = mark !== separators.decimal && /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits);
  if (!couldGroup) return at;
  return mark === separators.group ? digits.length : 'ambiguousMark';
}

/** Reads a number as people type it. Null is a blank, which includes a lone sign or decimal mark. */
export function parseNumber(
  text: string,
  separators: Separators,
  kind: NumberKind,
): number | null | Unreadable {
  if (PLAIN.test(text)) return Number(text);
  if (text.length > MAX_LENGTH) return 'tooManyDigits';
  const sign = SIGNS[kind];
  const ascii = toAscii(text, separators).trim();
  const bare = sign ? ascii.replace(sign, '$1') : ascii;
  if (/^[-+]?\s*[.,]?$/.test(bare)) return null;

  const digits = bare.replace(/^[-+]\s*/, '');
  if (!/^[\d.,' ]+$/.test(digits)) return 'notANumber';
  const mark = findDecimalMark(digits, separators);
  if (mark === 'ambiguousMark') return mark;

  const whole = digits.slice(0, mark);
  const fraction = digits.slice(mark + 1);
  const groupMark = /\D/.exec(whole)?.[0];
  if (/\D/.test(fraction) || (groupMark && !GROUPED.test(whole.split(groupMark).join('_')))) {
    return 'misplacedMark';
  }

  const integer = whole.replace(/\D/g, '');
  const places = fraction.replace(/0+$/, '');
  if (places.length > MAX_PLACES || (places && (integer + places).replace(/^0+/, '').length > MAX_DIGITS)) {
    return 'tooManyDigits';
  }
  const value = Number(`0${integer}.${places}`);
  return bare.startsWith('-') && value !== 0 ? -value : value;
}
