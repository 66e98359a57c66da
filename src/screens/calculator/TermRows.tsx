import { Button } from '@/components/controls/Button';
import { Inline } from '@/components/layout/Inline';
import { useToday } from '@/device/today';
import { daysAfter, type CalendarDate } from '@/logic/dates/calendarDate';
import { daysUntil } from '@/logic/strategies/term';
import { FIELDS } from '@/wording/calculator';
import { comingFridays } from '@/wording/dateShortcuts';
import { TERM, termNote } from '@/wording/term';

import { DateRow } from './DateRow';
import { FieldNote } from './FieldNote';
import { useField, useScope } from './formScope';
import { NumberRow } from './NumberRow';

interface Paths {
  daysPath: string;
  expiryPath: string;
}

/** The days to expiry. Typing them takes away the date that they were filled in from. */
export function DaysRow({ daysPath, expiryPath }: Paths) {
  const { getValues, setValue } = useScope();
  return (
    <NumberRow
      path={daysPath}
      {...FIELDS.dte}
      onType={() => getValues(expiryPath) && setValue(expiryPath, null)}
    />
  );
}

interface Props extends Paths {
  days: number | null;
  /** The Fridays on offer come after this many days. */
  after?: number | null;
}

export function ExpiryRow({ daysPath, expiryPath, days, after }: Props) {
  const { setValue } = useScope();
  const { value: expiry = null } = useField<CalendarDate | null>(expiryPath);
  const today = useToday();
  const note = termNote({ days, expiry }, today);
  const count = (date: CalendarDate | null) => date && setValue(daysPath, String(daysUntil(date, today)));

  return (
    <DateRow
      path={expiryPath}
      label={TERM.expiry}
      hint={TERM.hint}
      shortcuts={comingFridays(daysAfter(today, Math.max(0, after ?? 0)))}
      onChange={count}>
      {note && (
        <Inline spread>
          <FieldNote text={note.text} tone="orange" testID="result-termNote" />
          {note.canRecount && <Button name="recount" label={TERM.recount} onPress={() => count(expiry)} />}
        </Inline>
      )}
    </DateRow>
  );
}
