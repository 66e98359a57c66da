import { asOf } from '../file/dates';
import type { Row } from '../file/row';
import { otherRow, table, type Details, type Reader } from './reader';
import { instrumentOf, isCusip } from './symbols';

const columns = {
  date: ['Date'],
  action: ['Action'],
  symbol: ['Symbol'],
  description: ['Description'],
  quantity: ['Quantity'],
  fees: ['Fees & Comm'],
  amount: ['Amount'],
};
type SchwabRow = Row<keyof typeof columns>;

const TRADE = /^(CANCEL )?(BUY|SELL|REINVEST SHARES)(?: TO (OPEN|CLOSE|COVER)| (SHORT))?$/;

function details(row: SchwabRow, words: string, isOption: boolean): Details {
  const [, cancel, side, effect, short] = TRADE.exec(words) ?? [];
  if (side) {
    return {
      action: isOption && !cancel && effect ? (effect === 'OPEN' ? 'open' : 'close') : 'trade',
      quantity: Math.abs(row.amount('quantity')) * ((side === 'SELL') === !cancel ? -1 : 1),
      cash: row.amount('amount'),
      fees: Math.abs(row.number('fees') ?? 0) * (cancel ? -1 : 1),
      note: cancel ? 'cancel' : short ? 'short' : null,
    };
  }
  const quantity = row.number('quantity') ?? 0;
  const cash = row.number('amount') ?? 0;
  if (isOption) {
    if (words.includes('EXPIR')) return { action: 'expired', quantity, cash };
    if (words.includes('ASSIGN')) return { action: 'delivered', quantity: Math.abs(quantity), cash };
    if (words.includes('EXERCISE')) return { action: 'delivered', quantity: -Math.abs(quantity), cash };
  }
  if (words.includes('SPLIT'))
    return {
      action: 'split',
      quantity,
      cash,
      note: words.includes('REVERSE') && !isOption ? 'reverse' : null,
    };
  if (quantity && words.startsWith('STOCK DIV')) return { action: 'trade', quantity };
  if (quantity && /JOURNAL|TRANSFER|STOCK PLAN/.test(words)) return { action: 'moved', quantity };
  return otherRow(words, quantity, cash);
}

/** Rows from TD Ameritrade's years call nearly every event a journal, and name it in the description. */
function subjectOf(row: SchwabRow) {
  const [words, symbol] = [row.words('action'), row.words('symbol')];
  if (!row.text('description').startsWith('TDA TRAN')) return { words, symbol };
  const [, event = words, ticker] = /- ([^(]+)(?:\(([A-Z.]+)\))?/.exec(row.words('description')) ?? [];
  return {
    words: words.startsWith('JOURNAL') ? event : words,
    symbol: ticker && (!symbol || isCusip(symbol)) ? ticker : symbol,
  };
}

/** A reverse split takes the old shares away under their CUSIP, beside the row that brings the new ones. */
function retiredSymbols(splits: readonly SchwabRow[]) {
  const tickers = new Map<string, string>();
  for (const old of splits.filter((row) => isCusip(row.words('symbol')))) {
    const sameDay = splits.filter(
      (row) => row.text('date') === old.text('date') && !isCusip(row.words('symbol')),
    );
    const namesake = sameDay.find((row) =>
      old.words('description').startsWith(row.words('description').slice(0, 12)),
    );
    const ticker = instrumentOf((namesake ?? sameDay[0])?.words('symbol') ?? '')?.ticker;
    if (ticker) tickers.set(old.words('symbol'), ticker);
  }
  return tickers;
}

export const schwab: Reader = {
  id: 'schwab',
  name: 'Schwab',
  help: 'On schwab.com: Accounts, Transaction History. Choose the dates, then Export as CSV. This covers thinkorswim trades too.',
  monthFirst: true,
  tables: [
    table({
      columns,
      knownBy: ['action', 'fees'],
      needs: ['date', 'symbol', 'quantity', 'amount'],
      // A split takes effect after the close of its "as of" day.
      dateOf: (row) => asOf(/split/i.test(row.text('action')) ? '' : row.text('date'), row.date('date')),
      reader(rows) {
        const retired = retiredSymbols(rows.filter((row) => /^reverse/i.test(row.text('action'))));
        return (row) => {
          const { words, symbol } = subjectOf(row);
          if (words.startsWith('CASH ALTERNATIVES')) return 'moneyFund';
          if (!words) return symbol ? row.fault('action') : 'notATrade';
          const instrument = instrumentOf(retired.get(symbol) ?? symbol);
          if (
            !instrument?.option &&
            / TO (?:OPEN|CLOSE)$|^EXPIRED|^ASSIGNED/.test(words) &&
            !isCusip(symbol)
          ) {
            row.fault('symbol');
          }
          if (!instrument) {
            if (isCusip(symbol)) return 'otherProduct';
            return /^(?:NO NUMBER)?$/.test(symbol) && !TRADE.test(words) ? 'account' : row.fault('symbol');
          }
          return { instrument, details: () => details(row, words, !!instrument.option) };
        };
      },
    }),
  ],
};
