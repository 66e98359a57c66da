import type { Amount } from '@/logic/numbers/decimal';
import type { Format } from '@/logic/numbers/format';

import { counted } from '../counts';
import type { Help } from '../report';

export const SIZING = {
  title: 'Position sizing',
  assignment: 'If assigned',
  stress: 'Margin stress test',
  stressNote: 'The shortfall is what the position would need beyond the risk budget.',
  stressColumns: ['Margin', 'Contracts allowed', 'Shortfall'],
};

export const SIZING_FIELDS = {
  capital: { label: 'Account capital', hint: '$ total' },
  riskPct: { label: 'Risk allocation', hint: '% of capital' },
  marginPerContract: { label: 'Margin', hint: '$ per contract' },
  multiplier: { label: 'Multiplier', hint: 'Units per contract' },
};

export const SIZING_HELP: Help[] = [
  {
    heading: 'Max contracts',
    text: 'The risk allocation sets a budget for margin. Max contracts is how many fit in it, rounded down. Committed is their margin, available is the rest of the budget, and the reserve is the capital outside it.',
  },
  {
    heading: 'If assigned',
    text: 'The notional is what you would pay if every contract were assigned at the strike. Leverage above 1× means that this is more than your capital.',
  },
  {
    heading: 'The stress test',
    text: 'Brokers raise margins when markets move. Each row shows how many contracts the budget would still allow, and how far the position would exceed it.',
  },
];

export const sizedTradeNote = (title: string): string => `For your trade: ${title}`;

/** The action that takes the count back to the trade. */
export const resizeLabel = (count: Amount | null, format: Format): string =>
  count === null ? 'Use in the trade' : `Use ${counted(count, 'contract', format)}`;
