import { View } from 'react-native';

import { RADIUS, SPACE } from '@/theme/measures';
import { themedStyles } from '@/theme/scheme';
import type { Section } from '@/wording/report';

import { Text } from '../controls/Text';
import { LineItem } from './LineItem';

export function Breakdown({ sections }: { sections: readonly Section[] }) {
  const styles = useStyles();
  return sections.map(({ heading, lines, note }) => (
    <View key={heading} testID="breakdown" style={styles.section}>
      <Text variant="heading" tone="secondary">
        {heading}
      </Text>
      {lines.map((line, index) => (
        <LineItem key={index} {...line} />
      ))}
      {note && (
        <Text variant="note" tone="secondary">
          {note}
        </Text>
      )}
    </View>
  ));
}

const useStyles = themedStyles(({ inner }) => ({
  section: { gap: SPACE.s, padding: SPACE.m, borderRadius: RADIUS.control, backgroundColor: inner },
}));
