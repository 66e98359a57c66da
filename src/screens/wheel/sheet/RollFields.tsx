import { useEffect, useRef } from 'react';

import { countText } from '@/logic/wheel/nextSteps';
import { typedShares } from '@/logic/wheel/typedOutcomes';
import { format } from '@/state/format';
import { DATES, OUTCOME } from '@/wording/wheel/entries';

import { useScope } from '../../calculator/formScope';
import { DateRow } from './DateRow';
import { EntryFields } from './EntryFields';
import { OutcomeDate } from './OutcomeDate';
import { OutcomeFields } from './OutcomeFields';
import { outcomePath, type OutcomePlace } from './place';

/** A buyback and the next cycle, on one date. */
export function RollFields(place: OutcomePlace) {
  const { getValues, setValue } = useScope();
  const { values, index, at } = place;
  const next = values.cycles.length - 1;

  // As many are sold as are bought back, until the user types another count.
  const { counts, usual } = typedShares(values.cycles[index]!, values.contracts, format.separators);
  const boughtBack = countText(counts[at] ?? 0, usual);
  const followed = useRef(boughtBack);
  useEffect(() => {
    const path = `cycles.${next}.contracts`;
    if (getValues(path) === followed.current) setValue(path, boughtBack);
    followed.current = boughtBack;
  }, [boughtBack, next, getValues, setValue]);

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
