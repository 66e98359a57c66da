import { parseNumber } from '../../numbers/parse';
import { exact } from '../fill';
import type { Readings } from './spelling';

const NEITHER = { us: null, eu: null };
/** As brokers write nearly all numbers. "1.234" and "1,234" are not among them, since either can be thousands. */
const BARE = /^-?(?:\d{1,12}(?:\.\d\d?|\.\d{4,8})?|0\.\d{3})$/;
const DRESSED = /^[(-]?\$?\d{1,3}(?:,?\d{3}){0,3}\.\d\d\)?$/;
const EXPONENT = /^[-+]?\d(?:[.,]\d+)?e[-+]?\d\d?$/i;
const NEGATIVE = /^\$?\s*\((.*)\)$|^(.*\d)\s*[-−]$/;
/** Every mark that `DRESSED` allows comes before it. */
const ZERO_CODE = '0'.charCodeAt(0);
const LARGEST = 1e12;

/** The quick way, for a number that can be read in one way only. Null for any other. */
export function plainNumber(text: string): number | null {
  if (text[0] !== '$' && BARE.test(text)) return Number(text) || 0;
  if (!DRESSED.test(text)) return null;
  let cents = 0;
  for (let at = 0; at < text.length; at += 1) {
    const digit = text.charCodeAt(at) - ZERO_CODE;
    if (digit >= 0) cents = cents * 10 + digit;
  }
  return (text[0] === '(' || text[0] === '-' ? -cents : cents) / 100 || 0;
}

export function readNumber(text: string): Readings<number> {
  const plain = plainNumber(text);
  if (plain !== null) return { us: plain, eu: text.includes('.') ? null : plain };
  if (EXPONENT.test(text)) return both(Number(text.replace(',', '.')));
  if (!/^[^a-z]*\d/i.test(text.replace(/^USD?/, ''))) return NEITHER;

  const negative = NEGATIVE.exec(text);
  const bare = (negative?.[1] ?? negative?.[2] ?? text).replace(/^\$-/, '-').replace(/([.,]\d{8})\d+/, '$1');
  const read = (decimal: '.' | ',', group: '.' | ',') => {
    const value = parseNumber(bare, { decimal, group }, 'money');
    return typeof value === 'number' ? held(value, !!negative) : null;
  };
  const [us, eu] = [read('.', ','), read(',', '.')];
  // Typed input takes either mark for the decimal one; here the mark is evidence of the file's spelling.
  const mark = us === eu && us !== null ? /([.,])(?:\d\d?|\d{4,})\D*$|^\D*0([.,])/.exec(bare) : null;
  if (!mark) return { us, eu };
  return (mark[1] ?? mark[2]) === '.' ? { us, eu: null } : { us: null, eu };
}

const held = (value: number, negative: boolean) =>
  Math.abs(value) > LARGEST ? null : exact(negative ? -value : value);

const both = (value: number) => ({ us: held(value, false), eu: held(value, false) });
