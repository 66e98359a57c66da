import type { Reader, Reading, Table } from '../brokers/reader';
import { isIndex, isMoneyFund, otherCurrency } from '../brokers/symbols';
import { dayGap, exact, isTrade, SAME_EVENT_DAYS, type Fill, type LeftOut } from '../fill';
import { Refused } from '../refusal';
import { BadCell, type Row, type Sheet } from './row';

/** What no broker's row can mean, whichever reader it came through. */
function check(fill: Fill, row: Row, sheet: Sheet) {
  const { option, quantity, cash, fees } = fill;
  if (option && fill.action !== 'cash' && !(quantity && Number.isInteger(quantity))) row.fault('quantity');
  if (!isTrade(fill) || cash === null) return;
  if (quantity === 0) row.fault('quantity');
  if (exact(cash + fees) * quantity > 0) row.fault('amount');
  // A trade after its option's expiry shows that the guess at the dates was wrong.
  const late = option?.expiry && fill.date! > option.expiry;
  if (late && sheet.guessedDate && dayGap(fill, { date: option.expiry }) > SAME_EVENT_DAYS) {
    throw new Refused({ cause: 'ambiguousDate', ...sheet.guessedDate });
  }
}

/** Makes a fill of each of a table's rows, or says why not. */
export const rowTaker =
  ({ asWritten }: Reader, { dateOf }: Table, sheet: Sheet, read: (row: Row) => Reading) =>
  (row: Row): Fill | LeftOut => {
    const { line } = row;
    let ticker: string | null = null;
    try {
      const reading = read(row);
      if (typeof reading === 'string') return { line, reason: reading, ticker };
      const { option } = reading.instrument;
      ticker = reading.instrument.ticker;
      const currency = row.text('currency');
      if (otherCurrency(currency))
        return {
          line,
          reason: 'currency',
          ticker,
          cell: { column: sheet.nameOf('currency'), value: currency },
        };
      if (!asWritten && isIndex(ticker)) return { line, reason: 'indexOption', ticker };
      if (isMoneyFund(ticker)) return { line, reason: 'moneyFund', ticker };

      const date = dateOf ? dateOf(row) : row.date('date');
      const {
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
      if (thrown instanceof BadCell) return { line, reason: 'unreadable', ticker, cell: { ...thrown } };
      throw thrown;
    }
  };
