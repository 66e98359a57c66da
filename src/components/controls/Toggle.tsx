import { Platform, Switch } from 'react-native';

import { SPACE } from '@/theme/measures';
import { usePalette } from '@/theme/scheme';

interface Props {
  /** Gives the test id `action-<name>`. */
  name: string;
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ name, label, value, onChange }: Props) {
  const { fill, text } = usePalette();
  return (
    <Switch
      testID={`action-${name}`}
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      hitSlop={SPACE.s}
      trackColor={{ false: fill.secondary, true: fill.green }}
      thumbColor={text.onButton}
      // A browser's switch is small, and has a thumb colour of its own when on.
      {...(Platform.OS === 'web' && { activeThumbColor: text.onButton, style: { height: SPACE.xl } })}
    />
  );
}
