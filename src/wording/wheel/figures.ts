import type { Answer } from '@/logic/forms/calculator';
import type { Decimal } from '@/logic/numbers/decimal';
import type { Format } from '@/logic/numbers/format';
import type { WheelResult } from '@/logic/wheel/calculator';
import type { WheelInputs } from '@/logic/wheel/inputs';
import type { Span } from '@/logic/wheel/span';

import { daysText, profitTone, returnFigures, type Figure } from '../report';

export type WheelAnswer = Answer<WheelInputs, WheelResult>;

export const breakevenText = (value: Decimal | null | undefined, format: Format): string =>
  value?.lte(0) ? 'Cost fully recovered' : format.money(value);

export const totalLabel = (closed: boolean): string => (closed ? 'Final result' : 'Total');

export const missingDateText = ({ row, date }: NonNullable<Span['missing']>): string =>
  `Annualizing needs entry ${row.index + 1}’s ${date === 'end' ? 'end date' : 'date'}`;

/** A wheel's figures in words. Only the total, which is the whole campaign, is coloured as a gain or a loss. */
export function namedFigures(result: WheelResult | undefined, format: Format) {
  const figures = result?.figures;
  const { stage, total } = figures ?? {};
  const closed = stage === 'closed';
  const unpriced = Boolean(figures) && !closed && result?.price === null;
  const [annualized, periodReturn] = returnFigures(figures, format) as [Figure, Figure];
  const [leading, beside] =
    stage === 'putOpen' ? ['Breakeven if assigned', 'If assigned'] : ['Adjusted breakeven', 'Breakeven'];
  return {
    breakeven: {
      id: 'breakevens',
      label: total ? beside : leading,
      value: breakevenText(result?.breakeven, format),
      tone: result?.breakeven?.lte(0) && profitTone(total) !== 'red' ? 'green' : 'primary',
    },
    total: {
      id: 'total',
      label: totalLabel(closed),
      value: format.money(total),
      tone: profitTone(total),
      waitsFor: unpriced ? 'price' : undefined,
    },
    totalReturn: {
      id: 'totalReturn',
      label: 'Total return',
      value: format.percent(figures?.totalReturn),
      tone: figures?.totalReturn ? profitTone(total) : 'primary',
    },
    allIn: { id: 'allInBreakeven', label: 'All-in', value: breakevenText(figures?.allInBreakeven, format) },
    shares: { id: 'shares', label: 'Shares held', value: format.number(figures?.books.shares) },
    netProfit: {
      id: 'netProfit',
      label: unpriced && stage === 'holding' ? 'Net profit, before the shares' : 'Net profit',
      value: format.money(figures?.netProfit),
    },
    realized: { id: 'realized', label: 'Realized', value: format.money(figures?.realized) },
    premiumsKept: {
      id: 'premiumsKept',
      label: 'Premiums kept',
      value: format.money(figures?.books.premiumsKept),
    },
    days: { id: 'days', label: 'Length', value: daysText(figures?.days ?? null, format) },
    annualized,
    periodReturn,
  } satisfies Record<string, Figure>;
}

export type FigureName = keyof ReturnType<typeof namedFigures>;

/** The large figure, then those beside it on the top card. The total leads as soon as it is known. */
export function leadingFigures(result: WheelResult | undefined): [FigureName, ...FigureName[]] {
  const figures = result?.figures;
  if (!figures?.total)
    return ['breakeven', 'allIn', 'shares', 'total', 'netProfit', 'annualized', 'periodReturn'];
  return figures.stage === 'closed'
    ? ['total', 'netProfit', 'annualized', 'periodReturn', 'days', 'shares', 'breakeven']
    : ['total', 'totalReturn', 'breakeven', 'allIn', 'shares', 'netProfit', 'realized'];
}
