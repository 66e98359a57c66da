import type { Format } from '@/logic/numbers/format';
import type { StrategyResult } from '@/logic/strategies/calculator';
import type { MarginMismatch } from '@/logic/strategies/margin';
import type { LegRole, Strategy } from '@/logic/strategies/strategy';

import { counted } from '../counts';
import type { Help } from '../report';

export const LEG_NAMES: Record<LegRole, string> = {
  longPut: 'Long put',
  shortPut: 'Short put',
  shortCall: 'Short call',
  longCall: 'Long call',
};

export const LEG_COLUMNS = { unit: '$ per share', strike: 'Strike', premium: 'Premium' };

export const legFieldName = (role: LegRole, field: 'strike' | 'premium'): string =>
  `${LEG_NAMES[role]} ${field}, ${LEG_COLUMNS.unit}`;

export const COST_BASIS_FIELD = { label: 'Cost basis', hint: '$ per share' };

export const HAND_OFFS = {
  size: { label: 'Size', spoken: 'Size this trade for your account' },
  wheel: { label: 'Wheel', spoken: 'Start a wheel with this trade' },
};

export const wheelWaitingText = (waitsFor: string): string =>
  `Enter the ${waitsFor} to start a wheel with this trade.`;

export const marginField = (result: StrategyResult | undefined, format: Format) => ({
  label: 'Total margin',
  hint: '$ for all contracts',
  note: result?.marginPerContract ? `${format.money(result.marginPerContract)} per contract` : undefined,
});

export const marginQuestion = ({ margin, was, contracts, scaled }: MarginMismatch, format: Format) => ({
  text: `You entered this margin for ${counted(was, 'contract', format)}. Scale it for ${format.number(contracts)}?`,
  scale: `Use ${format.short(scaled)}`,
  keep: `Keep ${format.short(margin)}`,
});

export const strategyHelp = (strategy: Strategy): Help[] => [
  { heading: 'The trade', text: strategy.help },
  {
    heading: 'The inputs',
    text: 'Type premiums per share, as your broker quotes them: a contract covers 100 shares. Type the days, or pick the expiry. Fees per contract are charged on every leg. A dash says which input it needs.',
  },
  {
    heading: 'The results',
    text: 'All are at expiry and after fees, except breakevens, which are before fees. The annualized yield is the period return × 365 ÷ days; it does not promise that the trade can be repeated. Tap the large figure for the working, and touch the chart to read any price.',
  },
  {
    heading: 'Next steps',
    text: 'Size finds how many contracts your account allows. From a put or a covered call, Wheel starts a campaign with this trade as its first entry.',
  },
];
