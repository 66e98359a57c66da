import { useEffect, useState } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { toast } from '@/components/feedback/toast';
import { Card } from '@/components/layout/Card';
import { IconRow } from '@/components/layout/IconRow';
import { ListRow } from '@/components/layout/ListRow';
import { eraseEverything, readHoldings } from '@/state/deviceData';
import { format } from '@/state/format';
import { ask } from '@/state/questions';
import type { Holding } from '@/storage/inventory';
import { ERASE, HOLDING_NAMES, holdingText, YOUR_DATA } from '@/wording/yourData';

import { InnerPage } from '../shell/InnerPage';
import { BackupCard } from './BackupCard';
import { RequestCards } from './RequestCards';

export function YourDataScreen() {
  const [holdings, setHoldings] = useState<Holding[] | null>([]);
  const recount = () => void readHoldings().then(setHoldings, () => setHoldings(null));
  useEffect(recount, []);

  async function erase() {
    if ((await ask(ERASE)) !== 'confirm') return;
    await eraseEverything().then(
      () => toast({ text: YOUR_DATA.erased }),
      () => toast({ text: YOUR_DATA.notErased, failed: true }),
    );
    recount();
  }

  return (
    <InnerPage title={YOUR_DATA.title} parent="/settings">
      <Notice text={YOUR_DATA.promise} />
      <BackupCard onStored={recount} />
      <Card rows heading={YOUR_DATA.stored}>
        {!holdings && <ListRow title={YOUR_DATA.notCounted} tone="red" />}
        {holdings?.map((holding) => (
          <ListRow
            key={holding.group}
            title={HOLDING_NAMES[holding.group]}
            value={holdingText(holding, format)}
            valueId={`stored-${holding.group}`}
          />
        ))}
      </Card>
      <RequestCards />
      <Card rows>
        <IconRow
          name="erase"
          look="destructive"
          icon="trash-outline"
          title={YOUR_DATA.erase}
          onPress={erase}
        />
      </Card>
    </InnerPage>
  );
}
