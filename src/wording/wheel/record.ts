import type { Format } from '@/logic/numbers/format';
import type { WheelContent } from '@/logic/records/calculation';

import { gainFigure, tickerAnd, titleOf, type RecordWords } from '../recordWords';
import type { Figure } from '../report';
import { totalLabel } from './figures';

function breakevenFigure(breakeven: number | undefined, format: Format): Figure | undefined {
  if (breakeven === undefined) return undefined;
  return breakeven > 0
    ? { label: 'Adjusted breakeven', value: format.money(breakeven) }
    : { label: 'Cost', value: 'Recovered' };
}

export const WHEEL_RECORD: RecordWords<WheelContent> = {
  name: () => 'Wheel',
  title({ inputs: { ticker, costBasis, cycles, counted } }, format) {
    const start = costBasis ?? cycles.find(({ strike }) => strike !== null)?.strike;
    return titleOf(
      [tickerAnd(ticker, 'Wheel'), start && `from ${format.exact(start)}`],
      counted === false && 'what-if',
    );
  },
  keyFigure({ outputs: { breakevens, netProfit, total, realized, stage } }, format) {
    const kept = realized === undefined ? undefined : { label: 'Realized', value: format.money(realized) };
    if (total !== undefined) {
      const closed = stage === 'closed';
      return { ...gainFigure(totalLabel(closed), total, format), second: closed ? undefined : kept };
    }
    const lead = breakevenFigure(breakevens?.[0], format);
    return { ...(lead ?? { label: 'Net profit', value: format.money(netProfit) }), second: kept };
  },
};
