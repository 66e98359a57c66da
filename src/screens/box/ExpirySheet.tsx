import { useState } from 'react';

import { DateInputRow } from '@/components/controls/DateInputRow';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Sheet } from '@/components/layout/Sheet';
import { listedExpiries } from '@/logic/box/expiries';
import type { IndexName } from '@/logic/box/indices';
import type { CalendarDate } from '@/logic/dates/calendarDate';
import { format } from '@/state/format';
import { BOX, expiriesTitle } from '@/wording/box/screen';
import { writtenDate } from '@/wording/dates';
import { daysText } from '@/wording/report';

interface Props {
  index: IndexName;
  /** The day that the expiries are listed on. */
  day: CalendarDate;
  taken?: readonly CalendarDate[];
  /** Null when the sheet is closed without one. */
  onDone: (expiry: CalendarDate | null) => void;
}

export function ExpirySheet({ index, day, taken = [], onDone }: Props) {
  const [other, setOther] = useState<CalendarDate | null>(null);
  const expiries = listedExpiries(index, day).filter(({ date }) => !taken.includes(date));
  return (
    <Sheet title={expiriesTitle(index)} onDone={() => onDone(other)}>
      <Card rows note={BOX.listedNote}>
        {expiries.map(({ date, days }) => (
          <ListRow
            key={date}
            name={`expiry.${date}`}
            title={writtenDate(date)}
            value={daysText(days, format)}
            onPress={() => onDone(date)}
          />
        ))}
      </Card>
      <Card rows>
        <DateInputRow
          name="otherExpiry"
          label={BOX.otherDate}
          value={other}
          suggestion={expiries[0]?.date}
          onChange={setOther}
        />
      </Card>
    </Sheet>
  );
}
