import type { StyleProp, ViewStyle } from 'react-native';

import { RADIUS, SPACE } from '@/theme/measures';
import { themedStyles } from '@/theme/scheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  look?: 'filled' | 'tinted' | 'plain';
  destructive?: boolean;
  icon?: IconName;
  /** Shows the icon alone; the label still names the button. */
  iconOnly?: boolean;
  /** Shown in place of the label, likewise. */
  symbol?: string;
  disabled?: boolean;
  /** Gives the test id `action-<name>`. */
  name?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  look = 'plain',
  destructive,
  icon,
  iconOnly,
  symbol,
  disabled,
  name,
  style,
}: Props) {
  const styles = useStyles();
  const hue = destructive ? 'red' : 'blue';
  const tone = look === 'filled' ? 'onButton' : hue;
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      aria-label={label}
      testID={name && `action-${name}`}
      style={[styles.button, look !== 'plain' && [styles.pill, styles[`${look}-${hue}`]], style]}>
      {icon && <Icon name={icon} size={iconOnly ? 22 : 18} tone={tone} />}
      {!iconOnly && (
        <Text
          variant={look === 'plain' ? 'detailStrong' : 'button'}
          tone={tone}
          align="center"
          style={styles.label}>
          {symbol ?? label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ button, tint }) => ({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
  pill: { borderRadius: RADIUS.pill, paddingHorizontal: SPACE.l, paddingVertical: SPACE.xs },
  label: { flexShrink: 1 },
  'filled-blue': { backgroundColor: button.blue },
  'filled-red': { backgroundColor: button.red },
  'tinted-blue': { backgroundColor: tint.blue },
  'tinted-red': { backgroundColor: tint.red },
}));
