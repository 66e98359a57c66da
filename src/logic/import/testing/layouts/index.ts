import { grossOf } from '../campaign';
import {
  american,
  bare,
  csv,
  digits,
  grouped,
  isEnding,
  monday,
  net,
  occ,
  short,
  side,
  type Cells,
  type Row,
} from './cells';
import { IBKR_LAYOUTS } from './ibkr';

export { rowsOf } from './cells';

function schwab(row: Row): Cells {
  const { kind, option, quantity } = row;
  const dollars = (cents: number) => (cents ? `${cents < 0 ? '-' : ''}$${grouped(Math.abs(cents))}` : '');
  const verb = quantity < 0 ? 'Sell' : 'Buy';
  const action = {
    open: `${verb} to Open`,
    close: `${verb} to Close`,
    expired: 'Expired',
    delivered: 'Assigned',
    shares: verb,
    dividend: 'Qualified Dividend',
    tax: 'NRA Tax Adj',
    split: 'Stock Split',
  }[kind];
  const isPayment = kind === 'dividend' || kind === 'tax';
  return [
    isEnding(row) || row.isLeg
      ? `${american(monday(row.date))} as of ${american(row.date)}`
      : american(row.date),
    action,
    option ? `${row.ticker} ${american(option.expiry)} ${option.strike.toFixed(2)} ${side(row)}` : row.ticker,
    'INVENTED CORP',
    isPayment ? '' : (isEnding(row) ? quantity : Math.abs(quantity)).toLocaleString('en-US'),
    isPayment ? '' : dollars(row.price),
    dollars(row.fees),
    isEnding(row) ? '' : dollars(net(row)),
  ];
}

function fidelity(row: Row): Cells {
  const { kind, option, quantity, date } = row;
  const verb = quantity < 0 ? 'YOU SOLD' : 'YOU BOUGHT';
  const leg = ` ASSIGNED ${quantity < 0 ? 'CALLS' : 'PUTS'} AS OF ${american(date).replace(/\/(20(?=..$))?/g, '-')}`;
  const action = {
    open: `${verb} OPENING TRANSACTION`,
    close: `${verb} CLOSING TRANSACTION`,
    expired: `EXPIRED as of ${date}`,
    delivered: `ASSIGNED as of ${date}`,
    shares: verb + (row.isLeg ? leg : ''),
    dividend: 'DIVIDEND RECEIVED',
    tax: 'FOREIGN TAX PAID',
    split: 'DISTRIBUTION',
  }[kind];
  const isPayment = kind === 'dividend' || kind === 'tax';
  return [
    american(isEnding(row) || row.isLeg ? monday(date) : date),
    `${action} INVENTED CORP (${row.ticker}) (Cash)`,
    option ? ` -${row.ticker}${digits(option.expiry).slice(2)}${side(row)}${option.strike}` : row.ticker,
    'INVENTED CORP',
    'Cash',
    isPayment || !row.price ? '' : row.price / 100,
    isPayment ? '0.000' : quantity,
    row.fees ? bare(row.fees) : '',
    '',
    '',
    isEnding(row) ? '0.00' : net(row) / 100,
    '1000',
    '',
  ];
}

function robinhood(row: Row): Cells {
  const { kind, option, quantity, ticker } = row;
  const dollars = (cents: number) =>
    cents < 0 ? `($${grouped(-cents)})` : cents ? `$${grouped(cents)}` : '';
  const verb = quantity < 0 ? 'S' : 'B';
  const code = {
    open: `${verb}TO`,
    close: `${verb}TC`,
    expired: 'OEXP',
    delivered: 'OASGN',
    shares: quantity < 0 ? 'Sell' : 'Buy',
    dividend: 'CDIV',
    tax: 'DTAX',
    split: 'SPL',
  }[kind];
  const description = option
    ? `${kind === 'expired' ? 'Option Expiration for ' : ''}${ticker} ${short(option.expiry)} ${option.type === 'put' ? 'Put' : 'Call'} $${option.strike.toFixed(2)}`
    : kind === 'dividend'
      ? `Cash Div: R/D ${row.date} P/D ${row.date} - ${quantity} shares at ${row.price / 100}`
      : `Invented\nCUSIP: 000000000${row.isLeg ? `\n${Math.abs(quantity) / 100} ${ticker} Options Assigned` : ''}`;
  const isPayment = kind === 'dividend' || kind === 'tax';
  const size = isPayment ? '' : `${Math.abs(quantity)}${isEnding(row) && quantity < 0 ? 'S' : ''}`;
  const date = short(row.date);
  return [
    date,
    date,
    date,
    ticker,
    description,
    code,
    size,
    isPayment ? '' : dollars(row.price),
    isEnding(row) ? '' : dollars(net(row)),
  ];
}

function tastytrade(row: Row): Cells[] {
  const { kind, option, quantity, ticker } = row;
  // As exported in New Zealand, where it is the next day.
  const date = `${new Date(Date.parse(row.date) + 86_400_000).toISOString().slice(0, 10)}T09:30:00+1300`;
  const line = (type: string, subType: string, action: string, value: number, size: number): Cells => [
    date,
    type,
    subType,
    action,
    option ? occ(row) : ticker,
    option ? 'Equity Option' : 'Equity',
    'Invented',
    grouped(value),
    Math.abs(size),
    '',
    '--',
    bare(-row.fees),
    'USD',
  ];
  if (kind === 'dividend' || kind === 'tax') return [line('Money Movement', 'Dividend', '', grossOf(row), 0)];
  if (isEnding(row))
    return [line('Receive Deliver', kind === 'expired' ? 'Expiration' : 'Assignment', '', 0, quantity)];
  if (kind === 'split') {
    return [
      line('Receive Deliver', 'Forward Split', 'SELL_TO_CLOSE', 500_000, quantity),
      line('Receive Deliver', 'Forward Split', 'BUY_TO_OPEN', -500_000, quantity * 2),
    ];
  }
  const words = `${quantity < 0 ? 'Sell' : 'Buy'} to ${kind === 'open' || (kind === 'shares' && quantity > 0) ? 'Open' : 'Close'}`;
  return [
    line(
      row.isLeg ? 'Receive Deliver' : 'Trade',
      words,
      words.toUpperCase().replace(/ /g, '_'),
      grossOf(row),
      quantity,
    ),
  ];
}

const newestFirst = (rows: readonly Row[]) => [...rows].reverse();

/** Each broker's export of these rows, which are given oldest first. */
export const LAYOUTS: Record<string, (rows: readonly Row[]) => string> = {
  schwab: (rows) =>
    csv(['Date,Action,Symbol,Description,Quantity,Price,Fees & Comm,Amount'], newestFirst(rows).map(schwab)),
  fidelity: (rows) =>
    csv(
      [
        'Run Date,Action,Symbol,Description,Type,Price ($),Quantity,Commission ($),Fees ($),Accrued Interest ($),Amount ($),Cash Balance ($),Settlement Date',
      ],
      newestFirst(rows).map(fidelity),
    ),
  robinhood: (rows) =>
    csv(
      ['Activity Date,Process Date,Settle Date,Instrument,Description,Trans Code,Quantity,Price,Amount'],
      newestFirst(rows).map(robinhood),
    ),
  tastytrade: (rows) =>
    csv(
      [
        'Date,Type,Sub Type,Action,Symbol,Instrument Type,Description,Value,Quantity,Average Price,Commissions,Fees,Currency',
      ],
      newestFirst(rows).flatMap(tastytrade),
    ),
  ...IBKR_LAYOUTS,
};

/** A Schwab export of rows written "date,action,symbol,quantity,amount,fees". */
export const schwabFile = (...rows: string[]): string =>
  ['Date,Action,Symbol,Quantity,Amount,Fees & Comm', ...rows].join('\n');
