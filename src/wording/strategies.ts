import type { Answer } from '@/logic/forms/calculator';
import { NO_FIGURE, type Format } from '@/logic/numbers/format';
import type { StrategyResult } from '@/logic/strategies/calculator';
import type { Leg, StrategyInputs } from '@/logic/strategies/inputs';
import type { LegRole, Strategy } from '@/logic/strategies/strategy';

import { counted } from './counts';
import {
  daysText,
  feesTerm,
  knownSections,
  limitText,
  maxLossFigure,
  present,
  profitTone,
  returnFigures,
  returnLines,
  type Help,
  type Line,
  type Report,
  type Section,
} from './report';

type StrategyAnswer = Answer<StrategyInputs, StrategyResult>;

export const PICKER = { oneOption: 'Single options', spreads: 'Spreads', campaigns: 'Campaigns' };

export const LEG_NAMES: Record<LegRole, string> = {
  longPut: 'Long put',
  shortPut: 'Short put',
  shortCall: 'Short call',
  longCall: 'Long call',
};

export const LEG_COLUMNS = { unit: '$ per share', strike: 'Strike', premium: 'Premium' };

export const legFieldName = (role: LegRole, field: 'strike' | 'premium'): string =>
  `${LEG_NAMES[role]} ${field}, ${LEG_COLUMNS.unit}`;

export const marginField = (result: StrategyResult | undefined, format: Format) => ({
  label: 'Total margin',
  hint: '$ for all contracts',
  note: result?.marginPerContract ? `${format.money(result.marginPerContract)} per contract` : undefined,
});

export const strategyHelp = (strategy: Strategy): Help[] => [
  { heading: 'The trade', text: strategy.help },
  {
    heading: 'The inputs',
    text: 'Type premiums per share, as your broker quotes them: a contract covers 100 shares. Fees are the total for the trade. Each result appears as soon as the fields that it needs are filled.',
  },
  {
    heading: 'The results',
    text: 'All are at expiry and after fees, except breakevens, which are before fees. The annualized yield is the period return × 365 ÷ days; it does not promise that the trade can be repeated. Tap the large figure for the working.',
  },
];

const breakevensText = (result: StrategyResult | undefined, format: Format) =>
  result?.breakevens
    ? result.breakevens.map((price) => format.money(price)).join(' and ') || 'None'
    : NO_FIGURE;

export function strategyReport(strategy: Strategy, answer: StrategyAnswer | null, format: Format): Report {
  const result = answer?.result;
  const covered = strategy.capital === 'shares';
  const lastFigure = covered
    ? { id: 'returnIfAssigned', label: 'If assigned', value: format.percent(result?.returnIfAssigned) }
    : strategy.legs.length > 1
      ? { id: 'credit', label: 'Credit a share', value: format.exact(result?.credit) }
      : { id: 'capital', label: 'Capital', value: format.money(result?.capital) };
  const notes = present(
    answer?.inputs.fees && 'Breakeven is before fees.',
    result?.credit &&
      result.incomePerShare?.lt(result.credit) &&
      'In the money: the yield counts only time value.',
    result?.safeSide && `No ${result.safeSide} risk: the credit covers that wing.`,
  );

  return {
    headline: {
      id: 'netProfit',
      label: covered ? 'Net profit if assigned' : 'Net profit',
      value: format.money(result?.netProfit),
      tone: profitTone(result?.netProfit),
    },
    figures: [
      ...returnFigures(result, format),
      {
        id: 'breakevens',
        label: strategy.legs.length > 2 ? 'Breakevens' : 'Breakeven',
        value: breakevensText(result, format),
      },
      { id: 'maxProfit', label: 'Max profit', value: format.money(result?.netProfit) },
      maxLossFigure(result?.maxLoss, format),
      lastFigure,
    ],
    footnote: notes.length > 0 ? { id: 'note', text: notes.join(' '), tone: 'secondary' } : undefined,
    remarks: [],
  };
}

export function strategyBreakdown(
  strategy: Strategy,
  { inputs, result }: StrategyAnswer,
  format: Format,
): Section[] {
  const { exact, money } = format;
  const { legs, underlyingPrice: price, fees } = inputs;
  const covered = strategy.capital === 'shares';
  const shorts = legs.filter((leg) => leg.side === 'sell');
  const [strike, credit] = [exact(shorts[0]?.strike), exact(result.credit)];
  const shares = result.units ? `× ${counted(result.units, 'share', format)}` : '';
  const premiums = [...shorts, ...legs.filter((leg) => leg.side === 'buy')]
    .map((leg, index) => `${index === 0 ? '' : leg.side === 'sell' ? '+ ' : '− '}${exact(leg.premium)}`)
    .join(' ');
  const fromStrike = (leg: Leg) => `${exact(leg.strike)} ${leg.type === 'put' ? '−' : '+'} ${credit}`;
  const atRisk = covered ? exact(price) : result.width ? `${exact(result.width)} width` : strike;
  const capitalWorking = {
    shares: `${exact(price)} price ${shares}`,
    strike: `${strike} strike ${shares}`,
    margin: 'The total margin',
    maxLoss: 'The max loss',
  };

  return knownSections(
    {
      heading: 'Profit',
      lines: present<Line>(
        legs.length > 1 && { label: 'Credit a share', value: credit, working: premiums },
        covered && {
          label: 'Income from the premium',
          value: money(result.income),
          working: `${exact(result.incomePerShare)} of time value ${shares}${feesTerm('−', fees, format)}`,
        },
        {
          label: covered ? 'Net profit if assigned' : 'Net profit',
          value: money(result.netProfit),
          working: `${covered ? `(${strike} − ${exact(price)} + ${credit})` : credit} ${shares}${feesTerm('−', fees, format)}`,
          total: true,
        },
      ),
    },
    {
      heading: 'Return',
      lines: [
        { label: 'Capital', value: money(result.capital), working: capitalWorking[strategy.capital] },
        ...returnLines(result.income, result, inputs.dte, format),
      ],
    },
    {
      heading: 'Risk',
      lines: [
        {
          label: 'Breakeven, before fees',
          value: breakevensText(result, format),
          working:
            result.breakevens?.length !== shorts.length
              ? covered
                ? 'The premium is less than the loss on the shares at assignment'
                : 'The credit covers the narrower wing, so that side cannot lose before fees'
              : covered
                ? `${exact(price)} − ${credit}`
                : shorts.map(fromStrike).join(' and '),
        },
        {
          label: 'Max loss',
          value: limitText(result.maxLoss, format),
          working:
            result.maxLoss === 'unlimited'
              ? 'The price can rise without limit'
              : `(${atRisk} − ${credit}) ${shares}${feesTerm('+', fees, format)}`,
        },
      ],
    },
  );
}

/** The trade as it appears on a shared image. */
export const strategyTrade = (strategy: Strategy, inputs: StrategyInputs, format: Format): Line[] => [
  { label: 'Underlying price', value: format.exact(inputs.underlyingPrice) },
  ...strategy.legs.map(({ role }, index) => ({
    label: `${LEG_NAMES[role]} ${format.number(inputs.legs[index]?.strike)}`,
    value: format.exact(inputs.legs[index]?.premium),
  })),
  { label: 'Contracts', value: format.number(inputs.contracts) },
  { label: 'To expiry', value: daysText(inputs.dte, format) },
  { label: 'Total margin', value: format.money(inputs.margin) },
  { label: 'Fees', value: format.money(inputs.fees) },
];
