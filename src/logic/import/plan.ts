import type { CalendarDate } from '../dates/calendarDate';
import { tickerOf } from '../myWheels/copies';
import type { Calculation, WheelRecord } from '../records/calculation';
import { accountsOf, likeliestAccount, type Account } from './accounts';
import type { Reader } from './brokers/reader';
import { instrumentOf } from './brokers/symbols';
import type { FileContents } from './file/readFile';
import { grouped, spanOf, type Fill, type LeftOut } from './fill';
import type { Extensible } from './merge/extend';
import { withoutCopies } from './merge/originals';
import { offerOf, type Offer } from './offer';
import { Refused } from './refusal';
import { readTaken, type Taken } from './taken';
import type { Work } from './work';

export interface Plan {
  reader: Reader;
  /** The broker's accounts that have wheels, and the number of the file's own, which may be a new one. */
  accounts: Account[];
  account: number;
  first: CalendarDate | null;
  last: CalendarDate | null;
  offers: Offer[];
  leftOut: LeftOut[];
}

const sellsOption = ({ option, action, quantity }: Fill) =>
  !!option && quantity < 0 && (action === 'open' || action === 'trade' || action === 'moved');

/** What a file would do to the stored wheels. Changes nothing. Throws `Refused` for a file with no dollars in it. */
export function* planImport(
  { reader, fills, leftOut }: FileContents,
  records: readonly Calculation[],
  chosenAccount?: number,
): Work<Plan> {
  const stored: { record: WheelRecord; taken: Taken | null }[] = [];
  for (const record of records as WheelRecord[]) {
    stored.push({ record, taken: readTaken(record.inputs.imported) });
    yield 0;
  }
  const isOwn = (wheel: (typeof stored)[number]): wheel is Extensible<WheelRecord> =>
    wheel.taken?.reader === reader.id;
  const own = withoutCopies(stored.filter(isOwn).reverse());
  const accounts = reader.asWritten ? [] : accountsOf(own.map(({ taken }) => taken));
  const account = chosenAccount ?? likeliestAccount(fills, accounts, false);
  const made = grouped(own, ({ taken }) => taken.ticker);
  const counted = grouped(
    stored.map(({ record }) => record).filter(({ inputs }) => inputs.counted !== false),
    (record) => instrumentOf(tickerOf(record))?.ticker ?? tickerOf(record),
  );
  const unreadable = grouped(
    leftOut.filter(({ reason }) => reason === 'unreadable'),
    ({ ticker }) => ticker ?? '?',
  );

  const offers: Offer[] = [];
  const unused: LeftOut[] = [];
  let done = 0;
  for (const [ticker, rows] of grouped(fills, (fill) => fill.ticker)) {
    const wheels = made.get(ticker) ?? [];
    // A spreadsheet is no account: each of its tickers continues its stored rows, or stands against them.
    const number = reader.asWritten
      ? likeliestAccount(rows, accountsOf(wheels.map(({ taken }) => taken)), true)
      : account;
    const existing = wheels.filter(({ taken }) => taken.account === number);
    if (reader.asWritten || existing.length > 0 || rows.some(sellsOption)) {
      const misread = unreadable.get(ticker)?.length ?? 0;
      offers.push(offerOf({ reader, account: number }, rows, existing, counted.get(ticker) ?? [], misread));
    } else for (const { line } of rows) unused.push({ line, reason: 'noOptionSold', ticker });
    yield (done += rows.length) / fills.length;
  }

  const foreign = leftOut.find(({ reason }) => reason === 'currency');
  if (offers.length === 0 && foreign) throw new Refused({ cause: 'currency', currency: foreign.cell!.value });
  if (fills.length === 0 && leftOut.every(({ reason }) => reason === 'notATrade')) {
    throw new Refused({ cause: 'noRows', broker: reader.name });
  }
  return {
    reader,
    accounts,
    account,
    ...spanOf(fills),
    offers: offers.sort((a, b) => +(b.newRows > 0) - +(a.newRows > 0) || (a.ticker < b.ticker ? -1 : 1)),
    leftOut: [...leftOut, ...unused].sort((a, b) => a.line - b.line),
  };
}
