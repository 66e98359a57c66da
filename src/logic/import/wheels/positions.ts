import { dayGap, exact, SAME_EVENT_DAYS } from '../fill';
import { Lots } from './lots';
import { beside, changed, shareChange, takePart, type Step } from './step';

/** The smallest whole numbers in the ratio of two share counts, or else the counts. */
function ratioOf(from: number, to: number): [number, number] {
  for (let old = 1; old <= 200; old += 1) {
    const fresh = Math.round((to * old) / from);
    if (exact((from * fresh) / old) === to) return [old, fresh];
  }
  return [from, to];
}

/**
 * Follows the shares and the open options, and writes each step down in the ledger's terms: an option's
 * step either opens or closes, and a closing belongs to one opening.
 */
export class Positions {
  readonly steps: Step[] = [];
  readonly lots = new Lots();
  private lastSplit: Step | null = null;

  constructor(public shares: number) {}

  take(step: Step): void {
    const { action, option, quantity } = step;
    if (!option || action === 'cash') return action === 'split' ? this.split(step) : this.write(step);
    if (action === 'open') return this.open(step);
    if (action === 'split' && this.followsSplit(step)) return;

    const moved = action === 'moved' || action === 'split';
    if (moved || action === 'trade') {
      const rest = this.close(changed(step, { action: 'close', cash: step.cash ?? 0 }));
      if (rest.quantity) this.open(changed(rest, { action: 'open', note: moved ? 'adjusted' : null }));
      return;
    }
    const open = this.lots.closable(option, quantity);
    if (action === 'expired' && open === 0 && this.lots.closable(option, -quantity) > 0) {
      // Not every broker signs an expiry.
      return this.take(changed(step, { quantity: -quantity }));
    }
    if (open < Math.abs(quantity)) {
      const missing = open * Math.sign(quantity) - quantity;
      this.open(beside(step, { action: 'open', option, quantity: missing, note: 'openedBefore' }));
    }
    this.close(step);
  }

  private open(step: Step) {
    this.lots.add(step);
    this.write(step);
  }

  /** Uses the step up as far as there are contracts to close, and answers with it. */
  private close(step: Step): Step {
    for (let closed; step.quantity !== 0 && (closed = this.lots.close(step.option!, step.quantity));) {
      const { opening, multiple, quantity } = closed.lot;
      const part = takePart(step, closed.quantity);
      part.opening = opening;
      part.isLast = quantity === 0;
      if (part.action !== 'close') {
        // The ledger moves the cash of the strike. Whatever the file's cash differs by is a fee.
        const atStrike = exact((-shareChange(part) * (opening.option!.strike ?? 0)) / multiple);
        part.cash ??= exact(atStrike - part.fees);
        part.fees = exact(atStrike - part.cash);
      }
      this.write(part);
    }
    return step;
  }

  private write(step: Step) {
    this.steps.push(step);
    this.shares = exact(this.shares + shareChange(step));
  }

  /** A step with no quantity gives the ratio; one with the shares added gives it through the shares held. */
  private split(step: Step) {
    const held = this.shares;
    if (step.quantity !== 0 && (held <= 0 || held + step.quantity <= 0)) {
      this.write(changed(step, { action: 'trade' }));
      return this.write(beside(step, { action: 'event', note: 'other' }));
    }
    const [from, to] = step.quantity === 0 ? step.ratio! : ratioOf(held, exact(held + step.quantity));
    this.lastSplit = changed(step, { ratio: [from, to], quantity: exact((held * to) / from - held) });
    this.write(this.lastSplit);
    this.lots.split(to / from);
  }

  /** For a row that gives only the contracts that a split added. */
  private followsSplit(step: Step): boolean {
    if (this.lastSplit && dayGap(this.lastSplit, step) <= SAME_EVENT_DAYS) return true;
    const times = this.lots.splitAdding(step.option!, step.quantity);
    if (times) this.split(beside(step, { action: 'split', ratio: [1, times], from: step.from }));
    return times !== null;
  }
}
