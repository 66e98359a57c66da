import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Fold } from '@/components/controls/Fold';
import { Icon } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { useToday } from '@/device/today';
import type { Problems } from '@/logic/forms/problem';
import type { WheelResult } from '@/logic/wheel/calculator';
import { entriesToMend, entryIndexOf, foldedCount } from '@/logic/wheel/folding';
import { isQuick } from '@/logic/wheel/inputs';
import { linkedWheels } from '@/logic/wheel/linkedWheels';
import { partPath, type Row } from '@/logic/wheel/rows';
import { format } from '@/state/format';
import { SPACE } from '@/theme/measures';
import { rowWords } from '@/wording/wheel/rows';
import {
  carriedWords,
  continuesText,
  earlierText,
  TIMELINE,
  timelineHeading,
} from '@/wording/wheel/timeline';

import { entriesInSheet } from '../sheet/place';
import type { Editing, Steps } from '../useSteps';
import { EntryRow } from './EntryRow';

interface Props {
  result: WheelResult;
  problems: Problems;
  editing: Editing | null;
  addedKey: number | null;
  steps: Steps;
}

/** The entries of one linked wheel, the latest unless the user has gone back, in the order in which they happened. */
export const Timeline = memo(function Timeline({ result, problems, editing, addedKey, steps }: Props) {
  const today = useToday();
  const [turned, setTurned] = useState({ to: 1, entries: -1 });
  const [unfolded, setUnfolded] = useState(false);
  const wheels = linkedWheels(result);
  const entries = result.rows.length;
  // A new entry brings back the latest wheel, where it is.
  const number = entries > turned.entries ? wheels.length : Math.min(turned.to, wheels.length);
  const { rows, carried } = wheels[number - 1]!;
  const folded = foldedCount(rows);
  const inSight = new Set(unfolded ? rows : rows.slice(folded));
  const toMend = entriesToMend(result, problems);
  const inSheet = entriesInSheet(editing, result);
  const chevron = <Icon name="chevron-forward" size={16} />;

  const entryRow = (row: Row) => {
    const { index, entry } = row;
    const question = result.lot.questions.find((closing) => closing.row === row);
    return (
      // The position is in the key because a row's fields are named after it.
      <EntryRow
        key={`${entry.key}.${index}`}
        {...rowWords(row, result, today, format)}
        index={index}
        quick={isQuick(entry)}
        faults={Object.keys(problems).filter((path) => entryIndexOf(path) === index)}
        lotPath={question && partPath(question, 'lot')}
        inSheet={inSheet.includes(index)}
        autoFocus={entry.key === addedKey}
        onOpen={steps.open}
      />
    );
  };

  return (
    <Card rows heading={timelineHeading(number, wheels.length)}>
      {carried && (
        <ListRow
          name="earlierWheel"
          {...carriedWords(number - 1, carried, format)}
          trailing={chevron}
          onPress={() => setTurned({ to: number - 1, entries })}
        />
      )}
      {folded > 0 && (
        <Fold
          name="earlierEntries"
          label={unfolded ? TIMELINE.fewer : earlierText(folded, format)}
          open={unfolded}
          onToggle={() => setUnfolded(!unfolded)}
        />
      )}
      {result.rows.filter((row) => inSight.has(row) || toMend.has(row.index)).map(entryRow)}
      {rows.length === 0 && (
        <Text variant="detail" tone="secondary" style={styles.empty}>
          {TIMELINE.empty}
        </Text>
      )}
      {number < wheels.length ? (
        <ListRow
          name="laterWheel"
          title={continuesText(number + 1)}
          trailing={chevron}
          onPress={() => setTurned({ to: number + 1, entries })}
        />
      ) : (
        <Button name="addCycle" icon="add-circle" label={TIMELINE.addCycle} onPress={steps.addCycle} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ empty: { paddingVertical: SPACE.m } });
