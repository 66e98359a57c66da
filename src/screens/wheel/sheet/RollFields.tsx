import { Card } from '@/components/layout/Card';
import { LineItem } from '@/components/results/LineItem';
import type { Part } from '@/logic/wheel/rows';
import { format } from '@/state/format';
import { OUTCOME } from '@/wording/wheel/entries';
import { rollFigures } from '@/wording/wheel/roll';

import { OptionFields } from './OptionFields';
import { OutcomeFields } from './OutcomeFields';
import type { EntryPlace } from './place';

interface Props {
  closed: EntryPlace;
  part: Part;
  opened: EntryPlace;
}

/** A buyback and the next option, on one date, with what the two come to. */
export function RollFields({ closed, part, opened }: Props) {
  return (
    <>
      <OutcomeFields {...closed} part={part} heading={OUTCOME.rollClose} />
      <OptionFields {...opened} heading={OUTCOME.rollOpen} />
      <Card>
        {rollFigures(opened.row, opened.played.result, format).map((figure) => (
          <LineItem key={figure.id} {...figure} />
        ))}
      </Card>
    </>
  );
}
