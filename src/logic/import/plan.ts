import type { CalendarDate } from '../dates/calendarDate';
import { tickerOf } from '../myWheels/copies';
import type { Calculation, WheelRecord } from '../records/calculation';
import type { Reader } from './brokers/reader';
import { instrumentOf } from './brokers/symbols';
import type { FileContents } from './file/readFile';
import { grouped, type Fill, type LeftOut } from './fill';
import type { Extensible } from './merge/extend';
import { offerOf, type Offer } from './offer';
import { Refused } from './refusal';
import { readTaken, type Taken } from './taken';
import type { Work } from './work';

export interface Plan {
  reader: Reader;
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
): Work<Plan> {
  const stored: { record: WheelRecord; taken: Taken | null }[] = [];
  for (const record of records as WheelRecord[]) {
    stored.push({ record, taken: readTaken(record.inputs.imported) });
    yield 0;
  }
  const isOwn = (wheel: (typeof stored)[number]): wheel is Extensible<WheelRecord> =>
    wheel.taken?.reader === reader.id;
  const existing = grouped(stored.filter(isOwn).reverse(), ({ taken }) => taken.ticker);
  const others = grouped(
    stored
      .filter((wheel) => !isOwn(wheel) && wheel.record.inputs.counted !== false)
      .map(({ record }) => record),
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
    if (reader.asWritten || existing.has(ticker) || rows.some(sellsOption)) {
      offers.push(
        offerOf(
          reader,
          rows,
          existing.get(ticker) ?? [],
          others.get(ticker) ?? [],
          unreadable.get(ticker)?.length ?? 0,
        ),
      );
    } else for (const { line } of rows) unused.push({ line, reason: 'noOptionSold', ticker });
    yield (done += rows.length) / fills.length;
  }

  const foreign = leftOut.find(({ reason }) => reason === 'currency');
  if (offers.length === 0 && foreign) throw new Refused({ cause: 'currency', currency: foreign.cell!.value });
  if (fills.length === 0 && leftOut.every(({ reason }) => reason === 'notATrade')) {
    throw new Refused({ cause: 'noRows', broker: reader.name });
  }
  const dates = [...new Set(fills.map(({ date }) => date))].filter(Boolean).sort();
  return {
    reader,
    first: dates[0] ?? null,
    last: dates[dates.length - 1] ?? null,
    offers: offers.sort((a, b) => +(b.newRows > 0) - +(a.newRows > 0) || (a.ticker < b.ticker ? -1 : 1)),
    leftOut: [...leftOut, ...unused].sort((a, b) => a.line - b.line),
  };
}
