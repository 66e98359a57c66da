import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Sheet } from '@/components/layout/Sheet';
import { comingExpiries, type Expiry } from '@/logic/box/expiries';
import type { IndexContract } from '@/logic/box/indices';
import { today } from '@/logic/dates/calendarDate';
import { format } from '@/state/format';
import { SPACE } from '@/theme/measures';
import { BOX } from '@/wording/box/screen';
import { writtenDate } from '@/wording/dates';
import { daysText } from '@/wording/report';

interface Props extends Pick<IndexContract, 'market'> {
  onPick: (expiry: Expiry) => void;
}

export function ExpiryPicker({ market, onPick }: Props) {
  const [expiries, setExpiries] = useState<Expiry[] | null>(null);
  const pick = (expiry: Expiry) => {
    onPick(expiry);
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
                onPress={() => pick({ date, days })}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', marginTop: -SPACE.s } });
