import type { WheelRecord } from '../records/calculation';

/** A saved wheel that stays out of the totals, the income and the export. */
export interface Uncounted {
  record: WheelRecord;
  why: 'whatIf' | 'copy';
  /** The counted wheel that it seems to repeat. A copy always has one. */
  twin: WheelRecord | null;
}

export const tickerOf = ({ inputs }: WheelRecord): string => inputs.ticker?.trim().toUpperCase() ?? '';

/**
 * Two wheels that share either mark are taken for one campaign. A backup's copy comes from the same first version,
 * and a wheel that was saved twice, or both typed and imported, starts with the same trade.
 */
function marksOf(record: WheelRecord): string[] {
  const { costBasis, contracts, cycles } = record.inputs;
  const first = cycles[0];
  const trade = first && [first.type, first.date, first.strike, first.premium, first.price];
  const size = first?.shares ?? first?.contracts ?? contracts;
  return [record.supersedes[0] ?? record.version, JSON.stringify([tickerOf(record), costBasis, trade, size])];
}

/** The one that the user chose, then the one saved last. A backup's copy has its original's date and a longer title. */
const likeliestFirst = (a: WheelRecord, b: WheelRecord): number =>
  Number(b.inputs.counted === true) - Number(a.inputs.counted === true) ||
  Number(b.createdAt > a.createdAt) - Number(b.createdAt < a.createdAt) ||
  a.title.length - b.title.length;

/** Parts saved wheels so that no campaign counts twice, unless the user has said that both are real. */
export function byCounting(records: readonly WheelRecord[]) {
  const counted: WheelRecord[] = [];
  const uncounted: Uncounted[] = [];
  const holders = new Map<string, WheelRecord>();
  const twinOf = (marks: string[]) => marks.map((mark) => holders.get(mark)).find(Boolean) ?? null;
  const isWhatIf = ({ inputs }: WheelRecord) => inputs.counted === false;

  for (const record of records.filter((each) => !isWhatIf(each)).sort(likeliestFirst)) {
    const marks = marksOf(record);
    const twin = twinOf(marks);
    if (twin && !record.inputs.counted) {
      uncounted.push({ record, why: 'copy', twin });
    } else {
      counted.push(record);
      for (const mark of marks) holders.set(mark, record);
    }
  }
  for (const record of records.filter(isWhatIf))
    uncounted.push({ record, why: 'whatIf', twin: twinOf(marksOf(record)) });
  return { counted, uncounted };
}

/** What each wheel's `counted` becomes when an uncounted one is taken in, beside its twin or in its place. */
export const countingIn = (
  { record, twin }: Uncounted,
  how: 'beside' | 'instead',
): [WheelRecord, boolean | null][] =>
  twin
    ? [
        [record, true],
        [twin, how === 'beside' ? true : null],
      ]
    : [[record, null]];
