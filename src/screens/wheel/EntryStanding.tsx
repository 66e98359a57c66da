import { StyleSheet, View } from 'react-native';

import { LiveText } from '@/components/controls/LiveText';
import { Text } from '@/components/controls/Text';
import type { TypedEntry } from '@/logic/wheel/edits';
import { typedShares } from '@/logic/wheel/typedOutcomes';
import { format } from '@/state/format';
import { SPACE } from '@/theme/measures';
import { entrySummary } from '@/wording/wheel/entries';

interface Props {
  index: number;
  entry: TypedEntry;
  wheelContracts: string;
}

/** An entry's details in a line, and the `LiveValue` above: where the campaign stood after it. */
export function EntryStanding({ index, entry, wheelContracts }: Props) {
  const { inUse } = typedShares(entry, wheelContracts, format.separators);
  const summary = entrySummary(
    index,
    entry,
    entry.outcomes.filter((_, at) => inUse[at]),
  );
  return (
    <View style={styles.line}>
      <Text variant="note" tone="secondary" style={styles.summary}>
        {summary}
      </Text>
      <LiveText variant="smallValue" testID={`result-cycles.${index}.breakeven`} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: SPACE.s,
    minHeight: 36,
    paddingTop: SPACE.s,
    paddingBottom: SPACE.m,
  },
  summary: { flexGrow: 1, flexBasis: '40%' },
});
