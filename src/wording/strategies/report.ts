import { NO_FIGURE, type Format } from '@/logic/numbers/format';
import type { StrategyResult } from '@/logic/strategies/calculator';
import type { StrategyInputs } from '@/logic/strategies/inputs';
import { LEG_ROLES, type Strategy } from '@/logic/strategies/strategy';

import { writtenDate } from '../dates';
import { daysText, maxLossFigure, profitTone, type Figure, type Line, type Report } from '../report';
import { partTone } from '../tones';
import { A_FIX } from '../waiting';
import { strategyNeeds } from './needs';
import { strategyFootnote, strategyRemarks, type StrategyAnswer } from './notes';
import { COST_BASIS_FIELD, LEG_NAMES } from './screen';

export const breakevensText = (result: StrategyResult | undefined, format: Format) =>
  result?.breakevens
    ? result.breakevens.map((price) => format.money(price)).join(' and ') || 'None'
    : NO_FIGURE;

export function netProfitCaption({ capital }: Strategy, result: StrategyResult | undefined) {
  if (capital === 'shares') return 'Net profit if assigned';
  return result?.intrinsic?.gt(0) ? 'Net profit if it expires worthless' : 'Net profit';
}

/** `inputs` are those that could be read, and there is no `answer` while a field is refused. */
export function strategyReport(
  strategy: Strategy,
  { inputs, answer }: { inputs: StrategyInputs; answer: StrategyAnswer | null },
  format: Format,
): Report {
  const { money, percent } = format;
  const result = answer?.result;
  const needs = answer && strategyNeeds(strategy, inputs);
  const figure = (id: string, label: string, value: string, waitsFor?: string): Figure => ({
    id,
    label,
    value,
    waitsFor,
  });

  const covered = strategy.capital === 'shares';
  const shorts = strategy.legs.filter(({ role }) => LEG_ROLES[role].side === 'sell');
  const annualized = figure('annualized', 'Annualized', percent(result?.annualized), needs?.annualized);
  const lastFigure = covered
    ? figure('returnIfAssigned', 'If assigned', percent(result?.returnIfAssigned), needs?.profit)
    : strategy.legs.length > 1
      ? figure('credit', 'Net credit', format.exact(result?.credit), needs?.credit)
      : figure('capital', 'Capital', money(result?.capital), needs?.capital);
  const onBasis = [
    {
      ...figure('againstBasis', 'P&L vs. basis', money(result?.againstBasis), needs?.againstBasis),
      tone: profitTone(result?.againstBasis),
    },
    figure('basisBreakeven', 'Adj. basis', money(result?.basisBreakeven), needs?.credit),
  ];

  return {
    headline: {
      ...figure(
        'netProfit',
        netProfitCaption(strategy, result),
        money(result?.netProfit),
        needs ? needs.profit : A_FIX,
      ),
      tone: partTone(result?.netProfit, result?.againstBasis),
      second: annualized,
    },
    figures: [
      annualized,
      figure('periodReturn', 'Period return', percent(result?.periodReturn), needs?.periodReturn),
      figure(
        'breakevens',
        shorts.length > 1 ? 'Breakevens' : 'Breakeven',
        breakevensText(result, format),
        needs?.breakeven,
      ),
      figure('maxProfit', 'Max profit', money(result?.netProfit), needs?.profit),
      { ...maxLossFigure(result?.maxLoss, format), waitsFor: needs?.maxLoss },
      lastFigure,
      ...(covered && inputs.costBasis !== null ? onBasis : []),
    ],
    footnote: answer ? strategyFootnote(strategy, answer, format) : undefined,
    remarks: answer ? strategyRemarks(answer, format) : [],
  };
}

/** The trade as it appears on a shared image. */
export const strategyTrade = (
  strategy: Strategy,
  { inputs, result }: StrategyAnswer,
  format: Format,
): Line[] => [
  { label: 'Underlying price', value: format.exact(inputs.underlyingPrice) },
  { label: COST_BASIS_FIELD.label, value: format.exact(inputs.costBasis) },
  ...strategy.legs.map(({ role }, index) => ({
    label: `${LEG_NAMES[role]} ${format.number(inputs.legs[index]?.strike)}`,
    value: format.exact(inputs.legs[index]?.premium),
  })),
  { label: 'Contracts', value: format.number(inputs.contracts) },
  { label: 'Expiry', value: inputs.expiry ? writtenDate(inputs.expiry) : NO_FIGURE },
  { label: 'To expiry', value: daysText(inputs.dte, format) },
  { label: 'Total margin', value: format.money(inputs.margin) },
  { label: 'Fees', value: format.money(inputs.fees === null ? null : result.fees) },
];
