import { StyleSheet, View } from 'react-native';

import { LiveValue } from '@/components/controls/LiveText';
import { Text } from '@/components/controls/Text';
import type { Problems } from '@/logic/forms/problem';
import type { WheelResult } from '@/logic/wheel/calculator';
import type { TypedEntry } from '@/logic/wheel/edits';
import { partPath } from '@/logic/wheel/timeline';
import { format } from '@/state/format';
import { SPACE } from '@/theme/measures';
import { standingText } from '@/wording/wheel/entries';
import { WHEEL } from '@/wording/wheel/screen';

import { EntryMessages } from './EntryMessages';
import { EntryRow } from './EntryRow';
import type { useTimeline } from './useTimeline';

export interface Campaign {
  cycles: TypedEntry[];
  contracts: string;
  result: WheelResult | undefined;
  problems: Problems;
}

interface Props extends ReturnType<typeof useTimeline> {
  campaign: Campaign;
}

export function EntryList({
  campaign: { cycles, contracts, result, problems },
  editing,
  addedKey,
  actions,
}: Props) {
  const faulty = Object.keys(problems);
  const rows = cycles.map((entry, index) => {
    const inSheet = editing?.index === index || (editing?.mode === 'roll' && index === cycles.length - 1);
    const faults = faulty.filter((path) => path.startsWith(`cycles.${index}.`));
    const need = result?.needs.get(index);
    const question = result?.lot.questions.find(({ row }) => row.index === index);
    return (
      // The position is in the key because a row's fields are named after it.
      <LiveValue
        key={`${entry.key}.${index}`}
        value={standingText(result?.figures?.steps[index], format, need)}>
        <EntryRow
          index={index}
          entry={entry}
          wheelContracts={contracts}
          inSheet={inSheet}
          autoFocus={entry.key === addedKey}
          onOpen={actions.open}
        />
        {!inSheet && (need || faults.length > 0) && (
          <EntryMessages
            index={index}
            faults={faults}
            need={need}
            lotPath={question && partPath(question, 'lot')}
          />
        )}
      </LiveValue>
    );
  });

  return (
    <View>
      {rows}
      {cycles.length === 0 && (
        <Text variant="detail" tone="secondary" style={styles.empty}>
          {WHEEL.emptyTimeline}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ empty: { paddingVertical: SPACE.m } });
