import { daysApart, type CalendarDate } from '@/logic/dates/calendarDate';
import type { Format } from '@/logic/numbers/format';
import { isInTheMoney, isPastExpiry, type OpenOption } from '@/logic/wheel/openOptions';

import { counted } from '../counts';
import { present } from '../report';
import { dayText } from './day';
import { optionName } from './rows';

function expiryText(expiry: CalendarDate, today: CalendarDate, format: Format): string {
  const days = daysApart(today, expiry);
  if (days < 0) return `Past its expiry of ${dayText(expiry, today)}. How did it end?`;
  if (days <= 1) return days === 0 ? 'Expires today' : 'Expires tomorrow';
  return `Expires ${dayText(expiry, today)}, in ${counted(days, 'day', format)}`;
}

export function openWords(option: OpenOption, price: number | null, today: CalendarDate, format: Format) {
  const { row, contracts, strike, expiry, cash, bought } = option;
  const late = isPastExpiry(option, today);
  const inTheMoney = price !== null && isInTheMoney(option, price);
  return {
    title: optionName(contracts, strike, row, format),
    cash: format.change(cash),
    detail: present(
      expiry ? expiryText(expiry, today, format) : 'No expiry entered',
      inTheMoney && !late && 'in the money',
    ).join(' · '),
    urgent: late || (inTheMoney && !bought),
  };
}
