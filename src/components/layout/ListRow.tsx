import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '@/theme/measures';
import type { Tone } from '@/theme/palette';

import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { useLargeText } from './useLargeText';

interface Props {
  title: string;
  detail?: string;
  strong?: boolean;
  tone?: Tone;
  leading?: ReactNode;
  /** A short text at the end of the row or, with large text, under the title. */
  value?: string;
  valueId?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Gives the test id `action-<name>`. */
  name?: string;
}

export function ListRow({
  title,
  detail,
  strong,
  tone,
  leading,
  value,
  valueId,
  trailing,
  onPress,
  name,
}: Props) {
  const stacked = useLargeText();
  const valueText = value && (
    <Text tone="secondary" testID={valueId}>
      {value}
    </Text>
  );
  const Frame = onPress ? Touchable : View;
  return (
    <Frame onPress={onPress} testID={name && `action-${name}`} style={styles.row}>
      {leading}
      <View style={styles.text}>
        <Text variant={strong ? 'rowTitle' : 'label'} tone={tone}>
          {title}
        </Text>
        {detail && (
          <Text variant="note" tone="secondary">
            {detail}
          </Text>
        )}
        {stacked && valueText}
      </View>
      {!stacked && valueText}
      {trailing}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: SIZE.listRow,
    paddingVertical: SPACE.m,
  },
  text: { flex: 1, gap: SPACE.hair },
});
