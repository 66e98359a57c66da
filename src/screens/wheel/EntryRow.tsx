import { memo } from 'react';
import { View } from 'react-native';

import type { TypedEntry } from '@/logic/wheel/edits';

import { EntryControls } from './EntryControls';
import { EntryStanding } from './EntryStanding';

interface Props {
  index: number;
  entry: TypedEntry;
  wheelContracts: string;
  inSheet: boolean;
  autoFocus: boolean;
  onOpen: (index: number) => void;
}

export const EntryRow = memo(function EntryRow(props: Props) {
  const { index, entry, wheelContracts, inSheet, autoFocus, onOpen } = props;
  return (
    <View>
      <EntryControls
        index={index}
        type={entry.type}
        inSheet={inSheet}
        autoFocus={autoFocus}
        onOpen={onOpen}
      />
      <EntryStanding index={index} entry={entry} wheelContracts={wheelContracts} />
    </View>
  );
});
