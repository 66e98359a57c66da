import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/measures';
import type { Hue } from '@/theme/palette';
import { usePalette } from '@/theme/scheme';
import type { Figure } from '@/wording/report';

import { LineItem } from '../results/LineItem';

export type KeyedFigure = Figure & { hue: Hue };

export function ChartKey({ items }: { items: readonly KeyedFigure[] }) {
  const { fill } = usePalette();
  return (
    <View style={styles.legend}>
      {items.map(({ hue, ...figure }) => (
        <View key={hue} style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: fill[hue] }]} />
          <View style={styles.line}>
            <LineItem {...figure} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: SPACE.s },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  line: { flex: 1 },
});
