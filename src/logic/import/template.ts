import { csvFile, type Cell } from '../export/csvTable';
import { OPTION_ACTIONS, OTHER_ACTIONS, TRADE_COLUMNS, type TradeColumn } from '../myWheels/tradeColumns';
import type { Separators } from '../numbers/separators';

const { put, call } = OPTION_ACTIONS;
const PUT = { strike: 50, expiry: '2026-02-20', quantity: 1 };
const CALL = { strike: 52, expiry: '2026-03-20', quantity: 1 };

const EXAMPLE: Partial<Record<TradeColumn, Cell>>[] = [
  { date: '2026-01-20', action: put.short.open, ...PUT, price: 1.5, fees: 0.65 },
  { date: '2026-02-20', action: put.short.deliver, ...PUT },
  { date: '2026-02-23', action: call.short.open, ...CALL, price: 0.8, fees: 0.65 },
  { date: '2026-03-02', action: OTHER_ACTIONS.dividend, cash: 25 },
  { date: '2026-03-16', action: call.short.close, ...CALL, price: 0.1, fees: 0.65 },
];

/** Export trades for someone who has no wheel to export yet. */
export const templateCsv = (separators: Separators): string =>
  csvFile(
    TRADE_COLUMNS,
    EXAMPLE.map((row) => TRADE_COLUMNS.map((column) => (column === 'ticker' ? 'XYZ' : row[column]))),
    separators,
  );
