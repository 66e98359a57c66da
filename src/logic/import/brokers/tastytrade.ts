import type { Row } from '../file/row';
import { exact } from '../fill';
import { otherRow, table, type Details, type Reader } from './reader';
import { instrumentOf } from './symbols';

const columns = {
  date: ['Date'],
  type: ['Type'],
  subType: ['Sub Type'],
  action: ['Action'],
  symbol: ['Symbol'],
  product: ['Instrument Type'],
  description: ['Description'],
  amount: ['Value'],
  quantity: ['Quantity'],
  commissions: ['Commissions'],
  fees: ['Fees'],
  currency: ['Currency'],
};

function details(row: Row<keyof typeof columns>, isOption: boolean): Details {
  const type = row.words('type');
  const fees = exact(-(row.number('commissions') ?? 0) - (row.number('fees') ?? 0));
  const cash = exact(row.amount('amount') - fees);
  const kind = row.words('subType');
  if (type === 'MONEY MOVEMENT') {
    // The older layout describes a dividend by the company's name alone.
    const isFee = /\b(?:FEE|REBATE|INTEREST)\b/.test(row.words('description'));
    return otherRow(kind || (isFee ? 'FEE' : 'DIVIDEND'), 0, cash);
  }

  const action = row.words('action');
  const size = Math.abs(row.amount('quantity'));
  const quantity = action.startsWith('SELL') ? -size : size;
  const words = kind || row.words('description');
  if (type === 'TRADE' || /^(?:BUY|SELL) TO|^DIVIDEND|REINVEST/.test(words)) {
    if (!/^(?:BUY|SELL)/.test(action)) row.fault('action');
    const opens = action.endsWith('OPEN');
    if (isOption) return { action: opens ? 'open' : 'close', quantity, cash, fees };
    return { action: 'trade', quantity, cash, fees, note: opens && quantity < 0 ? 'short' : null };
  }
  if (words.startsWith('CASH SETTLE')) return { action: 'cash', cash };
  if (words.includes('EXPIRATION')) return { action: 'expired', quantity, cash, fees };
  if (words.includes('ASSIGNMENT')) return { action: 'delivered', quantity: size, cash, fees };
  if (words.includes('EXERCISE')) return { action: 'delivered', quantity: -size, cash, fees };
  if (words.includes('SPLIT')) return { action: 'split', quantity, cash, fees };
  if (/ACAT|TRANSFER/.test(words)) return { action: 'moved', quantity };
  return otherRow(words, quantity, cash);
}

export const tastytrade: Reader = {
  id: 'tastytrade',
  name: 'tastytrade',
  help: 'On the desktop or web platform: History, Transactions. Choose the dates, scroll to the end so that all rows load, then CSV.',
  tables: [
    table({
      columns,
      knownBy: ['product', 'date', 'type'],
      needs: ['action', 'symbol', 'description', 'amount', 'quantity', 'commissions', 'fees'],
      reader: () => (row) => {
        const product = row.words('product');
        const symbol = row.words('symbol');
        if (!row.text('type')) return symbol ? row.fault('type') : 'notATrade';
        if (!symbol && row.words('type') !== 'TRADE') return 'account';
        if (/FUTURE|CRYPTO|BOND|FIXED|WARRANT/.test(product)) return 'otherProduct';
        const instrument = instrumentOf(symbol);
        if (!instrument || (product.includes('OPTION') && !instrument.option)) return row.fault('symbol');
        return { instrument, details: () => details(row, !!instrument.option) };
      },
    }),
  ],
};
