import type { Format } from '@/logic/numbers/format';
import { riskCurve, strikeRange, type Risk, type Span } from '@/logic/payoff/curve';
import { axisMoney, axisNumber, markPrice, RISK_CHART } from '@/wording/charts';
import { present } from '@/wording/report';

import { chartTextWidth, paddedSpan, spreadLabels } from './geometry';
import { plotArea } from './plotArea';

export const HEIGHT = 230;
/** The marks' labels have a lane of their own above the plot, where they cannot meet the curve. */
export const LANE = 30;
const TOP = LANE + 10;
/** The lane of the narrowest chart holds three labels. */
const NAMED_BREAKEVENS = 2;

export type RiskPlot = ReturnType<typeof riskPlot>;

/** Where everything on a risk chart goes. */
export function riskPlot(risk: Risk, format: Format, width: number, zoomed = false) {
  const curve = riskCurve(risk, (zoomed && strikeRange(risk)) || undefined);
  const { prices, profits } = curve;
  const span: Span = [prices[0]!, prices[prices.length - 1]!];
  const area = plotArea(
    width,
    HEIGHT,
    TOP,
    { span, label: (price) => axisNumber(price, format) },
    {
      span: paddedSpan([0, ...profits], 0.08),
      label: (profit) => axisMoney(profit, format),
      extremes: [Math.min(...profits), Math.max(...profits)],
    },
  );

  const inView = (price: number) => price >= span[0] && price <= span[1];
  const breakevens = risk.breakevens
    .filter(inView)
    .sort((a, b) => Math.abs(a - risk.centre) - Math.abs(b - risk.centre))
    .map((price) => ({ price, x: area.x(price), y: area.y(profits[prices.indexOf(price)] ?? 0) }));
  const marks = present(
    ...breakevens.slice(0, NAMED_BREAKEVENS).map((point) => ({
      ...point,
      name: RISK_CHART[risk.kind === 'allIn' ? 'allIn' : 'breakeven'],
      current: false,
    })),
    risk.currentPrice !== null &&
      inView(risk.currentPrice) && {
        price: risk.currentPrice,
        x: area.x(risk.currentPrice),
        y: area.bottom,
        name: RISK_CHART.price,
        current: true,
      },
  )
    .sort((a, b) => a.price - b.price)
    .map((mark) => ({ ...mark, value: markPrice(mark.price, format) }));
  const centres = spreadLabels(
    marks.map(({ x, name, value }) => ({ x, width: Math.max(chartTextWidth(name), chartTextWidth(value)) })),
    width,
  );

  return {
    risk,
    width,
    curve,
    span,
    area,
    breakevens,
    marks: marks.map((mark, at) => ({ ...mark, labelX: Math.round(centres[at]!) })),
  };
}
