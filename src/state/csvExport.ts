import { shareText } from '@/device/files';
import { csvText } from '@/logic/export/csv';
import { datedName } from '@/logic/export/fileName';
import { filtered } from '@/logic/records/filter';

import { format } from './format';
import { useHistoryView } from './historyView';
import { loadSavedList, useSavedList } from './savedList';

export const csvName = (): string => datedName('history', 'csv', new Date());

/** Shares what History lists, read afresh, since another tab may have saved after the preview was drawn. */
export async function shareCsv(): Promise<void> {
  await loadSavedList();
  const { status, records } = useSavedList.getState();
  if (status !== 'ready') throw new Error('History could not be read.');
  const listed = filtered(records, useHistoryView.getState());
  await shareText(csvText(listed, format.separators), csvName(), 'text/csv');
}
