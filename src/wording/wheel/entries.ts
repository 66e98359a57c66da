import type { Format } from '@/logic/numbers/format';
import type { TypedEntry, TypedOutcome } from '@/logic/wheel/edits';
import { isCycle, type Entry } from '@/logic/wheel/inputs';
import type { Need } from '@/logic/wheel/ledger';
import { standingAfter, type Step } from '@/logic/wheel/standing';
import type { Closing } from '@/logic/wheel/timeline';

import { counted } from '../counts';
import { writtenDay } from '../dates';
import { present } from '../report';

export const ENTRY_NAMES: Record<Entry['type'], string> = {
  put: 'Put',
  call: 'Call',
  dividend: 'Dividend',
  purchase: 'Bought shares',
  sale: 'Sold shares',
};

export const CYCLE_TYPES = (['put', 'call'] as const).map((value) => ({ value, label: ENTRY_NAMES[value] }));

export const STEPS = {
  addCycle: 'Add cycle',
  expired: 'Expired',
  boughtBack: 'Buy back',
  roll: 'Roll',
  assigned: 'Assigned',
  put: 'Sell a put',
  call: 'Sell a call',
  dividend: 'Dividend',
  sale: 'Sell shares',
  purchase: 'Buy shares',
  markedExpired: 'Marked as expired',
};

export const ENTRY_ACTIONS = { moveUp: 'Move up', moveDown: 'Move down', delete: 'Delete this entry' };

export const ENTRY_FIELDS = {
  dividend: { label: 'Dividend', hint: '$ per share' },
  price: { label: 'Price', hint: '$ per share' },
  shares: { label: 'Shares' },
  buyback: { label: 'Buyback cost', hint: '$ per share' },
  allHeld: 'All held',
  perShare: 'Per share',
};

export const DATES = {
  date: 'Date',
  sold: 'Sold on',
  expires: 'Expires on',
  closed: 'Closed on',
  rolled: 'Rolled on',
  add: 'Add a date',
  today: 'Today',
  yesterday: 'Yesterday',
  none: 'No date',
};

export const OUTCOME = {
  heading: 'Outcome',
  options: [
    { value: 'open', label: 'Open' },
    { value: 'expired', label: 'Expired' },
    { value: 'boughtBack', label: 'Bought back' },
    { value: 'assigned', label: 'Assigned' },
  ],
  none: 'With no outcome, a cycle counts as expired.',
  rollClose: 'Buy back',
  rollOpen: 'Sell the next',
} as const;

export const OVERLAP = {
  label: 'When it closed',
  options: [
    { value: 'before', label: 'Before the next entry' },
    { value: 'after', label: 'After it' },
  ],
} as const;

export const LOT = {
  label: 'Are the assigned shares the ones in your cost basis?',
  options: [
    { value: 'same', label: 'The same shares' },
    { value: 'more', label: 'More shares' },
  ],
} as const;

export const NEEDS: Record<Need, string | null> = {
  // These two stand in place of the row's breakeven, so that the list keeps still as they are typed.
  premium: null,
  price: null,
  strike: 'Add the strike, so that this counts.',
  buyback: 'Add the buyback cost.',
  shares: 'Add the number of shares.',
  cover: 'There are not enough shares to cover this call.',
  uncovers: 'This leaves an open call without shares to cover it.',
  lot: LOT.label,
};

export const entryTitle = (index: number, type: Entry['type']): string =>
  `${index + 1}. ${ENTRY_NAMES[type]}`;
export const stepTitle = (step: 'roll' | 'assigned' | 'boughtBack', index: number): string =>
  `${index + 1}. ${STEPS[step]}`;
export const allText = (contracts: number, format: Format): string => `All ${format.number(contracts)}`;

export const entryLabels = (index: number, type: Entry['type']) => ({
  type: `Entry ${index + 1}, type`,
  amount: `Entry ${index + 1}, ${isCycle({ type }) ? 'premium' : ENTRY_NAMES[type].toLowerCase()}, $ per share`,
  details: `Entry ${index + 1}, details`,
});

export const entryDeletedText = (index: number): string => `Entry ${index + 1} deleted`;
export const restHeading = (contracts: number, format: Format): string =>
  `The other ${counted(contracts, 'contract', format)}`;

export const openOptionText = ({ row, part }: Closing, format: Format): string =>
  present(
    `Entry ${row.index + 1} is open: ${format.number(part.contracts)} ×`,
    row.entry.strike && format.number(row.entry.strike),
    row.entry.type,
  ).join(' ');

function outcomeText({ kind, contracts, buyback, date }: TypedOutcome, type: Entry['type']): string {
  const verb = {
    open: date ? 'open until' : 'open',
    expired: 'expired',
    boughtBack: 'bought back',
    assigned: type === 'call' ? 'called away' : 'assigned',
  };
  return present(
    contracts,
    verb[kind],
    date && writtenDay(date),
    kind === 'boughtBack' && buyback && `at ${buyback}`,
  ).join(' ');
}

/** An entry's details in one line, as they are typed. `outcomes` are those that cover any contracts. */
export const entrySummary = (index: number, entry: TypedEntry, outcomes: readonly TypedOutcome[]): string =>
  present(
    `#${index + 1}`,
    entry.date && writtenDay(entry.date),
    isCycle(entry)
      ? present(
          entry.contracts && `${entry.contracts} ×`,
          entry.strike ? `${entry.strike} ${entry.type}` : entry.contracts && entry.type,
        ).join(' ')
      : entry.shares && `${entry.shares} shares`,
    ...outcomes.map((outcome) => outcomeText(outcome, entry.type)),
  ).join(' · ');

/** Where the campaign stood after an entry. */
export function standingText(step: Step | undefined, format: Format, need?: Need): string {
  if (need === 'premium' || need === 'price') return `Needs its ${need === 'price' ? 'amount' : need}`;
  const standing = step && standingAfter(step);
  if (!standing?.value) return '';
  const { stage, value, hasBreakeven } = standing;
  if (!hasBreakeven) return `Result ${format.change(value)}`;
  if (value.lte(0)) return 'Cost recovered';
  return `${stage === 'putOpen' ? 'If assigned' : 'Breakeven'} ${format.money(value)}`;
}
