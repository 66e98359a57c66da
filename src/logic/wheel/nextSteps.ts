import type { CalendarDate } from '../dates/calendarDate';
import { freeContracts } from './books';
import type { WheelResult } from './calculator';
import { latestDate, type Fee } from './edits';
import { blankOutcome, isOption, type Entry, type EntryType, type WheelInputs } from './inputs';

/** The entries that a user can make. */
export type StepType = Exclude<EntryType, 'event'>;

const COMMON: StepType[] = ['put', 'purchase', 'dividend'];
export const RARE_STEPS: StepType[] = ['boughtPut', 'boughtCall', 'cash', 'split'];

/** What can be done next, from the state that the wheel is in. */
export function nextSteps({ rows, books, open }: Pick<WheelResult, 'rows' | 'books' | 'open'>) {
  const holding: StepType[] = freeContracts(books) > 0 ? ['call', 'dividend', 'sale'] : ['dividend', 'sale'];
  const likely: StepType[] = books.shares > 0 ? holding : open.length > 0 ? [] : ['put'];
  const others = COMMON.filter((type) => !likely.includes(type) && (type !== 'dividend' || rows.length > 0));
  return { likely, others, rare: likely.includes('call') ? RARE_STEPS : [...RARE_STEPS, 'call' as const] };
}

/** A broker's basis already holds the first put's premium, which as a call's would count twice. */
export const quickCycleType = ({ basisKind, cycles }: WheelInputs, { books }: WheelResult): 'put' | 'call' =>
  books.shares > 0 && !(basisKind === 'broker' && cycles.length === 0) ? 'call' : 'put';

/** What a new entry starts with. Its counts stay blank, so that they follow the ledger. */
export function prefill<Figure>(
  type: StepType,
  { underlyingPrice }: WheelInputs,
  fee: Fee<Figure>,
  blank: Figure,
): Partial<Entry<Figure>> {
  if (type === 'split') return { priceBefore: underlyingPrice ?? 0 };
  return isOption({ type }) ? { ...fee, sizedBy: 'shares', outcomes: [blankOutcome('open', blank)] } : {};
}

/** A step in a saved wheel that goes by dates is taken to be today's. */
export function dateOfNewStep(
  { rows }: WheelResult,
  saved: boolean,
  today: CalendarDate,
): CalendarDate | null {
  const latest = latestDate(rows);
  return saved && latest !== null && latest <= today ? today : null;
}
