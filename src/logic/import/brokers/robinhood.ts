import type { Row } from '../file/row';
import { exact } from '../fill';
import { otherRow, table, type Details, type Reader } from './reader';
import { instrumentOf } from './symbols';

const columns = {
  date: ['Activity Date'],
  ticker: ['Instrument'],
  description: ['Description'],
  code: ['Trans Code'],
  quantity: ['Quantity'],
  price: ['Price'],
  amount: ['Amount'],
};
type RobinhoodRow = Row<keyof typeof columns>;

const OPTION_CODES = /^(?:[BS]T[OC]|OEXP|OASGN|OEXCS|OEXER|OCA)$/;
const OPTION = /(?:^| )(\S+ [\d/]+ (?:CALL|PUT) \$\S+)/;
/** The regulators' fees on a sale of shares stay below this part of it. A wider gap is a rounded price. */
const MOST_SHARE_FEES = 0.0002;

function trade(row: RobinhoodRow, code: string, size: number): Details {
  const isOption = OPTION_CODES.test(code);
  const cancel = code.endsWith('CXL');
  const quantity = size * (code.startsWith('S') === !cancel ? -1 : 1);
  const cash = row.amount('amount');
  const gap = exact(-quantity * (row.number('price') ?? 0) * (isOption ? 100 : 1) - cash);
  const isFee = isOption || (quantity < 0 && Number.isInteger(size) && gap <= 0.05 + cash * MOST_SHARE_FEES);
  return {
    action: isOption ? (code.endsWith('O') ? 'open' : 'close') : 'trade',
    quantity,
    cash,
    fees: gap > 0 && isFee && row.text('price') ? gap : 0,
    note: cancel ? 'cancel' : code === 'SS' ? 'short' : null,
  };
}

function details(row: RobinhoodRow, code: string): Details {
  const written = row.text('quantity');
  const size = Math.abs(row.number('quantity', written.endsWith('S') ? written.slice(0, -1) : written) ?? 0);
  if (/^(?:BUY|SELL|SS|BC|[BS]T[OC]|[BS]CXL)$/.test(code)) return trade(row, code, size);

  const quantity = /S$|^-/.test(written) ? -size : size;
  const cash = row.number('amount') ?? 0;
  if (code === 'OEXP') return { action: 'expired', quantity, cash };
  if (code === 'OASGN') return { action: 'delivered', quantity: size, cash };
  if (code.startsWith('OEX')) return { action: 'delivered', quantity: -size, cash };
  if (code === 'SPL') return { action: 'split', quantity };
  if (code === 'SPR') return { action: 'split', quantity, note: 'reverse' };
  if (code === 'OCA') return { action: 'moved', quantity, note: 'merger' };
  if (quantity > 0 && code === 'SDIV') return { action: 'trade', quantity };
  if (quantity && /^(?:ACAT.?|REC|CONV|ITRF)$/.test(code)) return { action: 'moved', quantity };
  const other = otherRow(code, quantity, cash);
  const paidOn = other.action === 'dividend' && /([\d.]+) shares at/i.exec(row.text('description'));
  return paidOn ? { ...other, quantity: Number(paidOn[1]) || 0 } : other;
}

export const robinhood: Reader = {
  id: 'robinhood',
  name: 'Robinhood',
  help: 'In the app: Account, Menu, Reports and statements, Reports. Generate a report for your dates, and download it once it is ready.',
  monthFirst: true,
  tables: [
    table({
      columns,
      knownBy: ['date', 'code'],
      needs: ['ticker', 'description', 'quantity', 'amount'],
      reader: () => (row) => {
        const code = row.words('code');
        const ticker = row.words('ticker');
        if (!code) return ticker ? row.fault('code') : 'notATrade';
        const named = /^O|^[BS]T|^ACAT|^CONV|CXL$/.test(code) && OPTION.exec(row.words('description'))?.[1];
        const instrument = instrumentOf(named || ticker);
        if (OPTION_CODES.test(code) && !instrument?.option) row.fault('description');
        if (!instrument)
          return ticker ? row.fault('ticker') : /^(?:BUY|SELL)$/.test(code) ? 'otherProduct' : 'account';
        // A description may keep an old symbol, where Instrument has followed a new one.
        const renamed =
          named && !instrument.option?.adjusted && ticker !== instrument.ticker && instrumentOf(ticker);
        return {
          instrument: renamed ? { ticker: renamed.ticker, option: instrument.option } : instrument,
          details: () => details(row, code),
        };
      },
    }),
  ],
};
