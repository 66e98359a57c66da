import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Fold } from '@/components/controls/Fold';
import { Text } from '@/components/controls/Text';
import { Card } from '@/components/layout/Card';
import type { LeftOut, Reason } from '@/logic/import/fill';
import { format } from '@/state/format';
import { SPACE } from '@/theme/measures';
import { leftOutGroups, leftOutHeading, leftOutLines, reasonLabel } from '@/wording/import/leftOut';

import { useSome } from './useSome';

function Lines({ rows }: { rows: readonly LeftOut[] }) {
  const [shown, more] = useSome(leftOutLines(rows));
  return (
    <View style={styles.lines}>
      {shown.map((text) => (
        <Text key={text} variant="detail" tone="secondary">
          {text}
        </Text>
      ))}
      {more}
    </View>
  );
}

function Group({ reason, rows }: { reason: Reason; rows: readonly LeftOut[] }) {
  const [open, setOpen] = useState(reason === 'unreadable');
  return (
    <View>
      <Fold
        name={`leftOut.${reason}`}
        label={reasonLabel(reason, rows.length, format)}
        open={open}
        onToggle={() => setOpen(!open)}
      />
      {open && <Lines rows={rows} />}
    </View>
  );
}

export function LeftOutCard({ rows }: { rows: readonly LeftOut[] }) {
  return (
    <Card rows heading={leftOutHeading(rows.length, format)} testID="left-out">
      {leftOutGroups(rows).map((group) => (
        <Group key={group.reason} {...group} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ lines: { gap: SPACE.xs, paddingBottom: SPACE.m } });
