import type { WheelResult } from '@/logic/wheel/calculator';
import type { TypedEntry } from '@/logic/wheel/edits';
import type { Row } from '@/logic/wheel/rows';

import type { Played } from '../played';
import type { Editing } from '../useSteps';

/** An entry in a sheet: as the ledger played it, and as it is typed. */
export interface EntryPlace {
  played: Played;
  row: Row;
  typed: TypedEntry;
}

export const rowAt = ({ rows }: WheelResult, index: number): Row | undefined =>
  rows.find((row) => row.index === index);

/** The indexes of the entries that the sheet shows. A roll's new option is the last in the list. */
export const entriesInSheet = (editing: Editing | null, { rows }: WheelResult): number[] =>
  !editing ? [] : editing.mode === 'roll' ? [editing.index, rows.length - 1] : [editing.index];
