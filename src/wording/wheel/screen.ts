import type { Format } from '@/logic/numbers/format';
import type { OpeningLot } from '@/logic/wheel/basis';

import type { Help } from '../report';

export const WHEEL = {
  title: 'The wheel',
  price: 'Ticker and price',
  whole: 'The whole wheel',
  import: 'Import a broker’s file',
  income: 'Income by month',
  allWheels: 'My wheels',
  position: 'The position now',
  stepChart: 'Breakeven, step by step',
  basisPlaceholder: 'If any',
};

export const wheelTitle = (ticker: string | null): string => ticker?.trim().toUpperCase() || WHEEL.title;

export const splitPriceNote = (price: number, format: Format): string =>
  `This is from before the split, and counts as ${format.money(price)}.`;

export const WHEEL_FIELDS = {
  costBasis: { label: 'Cost basis', hint: '$ per share' },
  contracts: { label: 'Contracts', hint: '100 shares each' },
  dte: { label: 'Days in all', hint: 'Or from the dates' },
  fees: { label: 'Other fees', hint: '$ total' },
};

export const BASIS_KINDS = {
  label: 'What the basis is',
  options: [
    { value: 'paid', label: 'Price paid' },
    { value: 'broker', label: 'Broker’s basis' },
  ],
} as const;

export function brokerBasisNote({ putsInBasis, unmarkedPut }: OpeningLot): string {
  const entries = putsInBasis.map(({ index }) => `entry ${index + 1}`).join(' and ');
  if (!entries) {
    return 'The assigned put’s premium is already off this figure. No entry is taken to be that put; if one is, mark it “Assigned”.';
  }
  const doubt = unmarkedPut ? ' If another put was the assigned one, mark that “Assigned”.' : '';
  return `Your broker has taken the premium of ${entries} off this figure, so it is not counted again.${doubt}`;
}

export function sameSharesNote({ shares, sharesFromPuts }: OpeningLot, format: Format): string {
  const [assigned, all] = [format.number(sharesFromPuts), format.number(shares + sharesFromPuts)];
  const which = shares > 0 ? `${assigned} of these ${all}` : `These ${all}`;
  return `${which} shares came by assignment, and count at the put’s strike.`;
}

export const WHEEL_HELP: Help[] = [
  {
    heading: 'Total, net profit and realized',
    text: 'The total is where the whole campaign stands at the price: the net profit, plus the gain or loss on the shares that you hold, less what your open options are in the money by. Net profit is the cash side alone, with open options taken as expiring worthless. Realized leaves the open options out.',
  },
  {
    heading: 'Adjusted breakeven',
    text: 'The price at which selling your shares leaves the whole campaign at zero: what you paid for shares, less what you received for shares and premiums, plus what you paid to buy options back, over the shares that you hold. The all-in breakeven also counts fees and dividends.',
  },
  {
    heading: 'Quick or detailed',
    text: 'For a quick answer, type the cost basis and add a cycle for each premium. For a real campaign, start with “Sell a put” and take the next step each time that something happens. Dates are optional; with them, you get the annualized yield.',
  },
  {
    heading: 'Saving and what-ifs',
    text: 'Save a wheel once, and it keeps every later step by itself; Undo takes them back one by one. To try something out, use Duplicate: the copy counts in no totals.',
  },
  {
    heading: 'Your broker’s basis',
    text: 'The basis here is the price paid, before premiums. Many brokers show it with the assigned put’s premium already taken off. If yours does, choose “Broker’s basis”, so that the premium is not counted twice.',
  },
  {
    heading: 'Not a tax basis',
    text: 'Neither the adjusted breakeven nor your broker’s figure is a tax basis. Tax rules treat each option and lot separately; use your broker’s tax statement for those.',
  },
];
