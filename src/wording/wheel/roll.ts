import type { Format } from '@/logic/numbers/format';
import type { WheelResult } from '@/logic/wheel/calculator';
import type { Row } from '@/logic/wheel/rows';
import { rollCredit } from '@/logic/wheel/trades';

import type { Figure } from '../report';
import { breakevenText } from './figures';

/** What a roll brings in, after the fees of both legs, and the breakeven that the wheel has with it. */
export function rollFigures(
  row: Row,
  { events, figures, breakeven }: WheelResult,
  format: Format,
): [Figure, Figure] {
  const credit = figures && rollCredit(row, events);
  const costs = credit?.lt(0);
  return [
    {
      id: 'netCredit',
      label: costs ? 'Net debit: this roll costs money' : 'Net credit',
      value: format.change(credit),
      tone: costs ? 'red' : 'primary',
    },
    { id: 'rollBreakeven', label: 'New breakeven', value: breakevenText(breakeven, format) },
  ];
}
