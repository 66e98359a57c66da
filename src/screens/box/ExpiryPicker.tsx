import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Sheet } from '@/components/layout/Sheet';
import { comingExpiries } from '@/logic/box/expiries';
import type { IndexContract } from '@/logic/box/indices';
import { today } from '@/logic/dates/calendarDate';
import { format } from '@/state/format';
import { SPACE } from '@/theme/measures';
import { BOX } from '@/wording/box/screen';
import { writtenDate } from '@/wording/dates';
import { daysText } from '@/wording/report';

import { useScope } from '../calculator/formScope';

export function ExpiryPicker({ market }: Pick<IndexContract, 'market'>) {
  const { setValue } = useScope();
  const [expiries, setExpiries] = useState<ReturnType<typeof comingExpiries> | null>(null);
  const pick = (days: number) => {
    setValue('dte', format.number(days));
    setExpiries(null);
  };

  return (
    <>
      <Button
        name="pickExpiry"
        icon="calendar-outline"
        label={BOX.pickExpiry}
        onPress={() => setExpiries(comingExpiries(today(), market))}
        style={styles.button}
      />
      {expiries && (
        <Sheet title={BOX.expiries} onDone={() => setExpiries(null)}>
          <Card rows>
            {expiries.map(({ date, days }) => (
              <ListRow
                key={date}
                name={`expiry.${date}`}
                title={writtenDate(date)}
                value={daysText(days, format)}
                onPress={() => pick(days)}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', marginTop: -SPACE.s } });
