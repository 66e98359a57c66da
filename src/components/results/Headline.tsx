import { StyleSheet, View } from 'react-native';

import { TYPE } from '@/theme/type';
import type { Figure } from '@/wording/report';

import { Text } from '../controls/Text';
import { FittedFigure } from './FittedFigure';

export function Headline({ figure, width }: { figure: Figure; width: number }) {
  return (
    <View aria-live="polite">
      <Text tone="secondary" align="center">
        {figure.label}
      </Text>
      <View style={styles.figure}>
        <FittedFigure figure={figure} variant="hero" width={width} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { minHeight: TYPE.hero.fontSize * 1.25, justifyContent: 'center' },
});
