import equal from 'fast-deep-equal';

import { daysApart } from '../../dates/calendarDate';
import { isOption } from '../../wheel/inputs';
import { SAME_EVENT_DAYS, total } from '../fill';
import { portableOutcome } from '../wheels/entries';
import type { Portable, PortableOutcome } from '../wheels/portable';

/** What the files say now, except in each field that the user has changed from what they said before. */
export function withEdits<Fields extends object>(before: Fields, stored: Fields, now: Fields): Fields {
  const merged = { ...now };
  for (const field of Object.keys(now) as (keyof Fields)[]) {
    if (!equal(stored[field], before[field])) merged[field] = stored[field];
  }
  return merged;
}

const isOpen = ({ kind }: PortableOutcome) => kind === 'open';

/** Where both the user and a later file have ended an option, the file knows better. */
function outcomesWithEdits(before: PortableOutcome[], stored: PortableOutcome[], now: PortableOutcome[]) {
  if (equal(stored, before)) return now;
  if (equal(now, before)) return stored;
  const usersLast = stored[stored.length - 1];
  return now.map((outcome, at) => {
    if (isOpen(outcome))
      return usersLast && !stored.some(isOpen) ? { ...usersLast, contracts: null } : outcome;
    const [old, kept] = [before[at], stored[at]];
    return old && kept && !isOpen(old) ? withEdits(old, kept, outcome) : outcome;
  });
}

export const entryWithEdits = (before: Portable, stored: Portable, now: Portable): Portable => ({
  ...withEdits(before, stored, now),
  outcomes: outcomesWithEdits(before.outcomes, stored.outcomes, now.outcomes),
});

/** The file's entry in place of the user's, which keeps an ending that the file does not reach. */
export const inPlaceOf = (typed: Portable, now: Portable): Portable =>
  isOption(now)
    ? { ...now, outcomes: outcomesWithEdits([portableOutcome('open')], typed.outcomes, now.outcomes) }
    : now;

/** A dividend may be entered on its ex-date, some weeks before the broker pays it. */
const DIVIDEND_DAYS = 35;

/** Whether an entry that the user made by hand is the trade that a file now brings. */
export function isSameTrade(typed: Portable, fresh: Portable): boolean {
  if (typed.type !== fresh.type || fresh.mark) return false;
  const later = typed.date && fresh.date ? daysApart(typed.date, fresh.date) : null;
  const within = (days: number) => later === null || (later >= -SAME_EVENT_DAYS && later <= days);
  const agrees = (field: 'expiry' | 'shares' | 'amount') =>
    typed[field] === null || typed[field] === fresh[field];

  if (isOption(typed)) {
    if (typed.strike === null) return within(SAME_EVENT_DAYS) && typed.premium === fresh.premium;
    if (typed.strike !== fresh.strike) return false;
    return later === 0 || (agrees('expiry') && (typed.expiry !== null || within(SAME_EVENT_DAYS)));
  }
  if (typed.type === 'dividend') return within(DIVIDEND_DAYS);
  return within(SAME_EVENT_DAYS) && agrees('shares') && agrees('amount');
}

/** An order for shares can fill at several prices, where the user enters it as one trade. */
export function wholeOrder(part: Portable, entries: readonly Portable[]): Portable {
  if (part.shares === null) return part;
  const parts = entries.filter(({ type, date }) => type === part.type && date === part.date);
  return { ...part, shares: total(parts, ({ shares }) => shares) };
}
