import type { Format } from '@/logic/numbers/format';
import { isBought, isOption, type EntryType, type OutcomeKind } from '@/logic/wheel/inputs';
import type { StepType } from '@/logic/wheel/nextSteps';
import type { Row } from '@/logic/wheel/rows';

import { counted } from '../counts';

export const ENTRY_NAMES: Record<EntryType, string> = {
  put: 'Put',
  call: 'Call',
  boughtPut: 'Bought put',
  boughtCall: 'Bought call',
  dividend: 'Dividend',
  purchase: 'Bought shares',
  sale: 'Sold shares',
  split: 'Split',
  cash: 'Other cash',
  event: 'Not modelled',
};

export const CYCLE_TYPES = (['put', 'call'] as const).map((value) => ({ value, label: ENTRY_NAMES[value] }));

/** Each step's label, and its name in test ids. */
export const STEPS: Record<StepType, { label: string; name: string }> = {
  put: { label: 'Sell a put', name: 'sellPut' },
  call: { label: 'Sell a call', name: 'sellCall' },
  dividend: { label: 'Dividend', name: 'dividend' },
  sale: { label: 'Sell shares', name: 'sellShares' },
  purchase: { label: 'Buy shares', name: 'buyShares' },
  boughtPut: { label: 'Buy a put', name: 'buyPut' },
  boughtCall: { label: 'Buy a call', name: 'buyCall' },
  cash: { label: 'Other cash', name: 'otherCash' },
  split: { label: 'Split', name: 'split' },
};

export const OPTION_STEPS = {
  sold: { expired: 'Expired', boughtBack: 'Buy back', roll: 'Roll', assigned: 'Assigned' },
  bought: { expired: 'Expired', boughtBack: 'Sell', roll: 'Roll', assigned: 'Exercised' },
};

export const ENTRY_ACTIONS = {
  moveUp: 'Move up',
  moveDown: 'Move down',
  moveToDate: 'Move it to its date',
  delete: 'Delete this entry',
};

export const ENTRY_FIELDS = {
  dividend: { label: 'Dividend', hint: '$ per share' },
  dividendTotal: { label: 'Or its total', hint: '$ in all' },
  price: { label: 'Price', hint: '$ per share' },
  shares: { label: 'Shares' },
  amount: { label: 'Amount', hint: '$, minus if paid' },
  splitFrom: { label: 'Old shares' },
  splitTo: { label: 'Became', hint: 'New shares' },
  buyback: { label: 'Buyback cost', hint: '$ per share' },
  soldAt: { label: 'Sold at', hint: '$ per share' },
  perShare: 'Per share',
};

export const ENTRY_NOTES: Partial<Record<EntryType, string>> = {
  dividend: 'For a reinvested dividend, also add the shares that it bought.',
  cash: 'Tax withheld, lending income or cash in lieu. It counts like a dividend.',
  split: 'For 2 for 1, one old share became two. For 1 for 8, eight became one. Open options follow.',
  boughtPut: 'Its cost goes into the breakeven. It is not a cycle.',
  boughtCall: 'Its cost goes into the breakeven. It is not a cycle.',
};

export const FEES = {
  label: 'Fees',
  hints: { total: '$, minus for a rebate', perContract: '$ per contract' },
} as const;

export const DATES = {
  hint: 'For monthly income',
  date: 'Date',
  sold: 'Sold on',
  bought: 'Bought on',
  expires: 'Expiry',
  closed: 'Closed on',
  rolled: 'Rolled on',
};

export const openedLabel = (entry: { type: EntryType }): string =>
  !isOption(entry) ? DATES.date : isBought(entry) ? DATES.bought : DATES.sold;

export const OUTCOME = {
  heading: 'Outcome',
  none: 'With no outcome, an option counts as expired.',
  rollClose: 'Close this one',
  rollOpen: 'Open the next',
};

export const outcomeOptions = (bought: boolean): { value: OutcomeKind; label: string }[] => [
  { value: 'open', label: 'Open' },
  { value: 'expired', label: 'Expired' },
  { value: 'boughtBack', label: bought ? 'Sold' : 'Bought back' },
  { value: 'assigned', label: bought ? 'Exercised' : 'Assigned' },
];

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

export const splitPriceQuestion = (price: number, format: Format) =>
  ({
    label: `The wheel’s price of ${format.exact(price)} is from`,
    options: [
      { value: 'before', label: 'Before the split' },
      { value: 'after', label: 'After it' },
    ],
  }) as const;

/** Names the step that a sheet is for or, without one, its entry. */
export function sheetTitle({ index, entry }: Row, step: OutcomeKind | 'roll' | undefined): string {
  const steps = OPTION_STEPS[isBought(entry) ? 'bought' : 'sold'];
  return `${index + 1}. ${step && step !== 'open' ? steps[step] : ENTRY_NAMES[entry.type]}`;
}

export const allText = (count: number, format: Format): string => `All ${format.number(count)}`;
export const restHeading = (contracts: number, format: Format): string =>
  `The other ${counted(contracts, 'contract', format)}`;

const FOLLOWS: Record<Row['countFrom'], string | undefined> = {
  typed: undefined,
  wheel: 'As the wheel’s',
  shares: 'On the free shares',
  roll: 'As many as closed',
};

/** Says what a count that is left blank follows. */
export const contractsHint = ({ countFrom }: Row): string | undefined => FOLLOWS[countFrom];

export const entryLabels = (index: number) => ({
  type: `Entry ${index + 1}, type`,
  premium: `Entry ${index + 1}, premium, $ per share`,
  details: `Entry ${index + 1}, details`,
});
