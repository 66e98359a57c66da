import { FlashList } from '@shopify/flash-list';
import { router, useFocusEffect, useIsFocused } from 'expo-router';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Choice } from '@/components/controls/Choice';
import { SwipeArea } from '@/components/controls/SwipeRow';
import { Text } from '@/components/controls/Text';
import { Notice } from '@/components/feedback/Notice';
import { Inline } from '@/components/layout/Inline';
import type { Calculation } from '@/logic/records/calculation';
import { ofKind } from '@/logic/records/filter';
import { format } from '@/state/format';
import { showKind, useHistoryView } from '@/state/historyView';
import { loadSavedList, useSavedList } from '@/state/savedList';
import { SIZE, SPACE } from '@/theme/measures';
import { calculationsText, FILTER_OPTIONS, HISTORY, unreadableText } from '@/wording/history';
import { TABS } from '@/wording/navigation';

import { TabHeader } from '../shell/TabHeader';
import { askToClearHistory } from './actions';
import { NothingListed } from './NothingListed';
import { RenameDialog } from './RenameDialog';
import { SavedRow } from './SavedRow';

const refresh = () => void loadSavedList();

/** The list would otherwise hold its place, and leave a new first row above the fold. */
const FROM_THE_TOP = { disabled: true };

export function HistoryScreen() {
  const { status, records, unreadable } = useSavedList();
  const { kind } = useHistoryView();
  const [renaming, setRenaming] = useState<Calculation | null>(null);
  useFocusEffect(refresh);

  // In a hidden browser tab every row measures nothing, and the list would draw them all to fill itself.
  const drawn = useIsFocused() || Platform.OS !== 'web';
  const any = status !== 'failed' && records.length > 0;
  const shown = any ? ofKind(records, kind) : [];

  return (
    <SwipeArea style={styles.column}>
      <TabHeader title={TABS.history} />
      {any && (
        <View style={styles.tools}>
          <Choice
            name="filter"
            label={HISTORY.filter}
            options={FILTER_OPTIONS}
            value={kind}
            onChange={showKind}
          />
          <Inline spread style={styles.summary}>
            <Text testID="history-count" variant="heading" tone="secondary">
              {status === 'ready' ? calculationsText(shown.length, format) : HISTORY.loading}
            </Text>
            <Button
              name="exportCsv"
              icon="share-outline"
              label={HISTORY.exportCsv}
              onPress={() => router.push('/history/export')}
            />
          </Inline>
        </View>
      )}
      {drawn && (
        <FlashList
          key={kind}
          data={shown}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <SavedRow
              record={item}
              first={index === 0}
              last={index === shown.length - 1}
              onRename={setRenaming}
            />
          )}
          maintainVisibleContentPosition={FROM_THE_TOP}
          ListHeaderComponent={
            unreadable > 0 ? (
              <View style={[styles.notice, !any && styles.tools]}>
                <Notice tone="orange" testID="history-unreadable" text={unreadableText(unreadable, format)} />
              </View>
            ) : null
          }
          ListEmptyComponent={<NothingListed />}
          ListFooterComponent={
            <View style={styles.footer}>
              {any && kind === 'all' && (
                <Button name="clearHistory" destructive label={HISTORY.clear} onPress={askToClearHistory} />
              )}
            </View>
          }
        />
      )}
      {renaming && <RenameDialog record={renaming} onClose={() => setRenaming(null)} />}
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
  tools: { paddingHorizontal: SPACE.l, paddingTop: SPACE.l },
  summary: { paddingLeft: SPACE.l, paddingRight: SPACE.s },
  notice: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.l },
  footer: { alignItems: 'center', paddingTop: SPACE.s, paddingBottom: SIZE.floatingRoom },
});
