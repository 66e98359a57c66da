import { Circle, Path } from 'react-native-svg';

import type { Format } from '@/logic/numbers/format';
import type { Hue } from '@/theme/palette';
import { usePalette } from '@/theme/scheme';

import { Axes, plotArea } from './Axes';
import { Canvas } from './Canvas';
import { ChartKey } from './ChartKey';
import { linePath, paddedSpan } from './geometry';

const HEIGHT = 170;
/** The plot is at least 20 basis points tall, so that a small spread looks small. */
const LEAST_REACH = 0.001;

interface Props {
  /** In order of their days. */
  points: readonly { days: number; rate: number; hue: Hue }[];
  level: { rate: number; name: string; value: string } | null;
  across: string;
  description: string;
  format: Format;
  width: number;
}

/** Rates by the length of the loan, against a level line. */
export function RateCurve({ points, level, across, description, format, width }: Props) {
  const { fill, card } = usePalette();
  const rates = points.map(({ rate }) => rate);
  const centre = level?.rate ?? rates[0] ?? 0;
  const area = plotArea(
    width,
    HEIGHT,
    6,
    {
      span: [0, Math.max(...points.map(({ days }) => days)) * 1.05],
      label: (days) => (Number.isInteger(days) ? format.number(days) : ''),
    },
    {
      span: paddedSpan([...rates, centre - LEAST_REACH, centre + LEAST_REACH], 0.1),
      label: (rate) => format.percent(rate),
    },
  );
  const xs = points.map(({ days }) => area.x(days));
  const ys = rates.map(area.y);

  return (
    <>
      <Canvas name="quotes" description={description} width={width} height={HEIGHT}>
        <Axes area={area} title={across} />
        {level && (
          <Path
            d={`M${area.left} ${area.y(level.rate)}H${area.right}`}
            stroke={fill.secondary}
            strokeWidth={1.5}
            strokeDasharray="5 4"
          />
        )}
        <Path d={linePath(xs, ys)} fill="none" stroke={fill.blue} strokeWidth={2} strokeLinejoin="round" />
        {points.map(({ hue }, at) => (
          <Circle key={at} cx={xs[at]} cy={ys[at]} r={5} fill={fill[hue]} stroke={card} strokeWidth={1.5} />
        ))}
      </Canvas>
      {level && <ChartKey items={[{ hue: 'secondary', label: level.name, value: level.value }]} />}
    </>
  );
}
