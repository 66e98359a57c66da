import { StyleSheet, type ScrollViewProps } from 'react-native';

import { KeyboardScrollView } from '@/device/keyboard';
import { SIZE, SPACE } from '@/theme/measures';

/** A scrolling column of cards that keeps the focused field above the keyboard. */
export function Page({ contentContainerStyle, ...rest }: ScrollViewProps) {
  return (
    <KeyboardScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, contentContainerStyle]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: SIZE.column, alignSelf: 'center', padding: SPACE.l, gap: SPACE.l },
});
