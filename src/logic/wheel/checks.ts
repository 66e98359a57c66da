import type { CalendarDate } from '../dates/calendarDate';
import type { Problems } from '../forms/problem';
import type { OptionType } from '../payoff/position';
import { premiumProblem } from '../strategies/premium';
import { breakevenOf, type Books } from './books';
import { partsInUse, typedContracts } from './counts';
import type { WheelEvent } from './events';
import { MAX_ENTRIES, optionTypeOf, type WheelInputs } from './inputs';
import { partPath, type Row } from './rows';

/** Counts and dates that contradict each other. What depends on the shares held is found by the ledger. */
export function checkRows(rows: readonly Row[]): Problems {
  const problems: Problems = {};
  const outOfOrder = (path: string, date: CalendarDate | null, earlier: CalendarDate | null) => {
    const wrong = date !== null && earlier !== null && date < earlier;
    if (wrong) problems[path] = { code: 'dateOrder', earlier };
    return wrong;
  };

  // A roll goes where its date puts it, so no entry is out of order against one.
  let earlier: CalendarDate | null = null;
  for (const row of [...rows].sort((a, b) => a.index - b.index)) {
    const { index, date, entry, contracts } = row;
    if (index >= MAX_ENTRIES) problems[`cycles.${index}.fees`] = { code: 'tooManyEntries', max: MAX_ENTRIES };
    if (!row.rolledFrom && date && !outOfOrder(`cycles.${index}.date`, date, earlier)) earlier = date;

    const opened: CalendarDate | null = date ?? earlier;
    const closed = typedContracts(row);
    for (const part of partsInUse(row)) {
      if (closed > contracts) {
        const { multiple } = part.terms;
        problems[partPath({ row, part }, 'contracts')] = {
          code: 'tooManyClosed',
          closed: Math.round(closed * multiple),
          sold: contracts * multiple,
        };
      }
      const ownDate = part.kind !== 'open' && part.outcomeIndex !== null && part.outcome.date;
      if (ownDate) outOfOrder(partPath({ row, part }, 'date'), ownDate, opened);
      else if (part.kind === 'open' || part.date) outOfOrder(`cycles.${index}.expiry`, entry.expiry, opened);
    }
  }
  return problems;
}

/** Against nothing but a basis, a smaller premium may well be a real one: that basis can be tiny. */
const SMALLEST_LONE_MISTAKE = 10;

function perContractProblem(
  type: OptionType,
  premium: number,
  known: Record<'strike' | 'price' | 'basis', number | null>,
) {
  const lone = known.strike === null && known.price === null;
  return lone && premium < SMALLEST_LONE_MISTAKE ? null : premiumProblem(type, premium, known);
}

/** Premiums that were typed for the contract in place of the share. `price` is for a share as in `now`. */
export function checkPremiums(events: readonly WheelEvent[], price: number | null, now: Books): Problems {
  const problems: Problems = {};
  for (const { action, row, part, price: premium, books } of events) {
    if (!row || row.entry.source !== null || premium === null) continue;
    const opens = action === 'soldToOpen' || action === 'boughtToOpen';
    const type = optionTypeOf(row.entry);
    // A call that is closed after a rally can be worth more than anything known of it.
    if (!opens && (type === 'call' || (action !== 'boughtToClose' && action !== 'soldToClose'))) continue;
    const { strike } = row.entry;
    if (strike !== null && premium < strike) continue;

    const problem = perContractProblem(type, premium, {
      strike,
      price: price && (price * now.splitRatio) / books.splitRatio,
      basis: books.shareCost && books.shares > 0 ? books.shareCost.toNumber() / books.shares : null,
    });
    if (problem)
      problems[part ? partPath({ row, part }, 'buyback') : `cycles.${row.index}.premium`] = problem;
  }
  return problems;
}

/** The next call is sold at today's price, so a price that is known decides alone. */
export function checkPlan(
  { nextPremium, nextStrike }: WheelInputs,
  price: number | null,
  books: Books,
): Problems {
  if (nextPremium === null || books.shares === 0) return {};
  const known =
    price === null
      ? { strike: nextStrike, price, basis: breakevenOf(books)?.toNumber() ?? null }
      : { strike: null, price, basis: null };
  const problem = perContractProblem('call', nextPremium, known);
  return problem ? { nextPremium: problem } : {};
}
