import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { Icon } from '@/components/controls/Icon';
import { Notice } from '@/components/feedback/Notice';
import { Card } from '@/components/layout/Card';
import { Grid } from '@/components/layout/Grid';
import { ListRow } from '@/components/layout/ListRow';
import { csvSample } from '@/logic/export/csv';
import { filtered } from '@/logic/records/filter';
import { csvName, shareCsv } from '@/state/csvExport';
import { format } from '@/state/format';
import { useHistoryView } from '@/state/historyView';
import { CSV_EXPORT, csvSummary, sampleNote } from '@/wording/csvExport';

import { goBack } from '../shell/BackButton';
import { InnerPage } from '../shell/InnerPage';
import { Outcome } from '../shell/Outcome';
import { useTask } from '../shell/useTask';
import { HistoryFilter } from './HistoryFilter';
import { NothingListed } from './NothingListed';
import { useRecords } from './useHistory';

const SAMPLE_ROWS = 5;

export function CsvScreen() {
  const { status, records } = useRecords();
  const filter = useHistoryView();
  const [failed, setFailed] = useState(false);
  const [busy, run] = useTask();

  const rows = status === 'ready' ? filtered(records, filter) : [];
  const sample = rows.slice(0, SAMPLE_ROWS);
  const share = () =>
    run(() =>
      shareCsv().then(
        () => goBack('/history'),
        () => setFailed(true),
      ),
    );

  return (
    <InnerPage title={CSV_EXPORT.title} parent="/history">
      <HistoryFilter name="export" />
      {rows.length === 0 ? (
        <NothingListed />
      ) : (
        <>
          <Card rows>
            <ListRow
              title={csvName()}
              detail={csvSummary(rows.length, format)}
              leading={<Icon name="document-text-outline" size={22} />}
            />
          </Card>
          <Card rows heading={CSV_EXPORT.preview} note={sampleNote(sample.length, rows.length)}>
            <Grid label={CSV_EXPORT.preview} columns={csvSample(sample, format.separators)} />
          </Card>
          {failed && <Outcome tone="red" text={CSV_EXPORT.failed} />}
          <Button
            name="confirm"
            look="filled"
            icon="share-outline"
            label={CSV_EXPORT.confirm}
            disabled={busy}
            onPress={share}
          />
          <Notice tone="secondary" text={CSV_EXPORT.notABackup} />
        </>
      )}
    </InnerPage>
  );
}
