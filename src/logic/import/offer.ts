import { hasProblems } from '../forms/calculator';
import type { Decimal } from '../numbers/decimal';
import type { WheelRecord } from '../records/calculation';
import { playWheel } from '../wheel/calculator';
import { MAX_ENTRIES } from '../wheel/inputs';
import type { Reader } from './brokers/reader';
import { grouped, total, type Fill } from './fill';
import { extend, type Extended, type Extensible, type Wheel } from './merge/extend';
import { notYetTaken } from './taken';
import type { Gaps } from './wheels/build';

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
    | 'unmatched';
  count: number;
}

export interface Standing {
  shares: number | null;
  breakeven: Decimal | null;
  closed: boolean;
  /** A call is open with nothing to cover it, as when its shares were bought before the file. */
  uncovered: boolean;
  /** The ledger refuses the trades together with the user's edits. */
  clashes: boolean;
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
  /** Plays the ledger when first asked, so that a long list costs only what is shown. */
  standing(): Standing;
  warnings: Warning[];
}

const inputsOf = ({ inputs, record }: Wheel<WheelRecord>) => inputs?.() ?? record!.inputs;

/** Only the last wheel of each run can be open. Two open ones have no breakeven in common. */
function standingOf(runs: readonly Extended<WheelRecord>[]): Standing {
  const played = runs.map(({ wheels }) => playWheel(inputsOf(wheels[wheels.length - 1]!)));
  const open = played
    .map(({ result }) => result)
    .filter(({ books, open }) => books.shares > 0 || open.length > 0);
  const counted = runs.every(({ heldBefore }) => heldBefore !== null);
  return {
    shares: counted ? total(open, ({ books }) => books.shares) : null,
    breakeven: open.length === 1 ? open[0]!.breakeven : null,
    closed: counted && open.length === 0,
    uncovered: open.some(
      ({ books, open }) =>
        counted && books.shares === 0 && open.every(({ type, bought }) => type === 'call' && !bought),
    ),
    clashes: played.some(({ problems }) => hasProblems(problems)),
  };
}

const TOO_LONG: Standing = { shares: null, breakeven: null, closed: false, uncovered: false, clashes: false };

/** Only of what the new rows bring. */
function warningsOf(runs: readonly Extended<WheelRecord>[], unreadable: number, tooLong: boolean): Warning[] {
  const added = (kind: keyof Gaps) =>
    total(runs, ({ gaps, earlier }) => gaps[kind] - (earlier?.gaps[kind] ?? 0));
  const unpriced = runs.filter(
    ({ heldBefore, earlier }) => heldBefore !== 0 && (earlier ? earlier.heldBefore === 0 : true),
  );
  const counts: Record<Warning['kind'], number> = {
    tooLong: +tooLong,
    unreadable,
    event: added('event'),
    heldBefore: unpriced.length,
    transferred: added('transferred'),
    openedBefore: added('openedBefore'),
    assumed: added('assumed'),
    matched: total(runs, ({ matched }) => matched),
    unmatched: total(runs, ({ unmatched }) => unmatched),
    spreads: +runs.every(({ onlySpreads, earlier }) => onlySpreads && !earlier),
  };
  return (Object.keys(counts) as Warning['kind'][])
    .filter((kind) => counts[kind] > 0)
    .map((kind) => ({
      kind,
      count: kind === 'heldBefore' ? total(unpriced, ({ heldBefore }) => heldBefore) : counts[kind],
    }));
}

/** Whichever of two wheels was imported second has asked about the other. */
const wasAskedAbout = ({ inputs, createdAt }: WheelRecord, existing: readonly Extensible<WheelRecord>[]) =>
  existing.some(({ record }) => inputs.imported !== null || createdAt <= record.createdAt);

/** `fills` are one ticker's; `stored` are its wheels, of which this account's files made the `existing`. */
export function offerOf(
  { reader, account }: { reader: Reader; account: number },
  fills: Fill[],
  existing: Extensible<WheelRecord>[],
  stored: WheelRecord[],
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
    return extend(continued, { reader: reader.id, account, ticker, wheel, fills: fresh }, !!reader.asWritten);
  });
  const tooLong = runs.some(({ wheels }) => wheels.some(({ length }) => length > MAX_ENTRIES));
  let standing = tooLong ? TOO_LONG : null;
  return {
    ticker,
    wheels: runs.flatMap(({ wheels }) => wheels),
    absorbed: runs.flatMap(({ absorbed }) => absorbed),
    rivals: stored.filter((record) => !wasAskedAbout(record, existing)),
    newRows,
    knownRows: fills.length - newRows,
    cash: total(runs, ({ cash }) => cash),
    standing: () => (standing ??= standingOf(runs)),
    warnings: warningsOf(runs, unreadable, tooLong),
  };
}
