import { READERS } from '../brokers';
import type { Reader, Reading } from '../brokers/reader';
import { isIndex, isMoneyFund } from '../brokers/symbols';
import { daysBetween, exact, SAME_EVENT_DAYS, type Fill, type LeftOut } from '../fill';
import { Refused } from '../refusal';
import { stretch, type Work } from '../work';
import { DELIMITERS, firstRows, linesOf, type Delimiter } from './lines';
import { otherFormat, otherTable } from './otherFiles';
import { BadCell, type Row, type Sheet } from './row';
import { recognises, Tables } from './tables';

export interface FileContents {
  reader: Reader;
  fills: Fill[];
  leftOut: LeftOut[];
}

const ROWS_A_STEP = 500;

function recognise(text: string): { reader: Reader; delimiter: Delimiter } {
  const heads = DELIMITERS.map((delimiter) => ({ delimiter, rows: firstRows(text, delimiter) }));
  for (const { delimiter, rows } of heads) {
    const reader = READERS.find((each) => recognises(each, rows));
    if (reader) return { reader, delimiter };
  }
  throw new Refused({ cause: heads.map(({ rows }) => otherTable(rows)).find(Boolean) ?? 'unknown' });
}

const isTrade = ({ action }: Fill) => action === 'trade' || action === 'open' || action === 'close';

/** What no broker's row can mean, whichever reader it came through. */
function check(fill: Fill, row: Row, sheet: Sheet) {
  const { option, quantity, cash, fees } = fill;
  if (option && fill.action !== 'cash' && !(quantity && Number.isInteger(quantity))) row.fault('quantity');
  if (!isTrade(fill) || cash === null) return;
  if (quantity === 0) row.fault('quantity');
  if (exact(cash + fees) * quantity > 0) row.fault('amount');
  // A trade after its option's expiry shows that the guess at the dates was wrong.
  const late = option?.expiry && fill.date! > option.expiry;
  if (late && sheet.guessedDate && daysBetween(fill, { date: option.expiry }) > SAME_EVENT_DAYS) {
    throw new Refused({ cause: 'ambiguousDate', ...sheet.guessedDate });
  }
}

function take(reading: Reading, row: Row, sheet: Sheet): Fill | LeftOut {
  const { line } = row;
  if (typeof reading === 'string') return { line, reason: reading, ticker: null };
  const { ticker, option = null, currency = '' } = reading;
  if (!/^(?:USD)?$/i.test(currency)) {
    return { line, reason: 'currency', ticker, cell: { column: sheet.nameOf('currency'), value: currency } };
  }
  if (sheet.places.wheel === undefined && isIndex(ticker)) return { line, reason: 'indexOption', ticker };
  if (isMoneyFund(ticker)) return { line, reason: 'moneyFund', ticker };
  try {
    const {
      date,
      action,
      quantity = 0,
      cash = 0,
      price = null,
      fees = 0,
      note = null,
      wheel = null,
    } = reading.details();
    const fill = { line, ticker, date, action, option, quantity, cash, price, fees, note, wheel };
    check(fill, row, sheet);
    return fill;
  } catch (thrown) {
    return unreadable(thrown, line, ticker);
  }
}

function unreadable(thrown: unknown, line: number, ticker: string | null): LeftOut {
  if (thrown instanceof BadCell) return { line, reason: 'unreadable', ticker, cell: { ...thrown } };
  throw thrown;
}

/** Every row of a broker's file, as a fill or with the reason why it is none. Throws `Refused`. */
export function* readFile(file: string): Work<FileContents> {
  const text = file.replace(/^\ufeff/, '');
  const format = /[^\s,;"]/.test(text) ? otherFormat(text) : 'empty';
  if (format) throw new Refused({ cause: format });
  const { reader, delimiter } = recognise(text);
  const lines = yield* stretch(0, 0.4, linesOf(text, delimiter));

  const tables = new Tables(reader, { lines, commas: delimiter === ',', monthFirst: !!reader.monthFirst });
  for (const [index, line] of lines.entries()) {
    tables.add(line);
    if (index % ROWS_A_STEP === 0) yield 0.4 + (0.1 * index) / lines.length;
  }
  if (!tables.found.some(({ table }) => table === reader.tables[0])) {
    const other = otherTable(
      lines
        .filter((line) => !/^\W*\d/.test(line.cells[0]!))
        .slice(0, 5000)
        .map(({ cells }) => cells),
    );
    if (!tables.found.length || other === 'ibkrTranslated') {
      throw new Refused(other ? { cause: other } : { cause: 'noRows', broker: reader.name });
    }
  }

  const fills: Fill[] = [];
  const leftOut = tables.rest.map(({ number }): LeftOut => ({
    line: number,
    reason: 'notATrade',
    ticker: null,
  }));
  for (const { table, sheet } of tables.found) {
    const repeats = tables.found.some(
      (other) => other.table === table.repeats && other.sheet.rows.length > 1,
    );
    const read = repeats ? () => 'repeat' as const : table.reader(sheet.rows);
    for (const row of sheet.rows) {
      let taken;
      try {
        taken = take(read(row), row, sheet);
      } catch (thrown) {
        taken = unreadable(thrown, row.line, null);
      }
      if ('reason' in taken) leftOut.push(taken);
      else fills.push(taken);
      const done = fills.length + leftOut.length;
      if (done % ROWS_A_STEP === 0) yield 0.5 + (0.5 * done) / lines.length;
    }
  }
  return { reader, fills, leftOut };
}
