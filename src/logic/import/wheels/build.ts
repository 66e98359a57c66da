import { MAX_ENTRIES } from '../../wheel/inputs';
import { exact, total, type Fill } from '../fill';
import { storyAsWritten, storyOf, type Story } from './order';
import { onlySpreads } from './spreads';
import { shareChange, type Step } from './step';

export interface BuiltWheel {
  steps: Step[];
  /** Shares that it starts with. Null when nothing shows how many. */
  heldBefore: number | null;
  /** In entries. */
  length: number;
  /** The rows that made it. Each row belongs to one wheel. */
  fills(): Fill[];
}

/** How often the files left something out or unexplained. */
export type Gaps = Record<'event' | 'transferred' | 'openedBefore' | 'assumed', number>;

export interface Built {
  wheels: BuiltWheel[];
  heldBefore: number | null;
  /** All that was paid in and out. */
  cash: number;
  gaps: Gaps;
  onlySpreads: boolean;
}

/** A wheel that has never held shares also ends, once it is this long and nothing is open. */
const NEARLY_FULL = MAX_ENTRIES * 0.9;

/** Starts a new wheel once shares have been held, all have gone and no option is open. */
function cut({ steps, heldBefore }: Story, stated: number): Step[][] {
  const wheels: Step[][] = [[]];
  let shares = Math.max(heldBefore ?? Infinity, stated);
  let hasHeld = shares > 0;
  let [open, length] = [0, 0];
  for (const step of steps) {
    const isPayment = step.action === 'dividend' || step.action === 'cash';
    const ended = (hasHeld || length >= NEARLY_FULL) && shares === 0 && open === 0;
    // Of shares held before, only the fewest are known, and another call suggests that there were more.
    const mayHoldMore = heldBefore !== 0 && wheels.length === 1 && step.option?.type === 'call';
    if (ended && !isPayment && !mayHoldMore && step.action !== 'event') {
      wheels.push([]);
      [hasHeld, length] = [false, 0];
    }
    // A dividend is paid some weeks after the shares that earned it may have gone.
    const late = isPayment && !hasHeld && wheels.length > 1;
    wheels[wheels.length - (late ? 2 : 1)]!.push(step);
    shares = exact(shares + shareChange(step));
    hasHeld ||= shares > 0;
    open += step.action === 'open' ? 1 : step.isLast ? -1 : 0;
    if (!step.opening) length += 1;
  }
  return wheels;
}

/** Rows that made no step, such as a cancelled trade, go with the wheel of their time. */
function dealt(fills: readonly Fill[], wheels: readonly Step[][]): Fill[][] {
  const places = new Map<Fill, number>();
  wheels.forEach((steps, at) => steps.forEach(({ from }) => from.forEach((fill) => places.set(fill, at))));
  const begunBy = ({ date }: Fill) => wheels.filter((steps, at) => at > 0 && steps[0]!.date! <= date!).length;
  const lists = wheels.map((): Fill[] => []);
  for (const fill of fills) lists[places.get(fill) ?? begunBy(fill)]!.push(fill);
  return lists;
}

/**
 * The one step from a ticker's fills to its wheels. Fills that name their wheel make just that one.
 * `stated` are the shares that the user says were held before them.
 */
export function wheelsFrom(fills: readonly Fill[], asWritten = false, stated = 0): Built {
  const story = asWritten ? storyAsWritten(fills) : storyOf(fills);
  const { steps, heldBefore, assumed } = story;
  const parts = fills[0]?.wheel ? [steps] : cut(story, stated);
  let lists: Fill[][] | undefined;
  const count = (among: readonly Step[], is: (step: Step) => boolean) => among.filter(is).length;
  return {
    wheels: parts.map((part, at) => ({
      steps: part,
      heldBefore: at === 0 ? heldBefore : 0,
      length: count(part, ({ opening }) => !opening) + (at === 0 && heldBefore !== 0 ? 1 : 0),
      fills: () => (lists ??= dealt(fills, parts))[at]!,
    })),
    heldBefore,
    cash: total(steps, ({ cash }) => cash),
    gaps: {
      event: count(steps, ({ action }) => action === 'event'),
      transferred: count(steps, ({ action, cash }) => action === 'moved' && cash === null),
      openedBefore: count(steps, ({ note }) => note === 'openedBefore'),
      assumed,
    },
    onlySpreads: !asWritten && onlySpreads(story),
  };
}
