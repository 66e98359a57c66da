import type { CalendarDate } from '../dates/calendarDate';
import type { Amount } from '../numbers/decimal';
import type { Unreadable } from '../numbers/parse';

/** Why an input is refused. src/wording/problems.ts puts each into words. */
export type Problem =
  | { code: Unreadable | 'notWhole' | 'negative' | 'zero' | 'invalid' }
  | { code: 'tooLarge'; max: number }
  | { code: 'outOfRange'; min: number; max: number }
  | { code: 'strikeOrder'; below: 'longPut' | 'shortPut' | 'shortCall' | 'longCall' | 'lowK'; strike: number }
  | { code: 'premiumAboveStrike' | 'premiumAbovePrice' | 'noCredit' | 'heldTooLong' }
  | { code: 'creditAboveWidth'; credit: Amount; width: Amount }
  | { code: 'premiumAboveWidth'; width: Amount }
  | { code: 'looksLikePoints' | 'looksLikeCurrency' | 'rateTooLarge' | 'feesAbovePremium' }
  | { code: 'tooManyCycles' | 'tooManyEntries'; max: number }
  | { code: 'tooManyClosed'; closed: number; sold: number }
  | { code: 'tooFewShares'; needed: number; held: number }
  | { code: 'dividendWithoutShares' | 'basisBelowAssigned' }
  | { code: 'dateOrder'; earlier: CalendarDate };

/** By field path, such as "legs.0.strike". */
export type Problems = Record<string, Problem>;
