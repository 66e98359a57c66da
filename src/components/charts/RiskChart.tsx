import { Fragment } from 'react';
import { Circle, Path } from 'react-native-svg';

import type { Format } from '@/logic/numbers/format';
import { riskCurve, type Risk } from '@/logic/payoff/curve';
import { usePalette } from '@/theme/scheme';
import { axisMoney, axisNumber, markPrice, RISK_CHART, riskDescription } from '@/wording/charts';
import { present } from '@/wording/report';

import { Axes, plotArea } from './Axes';
import { Canvas } from './Canvas';
import { ChartLabel } from './ChartLabel';
import { chartTextWidth, paddedSpan, spreadLabels } from './geometry';
import { PayoffShape } from './PayoffShape';

const HEIGHT = 230;
/** The marks' labels have a lane of their own above the plot, where they cannot meet the curve. */
const LANE = 30;
const TOP = LANE + 10;

export function RiskChart({ risk, format, width }: { risk: Risk; format: Format; width: number }) {
  const { text, card } = usePalette();
  const curve = riskCurve(risk);
  const { prices, profits } = curve;
  const area = plotArea(
    width,
    HEIGHT,
    TOP,
    { span: [prices[0]!, prices[prices.length - 1]!], label: (price) => axisNumber(price, format) },
    { span: paddedSpan([0, ...profits], 0.08), label: (profit) => axisMoney(profit, format) },
  );
  const { x, y, bottom } = area;

  const marks = present(
    ...risk.breakevens.map((price) => ({
      price,
      name: RISK_CHART[risk.kind === 'allIn' ? 'allIn' : 'breakeven'],
      now: false,
    })),
    risk.currentPrice !== null && { price: risk.currentPrice, name: RISK_CHART.now, now: true },
  )
    .sort((a, b) => a.price - b.price)
    .map((mark) => ({ ...mark, x: x(mark.price), value: markPrice(mark.price, format) }));
  const centres = spreadLabels(
    marks.map((mark) => ({
      x: mark.x,
      width: Math.max(chartTextWidth(mark.name), chartTextWidth(mark.value)),
    })),
    width,
  );

  return (
    <Canvas name="payoff" description={riskDescription(risk, curve, format)} width={width} height={HEIGHT}>
      <Axes
        area={area}
        title={risk.kind === 'beforeFees' ? RISK_CHART.acrossBeforeFees : RISK_CHART.across}
      />
      <PayoffShape xs={prices.map(x)} ys={profits.map(y)} zero={y(0)} />
      {marks.map((mark, index) => {
        const tone = mark.now ? 'blue' : 'primary';
        const centre = Math.round(centres[index]!);
        return (
          <Fragment key={index}>
            <Path
              d={`M${centre} ${LANE - 2}L${mark.x} ${TOP}V${mark.now ? bottom : y(0)}`}
              fill="none"
              stroke={mark.now ? text.blue : text.secondary}
              strokeDasharray={mark.now ? undefined : '3 3'}
            />
            {!mark.now && (
              <Circle cx={mark.x} cy={y(0)} r={3.5} fill={card} stroke={text.primary} strokeWidth={1.5} />
            )}
            <ChartLabel x={centre} y={10} text={mark.name} tone={mark.now ? 'blue' : 'secondary'} />
            <ChartLabel x={centre} y={24} text={mark.value} tone={tone} strong />
          </Fragment>
        );
      })}
    </Canvas>
  );
}
