import type { CalendarDate } from '../dates/calendarDate';
import type { Problems } from '../forms/problem';
import { MAX_CYCLES, MAX_ENTRIES } from './inputs';
import { countedContracts } from './parts';
import { partPath, type Row } from './timeline';

/** What is wrong with entries as written. What depends on the shares held is found by the ledger. */
export function checkEntries(rows: readonly Row[]): Problems {
  const problems: Problems = {};
  let cycles = 0;
  let earlier: CalendarDate | null = null;

  for (const row of rows) {
    const { index, entry, sold } = row;
    const path = `cycles.${index}`;
    if (index >= MAX_ENTRIES) problems[`${path}.fees`] = { code: 'tooManyEntries', max: MAX_ENTRIES };
    if (entry.date && earlier && entry.date < earlier)
      problems[`${path}.date`] = { code: 'dateOrder', earlier };
    else earlier = entry.date ?? earlier;
    if (sold === 0) continue;

    cycles += 1;
    if (cycles > MAX_CYCLES) problems[`${path}.premium`] = { code: 'tooManyCycles', max: MAX_CYCLES };
    if (entry.type === 'put' && entry.strike !== null && (entry.premium ?? 0) >= entry.strike) {
      problems[`${path}.premium`] = { code: 'premiumAboveStrike' };
    }
    const closed = countedContracts(entry.outcomes);
    for (const part of row.parts) {
      if (part.outcomeIndex === null) continue;
      if (closed > sold)
        problems[partPath({ row, part }, 'contracts')] = { code: 'tooManyClosed', closed, sold };
      if (part.date && earlier && part.date < earlier) {
        problems[partPath({ row, part }, 'date')] = { code: 'dateOrder', earlier };
      }
    }
  }
  return problems;
}
