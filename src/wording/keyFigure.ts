import { INDICES } from '@/logic/box/indices';
import { createFormat, type Format } from '@/logic/numbers/format';
import type { Calculation } from '@/logic/records/calculation';
import { findStrategy } from '@/logic/strategies/catalog';

import { profitTone, type Figure } from './report';
import { VERDICTS } from './roll';

/** The figure that the record's calculator shows largest, as it was saved. */
export function keyFigure(record: Calculation, format: Format): Figure {
  const gain = (label: string, value: number | null = null): Figure => ({
    label,
    value: format.money(value),
    tone: profitTone(value),
  });

  switch (record.kind) {
    case 'sizing':
      return { label: 'Max contracts', value: format.number(record.outputs.maxContracts ?? null) };
    case 'roll': {
      const { netCredit, verdict } = record.outputs;
      return gain(verdict ? `${VERDICTS[verdict]} · Net credit` : 'Net credit', netCredit);
    }
    case 'box': {
      const { inputs, outputs } = record;
      if (inputs.mode !== 'inverse') return { label: 'Implied rate', value: format.percent(outputs.rate) };
      const { money } = createFormat(format.separators, INDICES[inputs.index].currency);
      return { label: 'Premium', value: money(outputs.premium), tone: 'blue' };
    }
    case 'strategy': {
      const { breakevens, netProfit } = record.outputs;
      const adjusted = record.strategy === 'wheel' ? breakevens?.[0] : undefined;
      if (adjusted === undefined)
        return gain(
          findStrategy(record.strategy)?.capital === 'shares' ? 'If assigned' : 'Net profit',
          netProfit,
        );
      return adjusted > 0
        ? { label: 'Adjusted breakeven', value: format.money(adjusted) }
        : { label: 'Cost', value: 'Recovered', tone: 'green' };
    }
  }
}
