import { asOf } from '../file/dates';
import type { Row } from '../file/row';
import { exact } from '../fill';
import { otherRow, table, type Details, type Reader } from './reader';
import { instrumentOf, isCusip } from './symbols';

const columns = {
  date: ['Run Date'],
  account: ['Account'],
  action: ['Action'],
  symbol: ['Symbol'],
  description: ['Description', 'Security Description'],
  quantity: ['Quantity'],
  price: ['Price'],
  currency: ['Currency'],
  commission: ['Commission'],
  fees: ['Fees'],
  amount: ['Amount'],
  balance: ['Cash Balance'],
};
type Column = keyof typeof columns;
type FidelityRow = Row<Column>;

const TRADE = /^(?:YOU (?:BOUGHT|SOLD)|REINVESTMENT|(?:BUY|SELL) CANCEL)/;
const DESCRIBED = /(CALL|PUT) \(([A-Z]+\d?)\).*?([A-Z]{3}) (\d\d) (\d\d) \$([\d.]+)/;
const NEGATIVE = /^[-−(]|-$/;

/** The security's name follows the action's words, and may hold any word. */
function verbOf(row: FidelityRow, action: string) {
  const name = action.indexOf(row.words('description').slice(0, 12));
  return name > 0 ? action.slice(0, name) : action;
}

function details(row: FidelityRow, action: string, isOption: boolean, quantityAt: Column): Details {
  // Vested shares are listed as bought for nothing, which is not their cost.
  if (action.startsWith('YOU BOUGHT RSU') && !row.number('amount'))
    return { action: 'moved', quantity: row.amount(quantityAt) };
  if (TRADE.test(action)) {
    const cancel = /^\w+ CANCEL/.test(action);
    const effect = isOption && !cancel && /(OPEN|CLOS)ING TRANS/.exec(action)?.[1];
    return {
      action: effect ? (effect === 'OPEN' ? 'open' : 'close') : 'trade',
      quantity: row.amount(quantityAt),
      cash: row.amount('amount'),
      fees: exact((row.number('commission') ?? 0) + (row.number('fees') ?? 0)),
      note: cancel ? 'cancel' : !isOption && /SHORT SALE|\(SHORT\)$/.test(action) ? 'short' : null,
    };
  }
  const words = verbOf(row, action);
  const quantity = row.number(quantityAt) ?? 0;
  const cash = row.number('amount') ?? 0;
  if (isOption && words.startsWith('EXPIRED')) return { action: 'expired', quantity, cash };
  if (isOption && /^(?:ASSIGNED|EXERCISED)/.test(words)) return { action: 'delivered', quantity, cash };
  // On these rows the amount is the shares' market value, and no cash moves.
  if (quantity && /^REVERSE SPLIT/.test(words)) return { action: 'split', quantity, note: 'reverse' };
  if (quantity && /^DISTRIBUTION(?! SPINOFF| NAME)/.test(words)) return { action: 'split', quantity };
  if (quantity && /^(?:TRANSFER|JOURNAL|RECEIVED FROM|DELIVERED TO|CONV)/.test(words)) {
    return { action: 'moved', quantity };
  }
  return otherRow(words, quantity, quantity && !words.includes('PAYOUT') ? 0 : cash);
}

/** Some exports hold the quantities under Price. Only a quantity is ever negative, or 0 on a dividend. */
function quantityColumn(rows: readonly FidelityRow[]): Column {
  const shows = (column: Column, other: Column) =>
    rows.some(
      (row) => NEGATIVE.test(row.text(column)) || (/^0[.,]?0*$/.test(row.text(column)) && !row.text(other)),
    );
  const shifted = rows.some((row) => row.text('quantity') === 'USD');
  return shifted || (!shows('quantity', 'price') && shows('price', 'quantity')) ? 'price' : 'quantity';
}

/** A spreadsheet takes an option's symbol for a formula, and then only the description names it. */
function symbolOf(row: FidelityRow) {
  const symbol = row.words('symbol');
  if (symbol && !symbol.startsWith('#')) return symbol.replace(/^['=] ?/, '');
  const [, side, root, month, day, year, strike] = DESCRIBED.exec(row.words('action')) ?? [];
  if (side) return `${root} ${day}${month}${year} ${strike} ${side[0]}`;
  return /\(([A-Z\d]{9})\)/.exec(row.words('action'))?.[1] ?? symbol;
}

const tradeKey = (row: FidelityRow) => `${row.text('date')} ${row.words('action')} ${row.text('amount')}`;
const isPending = (row: FidelityRow) => row.text('balance') === 'Processing';

export const fidelity: Reader = {
  id: 'fidelity',
  name: 'Fidelity',
  help: 'On fidelity.com: Accounts & Trade, Activity & Orders. Choose History and the dates, then Download.',
  monthFirst: true,
  tables: [
    table({
      columns,
      knownBy: ['date'],
      needs: ['action', 'symbol', 'quantity', 'price', 'amount'],
      dateOf: (row) => asOf(row.text('action'), row.date('date')),
      reader(rows) {
        const quantityAt = quantityColumn(rows);
        const settled = new Set(
          rows.some(isPending) ? rows.filter((row) => !isPending(row)).map(tradeKey) : [],
        );
        // After a reverse split, earlier rows name the shares by their old CUSIP.
        const retired = new Map<string | undefined, string>();
        for (const row of rows.filter((each) => each.text('action').includes('R/S FROM'))) {
          retired.set(/R\/S FROM (\w{9})/.exec(row.words('action'))?.[1], row.words('symbol'));
        }
        return (row) => {
          const action = row.words('action');
          const symbol = symbolOf(row);
          if (!action || !(symbol || /\d/.test(row.text('date')))) return 'notATrade';
          // A coin can have the ticker of a fund, as BTC and ETH do.
          if (row.text('account').startsWith('Fidelity Crypto')) return 'otherProduct';
          if (isPending(row) && settled.has(tradeKey(row))) return 'repeat';
          const instrument = instrumentOf(retired.get(symbol) ?? symbol);
          if (isCusip(symbol) && !instrument) return 'otherProduct';
          if (!instrument?.option && /(?:OPEN|CLOS)ING TRANS/.test(action)) row.fault('symbol');
          if (!instrument) return symbol || action.startsWith('YOU ') ? row.fault('symbol') : 'account';
          return { instrument, details: () => details(row, action, !!instrument.option, quantityAt) };
        };
      },
    }),
  ],
};
