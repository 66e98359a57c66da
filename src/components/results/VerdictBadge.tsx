import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/theme/measures';
import { usePalette } from '@/theme/scheme';
import type { Verdict } from '@/wording/report';

import { Text } from '../controls/Text';

export function VerdictBadge({ word, reason, tone }: Verdict) {
  const { tint } = usePalette();
  return (
    <View aria-live="polite" style={styles.verdict}>
      <View style={[styles.badge, { backgroundColor: tint[tone] }]}>
        <Text variant="title" tone={tone} align="center" testID="result-verdict">
          {word}
        </Text>
      </View>
      <Text variant="detail" tone={reason.tone} testID="result-reason" style={styles.reason}>
        {reason.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, minHeight: 52 },
  badge: { minWidth: 72, borderRadius: RADIUS.pill, paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  reason: { flex: 1 },
});
