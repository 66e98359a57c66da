import type { Decimal } from '../numbers/decimal';
import type { Calculation } from '../records/calculation';
import { playWheel } from '../wheel/calculator';
import { MAX_ENTRIES, type Mark } from '../wheel/inputs';
import type { Reader } from './brokers/reader';
import { grouped, total, type Fill } from './fill';
import { extend, type Extended, type Extensible, type Wheel } from './merge/extend';
import { notYetTaken } from './taken';

export type WheelRecord = Extract<Calculation, { strategy: 'wheel' }>;

export interface Warning {
  kind:
    | 'tooLong'
    | 'unreadable'
    | 'spreads'
    | 'heldBefore'
    | 'transferred'
    | 'openedBefore'
    | 'assumed'
    | 'event'
    | 'matched'
    | 'conflict';
  count: number;
}

/** What importing one ticker would do. */
export interface Offer {
  ticker: string;
  /** All of its wheels from this broker, the stored ones too. */
  wheels: Wheel<WheelRecord>[];
  absorbed: WheelRecord[];
  /** Stored wheels, entered by hand or from another source, that may hold the same trades. */
  rivals: WheelRecord[];
  newRows: number;
  knownRows: number;
  cash: number;
  standing: { shares: number | null; breakeven: Decimal | null; closed: boolean };
  warnings: Warning[];
}

const inputsOf = ({ inputs, record }: Wheel<WheelRecord>) => inputs?.() ?? record!.inputs;

/** Only the last wheel of each run can be open. Two open ones have no breakeven in common. */
function standingOf(runs: readonly Extended<WheelRecord>[]) {
  const played = runs.map(({ wheels }) => playWheel(inputsOf(wheels[wheels.length - 1]!)));
  const open = played
    .map(({ result }) => result)
    .filter(({ books, open }) => books.shares > 0 || open.length > 0);
  const counted = runs.every(({ heldBefore }) => heldBefore !== null);
  return {
    shares: counted ? total(open, ({ books }) => books.shares) : null,
    breakeven: open.length === 1 ? open[0]!.breakeven : null,
    closed: counted && open.length === 0,
    conflict: played.some(({ problems }) => Object.keys(problems).length > 0),
  };
}

function warningsOf(
  runs: readonly Extended<WheelRecord>[],
  unreadable: number,
  conflict: boolean,
): Warning[] {
  const added = runs.flatMap((run) => run.added);
  const marked = (mark: Mark) => added.filter((entry) => entry.mark === mark);
  const unpriced = marked('heldBefore').filter(({ price }) => price === null);
  const tooLong = runs.some(({ wheels }) => wheels.some(({ length }) => length > MAX_ENTRIES));
  const counts: Record<Warning['kind'], number> = {
    tooLong: +tooLong,
    unreadable,
    conflict: +(conflict && !tooLong),
    event: added.filter(({ type }) => type === 'event').length,
    heldBefore: unpriced.length,
    transferred: marked('transferred').filter(({ price }) => price === null).length,
    openedBefore: marked('openedBefore').length,
    assumed: total(runs, ({ assumed }) => assumed),
    matched: total(runs, ({ matched }) => matched),
    spreads: +runs.every(({ onlySpreads, wheels }) => onlySpreads && !wheels[0]!.record),
  };
  return (Object.keys(counts) as Warning['kind'][])
    .filter((kind) => counts[kind] > 0)
    .map((kind) => ({
      kind,
      count: kind === 'heldBefore' ? total(unpriced, ({ shares }) => shares) : counts[kind],
    }));
}

/** `fills` are one ticker's; `others` are its stored wheels that this reader's files did not make. */
export function offerOf(
  reader: Reader,
  fills: Fill[],
  existing: Extensible<WheelRecord>[],
  others: WheelRecord[],
  unreadable: number,
): Offer {
  const { ticker } = fills[0]!;
  let newRows = 0;
  const runs = [...grouped(fills, ({ wheel }) => wheel ?? '').values()].map((rows) => {
    const { wheel } = rows[0]!;
    const continued = existing.filter(({ taken }) => taken.wheel === wheel);
    const fresh = notYetTaken(
      rows,
      continued.flatMap(({ taken }) => taken.fills),
    );
    newRows += fresh.length;
    return extend(continued, { reader: reader.id, ticker, wheel, fills: fresh }, !!reader.asWritten);
  });
  const { conflict, ...standing } = standingOf(runs);
  // A wheel that was there when this ticker was first imported has been asked about.
  const askedUntil =
    existing
      .map(({ record }) => record.createdAt)
      .sort()
      .pop() ?? '';
  return {
    ticker,
    wheels: runs.flatMap(({ wheels }) => wheels),
    absorbed: runs.flatMap(({ absorbed }) => absorbed),
    rivals: others.filter(({ createdAt }) => createdAt > askedUntil),
    newRows,
    knownRows: fills.length - newRows,
    cash: total(runs, ({ cash }) => cash),
    standing,
    warnings: newRows > 0 || unreadable > 0 ? warningsOf(runs, unreadable, conflict) : [],
  };
}
