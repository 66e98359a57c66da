import { Button } from '@/components/controls/Button';
import { DateInputRow } from '@/components/controls/DateInputRow';
import type { CalendarDate } from '@/logic/dates/calendarDate';
import { latestDate, placeByDate } from '@/logic/wheel/edits';
import { closingDate, datePath, partPath, type Part } from '@/logic/wheel/rows';
import { format } from '@/state/format';
import { CALCULATOR } from '@/wording/calculator';
import { comingFridays, recentDays } from '@/wording/dateShortcuts';
import { problemText } from '@/wording/problems';
import { DATES, ENTRY_ACTIONS, openedLabel } from '@/wording/wheel/entries';

import { DateRow } from '../../calculator/DateRow';
import { useField } from '../../calculator/formScope';
import { nameOf } from '../fieldNames';
import type { Steps } from '../useSteps';
import type { EntryPlace } from './place';

const after = (previous: CalendarDate | null) => ({
  hint: DATES.hint,
  clearable: true,
  shortcuts: recentDays(previous),
  suggestion: previous ?? undefined,
});

export function EntryDate({ played: { result, problems }, row, steps }: EntryPlace & { steps: Steps }) {
  const { rows } = result;
  const name = `cycles.${row.index}.date`;
  return (
    <DateRow
      path={datePath(row)}
      name={name}
      label={row.rolledFrom ? DATES.rolled : openedLabel(row.entry)}
      {...after(latestDate(rows.slice(0, rows.indexOf(row))))}>
      {name in problems && (
        <Button
          name="moveToDate"
          icon="arrow-up"
          label={ENTRY_ACTIONS.moveToDate}
          onPress={() => steps.move(row.index, placeByDate(rows, row))}
        />
      )}
    </DateRow>
  );
}

/** In test ids, the date on which an open option will close is its `closeDate`. */
export function ExpiryDate({ row: { index, date, entry } }: EntryPlace) {
  return (
    <DateRow
      path={`cycles.${index}.expiry`}
      name={`cycles.${index}.${entry.outcomes[0]?.kind === 'open' ? 'closeDate' : 'expiry'}`}
      label={DATES.expires}
      hint={CALCULATOR.optional}
      clearable
      shortcuts={comingFridays(date)}
      suggestion={date ?? undefined}
    />
  );
}

/** Shows the expiry for an option that closed with it, until another date is chosen. */
export function ClosingDate({ row, part }: EntryPlace & { part: Part }) {
  const path = partPath({ row, part }, 'date');
  const own = useField<CalendarDate | null>(path);
  const follows = useField<boolean>(partPath({ row, part }, 'atExpiry'));
  const outcome = { kind: part.kind, date: own.value ?? null, atExpiry: follows.value ?? false };
  const change = (date: CalendarDate | null) => {
    const atExpiry = part.kind !== 'boughtBack' && date !== null && date === row.entry.expiry;
    own.set(atExpiry ? null : date);
    follows.set(atExpiry);
  };
  return (
    <DateInputRow
      name={nameOf(path)}
      label={part.outcome.rolledTo ? DATES.rolled : DATES.closed}
      {...after(part.kind === 'boughtBack' ? row.date : (row.entry.expiry ?? row.date))}
      value={closingDate(outcome, row.entry.expiry)}
      error={own.problem && problemText(own.problem, format)}
      onChange={change}
    />
  );
}
