import type { Books } from './books';
import type { WheelResult } from './calculator';
import { isCycle, MAX_CYCLES } from './inputs';
import type { Row } from './rows';

export interface LinkedWheel {
  rows: Row[];
  /** The standing that it takes over from the wheel before. Null for the first. */
  carried: Books | null;
}

/**
 * A campaign as wheels of up to 52 cycles. They share one ledger, so the cut changes no figure, and an entry
 * that is mended in an early wheel shows in every later one.
 */
export function linkedWheels({ rows, events }: Pick<WheelResult, 'rows' | 'events'>): LinkedWheel[] {
  const wheels: LinkedWheel[] = [{ rows: [], carried: null }];
  let cycles = 0;
  for (const row of rows) {
    if (isCycle(row.entry) && (cycles += 1) > MAX_CYCLES) {
      cycles = 1;
      wheels.push({ rows: [], carried: events[events.findIndex((event) => event.row === row) - 1]!.books });
    }
    wheels[wheels.length - 1]!.rows.push(row);
  }
  return wheels;
}
