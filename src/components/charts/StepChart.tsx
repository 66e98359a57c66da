import { Circle, Path } from 'react-native-svg';

import type { Format } from '@/logic/numbers/format';
import { usePalette } from '@/theme/scheme';
import { axisMoney } from '@/wording/charts';
import type { Steps } from '@/wording/wheel/steps';

import { Axes, plotArea } from './Axes';
import { Canvas } from './Canvas';
import { ChartKey } from './ChartKey';
import { paddedSpan } from './geometry';

const HEIGHT = 180;

/** A value that steps from entry to entry, against level lines. It breaks where there is none. */
export function StepChart({ steps, format, width }: { steps: Steps; format: Format; width: number }) {
  const { fill } = usePalette();
  const { values, levels, key, across, description } = steps;
  const known = values.filter((value) => value !== null);
  const area = plotArea(
    width,
    HEIGHT,
    6,
    { span: [0.5, values.length + 0.5], label: (entry) => (Number.isInteger(entry) ? String(entry) : '') },
    {
      span: paddedSpan([...known, ...levels.map(({ level }) => level)], 0.15),
      label: (value) => axisMoney(value, format),
    },
  );
  const { x, y, left, right } = area;
  const stairs = values.map((value, at) =>
    value === null
      ? ''
      : `${(values[at - 1] ?? null) === null ? 'M' : 'L'}${x(at + 0.5)} ${y(value)}H${x(at + 1.5)}`,
  );
  const last = values[values.length - 1] ?? null;

  return (
    <>
      <Canvas name="breakevens" description={description} width={width} height={HEIGHT}>
        <Axes area={area} title={across} />
        {levels.map(({ level, hue }) => (
          <Path
            key={hue}
            d={`M${left} ${y(level)}H${right}`}
            stroke={fill[hue]}
            strokeWidth={1.5}
            strokeDasharray="5 4"
          />
        ))}
        <Path
          d={stairs.join('')}
          fill="none"
          stroke={fill[key.hue]}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {last !== null && <Circle cx={x(values.length + 0.5)} cy={y(last)} r={4} fill={fill[key.hue]} />}
      </Canvas>
      <ChartKey items={[key, ...levels.map(({ level, ...figure }) => figure)]} />
    </>
  );
}
