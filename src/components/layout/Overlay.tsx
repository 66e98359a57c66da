import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';

import { useKeyboardHeight } from '@/device/keyboard';
import { useReducedMotion } from '@/device/motion';
import { themedStyles } from '@/theme/scheme';

import { shieldTap, TapShield } from '../controls/TapShield';

interface Props {
  label: string;
  /** Called for a tap on the scrim, Android's back button and the Escape key. */
  onDismiss: () => void;
  onShow?: () => void;
  place: 'center' | 'flex-end';
  children: ReactNode;
}

/** A modal layer over a scrim, shown for as long as it is mounted. */
export function Overlay({ label, onDismiss, onShow, place, children }: Props) {
  const styles = useStyles();
  // A sheet scrolls its own fields clear of the keyboard.
  const keyboard = useKeyboardHeight();
  const paddingBottom = place === 'center' ? keyboard : 0;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onShow={onShow}
      onRequestClose={onDismiss}>
      {/* Flattened on a phone, this view would lie over the scrim and take its taps. */}
      <View collapsable={false} style={[styles.layer, { justifyContent: place, paddingBottom }]}>
        {children}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={(event) => {
            shieldTap(event);
            onDismiss();
          }}
          style={styles.scrim}
        />
        <TapShield />
      </View>
    </Modal>
  );
}

const useStyles = themedStyles(({ scrim }) => ({
  layer: { flex: 1, alignItems: 'center', backgroundColor: scrim },
  scrim: { ...StyleSheet.absoluteFill, zIndex: -1 },
}));
