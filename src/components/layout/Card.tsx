import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { CONTAINMENT } from '@/theme/containment';
import { RADIUS, SPACE } from '@/theme/measures';
import { themedStyles } from '@/theme/scheme';

import { Text } from '../controls/Text';
import { Rows } from './Rows';

interface Props extends ViewProps {
  heading?: string;
  /** A note under the card. */
  note?: string;
  /** Holds rows, which bring their own height, with a hairline between each two. */
  rows?: boolean;
  children: ReactNode;
}

export function Card({ heading, note, rows, style, children, ...rest }: Props) {
  const styles = useStyles();
  const card = (
    <View style={[styles.card, CONTAINMENT.whole, !rows && styles.padded, style]} {...rest}>
      {rows ? <Rows>{children}</Rows> : children}
    </View>
  );
  if (!heading && !note) return card;
  return (
    <View style={styles.section}>
      {heading && (
        <Text role="heading" aria-level={2} variant="heading" tone="secondary" style={styles.margin}>
          {heading}
        </Text>
      )}
      {card}
      {note && (
        <Text variant="note" tone="secondary" style={styles.margin}>
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ card }) => ({
  card: { backgroundColor: card, borderRadius: RADIUS.card, paddingHorizontal: SPACE.l },
  padded: { paddingVertical: SPACE.l, gap: SPACE.m },
  section: { gap: SPACE.s },
  margin: { marginHorizontal: SPACE.l },
}));
