import type { Row } from '../file/row';
import type { Fill, Reason } from '../fill';
import type { Instrument } from './symbols';

export type Details = Pick<Fill, 'action'> &
  Partial<Pick<Fill, 'quantity' | 'cash' | 'price' | 'fees' | 'note' | 'wheel'>>;

/** What a row is about, or why it is left out. The rest is read only for a row that can be used. */
export type Reading = Reason | { instrument: Instrument; details(): Details };

export interface Table<Column extends string = string> {
  /** Each column's names, the usual one first. `date`, `currency`, `quantity` and `amount` mean the same in all. */
  columns: Record<Column, readonly string[]>;
  /** The columns that tell its header from any other. */
  knownBy: readonly NoInfer<Column>[];
  /** Names that show a header to be another table's. */
  without?: readonly string[];
  /** The columns without which the file is refused. */
  needs: readonly NoInfer<Column>[];
  /** A table that holds the same rows, and is read instead when the file has it. */
  repeats?: Table;
  /** The day of a row's event, where that is not simply its `date`. */
  dateOf?(row: Row<NoInfer<Column>>): Fill['date'];
  /** Sees all the rows first, for what one row cannot tell. */
  reader(rows: readonly Row<NoInfer<Column>>[]): (row: Row<NoInfer<Column>>) => Reading;
}

export interface Reader {
  /** Stored with each imported wheel, so it never changes. */
  id: string;
  name: string;
  /** Where its export is found. */
  help: string;
  /** Its dates are written month first, which settles a file where no day is past the 12th. */
  monthFirst?: true;
  /** For a file of many tables: a row that shows it to be this reader's. */
  sections?: RegExp;
  /** Its rows are in the order of events and are all to be taken, with no share rows for assignments. */
  asWritten?: true;
  /** The table of trades comes first. */
  tables: readonly Table[];
}

export const table = <Column extends string>(described: Table<Column>) => described as unknown as Table;

/** For a row that names a ticker and is no trade. New words keep appearing, so it goes by the numbers. */
export function otherRow(words: string, quantity: number, cash: number): Details {
  if (quantity !== 0) {
    const merger = /MERGE|MRG|SPIN|SOFF|NAME|SYMBOL|EXCH|SXCH|TENDER|REORG/.test(words);
    return { action: 'moved', quantity, cash, note: merger ? 'merger' : 'other' };
  }
  const dividend = cash > 0 && /DIV|CAP GAIN|RETURN OF CAP|^ROC$/.test(words) && !/\bTAX|\bFEE/.test(words);
  return { action: dividend ? 'dividend' : 'cash', cash };
}
