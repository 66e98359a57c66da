import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/controls/Text';
import { Hairline } from '@/components/layout/Hairline';
import { useLargeText } from '@/components/layout/useLargeText';
import type { TypedEntry } from '@/logic/wheel/edits';
import { isCycle } from '@/logic/wheel/inputs';
import { SIZE, SPACE } from '@/theme/measures';
import { CYCLE_TYPES, ENTRY_FIELDS, ENTRY_NAMES, entryLabels } from '@/wording/wheel/entries';

import { ChoiceField } from '../calculator/ChoiceField';
import { NumberInput } from '../calculator/NumberInput';

interface Props {
  index: number;
  type: TypedEntry['type'];
  /** The sheet has this entry's fields for now. */
  inSheet: boolean;
  autoFocus: boolean;
  onOpen: (index: number) => void;
}

/** The part of an entry that is typed in the list: its type and its one amount. */
export function EntryControls({ index, type, inSheet, autoFocus, onOpen }: Props) {
  const cycle = isCycle({ type });
  const stacked = useLargeText();
  const labels = entryLabels(index, type);
  return (
    <>
      {index > 0 && <Hairline />}
      <View style={styles.row}>
        {cycle ? (
          <ChoiceField
            path={`cycles.${index}.type`}
            label={labels.type}
            options={CYCLE_TYPES}
            style={stacked ? styles.ownLine : styles.type}
          />
        ) : (
          <Text variant="label" style={stacked ? styles.ownLine : styles.type}>
            {ENTRY_NAMES[type]}
          </Text>
        )}
        <View style={styles.amount}>
          {!inSheet && (
            <NumberInput
              path={`cycles.${index}.${cycle ? 'premium' : 'price'}`}
              label={labels.amount}
              placeholder={ENTRY_FIELDS.perShare}
              autoFocus={autoFocus}
            />
          )}
        </View>
        <Button
          name={`cycles.${index}.details`}
          icon="ellipsis-horizontal-circle-outline"
          iconOnly
          label={labels.details}
          onPress={() => onOpen(index)}
          style={styles.details}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: SIZE.touch,
    marginTop: SPACE.m,
  },
  type: { flex: 1 },
  ownLine: { width: '100%' },
  amount: { flex: 1, flexDirection: 'row' },
  details: { marginLeft: -SPACE.s, marginRight: -SPACE.m },
});
