import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router, useIsFocused } from 'expo-router';
import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { SwipeArea } from '@/components/controls/SwipeRow';
import { Text } from '@/components/controls/Text';
import { Notice } from '@/components/feedback/Notice';
import { Inline } from '@/components/layout/Inline';
import type { Calculation } from '@/logic/records/calculation';
import { filtered } from '@/logic/records/filter';
import { format } from '@/state/format';
import { useHistoryView } from '@/state/historyView';
import { SIZE, SPACE } from '@/theme/measures';
import { calculationsText, HISTORY, unreadableText } from '@/wording/history';
import { TABS } from '@/wording/navigation';
import { unsavedRow } from '@/wording/unsaved';

import { TabHeader } from '../shell/TabHeader';
import { askToClearHistory } from './actions';
import { BackupStatus } from './BackupStatus';
import { HistoryFilter } from './HistoryFilter';
import { NothingListed } from './NothingListed';
import { RenameDialog } from './RenameDialog';
import { SavedRow } from './SavedRow';
import { UnsavedCard } from './UnsavedCard';
import { useRecords, useUnsaved } from './useHistory';
import { useReopening } from './useReopening';

/** The list would otherwise hold its place, and leave a new first row above the fold. */
const FROM_THE_TOP = { disabled: true };

/** The count follows a key at once. The rows take several frames to draw, so they come after it. */
function Found({ records }: { records: readonly Calculation[] }) {
  return calculationsText(filtered(records, useHistoryView()).length, format);
}

export function HistoryScreen() {
  const { status, records, unreadable } = useRecords();
  const unsaved = useUnsaved();
  const filter = useDeferredValue(useHistoryView());
  const { reopen, resume } = useReopening();
  const [renaming, setRenaming] = useState<Calculation | null>(null);
  const list = useRef<FlashListRef<Calculation>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0 }), [filter]);

  // In a hidden browser tab every row measures nothing, and the list would draw them all to fill itself.
  const drawn = useIsFocused() || Platform.OS !== 'web';
  const any = status !== 'failed' && records.length > 0;
  const whole = filter.kind === 'all' && filter.search === '';
  const shown = any ? filtered(records, filter) : [];
  const setAside = filtered(
    unsaved.setAside.map((draft) => unsavedRow(draft, format)),
    filter,
  );

  const header = (
    <View style={styles.header}>
      {unreadable > 0 && (
        <Notice
          tone="orange"
          testID="history-unreadable"
          text={unreadableText(unreadable, 'record', format)}
        />
      )}
      {unsaved.unreadable > 0 && (
        <Notice
          tone="orange"
          testID="history-unreadableDrafts"
          text={unreadableText(unsaved.unreadable, 'draft', format)}
        />
      )}
      {any && whole && <BackupStatus work={[...records, ...unsaved.all]} />}
      {setAside.length > 0 && <UnsavedCard rows={setAside} onOpen={resume} />}
      {shown.length > 0 && (
        <Inline spread style={styles.summary}>
          <Text testID="history-count" variant="heading" tone="secondary" aria-live="polite">
            {status === 'ready' ? <Found records={records} /> : HISTORY.loading}
          </Text>
          <Button
            name="exportCsv"
            icon="share-outline"
            label={HISTORY.exportCsv}
            onPress={() => router.push('/history/export')}
          />
        </Inline>
      )}
    </View>
  );

  return (
    <SwipeArea style={styles.column}>
      <TabHeader title={TABS.history} />
      {any && (
        <View style={styles.tools}>
          <HistoryFilter name="filter" />
        </View>
      )}
      {drawn && (
        <FlashList
          ref={list}
          data={shown}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <SavedRow
              record={item}
              first={index === 0}
              last={index === shown.length - 1}
              onOpen={reopen}
              onRename={setRenaming}
            />
          )}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
          maintainVisibleContentPosition={FROM_THE_TOP}
          ListHeaderComponent={header}
          ListEmptyComponent={<NothingListed />}
          ListFooterComponent={
            <View style={styles.footer}>
              {any && whole && (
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
  tools: { paddingHorizontal: SPACE.l, paddingTop: SPACE.m, paddingBottom: SPACE.xs, gap: SPACE.s },
  header: { paddingHorizontal: SPACE.l, paddingTop: SPACE.s, gap: SPACE.m },
  summary: { paddingLeft: SPACE.l, paddingRight: SPACE.s, marginTop: -SPACE.s },
  footer: { alignItems: 'center', paddingTop: SPACE.s, paddingBottom: SIZE.floatingRoom },
});
