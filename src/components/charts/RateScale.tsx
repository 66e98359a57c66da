import { Fragment } from 'react';
import { Circle, Line } from 'react-native-svg';

import type { Hue } from '@/theme/palette';
import { usePalette } from '@/theme/scheme';

import { Canvas } from './Canvas';
import { ChartLabel } from './ChartLabel';
import { chartTextWidth, linearScale, spreadLabels } from './geometry';

const HEIGHT = 82;
const TRACK = 10;
/** The scale reaches at least 50 basis points either way, so that a small spread looks small. */
const LEAST_REACH = 0.005;

interface RateMark {
  rate: number;
  name: string;
  value: string;
}

interface Props {
  box: RateMark;
  hue: Hue;
  /** The first is the one that the box is measured from. */
  marks: readonly RateMark[];
  caption: string;
  description: string;
  width: number;
}

/** The box's rate on a line, among those that it is compared with. */
export function RateScale({ box, hue, marks, caption, description, width }: Props) {
  const { fill, well, card, divider } = usePalette();
  const all = [...marks, box].sort((a, b) => a.rate - b.rate);
  const [low, high] = [all[0]!.rate, all[all.length - 1]!.rate];
  const [middle, reach] = [(low + high) / 2, Math.max(LEAST_REACH, (high - low) * 0.65)];
  const x = linearScale([middle - reach, middle + reach], [0, width]);
  const centres = spreadLabels(
    all.map(({ rate, name, value }) => ({
      x: x(rate),
      width: Math.max(chartTextWidth(name), chartTextWidth(value)),
    })),
    width,
  );
  const along = { y1: TRACK, y2: TRACK, strokeWidth: 6 };

  return (
    <Canvas name="rates" description={description} width={width} height={HEIGHT}>
      <Line {...along} x1={3} x2={width - 3} stroke={well} strokeLinecap="round" />
      <Line {...along} x1={x((marks[0] ?? box).rate)} x2={x(box.rate)} stroke={fill[hue]} />
      {all.map((mark, index) => (
        <Fragment key={mark.name}>
          <Line x1={x(mark.rate)} y1={2 * TRACK} x2={centres[index]!} y2={31} stroke={divider} />
          <ChartLabel
            x={centres[index]!}
            y={44}
            text={mark.value}
            tone={mark === box ? hue : 'primary'}
            strong
          />
          <ChartLabel x={centres[index]!} y={58} text={mark.name} />
        </Fragment>
      ))}
      {marks.map(({ name, rate }) => (
        <Line
          key={name}
          x1={x(rate)}
          x2={x(rate)}
          y1={2}
          y2={2 * TRACK - 2}
          stroke={fill.secondary}
          strokeWidth={3}
          strokeLinecap="round"
        />
      ))}
      <Circle cx={x(box.rate)} cy={TRACK} r={6} fill={card} stroke={fill[hue]} strokeWidth={3} />
      <ChartLabel x={width / 2} y={HEIGHT - 4} text={caption} />
    </Canvas>
  );
}
