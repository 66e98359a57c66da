import { daysBetween, exact, grouped, SAME_EVENT_DAYS } from '../fill';
import { beside, gross, sharesDelivered, takePart, type Step } from './step';

const priceKey = (price: number, shares: number) => `${Math.round(price * 100)} ${shares > 0}`;
const monthOf = ({ date }: Step, days = 0) =>
  new Date(Date.parse(date!) + days * 86_400_000).toISOString().slice(0, 7);

/**
 * Joins each assignment or exercise with its share row: a trade at the strike, on or near its day. The
 * step's cash is then that of the shares. Where the file has no such row they are taken to have moved.
 */
export function withDeliveries(steps: readonly Step[]): { steps: Step[]; assumed: number } {
  const deliveries = steps.filter(({ action }) => action === 'delivered');
  if (deliveries.length === 0) return { steps: [...steps], assumed: 0 };
  const trades = grouped(
    steps.filter(({ action, option }) => action === 'trade' && !option),
    (trade) => `${monthOf(trade)} ${priceKey(-gross(trade) / trade.quantity, trade.quantity)}`,
  );
  const marks: Step[] = [];
  const missing = new Map<Step, number>();
  for (const step of deliveries) {
    if (step.option!.adjusted) {
      // What it delivered is unknown, so the share row stays a trade of its own.
      step.action = 'expired';
      marks.push(beside(step, { action: 'event', note: 'adjustedOption' }));
    } else missing.set(step, sharesDelivered(step));
  }

  for (const reach of [0, SAME_EVENT_DAYS]) {
    for (const [step, wanted] of missing) {
      const key = priceKey(step.option!.strike!, wanted);
      const months = new Set([monthOf(step, -reach), monthOf(step, reach)]);
      let shares = wanted;
      for (const trade of [...months].flatMap((month) => trades.get(`${month} ${key}`) ?? [])) {
        if (!shares || !trade.quantity || daysBetween(trade, step) > reach) continue;
        const leg = takePart(trade, Math.abs(trade.quantity) < Math.abs(shares) ? trade.quantity : shares);
        shares = exact(shares - leg.quantity);
        step.cash = exact(step.cash! + leg.cash!);
        step.note = leg.note;
        step.from = [...step.from, ...leg.from];
      }
      if (shares) missing.set(step, shares);
      else missing.delete(step);
    }
  }
  for (const [step, shares] of missing) step.cash = exact(step.cash! - shares * step.option!.strike!);
  const usedUp = ({ action, quantity }: Step) => action === 'trade' && quantity === 0;
  return { steps: [...steps.filter((step) => !usedUp(step)), ...marks], assumed: missing.size };
}
