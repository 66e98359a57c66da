import type { Format } from '@/logic/numbers/format';

import { counted } from '../counts';
import { knownSections, type Section } from '../report';
import { leverageText, type SizingAnswer } from './report';
import { SIZING } from './screen';

export function sizingBreakdown({ inputs, result }: SizingAnswer, format: Format): Section[] {
  const { money } = format;
  const [capital, budget, margin] = [
    money(inputs.capital),
    money(result.budget),
    money(inputs.marginPerContract),
  ];
  const contracts = counted(result.maxContracts ?? 0, 'contract', format);
  return knownSections(
    {
      heading: 'Size',
      lines: [
        { label: 'Risk budget', value: budget, working: `${capital} × ${format.number(inputs.riskPct)}%` },
        {
          label: 'Max contracts',
          value: format.number(result.maxContracts),
          working: `${budget} ÷ ${margin}, rounded down`,
          total: true,
        },
        { label: 'Committed', value: money(result.committed), working: `${contracts} × ${margin}` },
        {
          label: 'Available',
          value: money(result.available),
          working: `${budget} − ${money(result.committed)}`,
        },
        { label: 'Reserve', value: money(result.reserve), working: `${capital} − ${budget}` },
      ],
    },
    {
      heading: SIZING.assignment,
      lines: [
        {
          label: 'Notional exposure',
          value: money(result.notional),
          working: `${contracts} × ${format.exact(inputs.strike)} × ${format.number(inputs.multiplier)}`,
        },
        {
          label: 'Leverage',
          value: leverageText(result, format),
          working: `${money(result.notional)} ÷ ${capital}`,
        },
      ],
    },
  );
}
