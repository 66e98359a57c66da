import { SHARES_PER_CONTRACT } from '../../numbers/yields';
import { isCycle, MAX_ENTRIES, type WheelInputs } from '../../wheel/inputs';
import { exact, type Fill } from '../fill';
import { entryOf, outcomeOf, portable, portableOutcome } from './entries';
import { storyAsWritten, storyOf, type Story } from './order';
import type { Portable, PortableOutcome } from './portable';
import { onlySpreads } from './spreads';
import { kindKey, shareChange, type Step } from './step';

export interface BuiltWheel {
  entries: Portable[];
  /** What a wheel of the app's own export states apart from its entries. */
  fields: Partial<Pick<WheelInputs, 'costBasis' | 'contracts' | 'fees'>>;
  fills: Fill[];
}

export interface Built extends Omit<Story, 'steps'> {
  wheels: BuiltWheel[];
  /** All that the steps paid in and out. */
  cash: number;
  onlySpreads: boolean;
}

const HELD_BEFORE = 'held before';
/** A wheel that has never held shares also ends, once it is this long and nothing is open. */
const NEARLY_FULL = MAX_ENTRIES * 0.9;
/** Orders the closings that lie between the same two entries. */
const CLOSING_GAP = 0.0001;

interface OpenOption {
  entry: Portable;
  /** As counted now, and how many of those there are for each one opened. */
  left: number;
  multiple: number;
}

/** Turns steps into entries, and starts a new wheel once shares have been held and nothing is left. */
class Builder {
  readonly wheels: BuiltWheel[] = [];
  cash = 0;
  private wheel!: BuiltWheel;
  private shares: number;
  private hasHeld = false;
  private closings = 0;
  private buybacks: { entry: Portable; outcome: PortableOutcome }[] = [];
  private readonly open = new Map<Step, OpenOption>();
  private readonly ids = new Map<string, number>();
  private readonly placed = new Set<Fill>();

  constructor(
    heldBefore: number | null,
    private readonly cuts: boolean,
  ) {
    this.start();
    this.shares = heldBefore ?? Infinity;
    this.hasHeld = heldBefore !== 0;
    if (this.hasHeld)
      this.wheel.entries.push(portable(HELD_BEFORE, 'purchase', { shares: heldBefore, mark: 'heldBefore' }));
  }

  take(step: Step) {
    const isPayment = step.action === 'dividend' || step.action === 'cash';
    const isLong = this.wheel.entries.length >= NEARLY_FULL;
    const ended = this.cuts && (this.hasHeld || isLong) && this.shares === 0 && this.open.size === 0;
    if (ended && !isPayment && step.action !== 'event') this.start();
    // A dividend is paid some weeks after the shares that earned it may have gone.
    const wheel = (isPayment && !this.hasHeld && this.wheels[this.wheels.length - 2]) || this.wheel;
    this.place(step.from, wheel);
    this.shares = exact(this.shares + shareChange(step));
    this.hasHeld ||= this.shares > 0;
    this.cash = exact(this.cash + (step.opening ? this.close(step) : this.enter(step, wheel)));
  }

  /** Rows that made no step, such as a cancelled trade, go with the wheel of their time. */
  finish(fills: readonly Fill[]) {
    for (const { entry } of this.open.values()) entry.outcomes.push(portableOutcome('open'));
    for (const fill of fills.filter((each) => !this.placed.has(each))) {
      const begun = this.wheels.filter(({ entries }, at) => at === 0 || entries[0]!.date! <= fill.date!);
      this.place([fill], begun.pop()!);
    }
  }

  private start() {
    this.wheels.push((this.wheel = { entries: [], fields: {}, fills: [] }));
    this.hasHeld = false;
  }

  private place(fills: readonly Fill[], wheel: BuiltWheel) {
    for (const fill of fills) if (!this.placed.has(fill) && this.placed.add(fill)) wheel.fills.push(fill);
  }

  /** The same from any set of files that holds the step. */
  private idOf(step: Step): string {
    const id = `${step.date} ${kindKey(step)}`;
    const count = (this.ids.get(id) ?? 0) + 1;
    this.ids.set(id, count);
    return count > 1 ? `${id} ${count}` : id;
  }

  private enter(step: Step, { entries, fields }: BuiltWheel): number {
    const entry = entryOf(step, this.idOf(step));
    const contracts = step.quantity / SHARES_PER_CONTRACT;
    const isBasis =
      step.action === 'starting' && !step.note && !step.date && !entries.length && !fields.costBasis;
    if (isBasis && entry.price && !entry.fees && Number.isInteger(contracts)) {
      Object.assign(fields, { costBasis: entry.price, contracts });
    } else if (step.action === 'fees' && !step.date) fields.fees = exact((fields.fees ?? 0) + step.fees);
    else entries.push(entry);

    if (entries === this.wheel.entries) this.closings = 0;
    if (step.action === 'open') {
      this.open.set(step, { entry, left: entry.contracts!, multiple: 1 });
      this.roll(entry);
    }
    const times = step.ratio ? step.ratio[1] / step.ratio[0] : 1;
    if (times > 1 && Number.isInteger(times)) {
      for (const option of this.open.values())
        [option.left, option.multiple] = [option.left * times, option.multiple * times];
    }
    return step.cash ?? 0;
  }

  /** A buyback and a new option of its type on one day are a roll. */
  private roll(next: Portable) {
    this.buybacks = this.buybacks.filter(({ outcome }) => outcome.date === next.date && !outcome.rolledTo);
    const from = this.buybacks.find(({ entry }) => entry.type === next.type);
    if (from && next.date && next.mark !== 'openedBefore') from.outcome.rolledTo = next.id;
  }

  private close(step: Step): number {
    const option = this.open.get(step.opening!)!;
    const { entry, multiple } = option;
    const atStrike =
      step.action === 'delivered' ? exact((-shareChange(step) * (entry.strike ?? 0)) / multiple) : 0;
    const last = this.wheel.entries[this.wheel.entries.length - 1]!;
    const outcome = outcomeOf(step, atStrike);
    outcome.after = [last.id, exact((this.closings += 1) * CLOSING_GAP)];
    outcome.ordered = last !== entry && last.date !== null && last.date === step.date;
    if (outcome.kind === 'assigned' && this.wheel.fields.costBasis) outcome.lot = 'more';
    if (outcome.kind === 'boughtBack' && isCycle(entry)) this.buybacks.push({ entry, outcome });
    entry.outcomes.push(outcome);

    option.left -= outcome.contracts!;
    if (option.left === 0) {
      // The last outcome takes what the others leave, and so follows a count that is mended.
      outcome.contracts = null;
      this.open.delete(step.opening!);
    }
    return step.cash ?? atStrike - step.fees;
  }
}

/** The one step from a ticker's fills to its wheels. */
export function wheelsFrom(fills: readonly Fill[], asWritten = false): Built {
  const story = asWritten ? storyAsWritten(fills) : storyOf(fills);
  const { steps, heldBefore, assumed } = story;
  const builder = new Builder(heldBefore, !fills[0]?.wheel);
  for (const step of steps) builder.take(step);
  builder.finish(fills);
  return {
    wheels: builder.wheels,
    cash: builder.cash,
    heldBefore,
    assumed,
    onlySpreads: !asWritten && onlySpreads(story),
  };
}
