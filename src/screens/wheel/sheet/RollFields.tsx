import { DATES, OUTCOME } from '@/wording/wheel/entries';

import { useScope } from '../../calculator/formScope';
import { DateRow } from './DateRow';
import { EntryFields } from './EntryFields';
import { OutcomeDate } from './OutcomeDate';
import { OutcomeFields } from './OutcomeFields';
import { outcomePath, type OutcomePlace } from './place';

/** A buyback and the next cycle, on one date. */
export function RollFields(place: OutcomePlace) {
  const { setValue } = useScope();
  const { values, index } = place;
  const next = values.cycles.length - 1;
  return (
    <>
      <OutcomeFields
        {...place}
        heading={OUTCOME.rollClose}
        dateRow={
          <DateRow
            path={`${outcomePath(place)}.date`}
            label={DATES.rolled}
            previous={values.cycles[index]!.date}
            onChange={(date) => setValue(`cycles.${next}.date`, date)}
          />
        }
      />
      <EntryFields
        values={values}
        index={next}
        heading={OUTCOME.rollOpen}
        dateRow={<OutcomeDate values={values} index={next} at={0} />}
      />
    </>
  );
}
