import { useState } from 'react';
import { View } from 'react-native';

import { DateInputRow } from '@/components/controls/DateInputRow';
import { Fold } from '@/components/controls/Fold';
import { useToday } from '@/device/today';
import type { CalendarDate } from '@/logic/dates/calendarDate';
import { daysFromDates } from '@/logic/roll/handOff';
import { comingFridays } from '@/wording/dateShortcuts';
import { datesProblems, ROLL } from '@/wording/roll/screen';

import { useScope } from '../calculator/formScope';

type Dates = Record<'sold' | 'expiry', CalendarDate | null>;

/** A statement gives an option's dates, and not its days. */
export function DaysFromDates() {
  const { setValue } = useScope();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const [dates, setDates] = useState<Dates>({ sold: null, expiry: null });
  const errors = datesProblems(dates.sold, dates.expiry, today);

  function change(next: Dates) {
    setDates(next);
    for (const [name, days] of Object.entries(daysFromDates(next.sold, next.expiry, today)))
      if (days !== null) setValue(name, String(days));
  }

  return (
    <View>
      <Fold name="origDates" label={ROLL.fromDates} open={open} onToggle={() => setOpen(!open)} />
      {open && (
        <>
          <DateInputRow
            name="soldOn"
            label={ROLL.soldOn}
            value={dates.sold}
            error={errors.sold}
            onChange={(sold) => change({ ...dates, sold })}
          />
          <DateInputRow
            name="origExpiry"
            label={ROLL.expiresOn}
            value={dates.expiry}
            error={errors.expiry}
            shortcuts={comingFridays(today)}
            onChange={(expiry) => change({ ...dates, expiry })}
          />
        </>
      )}
    </View>
  );
}
