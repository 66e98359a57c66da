import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { SIZE } from '@/theme/measures';

import { shieldTap } from './TapShield';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** A browser's radio buttons and checkboxes answer the space bar, which a Pressable leaves to buttons. */
const onSpace = (press: Props['onPress']): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) press?.();
  },
});

/** Whatever can be tapped: large enough for a thumb, dimmed while pressed, and deaf to a double tap's second half. */
export function Touchable({ style, role = 'button', onPress, ...rest }: Props) {
  return (
    <Pressable
      role={role}
      onPress={(event) => {
        shieldTap(event);
        return onPress?.();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...(Platform.OS === 'web' && role !== 'button' && onSpace(onPress))}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touch, minWidth: SIZE.touch, justifyContent: 'center' },
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.4 },
});
