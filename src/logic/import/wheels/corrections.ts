import { contractKey, exact } from '../fill';
import { beside, gross, type Step } from './step';

const undoes = (cancel: Step, trade: Step) =>
  trade.quantity === -cancel.quantity &&
  contractKey(trade.option) === contractKey(cancel.option) &&
  Math.abs(gross(trade) + gross(cancel)) < 0.015;

/** Drops each cancellation with the trade that it undoes. One whose trade is not here counts as a trade. */
export function withoutCancelled(steps: readonly Step[]): Step[] {
  const gone = new Set<Step>();
  const remainders: Step[] = [];
  for (const cancel of steps) {
    if (cancel.note !== 'cancel' || gone.has(cancel)) continue;
    const trades = steps.filter((step) => undoes(cancel, step) && !gone.has(step));
    const trade =
      trades.find(({ note }) => note === 'cancel') ??
      trades.find(({ cash, date }) => cash === -cancel.cash! && date === cancel.date) ??
      trades.filter(({ date }) => date! <= cancel.date!).pop();
    if (!trade) continue;
    gone.add(cancel).add(trade);
    const cash = exact(cancel.cash! + trade.cash!);
    if (cash) remainders.push(beside(cancel, { action: 'cash', cash }));
  }
  return [...steps.filter((step) => !gone.has(step)), ...remainders];
}
