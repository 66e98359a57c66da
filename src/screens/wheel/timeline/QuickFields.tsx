import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { useLargeText } from '@/components/layout/useLargeText';
import { SIZE, SPACE } from '@/theme/measures';
import { CYCLE_TYPES, ENTRY_FIELDS, entryLabels } from '@/wording/wheel/entries';

import { ChoiceField } from '../../calculator/ChoiceField';
import { NumberInput } from '../../calculator/NumberInput';

interface Props {
  index: number;
  /** The sheet has this entry's fields for now. */
  inSheet: boolean;
  autoFocus: boolean;
  onOpen: (index: number) => void;
}

/** A quick cycle is typed in the list: its type and its premium. */
export const QuickFields = memo(function QuickFields({ index, inSheet, autoFocus, onOpen }: Props) {
  const stacked = useLargeText();
  const labels = entryLabels(index);
  return (
    <View style={styles.row}>
      <ChoiceField
        path={`cycles.${index}.type`}
        label={labels.type}
        options={CYCLE_TYPES}
        style={stacked ? styles.ownLine : styles.type}
      />
      <View style={styles.amount}>
        {!inSheet && (
          <NumberInput
            path={`cycles.${index}.premium`}
            label={labels.premium}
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
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.s, minHeight: SIZE.touch },
  type: { flex: 1 },
  ownLine: { width: '100%' },
  amount: { flex: 1, flexDirection: 'row' },
  details: { marginLeft: -SPACE.s, marginRight: -SPACE.m },
});
