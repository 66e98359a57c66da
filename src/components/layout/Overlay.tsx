import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';

import { useReducedMotion } from '@/device/motion';
import { themedStyles } from '@/theme/scheme';

interface Props {
  label: string;
  /** Called for a tap on the scrim, Android's back button and the Escape key. */
  onDismiss: () => void;
  place: 'center' | 'flex-end';
  children: ReactNode;
}

/** A modal layer over a scrim, shown for as long as it is mounted. */
export function Overlay({ label, onDismiss, place, children }: Props) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onDismiss}>
      <View style={[styles.layer, { justifyContent: place }]}>
        {children}
        <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={styles.scrim} />
      </View>
    </Modal>
  );
}

const useStyles = themedStyles(({ scrim }) => ({
  layer: { flex: 1, alignItems: 'center', backgroundColor: scrim },
  scrim: { ...StyleSheet.absoluteFill, zIndex: -1 },
}));
