import { memo } from 'react';

import type { Played } from '../played';
import type { Editing, Steps } from '../useSteps';
import { OutcomeFields } from './OutcomeFields';
import { entriesInSheet, rowAt, type EntryPlace } from './place';
import { RollFields } from './RollFields';
import { WholeEntry } from './WholeEntry';

interface Props {
  played: Played;
  editing: Editing;
  steps: Steps;
}

/** One entry in full, or only the fields that a step needs. */
export const SheetFields = memo(function SheetFields({ played, editing, steps }: Props) {
  const [place, opened] = entriesInSheet(editing, played.result).map((index): EntryPlace | undefined => {
    const [row, typed] = [rowAt(played.result, index), played.values.cycles[index]];
    return row && typed && { played, row, typed };
  });
  if (!place) return null;
  if (editing.mode === 'entry') return <WholeEntry key={editing.index} {...place} steps={steps} />;
  const part = place.row.parts[editing.outcome]!;
  return opened ? (
    <RollFields closed={place} part={part} opened={opened} />
  ) : (
    <OutcomeFields {...place} part={part} />
  );
});
