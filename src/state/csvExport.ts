import { shareText } from '@/device/files';
import { csvText } from '@/logic/export/csv';
import { datedName } from '@/logic/export/fileName';
import type { Calculation } from '@/logic/records/calculation';

import { format } from './format';

export const csvName = (): string => datedName('history', 'csv', new Date());

export const shareCsv = async (records: readonly Calculation[]): Promise<void> =>
  shareText(csvText(records, format.separators), csvName(), 'text/csv');
