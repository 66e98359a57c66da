import { latestDate } from '@/logic/wheel/edits';
import { DATES } from '@/wording/wheel/entries';

import { DateRow } from './DateRow';
import { outcomePath, type OutcomePlace } from './place';

/** When an option closed or, while it is open, when it expires. */
export function OutcomeDate(place: OutcomePlace) {
  const { values, index, at } = place;
  const entry = values.cycles[index]!;
  const open = entry.outcomes[at]?.kind === 'open';
  return (
    <DateRow
      path={`${outcomePath(place)}.date`}
      label={open ? DATES.expires : DATES.closed}
      expiry={open}
      previous={open ? entry.date : latestDate(values.cycles.slice(0, index + 1), entry.outcomes[at])}
    />
  );
}
