import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/measures';

import { Icon, type IconName } from '../controls/Icon';
import { Text } from '../controls/Text';

interface Props {
  icon: IconName;
  title: string;
  hint: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Stands where there is nothing to show. */
export function Placard({ icon, title, hint, children }: Props) {
  return (
    <View style={styles.placard}>
      <Icon name={icon} size={48} tone="secondary" />
      <Text role="heading" aria-level={2} variant="title" align="center">
        {title}
      </Text>
      <Text variant="detail" tone="secondary" align="center" style={styles.hint}>
        {hint}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  placard: { alignItems: 'center', gap: SPACE.s, paddingHorizontal: SPACE.xl, paddingVertical: SPACE.xl * 2 },
  hint: { marginBottom: SPACE.s },
});
