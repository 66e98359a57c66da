import { Rect } from 'react-native-svg';

import { SPACE } from '@/theme/measures';
import { usePalette } from '@/theme/scheme';

import { Canvas } from './Canvas';
import { ChartKey, type KeyedFigure } from './ChartKey';

const HEIGHT = 14;
/** Any part above zero stays visible. */
const LEAST = 4;

interface Props {
  parts: readonly (KeyedFigure & { amount: number })[];
  description: string;
  width: number;
}

/** A whole, split in proportion, with its key. */
export function SplitBar({ parts, description, width }: Props) {
  const { fill, well } = usePalette();
  const drawn = parts.filter((part) => part.amount > 0);
  const total = drawn.reduce((all, part) => all + part.amount, 0);
  const room = width - drawn.length * (LEAST + SPACE.hair) + SPACE.hair;
  const widths = drawn.map((part) => LEAST + (room * part.amount) / total);

  return (
    <>
      <Canvas name="split" description={description} width={width} height={HEIGHT}>
        {drawn.length === 0 && <Rect width={width} height={HEIGHT} rx={HEIGHT / 2} fill={well} />}
        {drawn.map((part, index) => (
          <Rect
            key={part.hue}
            x={widths.slice(0, index).reduce((left, each) => left + each + SPACE.hair, 0)}
            width={widths[index]}
            height={HEIGHT}
            rx={Math.min(HEIGHT, widths[index]!) / 2}
            fill={fill[part.hue]}
          />
        ))}
      </Canvas>
      <ChartKey items={parts.map(({ amount, ...figure }) => figure)} />
    </>
  );
}
