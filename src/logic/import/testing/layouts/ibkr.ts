import { grossOf } from '../campaign';
import { csv, digits, isEnding, MONTHS, net, occ, side, type Cells, type Row } from './cells';

const ibkrCodes = ({ kind, quantity, isLeg }: Row) =>
  ({
    open: 'O',
    close: 'C',
    expired: 'C;Ep',
    delivered: 'A;C',
    shares: `${isLeg ? 'A;' : ''}${quantity > 0 ? 'O' : 'C'}`,
  })[kind as string];
const ibkrPayment = ({ ticker, kind }: Row) =>
  `${ticker}(US0000000001) Cash Dividend USD 0.25 per Share ${kind === 'tax' ? '- US Tax' : '(Ordinary Dividend)'}`;
const ibkrSplit = ({ ticker }: Row) =>
  `${ticker}(US0000000001) Split 2 for 1 (${ticker}, INVENTED CORP, US0000000001)`;
const only = (rows: readonly Row[], ...kinds: string[]) => rows.filter(({ kind }) => kinds.includes(kind));
const tradesIn = (rows: readonly Row[]) => [...only(rows, 'shares'), ...rows.filter(({ option }) => option)];
const proceeds = (row: Row) => (isEnding(row) ? 0 : grossOf(row) / 100);

function ibkrTrade(row: Row): Cells[] {
  const { option: o, ticker } = row;
  const symbol = o
    ? `${ticker} ${o.expiry.slice(8)}${MONTHS[Number(o.expiry.slice(5, 7)) - 1]}${o.expiry.slice(2, 4)} ${o.strike} ${side(row)}`
    : ticker;
  return ['Order', 'Trade'].map((level) => [
    'Trades',
    'Data',
    level,
    o ? 'Equity and Index Options' : 'Stocks',
    'USD',
    symbol,
    `${row.date}, 16:20:00`,
    row.quantity,
    row.price / 100,
    proceeds(row),
    -row.fees / 100,
    ibkrCodes(row)!,
  ]);
}

export const IBKR_LAYOUTS: Record<string, (rows: readonly Row[]) => string> = {
  'ibkr-statement': (rows) =>
    csv(
      [
        'Trades,Header,DataDiscriminator,Asset Category,Currency,Symbol,Date/Time,Quantity,T. Price,Proceeds,Comm/Fee,Code',
      ],
      tradesIn(rows).flatMap(ibkrTrade),
      ['Dividends,Header,Currency,Date,Description,Amount'],
      only(rows, 'dividend').map((row) => [
        'Dividends',
        'Data',
        'USD',
        row.date,
        ibkrPayment(row),
        proceeds(row),
      ]),
      ['Withholding Tax,Header,Currency,Date,Description,Amount,Code'],
      only(rows, 'tax').map((row) => [
        'Withholding Tax',
        'Data',
        'USD',
        row.date,
        ibkrPayment(row),
        proceeds(row),
        '',
      ]),
      ['Corporate Actions,Header,Asset Category,Currency,Report Date,Description,Quantity,Proceeds'],
      only(rows, 'split').map((row) => [
        'Corporate Actions',
        'Data',
        'Stocks',
        'USD',
        row.date,
        ibkrSplit(row),
        row.quantity,
        0,
      ]),
    ),
  'ibkr-flex': (rows) =>
    csv(
      [
        'CurrencyPrimary,AssetClass,Symbol,DateTime,Quantity,TradePrice,IBCommission,NetCash,Notes/Codes,LevelOfDetail',
      ],
      tradesIn(rows).map((row) => [
        'USD',
        row.option ? 'OPT' : 'STK',
        row.option ? occ(row) : row.ticker,
        `${digits(row.date)};162000`,
        row.quantity,
        row.price / 100,
        -row.fees / 100,
        isEnding(row) ? 0 : net(row) / 100,
        ibkrCodes(row)!,
        'EXECUTION',
      ]),
      ['CurrencyPrimary,Symbol,Description,Date/Time,Amount,Type'],
      only(rows, 'dividend', 'tax').map((row) => [
        'USD',
        row.ticker,
        ibkrPayment(row),
        digits(row.date),
        proceeds(row),
        'Dividends',
      ]),
      ['CurrencyPrimary,Symbol,Report Date,ActionDescription,Quantity,Proceeds'],
      only(rows, 'split').map((row) => [
        'USD',
        row.ticker,
        digits(row.date),
        ibkrSplit(row),
        row.quantity,
        0,
      ]),
    ),
};
