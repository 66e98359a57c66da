import { useState } from 'react';

import { Icon } from '@/components/controls/Icon';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Sheet } from '@/components/layout/Sheet';
import type { WheelRecord } from '@/logic/records/calculation';
import { INCOME } from '@/wording/myWheels/income';
import { nameOf, whichWheel } from '@/wording/myWheels/row';

interface Props {
  records: readonly WheelRecord[];
  chosen: WheelRecord | null;
  onChoose: (id: string | null) => void;
}

/** All wheels, or one. */
export function WheelChooser({ records, chosen, onChoose }: Props) {
  const [open, setOpen] = useState(false);
  const words = (record: WheelRecord | null) =>
    record ? { title: nameOf(record), detail: whichWheel(record) } : { title: INCOME.allWheels };

  return (
    <>
      <Card rows>
        <ListRow
          name="chooseWheel"
          strong
          {...words(chosen)}
          trailing={<Icon name="chevron-expand" />}
          onPress={() => setOpen(true)}
        />
      </Card>
      {open && (
        <Sheet title={INCOME.choose} onDone={() => setOpen(false)}>
          <Card rows>
            {[null, ...records].map((record) => (
              <ListRow
                key={record?.id ?? ''}
                name={record ? 'oneWheel' : 'allWheels'}
                {...words(record)}
                trailing={record === chosen && <Icon name="checkmark" />}
                onPress={() => {
                  setOpen(false);
                  onChoose(record?.id ?? null);
                }}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
