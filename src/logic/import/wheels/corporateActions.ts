import { contractKey, dayGap, grouped, SAME_EVENT_DAYS, total } from '../fill';
import { splitsInto } from './lots';
import { beside, byDate, changed, combined, runs, type Step } from './step';

const isAction = ({ action }: Step) => action === 'split' || action === 'moved';
const sizeOf = (steps: readonly Step[]) => total(steps, ({ quantity }) => quantity);

/** With no shares held, only the options' rows show a split: each contract goes, and comes back as several. */
function optionSplit(rows: readonly Step[]): number | undefined {
  const options = rows.filter(({ option }) => option);
  for (const old of options) {
    const fresh = options.find(
      ({ option, quantity }) => splitsInto(old.option!, option!) === -quantity / old.quantity,
    );
    if (fresh) return -fresh.quantity / old.quantity;
  }
  return undefined;
}

function settle(rows: readonly Step[]): Step[] {
  const last = rows[rows.length - 1]!;
  // Some brokers value both sides of an exchange, which moves no cash.
  const cash = total(rows, (row) => row.cash);
  const splitRows = rows.filter(({ action, option }) => action === 'split' && !option);
  const added = sizeOf(splitRows);
  const taken = -sizeOf(splitRows.filter(({ quantity }) => quantity < 0));
  const halfMissing = taken === 0 && splitRows.some(({ note }) => note === 'reverse');
  const times = splitRows.length === 0 ? optionSplit(rows) : undefined;
  const isSplit = times !== undefined || (added !== 0 && !halfMissing);

  // Open options follow the shares' split by themselves, so the rows that say so are not needed.
  const others = isSplit
    ? rows.filter(({ action, option, note }) => action !== 'split' && !(option && note))
    : rows;
  const sides = grouped(others, ({ option }) => `${contractKey(option)} ${option?.adjusted}`);
  const moves = [...sides.values()]
    .map((side): Step => {
      const move = combined(side);
      const known = cash !== 0 && move.cash! * move.quantity < 0;
      return changed(move, {
        action: move.option && move.action === 'split' ? 'split' : 'moved',
        cash: known ? move.cash : null,
        fees: 0,
      });
    })
    .filter(({ quantity }) => quantity !== 0);

  const steps = [...moves];
  if (isSplit) {
    const { date } = splitRows[splitRows.length - 1] ?? last;
    const from = rows.filter((row) => !others.includes(row)).flatMap((row) => row.from);
    // Until the shares held are known, the ratio holds the fewest that there can have been.
    steps.push(
      beside(last, {
        action: 'split',
        date,
        quantity: added,
        ratio: times ? [1, times] : [taken, taken + added],
        from,
      }),
    );
  }
  const rest = total([cash, -total(moves, (move) => move.cash)], (amount) => amount);
  if (rest) steps.push(beside(last, { action: 'cash', cash: rest }));

  const [shares, options] = [moves.filter(({ option }) => !option), moves.filter(({ option }) => option)];
  const unexplained = [
    ...shares.filter(({ note }) => note),
    ...(sizeOf(options) === 0 ? [] : options.filter(({ note }) => note)),
  ];
  if (unexplained[0]) {
    steps.push(
      beside(unexplained[0], {
        action: 'event',
        note: unexplained[0].note === 'merger' ? 'merger' : 'other',
      }),
    );
  }
  return steps;
}

/** Nets the rows of each split, merger or transfer, and marks what changed a position past modelling. */
export function withActionsSettled(steps: Step[]): Step[] {
  const rows = steps.filter(isAction).sort(byDate);
  if (rows.length === 0) return steps;
  const events = runs(rows, (first, row) => dayGap(first, row) <= SAME_EVENT_DAYS);
  return steps.filter((step) => !isAction(step)).concat(events.flatMap(settle));
}
