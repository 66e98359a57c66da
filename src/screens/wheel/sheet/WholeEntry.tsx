import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Choice } from '@/components/controls/Choice';
import { Card } from '@/components/layout/Card';
import { Inline } from '@/components/layout/Inline';
import { isBought, isOption } from '@/logic/wheel/inputs';
import type { Part } from '@/logic/wheel/rows';
import { format } from '@/state/format';
import { SPACE } from '@/theme/measures';
import { ENTRY_ACTIONS, OUTCOME, outcomeOptions, restHeading } from '@/wording/wheel/entries';

import { nameOf } from '../fieldNames';
import type { Steps } from '../useSteps';
import { EntryDate } from './dates';
import { OptionFields } from './OptionFields';
import { OtherFields } from './OtherFields';
import { OutcomeFields } from './OutcomeFields';
import type { EntryPlace } from './place';

/** All of an entry: its own fields, its outcomes, and its place in the list. */
export function WholeEntry({ steps, ...place }: EntryPlace & { steps: Steps }) {
  const { played, row, typed } = place;
  const { index, entry } = row;
  const Fields = isOption(entry) ? OptionFields : OtherFields;

  function outcomeCard(part: Part, at: number) {
    const outcome = typed.outcomes[at];
    // An outcome that covers nothing stays out of sight until it does.
    if (at > 0 && part.contracts === 0 && !outcome?.contracts) return null;
    const heading = at === 0 ? OUTCOME.heading : restHeading(part.contracts, format);
    const kindChoice = (
      <Choice
        name={nameOf(`cycles.${index}.outcomes.${at}.kind`)}
        label={OUTCOME.heading}
        options={outcomeOptions(isBought(entry))}
        value={outcome || at > 0 ? part.kind : null}
        onChange={(kind) => steps.setKind({ index, outcome: at }, kind)}
        style={styles.kinds}
      />
    );
    return outcome ? (
      <OutcomeFields key={at} {...place} part={part} heading={heading} kindChoice={kindChoice} />
    ) : (
      <Card key={at} rows heading={heading} note={at === 0 ? OUTCOME.none : undefined}>
        {kindChoice}
      </Card>
    );
  }

  return (
    <>
      <Fields {...place} dateRow={<EntryDate {...place} steps={steps} />} />
      {row.parts.map(outcomeCard)}
      <Inline spread>
        <Button
          name="moveUp"
          icon="arrow-up"
          label={ENTRY_ACTIONS.moveUp}
          disabled={index === 0}
          onPress={() => steps.move(index, index - 1)}
        />
        <Button
          name="moveDown"
          icon="arrow-down"
          label={ENTRY_ACTIONS.moveDown}
          disabled={index === played.result.rows.length - 1}
          onPress={() => steps.move(index, index + 1)}
        />
      </Inline>
      <Button
        name="deleteEntry"
        look="tinted"
        destructive
        icon="trash-outline"
        label={ENTRY_ACTIONS.delete}
        onPress={() => steps.remove(index)}
      />
    </>
  );
}

const styles = StyleSheet.create({ kinds: { marginVertical: SPACE.m } });
