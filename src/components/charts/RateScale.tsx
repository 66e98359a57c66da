import { Fragment } from 'react';
import { Circle, Line } from 'react-native-svg';

import type { Hue } from '@/theme/palette';
import { usePalette } from '@/theme/scheme';

import { Canvas } from './Canvas';
import { ChartLabel } from './ChartLabel';
import { chartTextWidth, linearScale, spreadLabels } from './geometry';

const HEIGHT = 56;
const TRACK = 10;
/** The scale reaches at least 50 basis points either way, so that a small spread looks small. */
const LEAST_REACH = 0.005;

interface RateMark {
  rate: number;
  name: string;
  value: string;
  hue: Hue;
}

interface Props {
  box: RateMark;
  reference: RateMark;
  description: string;
  width: number;
}

/** The box's rate on a line that has the reference at its middle. */
export function RateScale({ box, reference, description, width }: Props) {
  const { fill, well, card } = usePalette();
  const reach = Math.max(LEAST_REACH, Math.abs(box.rate - reference.rate) * 1.25);
  const x = linearScale([reference.rate - reach, reference.rate + reach], [0, width]);
  const marks = [reference, box].sort((a, b) => a.rate - b.rate);
  const centres = spreadLabels(
    marks.map(({ rate, name, value }) => ({
      x: x(rate),
      width: Math.max(chartTextWidth(name), chartTextWidth(value)),
    })),
    width,
  );

  return (
    <Canvas name="rates" description={description} width={width} height={HEIGHT}>
      <Line x1={3} x2={width - 3} y1={TRACK} y2={TRACK} stroke={well} strokeWidth={6} strokeLinecap="round" />
      <Line
        x1={x(reference.rate)}
        x2={x(box.rate)}
        y1={TRACK}
        y2={TRACK}
        stroke={fill[box.hue]}
        strokeWidth={6}
      />
      <Line
        x1={x(reference.rate)}
        x2={x(reference.rate)}
        y1={1}
        y2={2 * TRACK - 1}
        stroke={fill[reference.hue]}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Circle cx={x(box.rate)} cy={TRACK} r={6} fill={card} stroke={fill[box.hue]} strokeWidth={3} />
      {marks.map(({ name, value, hue }, index) => (
        <Fragment key={name}>
          <ChartLabel
            x={centres[index]!}
            y={38}
            text={value}
            tone={hue === 'secondary' ? 'primary' : hue}
            strong
          />
          <ChartLabel x={centres[index]!} y={52} text={name} />
        </Fragment>
      ))}
    </Canvas>
  );
}
