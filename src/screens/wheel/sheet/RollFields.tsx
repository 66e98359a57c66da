import { Card } from '@/components/layout/Card';
import { LineItem } from '@/components/results/LineItem';
import type { Part } from '@/logic/wheel/rows';
import type { Figure } from '@/wording/report';
import { OUTCOME } from '@/wording/wheel/entries';

import { OptionFields } from './OptionFields';
import { OutcomeFields } from './OutcomeFields';
import type { EntryPlace } from './place';

interface Props {
  closed: EntryPlace;
  part: Part;
  opened: EntryPlace;
  figures: Figure[];
}

/** A buyback and the next option, on one date, with what the two come to. */
export function RollFields({ closed, part, opened, figures }: Props) {
  return (
    <>
      <OutcomeFields {...closed} part={part} heading={OUTCOME.rollClose} />
      <OptionFields {...opened} heading={OUTCOME.rollOpen} />
      <Card>
        {figures.map((figure) => (
          <LineItem key={figure.id} {...figure} />
        ))}
      </Card>
    </>
  );
}
