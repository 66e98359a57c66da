import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useKeyboardHeight } from '@/device/keyboard';
import { SIZE, SPACE } from '@/theme/measures';
import { themedStyles } from '@/theme/scheme';

/** A row of buttons under a tab's page, never over it. It rises with the keyboard, and the page gives way. */
export function ActionBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const tabBar = useContext(BottomTabBarHeightContext) ?? 0;
  const marginBottom = Math.max(0, useKeyboardHeight() - tabBar);
  return (
    <View testID="page-actions" style={[styles.bar, { marginBottom }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(({ card, divider }) => ({
  bar: {
    alignItems: 'center',
    backgroundColor: card,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: divider,
  },
  column: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.s,
    width: '100%',
    maxWidth: SIZE.column,
    paddingHorizontal: SPACE.l,
    paddingVertical: (SIZE.actionBar - SIZE.touch) / 2,
  },
}));
