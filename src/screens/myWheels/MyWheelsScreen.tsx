import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Text } from '@/components/controls/Text';
import { Page } from '@/components/layout/Page';
import { useToday } from '@/device/today';
import type { Overview } from '@/logic/myWheels/overview';
import { SIZE, SPACE } from '@/theme/measures';
import { MY_WHEELS, MY_WHEELS_HELP } from '@/wording/myWheels/list';

import { TabHeader } from '../shell/TabHeader';
import { NoWheels } from './NoWheels';
import { SummaryCard } from './SummaryCard';
import { useWheels } from './useWheels';
import { WheelRow, type Listed } from './WheelRow';

/** A string is a heading. */
type Item = Listed | string;

function group(heading: string | null, wheels: Pick<Listed, 'record' | 'uncounted'>[]): Item[] {
  const rows = wheels.map((wheel, at) => ({ ...wheel, first: at === 0, last: at === wheels.length - 1 }));
  return heading && rows.length > 0 ? [heading, ...rows] : rows;
}

const itemsOf = ({ open, closed, uncounted }: Overview): Item[] => [
  ...group(
    null,
    open.map((record) => ({ record })),
  ),
  ...group(
    MY_WHEELS.closed,
    closed.map((record) => ({ record })),
  ),
  ...group(
    MY_WHEELS.uncounted,
    uncounted.map((each) => ({ record: each.record, uncounted: each })),
  ),
];

/** A row moves down when its option is settled, and the list must not follow it there. */
const STAYING_PUT = { disabled: true };

export function MyWheelsScreen() {
  const wheels = useWheels();
  const today = useToday();
  const items = wheels.status === 'ready' ? itemsOf(wheels) : [];
  // In a hidden browser tab every row measures nothing, and the list would draw them all to fill itself.
  // So it is drawn afresh there, and then goes back to where it was.
  const drawn = useIsFocused() || Platform.OS !== 'web';
  const list = useRef<FlashListRef<Item>>(null);
  const offset = useRef(0);

  return (
    <View style={styles.column}>
      <TabHeader title={MY_WHEELS.title} help={MY_WHEELS_HELP} />
      {items.length === 0 && (
        <Page>
          <NoWheels />
        </Page>
      )}
      {items.length > 0 && drawn && (
        <FlashList
          ref={list}
          onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
          onLoad={() => list.current?.scrollToOffset({ offset: offset.current, animated: false })}
          data={items}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.record.id)}
          getItemType={(item) => typeof item}
          renderItem={({ item, index }) =>
            typeof item === 'string' ? (
              <Text
                role="heading"
                aria-level={2}
                variant="heading"
                tone="secondary"
                style={[styles.heading, index > 0 && styles.below]}>
                {item}
              </Text>
            ) : (
              <WheelRow {...item} today={today} />
            )
          }
          maintainVisibleContentPosition={STAYING_PUT}
          ListHeaderComponent={<SummaryCard overview={wheels} today={today} />}
          ListFooterComponent={
            <View style={styles.footer}>
              {wheels.uncounted.length > 0 && (
                <Text variant="note" tone="secondary">
                  {MY_WHEELS.uncountedNote}
                </Text>
              )}
            </View>
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
  heading: { paddingHorizontal: SPACE.l * 2, paddingBottom: SPACE.s },
  below: { paddingTop: SPACE.l },
  footer: { paddingHorizontal: SPACE.l * 2, paddingTop: SPACE.s, paddingBottom: SPACE.xl },
});
