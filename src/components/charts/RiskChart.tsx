import { Fragment } from 'react';
import { Circle, Path } from 'react-native-svg';

import type { Format } from '@/logic/numbers/format';
import type { Risk } from '@/logic/payoff/curve';
import { usePalette } from '@/theme/scheme';
import { RISK_CHART, riskDescription } from '@/wording/charts';

import { Axes } from './Axes';
import { Canvas } from './Canvas';
import { ChartLabel } from './ChartLabel';
import { PayoffShape } from './PayoffShape';
import { HEIGHT, LANE, riskPlot, type RiskPlot } from './riskPlot';

export function RiskDrawing({ plot, format }: { plot: RiskPlot; format: Format }) {
  const { text, card } = usePalette();
  const { risk, width, curve, area, breakevens, marks } = plot;
  const { x, y, top } = area;

  return (
    <Canvas name="payoff" description={riskDescription(risk, curve, format)} width={width} height={HEIGHT}>
      <Axes
        area={area}
        title={
          risk.kind === 'beforeFees' && breakevens.length > 0
            ? RISK_CHART.acrossBeforeFees
            : RISK_CHART.across
        }
      />
      <PayoffShape xs={curve.prices.map(x)} ys={curve.profits.map(y)} zero={y(0)} />
      {marks.map(({ current, labelX, ...mark }, index) => (
        <Fragment key={index}>
          <Path
            d={`M${labelX} ${LANE - 2}L${mark.x} ${top}V${mark.y}`}
            fill="none"
            stroke={current ? text.blue : text.secondary}
            strokeDasharray={current ? undefined : '3 3'}
          />
          <ChartLabel x={labelX} y={10} text={mark.name} tone={current ? 'blue' : 'secondary'} />
          <ChartLabel x={labelX} y={24} text={mark.value} tone={current ? 'blue' : 'primary'} strong />
        </Fragment>
      ))}
      {breakevens.map((point, index) => (
        <Circle
          key={index}
          cx={point.x}
          cy={point.y}
          r={3.5}
          fill={card}
          stroke={text.primary}
          strokeWidth={1.5}
        />
      ))}
    </Canvas>
  );
}

/** The chart as a still picture, for a shared image. */
export function RiskChart({ risk, format, width }: { risk: Risk; format: Format; width: number }) {
  return <RiskDrawing plot={riskPlot(risk, format, width)} format={format} />;
}
