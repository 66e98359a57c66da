import { contractKey, exact, grouped, isTrade } from '../fill';
import { beside, byDate, gross, type Step } from './step';

const undoes = (cancel: Step, trade: Step) =>
  trade.quantity === -cancel.quantity && Math.abs(gross(trade) + gross(cancel)) < 0.015;

/** Drops each cancellation with the trade that it undoes. One whose trade is not here counts as a trade. */
export function withoutCancelled(steps: Step[]): Step[] {
  const cancels = steps.filter(({ note }) => note === 'cancel').sort(byDate);
  if (cancels.length === 0) return steps;
  const byContract = grouped(steps.filter(isTrade).sort(byDate), ({ option }) => contractKey(option));
  const gone = new Set<Step>();
  const remainders: Step[] = [];
  for (const cancel of cancels) {
    if (gone.has(cancel)) continue;
    const trades = byContract
      .get(contractKey(cancel.option))!
      .filter((step) => undoes(cancel, step) && !gone.has(step));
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
