import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Choice } from '@/components/controls/Choice';
import { Card } from '@/components/layout/Card';
import { Inline } from '@/components/layout/Inline';
import { latestDate, newOutcome } from '@/logic/wheel/edits';
import { isCycle, type Outcome } from '@/logic/wheel/inputs';
import { typedShares } from '@/logic/wheel/typedOutcomes';
import { format } from '@/state/format';
import { SPACE } from '@/theme/measures';
import { DATES, ENTRY_ACTIONS, OUTCOME, restHeading } from '@/wording/wheel/entries';

import { nameOf } from '../fieldNames';
import type { TimelineActions } from '../useTimeline';
import { DateRow } from './DateRow';
import { EntryFields } from './EntryFields';
import { OutcomeFields } from './OutcomeFields';
import { outcomePath, type EntryPlace } from './place';

/** All of an entry: its own fields, its outcomes, and its place in the list. */
export function WholeEntry({ values, index, actions }: EntryPlace & { actions: TimelineActions }) {
  const { cycles, contracts } = values;
  const entry = cycles[index]!;
  const { outcomes } = entry;
  const { counts, rest, inUse } = typedShares(entry, contracts, format.separators);

  /** Past the last outcome, choosing a kind adds one for the contracts that are left. */
  const kindChoice = (at: number) => (
    <Choice<Outcome['kind']>
      name={nameOf(`${outcomePath({ values, index, at })}.kind`)}
      label={OUTCOME.heading}
      options={OUTCOME.options}
      value={outcomes[at]?.kind ?? (at > 0 ? 'expired' : null)}
      onChange={(kind) =>
        actions.setOutcomes(
          index,
          Object.assign([...outcomes], { [at]: { ...(outcomes[at] ?? newOutcome(kind)), kind } }),
        )
      }
      style={styles.kinds}
    />
  );

  return (
    <>
      <EntryFields
        values={values}
        index={index}
        dateRow={
          <DateRow
            path={`cycles.${index}.date`}
            label={isCycle(entry) ? DATES.sold : DATES.date}
            previous={latestDate(cycles.slice(0, index))}
          />
        }
      />
      {outcomes.map(
        (_, at) =>
          inUse[at] && (
            <OutcomeFields
              key={at}
              values={values}
              index={index}
              at={at}
              heading={at === 0 ? OUTCOME.heading : restHeading(counts[at] ?? 0, format)}
              kindChoice={kindChoice(at)}
            />
          ),
      )}
      {isCycle(entry) && rest > 0 && (
        <Card
          rows
          heading={outcomes.length === 0 ? OUTCOME.heading : restHeading(rest, format)}
          note={outcomes.length === 0 ? OUTCOME.none : undefined}>
          {kindChoice(outcomes.length)}
        </Card>
      )}
      <Inline spread>
        <Button
          name="moveUp"
          icon="arrow-up"
          label={ENTRY_ACTIONS.moveUp}
          disabled={index === 0}
          onPress={() => actions.move(index, index - 1)}
        />
        <Button
          name="moveDown"
          icon="arrow-down"
          label={ENTRY_ACTIONS.moveDown}
          disabled={index === cycles.length - 1}
          onPress={() => actions.move(index, index + 1)}
        />
      </Inline>
      <Button
        name="deleteEntry"
        look="tinted"
        destructive
        icon="trash-outline"
        label={ENTRY_ACTIONS.delete}
        onPress={() => actions.remove(index)}
      />
    </>
  );
}

const styles = StyleSheet.create({ kinds: { marginVertical: SPACE.m } });
