import type { CalendarDate } from '../dates/calendarDate';
import type { Amount } from '../numbers/decimal';

export type BoxProblem =
  | { code: 'premiumAboveWidth' | 'targetAboveWidth'; width: Amount }
  | { code: 'expiryNotAhead'; tradeDate: CalendarDate }
  | { code: 'expiryTooFar' | 'tradeDateTooFar'; years: number }
  | { code: 'looksLikePoints' | 'looksLikeCurrency' | 'rateTooLarge' | 'noLoanDays' }
  | { code: 'feesAbovePremium' | 'feesAboveInterest' | 'noBoxForAmount' };
