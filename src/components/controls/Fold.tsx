import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme/measures';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  open: boolean;
  onToggle: () => void;
  /** Gives the test id `action-<name>`. */
  name: string;
}

/** The handle of a section that folds away. */
export function Fold({ label, open, onToggle, name }: Props) {
  return (
    <Touchable onPress={onToggle} aria-expanded={open} testID={`action-${name}`} style={styles.handle}>
      <Text variant="detailStrong" tone="blue" style={styles.label}>
        {label}
      </Text>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} size={14} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: SPACE.xs },
  label: { flexShrink: 1 },
});
