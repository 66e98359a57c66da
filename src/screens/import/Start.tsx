import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/controls/Text';
import { toast } from '@/components/feedback/toast';
import { Card } from '@/components/layout/Card';
import { IconRow } from '@/components/layout/IconRow';
import { ListRow } from '@/components/layout/ListRow';
import { READERS } from '@/logic/import/brokers';
import { IMPORT } from '@/wording/import/screen';

import { useTask } from '../shell/useTask';
import { shareTemplate, useLastImport } from './flow';
import { undoLastImport } from './useImport';

/** `children` say why the last file was refused. */
export function Start({ onChooseFile, children }: { onChooseFile: () => void; children: ReactNode }) {
  const canUndo = useLastImport(({ undo }) => undo !== null);
  const [, run] = useTask();
  const template = () => shareTemplate().catch(() => toast({ text: IMPORT.templateFailed, failed: true }));

  return (
    <>
      {children}
      <Card>
        <Text role="heading" aria-level={2} variant="title">
          {IMPORT.invitation}
        </Text>
        <Text variant="detail" tone="secondary">
          {IMPORT.promise}
        </Text>
        <Button
          name="chooseFile"
          look="filled"
          icon="document-text-outline"
          label={IMPORT.choose}
          onPress={onChooseFile}
        />
        {canUndo && (
          <Button name="undoImport" look="tinted" label={IMPORT.undo} onPress={() => run(undoLastImport)} />
        )}
      </Card>
      <Card rows heading={IMPORT.where} note={IMPORT.whereNote}>
        {READERS.map(({ id, name, help }) => (
          <ListRow key={id} title={name} detail={help} />
        ))}
        <IconRow
          name="template"
          icon="share-outline"
          title={IMPORT.template}
          detail={IMPORT.templateHint}
          onPress={() => run(template)}
        />
      </Card>
    </>
  );
}
