import { StyleSheet, View } from 'react-native';

import { TYPE } from '@/theme/type';
import type { Figure } from '@/wording/report';

import { LiveValue } from '../controls/LiveText';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { FittedFigure } from './FittedFigure';

interface Props {
  figure: Figure;
  width: number;
  /** Makes the figure the handle of its breakdown. */
  onToggle?: () => void;
  open?: boolean;
}

export function Headline({ figure: { id, label, value, tone }, width, onToggle, open }: Props) {
  const Frame = onToggle ? Touchable : View;
  return (
    <LiveValue value={value}>
      <Frame aria-expanded={open} onPress={onToggle}>
        <View aria-live="polite">
          <Text tone="secondary" align="center">
            {label}
          </Text>
          <View style={styles.figure}>
            <FittedFigure id={id} tone={tone} variant="hero" width={width} />
          </View>
        </View>
      </Frame>
    </LiveValue>
  );
}

const styles = StyleSheet.create({
  figure: { minHeight: TYPE.hero.fontSize * 1.25, justifyContent: 'center' },
});
