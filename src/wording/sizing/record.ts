import type { SizingContent } from '@/logic/records/calculation';

import { titleOf, type RecordWords } from '../recordWords';

export const SIZING_RECORD: RecordWords<SizingContent> = {
  name: () => 'Position sizing',
  title: ({ inputs: { capital, riskPct } }, format) =>
    titleOf(
      ['Sizing', capital && format.money(capital, 0)],
      riskPct !== null && `${format.number(riskPct)}% risk`,
    ),
  keyFigure: ({ outputs }, format) => ({
    label: 'Max contracts',
    value: format.number(outputs.maxContracts),
  }),
};
