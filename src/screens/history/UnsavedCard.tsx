import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/controls/Text';
import { Touchable } from '@/components/controls/Touchable';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import type { Draft } from '@/logic/records/draft';
import { format } from '@/state/format';
import { SPACE } from '@/theme/measures';
import { showAllText } from '@/wording/actions';
import { UNSAVED, type UnsavedRow } from '@/wording/unsaved';

import { discardWithUndo } from './actions';

const LATEST = 3;

/** Work that was set aside when something else was opened in its calculator. */
export function UnsavedCard({
  rows,
  onOpen,
}: {
  rows: readonly UnsavedRow[];
  onOpen: (draft: Draft) => void;
}) {
  const [all, setAll] = useState(false);
  const shown = all ? rows : rows.slice(0, LATEST);
  return (
    <Card rows heading={UNSAVED.heading} style={styles.card}>
      {shown.map(({ draft, title, detail, discardLabel }) => (
        <View key={draft.id} style={styles.row}>
          <Touchable testID="unsaved-row" onPress={() => onOpen(draft)} style={styles.summary}>
            <Text variant="label" numberOfLines={3}>
              {title}
            </Text>
            <Text variant="note" tone="secondary">
              {detail}
            </Text>
          </Touchable>
          <Button
            name="discard"
            icon="trash-outline"
            iconOnly
            destructive
            label={discardLabel}
            onPress={() => discardWithUndo(draft)}
          />
        </View>
      ))}
      {shown.length < rows.length && (
        <ListRow
          name="allUnsaved"
          tone="blue"
          title={showAllText(rows.length, format)}
          onPress={() => setAll(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, gap: SPACE.hair, paddingVertical: SPACE.m },
});
