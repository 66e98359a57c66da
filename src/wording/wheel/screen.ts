import type { Format } from '@/logic/numbers/format';
import type { OpeningLot } from '@/logic/wheel/basis';

import type { Help } from '../report';

export const WHEEL = {
  title: 'The wheel',
  whenUsed: 'Sell puts, take the shares, sell calls, repeat',
  timeline: 'Timeline',
  emptyTimeline: 'Add each premium as a cycle, or start with the put that you sold.',
  campaign: 'Price, days and fees',
  position: 'The position now',
  stepChart: 'Breakeven, entry by entry',
  basisPlaceholder: 'If any',
};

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
    heading: 'Adjusted breakeven',
    text: 'The price at which selling your shares leaves the whole campaign at zero: what you paid for shares, less what you received for shares and premiums, plus what you paid to buy options back, over the shares that you hold. The all-in breakeven also counts fees and dividends.',
  },
  {
    heading: 'Quick or detailed',
    text: 'For a quick answer, type the cost basis and add a cycle for each premium. For a real campaign, start with “Sell a put” and take the next step each time that something happens. Dates are optional; with them, you get the annualized yield.',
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
