import type { Separators } from '../numbers/separators';
import type { Calculation } from '../records/calculation';
import { cellsOf, COLUMNS } from './columns';
import { csvCells, csvFile } from './csvTable';

export const csvText = (records: readonly Calculation[], separators: Separators): string =>
  csvFile(COLUMNS, records.map(cellsOf), separators);

/** The file's cells for these records, column by column, without the columns that they leave empty. */
export function csvSample(records: readonly Calculation[], separators: Separators) {
  const rows = csvCells(records.map(cellsOf), separators);
  const columns = COLUMNS.map((name, at) => ({
    name,
    cells: rows.map((row) => row[at] ?? ''),
  }));
  const filled = columns.filter(({ cells }) => cells.some(Boolean));
  // The title says which row is which, so it leads.
  return [
    ...filled.filter(({ name }) => name === 'title'),
    ...filled.filter(({ name }) => name !== 'title' && name !== 'id'),
  ];
}
