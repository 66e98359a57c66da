import equal from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/measures';
import type { RowWords } from '@/wording/wheel/rows';

import { DetailLine, TwoLines } from '../TwoLines';
import { EntryMessages } from './EntryMessages';
import { QuickFields } from './QuickFields';

interface Props extends RowWords {
  index: number;
  quick: boolean;
  faults: string[];
  lotPath: string | undefined;
  inSheet: boolean;
  autoFocus: boolean;
  onOpen: (index: number) => void;
}

/** Its props are plain data, compared by value, so that it renders only when what it shows has changed. */
export const EntryRow = memo(function EntryRow(props: Props) {
  const { index, quick, title, cash, detail, standing, faults, note, lotPath, inSheet, autoFocus, onOpen } =
    props;
  const line = { detail, standing, standingId: `result-cycles.${index}.breakeven` };
  return (
    <View>
      {quick ? (
        <View style={styles.quick}>
          <QuickFields index={index} inSheet={inSheet} autoFocus={autoFocus} onOpen={onOpen} />
          <DetailLine {...line} />
        </View>
      ) : (
        <TwoLines
          {...line}
          title={title}
          cash={cash}
          cashId={`result-cycles.${index}.cash`}
          name={`cycles.${index}.details`}
          onPress={() => onOpen(index)}
        />
      )}
      {!inSheet && <EntryMessages index={index} faults={faults} note={note} lotPath={lotPath} />}
    </View>
  );
}, equal);

const styles = StyleSheet.create({ quick: { gap: SPACE.s, paddingVertical: SPACE.m } });
