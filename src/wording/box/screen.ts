import { boxFees } from '@/logic/box/deal';
import { INDEX_NAMES, INDICES, type IndexName } from '@/logic/box/indices';
import type { BoxInputs } from '@/logic/box/inputs';
import type { Typed } from '@/logic/forms/limits';
import type { Format } from '@/logic/numbers/format';

import { counted } from '../counts';
import { writtenDate } from '../dates';
import { present, type Help } from '../report';
import type { BoxAnswer } from './terms';

const options = <Value extends string>(label: string, labels: Record<Value, string>) => ({
  label,
  options: (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] })),
});

export const BOX = {
  title: 'Box spread',
  moreInputs: 'Contracts, fees and more',
  pickExpiry: 'Pick a listed expiry',
  listedNote:
    'These are the monthly expiries that this index is likely to list. Confirm the date in your broker’s chain.',
  autoStrike: 'Auto',
  otherDate: 'Another date',
  closedDay: 'The exchange is closed that day. Check the date in your broker’s chain.',
  needsReference: 'This needs a reference rate. Type one below.',
  readAsPoints: 'Read it as points',
  readAsCurrency: 'Read it as a total',
};

export const BOX_CHOICES = {
  index: { label: 'Index', options: INDEX_NAMES.map((value) => ({ value, label: value })) },
  mode: options('Mode', { credit: 'Credit\nBorrow', debit: 'Debit\nLend', inverse: 'Inverse\nTarget rate' }),
  side: options('Side', { borrow: 'To borrow', lend: 'To lend' }),
  premiumUnit: options('Premium unit', { currency: 'Total', points: 'Index points' }),
  targetKind: options('Target', { rate: 'A rate', spread: 'Reference + bp' }),
  manualRefKind: options('Typed rate', { overnight: 'Overnight rate', annual: 'Annual rate' }),
};

export const BOX_FIELDS = {
  lowK: { label: 'Lower strike', hint: 'Index points' },
  highK: { label: 'Upper strike', hint: 'Index points' },
  expiry: { label: 'Expiry' },
  tradeDate: { label: 'Trade date', hint: 'If not today' },
  targetRate: { label: 'Target rate', hint: '% a year, all-in' },
  targetBps: { label: 'Over the reference', hint: 'Basis points' },
};

export const expiriesTitle = (index: IndexName): string => `${index} expiries`;

const FULL_NAMES: Record<IndexName, string> = {
  SPX: 'S&P 500',
  XSP: 'Mini-SPX',
  NDX: 'Nasdaq-100',
  RUT: 'Russell 2000',
  DAX: 'DAX',
  SX5E: 'Euro Stoxx 50',
};

export const indexHeading = (index: IndexName, format: Format): string =>
  `${FULL_NAMES[index]} · ${format.money(INDICES[index].multiplier, 0)} a point`;

/** What a change of index takes away, if anything. */
export function clearedText(values: Typed<BoxInputs>, next: IndexName): string | false {
  const { index, quotes, manualRefRate, bondYield } = values;
  const gone = present(
    next !== index && quotes.length > 0 && 'quotes',
    INDICES[next].currency !== INDICES[index].currency && manualRefRate + bondYield !== '' && 'rates',
  );
  return gone.length > 0 && `The ${gone.join(' and ')} that you typed for ${index} are cleared`;
}

export const premiumField = (
  { mode, premiumUnit }: Pick<BoxInputs, 'mode' | 'premiumUnit'>,
  format: Format,
) => ({
  label: mode === 'debit' ? 'Premium paid' : 'Premium received',
  hint: premiumUnit === 'points' ? 'Index points' : `${format.currency} total for one box`,
});

export const amountField = (format: Format) => ({
  label: 'Amount wanted',
  hint: `${format.currency} total`,
});

const contractsOf = ({ inputs, result }: BoxAnswer) => result.size?.contracts ?? inputs.contracts ?? 1;

/** How fees per contract come to their total. */
export function feesWorking({ fees, feeUnit }: BoxInputs, contracts: number, format: Format): string | null {
  if (feeUnit !== 'perContract' || !fees) return null;
  return `${format.exact(fees)} × 4 legs × ${counted(contracts, 'contract', format)}`;
}

export function feesNote(answer: BoxAnswer, format: Format): string | undefined {
  const contracts = contractsOf(answer);
  const working = feesWorking(answer.inputs, contracts, format);
  return working ? `${working} = ${format.money(boxFees(answer.inputs, contracts))}` : undefined;
}

export function sizeSummary(answer: BoxAnswer, format: Format): string {
  const { inputs, result } = answer;
  const contracts = contractsOf(answer);
  const fees = boxFees(inputs, contracts);
  const notable = present(
    !fees.isZero() && `${format.money(fees)} in fees`,
    inputs.mode !== 'inverse' && inputs.amountWanted && `${format.money(inputs.amountWanted, 0)} wanted`,
    result.dating.kind === 'chosen' && `traded ${writtenDate(result.dating.date)}`,
  );
  return contracts > 1 || notable.length > 0
    ? [counted(contracts, 'contract', format), ...notable].join(' · ')
    : BOX.moreInputs;
}

export const BOX_HELP: Help[] = [
  {
    heading: 'A box is a loan',
    text: 'Four options on a European, cash-settled index pay a fixed sum at expiry: the distance between the strikes. Sell the box for a credit and you borrow; buy it for a debit and you lend. The gap between the premium and that sum is the interest.',
  },
  {
    heading: 'The all-in rate',
    text: 'The large figure is the rate over the days to expiry. But cash moves on the settlement day after the trade and after the expiry, so a Friday expiry adds a weekend to the loan. The all-in rate counts those days and your fees, and it is the one that is compared.',
  },
  {
    heading: 'Like for like',
    text: 'The box’s rates are effective annual, ACT/365. SOFR and €STR are published as simple overnight rates, ACT/360, so the app compounds them for a year before it takes the spread. Your margin rate and a Treasury yield are converted too.',
  },
  {
    heading: 'Break-even',
    text: 'A box fixes its rate until expiry, and an overnight rate does not. The break-even is what SOFR or €STR must average over the term for the two to come to the same. Every figure in money assumes that it stays where it is.',
  },
  {
    heading: 'Start from the loan',
    text: 'In Inverse, give an amount, an expiry and a target, and leave the strikes blank. The app chooses round strikes, the contracts and a limit that meets the target after fees.',
  },
  {
    heading: 'A saved box',
    text: 'It reopens as it was traded, with its own date and fixing. Type today’s price to see what closing it costs. Changing its price or its contract mends it; changing both makes a new box, priced today.',
  },
];
