import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useAnnouncement } from '@/device/announce';
import { useKeyboardHeight } from '@/device/keyboard';
import { useReducedMotion } from '@/device/motion';
import { RADIUS, SIZE, SPACE } from '@/theme/measures';
import { themedStyles } from '@/theme/scheme';
import { ACTIONS } from '@/wording/actions';

import { Button } from '../controls/Button';
import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';

export const UNDO_MS = 5000;
const PLAIN_MS = 2500;
/** Clears the tab bar and the floating button above it. */
const BOTTOM_OFFSET = 128;

interface Message {
  text: string;
  failed?: boolean;
  onUndo?: () => void;
  /** What its Undo acts on, for `withdrawToast`. */
  about?: string;
}

let latest: Message | undefined;

/** Shows a passing message. A new one replaces the last. */
export function toast(message: Message) {
  latest = message;
  Toast.show({
    type: 'message',
    props: message,
    visibilityTime: message.onUndo || message.failed ? UNDO_MS : PLAIN_MS,
  });
}

/** Takes back an Undo whose subject has been replaced. */
export function withdrawToast(about: string) {
  if (latest?.about === about) Toast.hide();
}

function Bar({ text, failed, onUndo }: Message) {
  const styles = useStyles();
  useAnnouncement(text);
  // The library keeps clear of the keyboard on iOS alone.
  const covered = useKeyboardHeight() + SPACE.s - useSafeAreaInsets().bottom - BOTTOM_OFFSET;
  const undo = () => {
    Toast.hide();
    onUndo?.();
  };
  return (
    <View style={[styles.frame, covered > 0 && { marginBottom: covered }]}>
      <View role="alert" aria-live="polite" testID="toast" style={styles.bar}>
        <Icon name={failed ? 'alert-circle' : 'checkmark-circle'} tone={failed ? 'red' : 'green'} />
        <Text style={styles.text}>{text}</Text>
        {onUndo && <Button name="undo" label={ACTIONS.undo} onPress={undo} />}
      </View>
    </View>
  );
}

const config: ToastConfig = {
  message: ({ isVisible, props }) => isVisible && <Bar {...(props as Message)} />,
};

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  const animationConfig = useReducedMotion() ? ({ type: 'timing', duration: 0 } as const) : undefined;
  return (
    <Toast
      config={config}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={bottom + BOTTOM_OFFSET}
      animationConfig={animationConfig}
    />
  );
}

const useStyles = themedStyles(({ inner, divider }) => ({
  frame: { width: '100%', maxWidth: SIZE.column, paddingHorizontal: SPACE.l },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: SIZE.listRow,
    paddingHorizontal: SPACE.l,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: divider,
    backgroundColor: inner,
  },
  text: { flex: 1, paddingVertical: SPACE.m },
}));
