import { COLUMNS } from '@/logic/export/columns';
import { delimiterFor } from '@/logic/export/csvTable';
import type { Format } from '@/logic/numbers/format';

import { counted } from './counts';

export const CSV_EXPORT = {
  title: 'Export CSV',
  preview: 'Preview',
  confirm: 'Export',
  failed: 'The file could not be exported. Try again.',
  notABackup:
    'A CSV is for spreadsheets and cannot be restored. To move to a new phone, make a backup under Settings, Your data.',
};

export function csvSummary(rows: number, format: Format): string {
  const marks =
    delimiterFor(format.separators) === ';' ? 'semicolons, decimal commas' : 'commas, decimal points';
  return `${counted(rows, 'row', format)} · ${COLUMNS.length} columns · ${marks}`;
}

export const sampleNote = (shown: number, rows: number): string =>
  `${shown < rows ? `The first ${shown} rows, without` : 'Shown without'} the id and the empty columns. Rates are fractions: 0.05 is 5%.`;
