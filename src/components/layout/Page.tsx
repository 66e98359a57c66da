import { StyleSheet, type ScrollViewProps } from 'react-native';

import { KeyboardScrollView } from '@/device/keyboard';
import { CONTAINMENT } from '@/theme/containment';
import { SIZE, SPACE } from '@/theme/measures';

import { useStillField } from './useStillField';

/** A scrolling column of cards that keeps the focused field still, and above the keyboard. */
export function Page({ style, contentContainerStyle, ...rest }: ScrollViewProps) {
  const page = useStillField({
    keyboardShouldPersistTaps: 'handled',
    style: [CONTAINMENT.flow, style],
    contentContainerStyle: [styles.column, contentContainerStyle],
    ...rest,
  });
  return <KeyboardScrollView {...page} />;
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: SIZE.column, marginHorizontal: 'auto', padding: SPACE.l, gap: SPACE.l },
});
