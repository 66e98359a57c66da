import { daysApart, type CalendarDate } from '../dates/calendarDate';
import type { Problem } from '../forms/problem';
import { decimal, type Decimal } from '../numbers/decimal';
import { INDICES, type IndexName } from './indices';
import type { BoxInputs } from './inputs';
import { rateOrNull } from './rates';

/** A rate beyond this, either way, is more likely a mistyped price than a real one. */
export const ORDINARY_RATE = 0.25;

const TRADE_YEARS = 20;

export const checkTradeDate = (date: CalendarDate, today: CalendarDate): Problem | null =>
  Math.abs(daysApart(date, today)) <= TRADE_YEARS * 365.25
    ? null
    : { code: 'tradeDateTooFar', years: TRADE_YEARS };

interface Box {
  width: Decimal;
  days: number | undefined;
  isCredit: boolean;
}

/** What is wrong with a typed price, if anything. `premium` is what was typed, in currency. */
export function checkPrice(
  { index, premiumUnit }: Pick<BoxInputs, 'index' | 'premiumUnit'>,
  premium: Decimal,
  { width, days, isCredit }: Box,
): Problem | null {
  const { multiplier } = INDICES[index];
  const inPoints = premiumUnit === 'points';
  const otherReading = inPoints ? premium.div(multiplier) : premium.times(multiplier);

  const ordinary = (price: Decimal) =>
    Math.abs(rateOrNull(price, width, days ?? 0) ?? Infinity) <= ORDINARY_RATE;
  if (!ordinary(premium) && ordinary(otherReading)) {
    return { code: inPoints ? 'looksLikeCurrency' : 'looksLikePoints' };
  }
  return isCredit && premium.gte(width) ? { code: 'premiumAboveWidth', width } : null;
}

/** As `checkPrice`, for a field that takes only points. */
export const checkPoints = (index: IndexName, points: number, box: Box): Problem | null =>
  checkPrice({ index, premiumUnit: 'points' }, decimal(points).times(INDICES[index].multiplier), box);
