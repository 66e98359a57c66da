import { StyleSheet, View } from 'react-native';

import { TYPE } from '@/theme/type';
import { waitingText, type Figure } from '@/wording/report';

import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { Copyable, copyFigure } from './Copyable';
import { FittedFigure } from './FittedFigure';

interface Props {
  figure: Figure;
  width: number;
  /** Makes the figure the handle of its breakdown. */
  onToggle?: () => void;
  open?: boolean;
}

export function Headline({ figure, width, onToggle, open }: Props) {
  const { id, label, value, tone } = figure;
  const waiting = waitingText(figure);
  const content = (
    <View aria-live="polite">
      <Text tone="secondary" align="center">
        {label}
      </Text>
      <View style={styles.figure}>
        {/* A smaller dash leaves room for the words, so the card keeps its height. */}
        <FittedFigure id={id} value={value} tone={tone} variant={waiting ? 'sticky' : 'hero'} width={width} />
        {waiting && (
          <Text variant="detail" tone="secondary" align="center" testID={id && `waiting-${id}`}>
            {waiting}
          </Text>
        )}
      </View>
    </View>
  );
  return onToggle ? (
    <Touchable aria-expanded={open} onPress={onToggle} onLongPress={() => copyFigure(value)}>
      {content}
    </Touchable>
  ) : (
    <Copyable value={value}>{content}</Copyable>
  );
}

const styles = StyleSheet.create({
  figure: { minHeight: TYPE.hero.fontSize * 1.25, justifyContent: 'center' },
});
