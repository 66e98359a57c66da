import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { create } from 'zustand';

import { useAnnouncement } from '@/device/announce';
import { useKeyboardHeight } from '@/device/keyboard';
import { useReducedMotion } from '@/device/motion';
import { RADIUS, SIZE, SPACE } from '@/theme/measures';
import { themedStyles } from '@/theme/scheme';
import { ACTIONS } from '@/wording/actions';

import { Button } from '../controls/Button';
import { Icon } from '../controls/Icon';
import { TapShield } from '../controls/TapShield';
import { Text } from '../controls/Text';

export const UNDO_MS = 5000;
const PLAIN_MS = 2500;
/** Clears the tab bar and the action bar above it. */
const BOTTOM_OFFSET = 128;

interface Message {
  text: string;
  failed?: boolean;
  onUndo?: () => void;
  /** What its Undo acts on. A later Undo about the same thing takes its place. */
  about?: string;
}

type Shown = Message & { id: number };

/** Newest first, so that an Undo stays where it is when another message comes. */
const useShown = create<{ shown: Shown[] }>(() => ({ shown: [] }));
let count = 0;

const drop = (unwanted: (message: Shown) => boolean) =>
  useShown.setState(({ shown }) => ({ shown: shown.filter((message) => !unwanted(message)) }));

/** Messages without an Undo all share one place. */
const placeOf = ({ onUndo, about }: Message) => onUndo && (about ?? onUndo);

/** Shows a passing message. It never takes away the Undo of something else. */
export function toast(message: Message) {
  const others = useShown.getState().shown.filter((other) => placeOf(other) !== placeOf(message));
  useShown.setState({ shown: [{ ...message, id: ++count }, ...others] });
  Toast.show({ type: 'messages' });
}

/** Takes back an Undo whose subject has been replaced. */
export const withdrawToast = (about: string) => drop((message) => message.about === about);

function Bar({ id, text, failed, onUndo }: Shown) {
  const styles = useStyles();
  const lasts = onUndo || failed ? UNDO_MS : PLAIN_MS;
  useAnnouncement(text);
  useEffect(() => {
    const timer = setTimeout(() => drop((message) => message.id === id), lasts);
    return () => clearTimeout(timer);
  }, [id, lasts]);

  const undo = () => {
    drop((message) => message.id === id);
    onUndo?.();
  };
  return (
    <View role="alert" aria-live="polite" style={styles.bar}>
      <Icon name={failed ? 'alert-circle' : 'checkmark-circle'} tone={failed ? 'red' : 'green'} />
      <Text style={styles.text}>{text}</Text>
      {onUndo && <Button name="undo" label={ACTIONS.undo} onPress={undo} />}
    </View>
  );
}

function Bars() {
  const styles = useStyles();
  const { shown } = useShown();
  // The library keeps clear of the keyboard on iOS alone.
  const covered = useKeyboardHeight() + SIZE.actionBar + SPACE.s - useSafeAreaInsets().bottom - BOTTOM_OFFSET;
  if (shown.length === 0) return null;
  return (
    <View testID="toast" style={[styles.frame, covered > 0 && { marginBottom: covered }]}>
      {shown.map((message) => (
        <Bar key={message.id} {...message} />
      ))}
    </View>
  );
}

const config: ToastConfig = { messages: () => <Bars /> };

const swipedAway = () => useShown.setState({ shown: [] });

/** What lies over every screen: the toasts, and the shield against double taps. */
export function ToastHost() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const animationConfig = useReducedMotion() ? ({ type: 'timing', duration: 0 } as const) : undefined;
  const empty = useShown(({ shown }) => shown.length === 0);
  useEffect(() => {
    if (empty) Toast.hide();
  }, [empty]);

  return (
    <>
      <View style={[styles.stage, { bottom: bottom + BOTTOM_OFFSET }]}>
        <Toast
          config={config}
          position="bottom"
          autoHide={false}
          avoidKeyboard={false}
          bottomOffset={0}
          animationConfig={animationConfig}
          onHide={swipedAway}
        />
      </View>
      <TapShield />
    </>
  );
}

const useStyles = themedStyles(({ inner, fill }) => ({
  // Sliding in over the bars, a toast would take a tap that was meant for them.
  stage: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
  frame: { width: '100%', maxWidth: SIZE.column, paddingHorizontal: SPACE.l, gap: SPACE.s },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: SIZE.listRow,
    paddingHorizontal: SPACE.l,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: fill.secondary,
    backgroundColor: inner,
  },
  text: { flex: 1, paddingVertical: SPACE.m },
}));
