import { format as formatDate } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { BoxResult } from '@/logic/box/calculator';
import type { Verdict } from '@/logic/box/deal';
import type { BoxInputs } from '@/logic/box/inputs';
import type { CalendarDate } from '@/logic/dates/calendarDate';
import type { Answer } from '@/logic/forms/calculator';
import type { Amount } from '@/logic/numbers/decimal';
import type { Format } from '@/logic/numbers/format';

export type BoxAnswer = Answer<BoxInputs, BoxResult>;

export const rateText = (rate: Amount | null | undefined, format: Format): string => format.percent(rate, 4);

export const pointsText = (points: Amount | null | undefined, format: Format): string =>
  format.number(points, 2, 4);

/** With its weekday, which explains the gaps that settlement leaves. */
export const weekdayDate = (date: CalendarDate): string => formatDate(parseISO(date), 'EEE d MMM yyyy');

/** Green when the box is the better deal for this side, red when it is the worse, and otherwise neither. */
export const verdictTone = (verdict: Verdict | undefined): 'green' | 'red' | undefined =>
  verdict === 'better' ? 'green' : verdict === 'worse' ? 'red' : undefined;
