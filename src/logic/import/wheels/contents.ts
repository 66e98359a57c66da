import { SHARES_PER_CONTRACT } from '../../numbers/yields';
import { isCycle, type WheelInputs } from '../../wheel/inputs';
import { exact } from '../fill';
import type { BuiltWheel } from './build';
import { entryOf, outcomeOf, portable, portableOutcome } from './entries';
import type { Portable, PortableOutcome } from './portable';
import { kindKey, type Step } from './step';

export interface Contents {
  entries: Portable[];
  /** What a wheel of the app's own export states apart from its entries. */
  fields: Partial<Pick<WheelInputs, 'costBasis' | 'contracts' | 'fees'>>;
}

/** Orders the closings that lie between the same two entries. */
const CLOSING_GAP = 0.0001;

/** Undated starting shares, in whole hundreds, are the wheel's typed basis; undated fees are its own. */
function asFields(step: Step, { price }: Portable, { entries, fields }: Contents): Contents['fields'] | null {
  if (step.date) return null;
  if (step.action === 'fees') return { fees: exact((fields.fees ?? 0) + step.fees) };
  const contracts = step.quantity / SHARES_PER_CONTRACT;
  const isFirst = step.action === 'starting' && entries.length === 0 && !fields.costBasis;
  return isFirst && price && !step.note && !step.fees && Number.isInteger(contracts)
    ? { costBasis: price, contracts }
    : null;
}

/** A wheel's steps as ordinary entries. Each has an id that is the same from any set of files that holds it. */
export function contentsOf({ steps, heldBefore }: BuiltWheel): Contents {
  const contents: Contents = { entries: [], fields: {} };
  const { entries, fields } = contents;
  const open = new Map<Step, Portable>();
  const ids = new Map<string, number>();
  let closings = 0;
  let buybacks: { entry: Portable; outcome: PortableOutcome }[] = [];

  function enter(step: Step) {
    const id = `${step.date} ${kindKey(step)}`;
    const count = (ids.get(id) ?? 0) + 1;
    ids.set(id, count);
    const entry = entryOf(step, count > 1 ? `${id} ${count}` : id);
    const own = asFields(step, entry, contents);
    if (own) return void Object.assign(fields, own);
    entries.push(entry);
    closings = 0;
    if (step.action !== 'open') return;
    open.set(step, entry);

    // A buyback and a new option of its type on one day are a roll.
    buybacks = buybacks.filter(({ outcome }) => outcome.date === entry.date && !outcome.rolledTo);
    const rolled = buybacks.find((buyback) => buyback.entry.type === entry.type);
    if (rolled && entry.date && entry.mark !== 'openedBefore') rolled.outcome.rolledTo = entry.id;
  }

  function close(step: Step, opening: Step) {
    const entry = open.get(opening)!;
    const last = entries[entries.length - 1]!;
    const outcome = outcomeOf(step);
    outcome.after = [last.id, exact((closings += 1) * CLOSING_GAP)];
    outcome.ordered = last !== entry && last.date !== null && last.date === step.date;
    if (outcome.kind === 'assigned' && fields.costBasis) outcome.lot = 'more';
    if (outcome.kind === 'boughtBack' && isCycle(entry)) buybacks.push({ entry, outcome });
    entry.outcomes.push(outcome);
    if (step.isLast) open.delete(opening);
  }

  if (heldBefore !== 0)
    entries.push(portable('held before', 'purchase', { shares: heldBefore, mark: 'heldBefore' }));
  for (const step of steps) {
    if (step.opening) close(step, step.opening);
    else enter(step);
  }
  for (const entry of open.values()) entry.outcomes.push(portableOutcome('open'));
  return contents;
}
