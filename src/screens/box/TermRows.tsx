import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Rows } from '@/components/layout/Rows';
import { isTradingDay } from '@/logic/box/calendar';
import { withExpiry } from '@/logic/box/edits';
import { listedExpiries } from '@/logic/box/expiries';
import { INDICES, type IndexName } from '@/logic/box/indices';
import { isTerm, termOf } from '@/logic/box/term';
import type { CalendarDate } from '@/logic/dates/calendarDate';
import { format } from '@/state/format';
import { SPACE } from '@/theme/measures';
import { BOX, BOX_FIELDS } from '@/wording/box/screen';
import { FIELDS } from '@/wording/calculator';

import { DateRow } from '../calculator/DateRow';
import { FieldNote } from '../calculator/FieldNote';
import { NumberRow } from '../calculator/NumberRow';
import { ExpirySheet } from './ExpirySheet';
import type { BoxSession } from './session';

interface Props {
  index: IndexName;
  expiry: CalendarDate | null;
  tradeDate: CalendarDate;
  edit: BoxSession['edit'];
}

/** The expiry, or days in its place. Giving one takes the other away. */
export function TermRows({ index, expiry, tradeDate, edit }: Props) {
  const [picking, setPicking] = useState(false);
  const term = termOf({ index, expiry, dte: null }, tradeDate);

  function picked(date: CalendarDate | null) {
    if (date) edit(() => withExpiry(date));
    setPicking(false);
  }

  return (
    <Rows>
      <DateRow
        path="expiry"
        {...BOX_FIELDS.expiry}
        suggestion={listedExpiries(index, tradeDate)[0]?.date}
        onChange={(date) => date && edit(() => withExpiry(date))}>
        {isTerm(term) && !isTradingDay(term.end, INDICES[index].market) && (
          <FieldNote text={BOX.closedDay} tone="orange" />
        )}
        <Button
          name="pickExpiry"
          icon="list-outline"
          label={BOX.pickExpiry}
          onPress={() => setPicking(true)}
          style={styles.button}
        />
        {picking && <ExpirySheet index={index} day={tradeDate} onDone={picked} />}
      </DateRow>
      <NumberRow
        path="dte"
        {...FIELDS.dte}
        derived={isTerm(term) ? format.number(term.days) : undefined}
        onType={() => expiry && edit(() => ({ expiry: null }))}
      />
    </Rows>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', marginTop: -SPACE.s } });
