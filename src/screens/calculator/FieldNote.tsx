import { StyleSheet } from 'react-native';

import { Text } from '@/components/controls/Text';
import { SPACE } from '@/theme/measures';
import type { Tone } from '@/theme/palette';

export function FieldNote({
  text,
  tone = 'secondary',
  testID,
}: {
  text: string;
  tone?: Tone;
  testID?: string;
}) {
  return (
    <Text variant="note" tone={tone} aria-live="polite" testID={testID} style={styles.note}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { paddingBottom: SPACE.m } });
