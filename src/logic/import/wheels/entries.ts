import { SHARES_PER_CONTRACT } from '../../numbers/yields';
import {
  blankEntry,
  blankOutcome,
  MARKS,
  type EntryType,
  type Mark,
  type OutcomeKind,
} from '../../wheel/inputs';
import { exact } from '../fill';
import type { Portable, PortableOutcome } from './portable';
import { gross, type Step } from './step';

/** Less than this is lost in any figure or file, and is not worth a fee of its own. */
const DUST = 5e-8;

/** A price and fees that give the step's cash, since the file's own price is rounded. */
function priced(step: Step): { price: number | null; fees: number | null } {
  if (step.price !== null || step.cash === null) return { price: step.price, fees: step.fees || null };
  const units = -step.quantity * (step.option ? SHARES_PER_CONTRACT : 1);
  const price = exact(gross(step) / units);
  const left = price * units - gross(step);
  return { price, fees: exact(step.fees + (Math.abs(left) < DUST ? 0 : left)) || null };
}

const { key: _, ...BLANK } = blankEntry<null>(0, 'cash', null);

export const portable = (id: string, type: EntryType, own: Partial<Portable>): Portable => ({
  ...BLANK,
  id,
  source: id,
  type,
  outcomes: [],
  ...own,
});

const markOf = (note: string | null): Mark | null => MARKS.find((mark) => mark === note) ?? null;

/** The entry for a step that closes no option. */
export function entryOf(step: Step, id: string): Portable {
  const { action, date, option, quantity, note } = step;
  const entry = (type: EntryType, own: Partial<Portable>) =>
    portable(id, type, { date, fees: step.fees || null, ...own });
  const amount = step.cash === null ? null : gross(step);
  const size = Math.abs(quantity) || null;

  if (action === 'cash' || action === 'fees') return entry('cash', { amount });
  if (action === 'event') return entry('event', { mark: markOf(note) ?? 'other' });
  if (action === 'split') return entry('split', { splitFrom: step.ratio![0], splitTo: step.ratio![1] });
  if (action === 'dividend') {
    return entry(
      'dividend',
      step.price === null && amount !== null ? { amount } : { price: step.price, shares: size },
    );
  }
  const { price, fees } = priced(step);
  if (!option) {
    const mark = action === 'starting' ? 'heldBefore' : action === 'moved' ? 'transferred' : markOf(note);
    return entry(quantity < 0 ? 'sale' : 'purchase', { price, fees, shares: size, mark });
  }
  const type = quantity < 0 ? option.type : option.type === 'put' ? 'boughtPut' : 'boughtCall';
  return entry(type, {
    strike: option.strike,
    expiry: option.expiry,
    contracts: size,
    premium: price,
    fees,
    mark: markOf(note),
  });
}

export const portableOutcome = (kind: OutcomeKind, own: Partial<PortableOutcome> = {}): PortableOutcome => ({
  ...blankOutcome<null>(kind, null),
  after: null,
  rolledTo: null,
  ...own,
});

export function outcomeOf(step: Step): PortableOutcome {
  // The last outcome takes what the others leave, and so follows a count that is mended.
  const own = { date: step.date, contracts: step.isLast ? null : Math.abs(step.quantity) };
  if (step.action !== 'close') {
    return portableOutcome(step.action === 'expired' ? 'expired' : 'assigned', {
      ...own,
      fees: step.fees || null,
    });
  }
  const { price, fees } = priced(step);
  return portableOutcome('boughtBack', { ...own, buyback: price, fees });
}
