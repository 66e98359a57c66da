import { Fragment, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/controls/Text';
import { Card } from '@/components/layout/Card';
import type { WheelResult } from '@/logic/wheel/calculator';
import type { WheelInputs } from '@/logic/wheel/inputs';
import { nextSteps } from '@/logic/wheel/nextSteps';
import { partPath } from '@/logic/wheel/timeline';
import { format } from '@/state/format';
import { SPACE } from '@/theme/measures';
import { openOptionText, standingText } from '@/wording/wheel/entries';
import { WHEEL } from '@/wording/wheel/screen';

import type { Session } from '../calculator/useCalculator';
import { EntryMessages } from './EntryMessages';
import { EntryRow } from './EntryRow';
import { NextStepButtons, type Offers } from './NextStepButtons';
import { useSteady } from './useSteady';
import type { useTimeline } from './useTimeline';

const NO_OFFERS: Offers = { open: [], likely: [], others: [] };

function offersFor(result: WheelResult): Offers {
  const { open, likely, others } = nextSteps(result);
  const options = open.map((closing) => ({
    index: closing.row.index,
    outcome: closing.part.outcomeIndex ?? 0,
    contracts: closing.part.contracts,
    text: openOptionText(closing, format),
  }));
  return { open: options, likely, others };
}

/** By entry key, since the texts may be a moment behind the list. */
const standingsOf = (result: WheelResult | undefined) =>
  new Map(
    result?.rows.map(({ entry, index }) => [
      entry.key,
      standingText(result.figures?.steps[index], format, result.needs.get(index)),
    ]),
  );

interface Props extends ReturnType<typeof useTimeline> {
  session: Session<WheelInputs, WheelResult>;
}

export function Timeline({ session: { values, answer, problems }, editing, addedKey, actions }: Props) {
  const { cycles, contracts } = values;
  const result = answer?.result;
  const offers = useSteady(result ? offersFor(result) : NO_OFFERS);
  const standings = standingsOf(useDeferredValue(result));
  const faulty = Object.keys(problems);

  const rows = cycles.map((entry, index) => {
    const inSheet = editing?.index === index || (editing?.mode === 'roll' && index === cycles.length - 1);
    const faults = faulty.filter((path) => path.startsWith(`cycles.${index}.`));
    const need = result?.needs.get(index);
    const question = result?.lot.questions.find(({ row }) => row.index === index);
    return (
      // The position is in the key because a row's fields are named after it.
      <Fragment key={`${entry.key}.${index}`}>
        <EntryRow
          index={index}
          entry={entry}
          wheelContracts={contracts}
          standing={standings.get(entry.key) ?? ''}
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
      </Fragment>
    );
  });

  return (
    <Card rows heading={WHEEL.timeline}>
      <View>
        {rows}
        {cycles.length === 0 && (
          <Text variant="detail" tone="secondary" style={styles.empty}>
            {WHEEL.emptyTimeline}
          </Text>
        )}
      </View>
      <NextStepButtons offers={offers} actions={actions} />
    </Card>
  );
}

const styles = StyleSheet.create({ empty: { paddingVertical: SPACE.m } });
