import { csvFile, type Cell } from '../export/csvTable';
import { decimal, given, roundHalfUp } from '../numbers/decimal';
import type { Separators } from '../numbers/separators';
import type { WheelRecord } from '../records/calculation';
import { breakevenOf } from '../wheel/books';
import { playWheel } from '../wheel/calculator';
import { cashOf, optionOf, type WheelEvent } from '../wheel/events';
import { isBought, optionTypeOf } from '../wheel/inputs';
import { tickerOf } from './copies';
import { OPTION_ACTIONS, OTHER_ACTIONS, SPLIT_WORD, TRADE_COLUMNS, type TradeColumn } from './tradeColumns';

/** A fraction of a share bought for 50.00 would otherwise cost 49.9999999984. */
const CASH_PLACES = 7;

const OPTION_STEPS = {
  soldToOpen: 'open',
  boughtToOpen: 'open',
  boughtToClose: 'close',
  soldToClose: 'close',
  expired: 'expire',
  assigned: 'deliver',
  exercised: 'deliver',
} as const;

const isOptionStep = (action: string): action is keyof typeof OPTION_STEPS => action in OPTION_STEPS;

function actionOf({ action, row }: WheelEvent): string {
  if (!isOptionStep(action)) return OTHER_ACTIONS[action === 'otherFees' ? 'fees' : action];
  const { entry } = row!;
  return OPTION_ACTIONS[optionTypeOf(entry)][isBought(entry) ? 'long' : 'short'][OPTION_STEPS[action]];
}

function noteOf({ action, row, part }: WheelEvent, separators: Separators): Cell {
  if (!row || part) return null;
  const { splitFrom, splitTo, mark } = row.entry;
  const written = (count: number) => decimal(count).toFixed().replace('.', separators.decimal);
  return action === 'split' && splitFrom && splitTo
    ? `${written(splitTo)} ${SPLIT_WORD} ${written(splitFrom)}`
    : mark;
}

function rowsOf(record: WheelRecord, name: string, separators: Separators): Cell[][] {
  const { events, breakeven, figures } = playWheel(record.inputs).result;
  // Where the wheel's own page shows no figures, its running breakeven would be a guess too.
  const trusted = Boolean(figures ?? breakeven);
  return events.map((event) => {
    const { action, date, quantity, price, fees, books } = event;
    const option = optionOf(event);
    const cells: Record<TradeColumn, Cell> = {
      wheel: name,
      ticker: tickerOf(record),
      date,
      action: actionOf(event),
      strike: option?.strike,
      expiry: option?.expiry,
      quantity: action === 'split' ? null : quantity,
      price,
      fees,
      cash: given([cashOf(event)], (cash) => roundHalfUp(cash, CASH_PLACES)),
      shares: books.shares,
      breakeven: trusted ? breakevenOf(books) : null,
      note: noteOf(event, separators),
    };
    return TRADE_COLUMNS.map((column) => cells[column]);
  });
}

/** One row an event, wheel by wheel. The `wheel` column tells them apart, so equal titles are numbered. */
export function tradesCsv(records: readonly WheelRecord[], separators: Separators): string {
  const taken = new Set<string>();
  const rows = records.flatMap((record) => {
    let name = record.title;
    for (let number = 2; taken.has(name); number += 1) name = `${record.title} (${number})`;
    taken.add(name);
    return rowsOf(record, name, separators);
  });
  return csvFile(TRADE_COLUMNS, rows, separators);
}
