import type { CalendarDate } from '../dates/calendarDate';

export type WheelProblem =
  | { code: 'tooManyEntries'; max: number }
  | { code: 'tooManyClosed'; closed: number; sold: number }
  | { code: 'tooFewShares'; needed: number; held: number }
  | { code: 'dividendWithoutShares' | 'basisBelowAssigned' }
  | { code: 'dateOrder'; earlier: CalendarDate };
