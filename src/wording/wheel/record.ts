import type { WheelContent } from '@/logic/records/calculation';

import { gainFigure, tickerAnd, titleOf, type RecordWords } from '../recordWords';

export const WHEEL_RECORD: RecordWords<WheelContent> = {
  name: () => 'Wheel',
  title({ inputs: { ticker, costBasis, cycles } }, format) {
    const start = costBasis ?? cycles.find(({ strike }) => strike !== null)?.strike;
    return titleOf([tickerAnd(ticker, 'Wheel'), start && `from ${format.exact(start)}`]);
  },
  keyFigure({ outputs: { breakevens, netProfit } }, format) {
    const adjusted = breakevens?.[0];
    if (adjusted === undefined) return gainFigure('Net profit', netProfit, format);
    return adjusted > 0
      ? { label: 'Adjusted breakeven', value: format.money(adjusted) }
      : { label: 'Cost', value: 'Recovered', tone: 'green' };
  },
};
