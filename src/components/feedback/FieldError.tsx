import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/device/announce';
import { SPACE } from '@/theme/measures';

import { Text } from '../controls/Text';

/** Gives the test id `error-<name>`. */
export function FieldError({ name, message }: { name: string; message: string }) {
  useAnnouncement(message);
  return (
    <Text
      role="alert"
      aria-live="polite"
      testID={`error-${name}`}
      variant="detail"
      tone="red"
      style={styles.error}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({ error: { paddingBottom: SPACE.m } });
