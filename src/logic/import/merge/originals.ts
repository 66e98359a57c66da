import { byCounting, tickerOf } from '../../myWheels/copies';
import type { WheelRecord } from '../../records/calculation';
import type { Extensible } from './extend';

/**
 * A wheel that was saved again as a new one, or restored beside a changed one, holds the same trades as its
 * twin. Only the one that counts in My wheels is extended, or those trades would be played twice.
 */
export function withoutCopies(wheels: readonly Extensible<WheelRecord>[]): Extensible<WheelRecord>[] {
  const counted = new Set(byCounting(wheels.map(({ record }) => record)).counted);
  const rank = ({ record, taken }: Extensible<WheelRecord>) =>
    2 * Number(tickerOf(record) === taken.ticker) + Number(counted.has(record));
  const held = new Set<string>();
  const copies = new Set<WheelRecord>();
  for (const { record, taken } of [...wheels].sort((a, b) => rank(b) - rank(a))) {
    const trades = record.inputs.cycles.flatMap(({ source, outcomes }) =>
      source && outcomes.length > 0 ? `${taken.account} ${taken.ticker} ${taken.wheel} ${source}` : [],
    );
    if (trades.some((trade) => held.has(trade))) copies.add(record);
    else for (const trade of trades) held.add(trade);
  }
  return wheels.filter(({ record }) => !copies.has(record));
}
