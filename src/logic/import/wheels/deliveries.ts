import { dayGap, exact, SAME_EVENT_DAYS } from '../fill';
import { beside, gross, shareChange, takePart, type Step } from './step';

const isShareRow = ({ action, option, quantity }: Step) => action === 'trade' && !option && quantity !== 0;

/**
 * Joins each assignment or exercise with its share row: a trade at the strike, on or near its day. The
 * step's cash is then that of the shares. Where the file has no such row they are taken to have moved.
 * `steps` are by date.
 */
export function withDeliveries(steps: readonly Step[]): { steps: Step[]; assumed: number } {
  const trades = steps.filter(isShareRow);
  /** The shares that each still lacks. */
  const missing = new Map<Step, number>();
  for (const step of steps)
    if (step.action === 'delivered' && !step.option!.adjusted) missing.set(step, shareChange(step));

  for (const reach of [0, SAME_EVENT_DAYS]) {
    let first = 0;
    for (const [step, wanted] of missing) {
      const isNear = (at: number) => dayGap(trades[at]!, step) <= reach;
      while (first < trades.length && trades[first]!.date! < step.date! && (reach === 0 || !isNear(first)))
        first += 1;
      let shares = wanted;
      for (let at = first; shares !== 0 && at < trades.length && isNear(at); at += 1) {
        const trade = trades[at]!;
        if (
          trade.quantity * shares <= 0 ||
          Math.abs(gross(trade) / trade.quantity + step.option!.strike!) > 0.005
        )
          continue;
        const leg = takePart(trade, Math.abs(trade.quantity) < Math.abs(shares) ? trade.quantity : shares);
        shares = exact(shares - leg.quantity);
        step.cash = exact(step.cash! + leg.cash!);
        step.note = leg.note;
        step.from = step.from.concat(leg.from);
      }
      if (shares) missing.set(step, shares);
      else missing.delete(step);
    }
  }
  const unusual = new Set(steps.filter(({ action, option }) => action === 'delivered' && option!.adjusted));
  const paid = new Set(missing.size > 0 ? trades.map((trade) => `${trade.date} ${gross(trade)}`) : []);
  for (const [step, shares] of missing) {
    const atStrike = exact(-shares * step.option!.strike!);
    // The strike's cash for another number of shares shows an adjusted option, whatever its root.
    if (paid.has(`${step.date} ${atStrike}`)) {
      unusual.add(step);
      missing.delete(step);
    } else step.cash = exact(step.cash! + atStrike);
  }

  const joined: Step[] = [];
  for (const step of steps) {
    if (unusual.has(step)) {
      // What it delivered is unknown, so its share row stays a trade of its own.
      step.action = 'expired';
      joined.push(beside(step, { action: 'event', note: 'adjustedOption' }));
    }
    if (step.action !== 'trade' || step.quantity !== 0) joined.push(step);
  }
  return { steps: joined, assumed: missing.size };
}
