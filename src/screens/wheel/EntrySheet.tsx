import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Choice } from '@/components/controls/Choice';
import { Card } from '@/components/layout/Card';
import { Inline } from '@/components/layout/Inline';
import { Sheet } from '@/components/layout/Sheet';
import { SlimResult } from '@/components/results/SlimResult';
import type { Typed } from '@/logic/forms/calculator';
import { latestDate, newOutcome } from '@/logic/wheel/edits';
import { isCycle, type Outcome, type WheelInputs } from '@/logic/wheel/inputs';
import { typedShares } from '@/logic/wheel/typedOutcomes';
import { format } from '@/state/format';
import { SPACE } from '@/theme/measures';
import type { Figure } from '@/wording/report';
import { DATES, ENTRY_ACTIONS, entryTitle, OUTCOME, restHeading, stepTitle } from '@/wording/wheel/entries';

import { useScope } from '../calculator/formScope';
import { DateRow } from './DateRow';
import { EntryFields } from './EntryFields';
import { nameOf } from './fieldNames';
import { OutcomeFields } from './OutcomeFields';
import type { Editing, TimelineActions } from './useTimeline';

interface Props {
  values: Typed<WheelInputs>;
  index: number;
}

const outcomeDatePath = (index: number, at: number) => `cycles.${index}.outcomes.${at}.date`;

/** What OutcomeFields needs to know about one outcome of one entry. */
function outcomeProps({ cycles, contracts, costBasis }: Props['values'], index: number, at: number) {
  const entry = cycles[index]!;
  const open = entry.outcomes[at]?.kind === 'open';
  return {
    entries: cycles,
    index,
    at,
    count: typedShares(entry, contracts, format.separators).counts[at] ?? 0,
    hasBasis: costBasis !== '',
    dateRow: (
      <DateRow
        path={outcomeDatePath(index, at)}
        label={open ? DATES.expires : DATES.closed}
        expiry={open}
        previous={open ? entry.date : latestDate(cycles.slice(0, index + 1), entry.outcomes[at])}
      />
    ),
  };
}

function WholeEntry({ values, index, actions }: Props & { actions: TimelineActions }) {
  const { cycles, contracts } = values;
  const entry = cycles[index]!;
  const { outcomes } = entry;
  const { counts, rest, inUse } = typedShares(entry, contracts, format.separators);

  /** Past the last outcome, choosing a kind adds one for the contracts that are left. */
  const kindChoice = (at: number) => (
    <Choice<Outcome['kind']>
      name={nameOf(`cycles.${index}.outcomes.${at}.kind`)}
      label={OUTCOME.heading}
      look="chips"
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
        index={index}
        entry={entry}
        wheelContracts={contracts}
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
              {...outcomeProps(values, index, at)}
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

/** A buyback and the next cycle, on one date. */
function Roll({ values, index, at }: Props & { at: number }) {
  const { setValue } = useScope();
  const { cycles, contracts } = values;
  const next = cycles.length - 1;
  return (
    <>
      <OutcomeFields
        {...outcomeProps(values, index, at)}
        heading={OUTCOME.rollClose}
        dateRow={
          <DateRow
            path={outcomeDatePath(index, at)}
            label={DATES.rolled}
            previous={cycles[index]!.date}
            onChange={(date) => setValue(`cycles.${next}.date`, date)}
          />
        }
      />
      <EntryFields
        index={next}
        entry={cycles[next]!}
        wheelContracts={contracts}
        heading={OUTCOME.rollOpen}
        dateRow={outcomeProps(values, next, 0).dateRow}
      />
    </>
  );
}

export function EntrySheet({
  values,
  editing,
  headline,
  actions,
}: Pick<Props, 'values'> & { editing: Editing; headline: Figure; actions: TimelineActions }) {
  const { index } = editing;
  const entry = values.cycles[index];
  if (!entry) return null;

  const step = editing.mode === 'closing' ? entry.outcomes[editing.outcome]?.kind : editing.mode;
  return (
    <Sheet
      tall
      title={
        step === 'roll' || step === 'assigned' || step === 'boughtBack'
          ? stepTitle(step, index)
          : entryTitle(index, entry.type)
      }
      pinned={<SlimResult figure={headline} />}
      onDone={actions.done}
      onCancel={() => actions.cancel(editing)}>
      {editing.mode === 'entry' && <WholeEntry key={index} values={values} index={index} actions={actions} />}
      {editing.mode === 'closing' && <OutcomeFields {...outcomeProps(values, index, editing.outcome)} />}
      {editing.mode === 'roll' && <Roll values={values} index={index} at={editing.outcome} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ kinds: { marginVertical: SPACE.s } });
