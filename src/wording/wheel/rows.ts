import type { CalendarDate } from '@/logic/dates/calendarDate';
import type { Format } from '@/logic/numbers/format';
import type { WheelResult } from '@/logic/wheel/calculator';
import { partsInUse } from '@/logic/wheel/counts';
import type { WheelEvent } from '@/logic/wheel/events';
import { isBought, isOption, isQuick, optionTypeOf, type Mark } from '@/logic/wheel/inputs';
import type { Need } from '@/logic/wheel/ledger';
import type { Part, Row } from '@/logic/wheel/rows';
import { eventsOf, ownCash, standingAfter, type Standing } from '@/logic/wheel/trades';

import { counted } from '../counts';
import { present } from '../report';
import { dayText } from './day';
import { ENTRY_NAMES, LOT } from './entries';

const NEEDS: Record<Need, string | null> = {
  // These stand in place of the row's breakeven, so that the list keeps still as they are typed.
  premium: null,
  price: null,
  amount: null,
  strike: 'Add the strike, so that this counts.',
  buyback: 'Add the price at which it was closed.',
  shares: 'Add the number of shares.',
  ratio: 'Add the old and the new shares.',
  cover: 'There are not enough shares to cover this call.',
  uncovers: 'This leaves an open call without shares to cover it.',
  lot: LOT.label,
  unmodelled:
    'While this is here, the wheel has no breakeven or profit. Enter what happened, then delete it.',
};

const EVENTS: Partial<Record<Mark, string>> = {
  merger: 'Merger or spin-off',
  adjustedOption: 'Option with a new deliverable',
  shortShares: 'Shares sold short',
};

function markNote({ entry: { mark, premium, price } }: Row): string | null {
  if (mark === 'heldBefore' && price === null)
    return 'Held before the imported file. What did these shares cost?';
  if (mark === 'transferred' && price === null)
    return 'These shares moved without cash. What was their price?';
  return mark === 'openedBefore' && !premium ? 'Opened before the imported file. Type its premium.' : null;
}

/** "2 × 48 put", "1 × bought 45 put". */
export const optionName = (contracts: number, strike: number | null, row: Row, format: Format): string =>
  present(
    `${format.number(contracts)} ×`,
    isBought(row.entry) && 'bought',
    strike && format.number(strike),
    optionTypeOf(row.entry),
  ).join(' ');

function titleOf(row: Row, { quantity }: WheelEvent, today: CalendarDate, format: Format): string {
  const { type, strike, expiry, splitFrom, splitTo, mark } = row.entry;
  if (isOption(row.entry))
    return present(optionName(row.contracts, strike, row, format), expiry && dayText(expiry, today)).join(
      ' · ',
    );
  if (type === 'split' && splitFrom && splitTo)
    return `Split, ${format.number(splitTo)} for ${format.number(splitFrom)}`;
  if ((type === 'purchase' || type === 'sale') && quantity)
    return `${type === 'sale' ? 'Sold' : 'Bought'} ${counted(quantity, 'share', format)}`;
  return (type === 'event' && mark && EVENTS[mark]) || ENTRY_NAMES[type];
}

function verbOf({ kind, outcome }: Part, { entry }: Row): string {
  if (kind === 'boughtBack') return outcome.rolledTo ? 'rolled' : isBought(entry) ? 'sold' : 'bought back';
  if (kind !== 'assigned') return kind;
  return isBought(entry) ? 'exercised' : entry.type === 'call' ? 'called away' : 'assigned';
}

function endings(row: Row, today: CalendarDate, format: Format): string[] {
  const parts = partsInUse(row);
  return parts.map((part) =>
    present(
      parts.length > 1 && format.number(part.contracts),
      verbOf(part, row),
      part.date && part.date !== row.entry.expiry && dayText(part.date, today),
      part.kind === 'boughtBack' &&
        part.outcome.buyback !== null &&
        `at\u00a0${format.number(part.outcome.buyback, 2)}`,
    ).join(' '),
  );
}

function detailOf(row: Row, first: WheelEvent, today: CalendarDate, format: Format): string {
  const { entry, index, date } = row;
  const { price, quantity, fees } = first;
  const each = price !== null && format.number(price, 2);
  const start = present(`#${index + 1}`, date && dayText(date, today));
  if (isQuick(entry)) {
    const name = optionName(row.contracts, entry.strike, row, format);
    return present(...start, name, !fees.isZero() && `fees ${format.number(fees, 2)}`).join(' · ');
  }
  if (entry.type === 'dividend')
    return present(...start, each && quantity && `${each} × ${counted(quantity, 'share', format)}`).join(
      ' · ',
    );
  const traded = present(start.join(' · '), each && `at\u00a0${each}`).join(' ');
  return present(traded, entry.mark === 'adjusted' && 'new terms', ...endings(row, today, format)).join(
    ' · ',
  );
}

export function standingText({ stage, breakeven }: Omit<Standing, 'shares'>, format: Format): string {
  if (!breakeven) return '';
  if (breakeven.lte(0)) return 'Cost recovered';
  return `${stage === 'putOpen' ? 'If assigned' : 'Breakeven'} ${format.money(breakeven)}`;
}

const NEEDED: Partial<Record<Need, string>> = { premium: 'premium', price: 'amount', amount: 'amount' };

/** A row of the timeline: what the entry was, its own cash, and the breakeven that it left. */
export function rowWords(
  row: Row,
  { events, needs, figures, breakeven }: WheelResult,
  today: CalendarDate,
  format: Format,
) {
  const own = eventsOf(row, events);
  const need = needs.get(row.index);
  const needed = need && NEEDED[need];
  const cash = ownCash(own);
  const cashless = (row.entry.type === 'split' || row.entry.type === 'event') && cash?.isZero();
  return {
    title: titleOf(row, own[0]!, today, format),
    detail: detailOf(row, own[0]!, today, format),
    cash: cashless ? '' : format.change(cash),
    standing: needed
      ? `Needs its ${needed}`
      : (figures ?? breakeven)
        ? standingText(standingAfter(own), format)
        : '',
    note: markNote(row) ?? (need && NEEDS[need]) ?? null,
  };
}

export type RowWords = ReturnType<typeof rowWords>;
