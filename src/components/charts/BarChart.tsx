import { ticks } from 'd3-array';
import { Pressable, StyleSheet, View } from 'react-native';
import { Path, Rect } from 'react-native-svg';

import { RADIUS, SPACE } from '@/theme/measures';
import { usePalette } from '@/theme/scheme';

import { Canvas } from './Canvas';
import { ChartLabel } from './ChartLabel';
import { chartTextWidth, linearScale } from './geometry';

const HEIGHT = 176;
const TOP = 10;
const LABEL_ROW = 22;
const BAR_SHARE = 0.6;
/** Any amount but zero stays visible. */
const LEAST = 2;

interface Bar {
  label: string;
  /** Stands in for the label where the bars are narrow. */
  initial: string;
  value: number;
}

interface Props {
  name: string;
  bars: readonly Bar[];
  chosen: number;
  onChoose: (at: number) => void;
  levelLabel: (value: number) => string;
  description: string;
  width: number;
}

/** Bars up and down from zero. A tap chooses one, which the page must also offer by buttons, for screen readers. */
export function BarChart({ name, bars, chosen, onChoose, levelLabel, description, width }: Props) {
  const { fill, well, divider, text } = usePalette();
  const values = bars.map(({ value }) => value);
  const low = Math.min(0, ...values);
  const high = Math.max(0, ...values);
  const levels = low === high ? [0] : ticks(low, high, 4);
  const left = Math.ceil(Math.max(...levels.map((level) => chartTextWidth(levelLabel(level))))) + SPACE.xs;
  const y = linearScale([low, high || (low ? 0 : 1)], [HEIGHT - LABEL_ROW - SPACE.xs, TOP]);
  const pitch = (width - left) / bars.length;
  const centre = (at: number) => left + pitch * (at + 0.5);
  const roomy = bars.every(({ label }) => chartTextWidth(label) <= pitch);
  const rule = (level: number) => `M${left} ${y(level)}H${width}`;

  return (
    <View>
      <Canvas name={name} description={description} width={width} height={HEIGHT}>
        <Rect x={left + pitch * chosen} width={pitch} height={HEIGHT} rx={RADIUS.inner} fill={well} />
        <Path d={levels.map(rule).join('')} stroke={divider} strokeWidth={0.5} />
        {levels.map((level) => (
          <ChartLabel
            key={level}
            x={left - SPACE.xs}
            y={Math.round(y(level)) + 4}
            text={levelLabel(level)}
            anchor="end"
          />
        ))}
        {values.map((value, at) => {
          const height = value === 0 ? 0 : Math.max(LEAST, Math.abs(y(value) - y(0)));
          return (
            <Rect
              key={at}
              x={centre(at) - (pitch * BAR_SHARE) / 2}
              y={value > 0 ? y(0) - height : y(0)}
              width={pitch * BAR_SHARE}
              height={height}
              rx={Math.min(3, height / 2)}
              fill={value < 0 ? fill.red : fill.blue}
            />
          );
        })}
        <Path d={rule(0)} stroke={text.secondary} strokeWidth={0.5} />
        {bars.map(({ label, initial }, at) => (
          <ChartLabel
            key={at}
            x={Math.round(centre(at))}
            y={HEIGHT - 7}
            text={roomy ? label : initial}
            tone={at === chosen ? 'primary' : 'secondary'}
            strong={at === chosen}
          />
        ))}
      </Canvas>
      <View aria-hidden style={[styles.targets, { left }]}>
        {bars.map((_, at) => (
          <Pressable
            key={at}
            testID={`bar-${name}-${at}`}
            accessible={false}
            tabIndex={-1}
            onPress={() => onChoose(at)}
            style={styles.target}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  targets: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
  target: { flex: 1 },
});
