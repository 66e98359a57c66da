import { INDEX_NAMES, INDICES, type IndexName } from '@/logic/box/indices';
import type { BoxInputs } from '@/logic/box/inputs';
import type { Format } from '@/logic/numbers/format';

import { counted } from '../counts';
import { present, type Help } from '../report';

const options = <Value extends string>(label: string, labels: Record<Value, string>) => ({
  label,
  options: (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] })),
});

export const BOX = {
  title: 'Box spread',
  pickExpiry: 'Pick a monthly expiry',
  expiries: 'Monthly expiries',
  expiryPassed: 'This expiry has come. Pick another for a new box.',
  needsReference: 'This needs a reference rate. Type one below.',
  readAsPoints: 'Read it as points',
  readAsCurrency: 'Read it as a total',
};

export const BOX_CHOICES = {
  index: { label: 'Index', options: INDEX_NAMES.map((value) => ({ value, label: value })) },
  mode: options('Mode', { credit: 'Credit', debit: 'Debit', inverse: 'Inverse' }),
  side: options('Side', { borrow: 'To borrow', lend: 'To lend' }),
  premiumUnit: options('Premium unit', { currency: 'Total', points: 'Index points' }),
  targetKind: options('Target', { rate: 'A rate', spread: 'Reference + bp' }),
  manualRefKind: options('Typed rate', { overnight: 'Overnight rate', annual: 'My annual rate' }),
};

export const BOX_FIELDS = {
  lowK: { label: 'Lower strike', hint: 'Index points' },
  highK: { label: 'Upper strike', hint: 'Index points' },
  targetRate: { label: 'Target rate', hint: '% a year, effective' },
  targetBps: { label: 'Over the reference', hint: 'Basis points' },
};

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

export const premiumField = (
  { mode, premiumUnit }: Pick<BoxInputs, 'mode' | 'premiumUnit'>,
  format: Format,
) => ({
  label: mode === 'debit' ? 'Premium paid' : 'Premium received',
  hint: premiumUnit === 'points' ? 'Index points' : `${format.currency} total for one box`,
});

export const daysLeftLabel = (days: number, format: Format): string =>
  `Use the ${counted(days, 'day', format)} left now`;

export const sizeFields = (format: Format) => ({
  fees: { label: 'Fees', hint: `${format.currency} total` },
  amountWanted: { label: 'Amount wanted', hint: `${format.currency} total` },
});

export const sizeSummary = (inputs: BoxInputs | undefined, format: Format): string =>
  inputs && ((inputs.contracts ?? 1) > 1 || inputs.fees || inputs.amountWanted)
    ? present(
        counted(inputs.contracts ?? 1, 'contract', format),
        inputs.fees && `${format.money(inputs.fees)} in fees`,
        inputs.amountWanted && `${format.money(inputs.amountWanted, 0)} wanted`,
      ).join(' · ')
    : 'Contracts, fees and amount';

export const BOX_HELP: Help[] = [
  {
    heading: 'A box is a loan',
    text: 'Four options on a European, cash-settled index pay a fixed sum at expiry: the distance between the strikes. Sell the box for a credit and you borrow; buy it for a debit and you lend. The gap between the premium and that sum is the interest.',
  },
  {
    heading: 'Like for like',
    text: 'The box rate is effective annual, ACT/365. SOFR and €STR are published as simple overnight rates, ACT/360, so the app compounds them for a year before it takes the spread. Subtracting the published figure can give the wrong sign.',
  },
  {
    heading: 'Overnight is not your term',
    text: 'The comparison assumes that the overnight rate stays where it is. A box fixes its rate until expiry, so it also prices the changes that the market expects. You can type a bill’s yield or your margin rate instead.',
  },
  {
    heading: 'Inverse',
    text: 'Give a target and get the premium, the tradable prices around it and the order to place.',
  },
];
