import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/theme/measures';
import type { Hue } from '@/theme/palette';
import { usePalette } from '@/theme/scheme';

import { Icon, type IconName } from '../controls/Icon';
import { Text } from '../controls/Text';

const ICONS: Record<Hue, IconName> = {
  green: 'checkmark-circle',
  red: 'alert-circle',
  orange: 'warning',
  blue: 'information-circle',
  secondary: 'information-circle-outline',
};

interface Props {
  text: string;
  tone?: Hue;
  testID?: string;
  children?: ReactNode;
}

export function Notice({ text, tone = 'blue', testID, children }: Props) {
  const { tint } = usePalette();
  return (
    <View style={[styles.notice, { backgroundColor: tint[tone] }]}>
      <Icon name={ICONS[tone]} tone={tone} />
      <View style={styles.body}>
        <Text variant="detail" tone={tone === 'secondary' ? 'primary' : tone} testID={testID}>
          {text}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACE.s, padding: SPACE.m, borderRadius: RADIUS.control },
  body: { flex: 1, gap: SPACE.s },
});
