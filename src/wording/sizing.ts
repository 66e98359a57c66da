import type { Answer } from '@/logic/forms/calculator';
import { NO_FIGURE, type Format } from '@/logic/numbers/format';
import { MARGIN_SHOCKS, type SizingInputs, type SizingResult } from '@/logic/sizing/calculator';

import { counted } from './counts';
import { knownSections, present, type Figure, type Help, type Report, type Section } from './report';

type SizingAnswer = Answer<SizingInputs, SizingResult>;

export const SIZING = {
  title: 'Position sizing',
  assignment: 'If assigned',
  stress: 'Margin stress test',
  stressNote: 'The shortfall is what the position would need beyond the risk budget.',
  stressColumns: ['Margin', 'Contracts allowed', 'Shortfall'],
};

export const SIZING_FIELDS = {
  capital: { label: 'Account capital', hint: '$ total' },
  riskPct: { label: 'Risk allocation', hint: '% of capital' },
  marginPerContract: { label: 'Margin', hint: '$ per contract' },
  multiplier: { label: 'Multiplier', hint: 'Units per contract' },
};

export const SIZING_HELP: Help[] = [
  {
    heading: 'Max contracts',
    text: 'The risk allocation sets a budget for margin. Max contracts is how many fit in it, rounded down. Committed is their margin, available is the rest of the budget, and the reserve is the capital outside it.',
  },
  {
    heading: 'If assigned',
    text: 'The notional is what you would pay if every contract were assigned at the strike. Leverage above 1× means that this is more than your capital.',
  },
  {
    heading: 'The stress test',
    text: 'Brokers raise margins when markets move. Each row shows how many contracts the budget would still allow, and how far the position would exceed it.',
  },
];

const leverageText = (result: SizingResult | undefined, format: Format) =>
  result?.leverage ? `${format.number(result.leverage, 2, 2)}×` : NO_FIGURE;

export function sizingReport(answer: SizingAnswer | null, format: Format): Report {
  const result = answer?.result;
  const none = result?.maxContracts?.isZero();
  return {
    headline: {
      id: 'maxContracts',
      label: 'Max contracts',
      value: format.number(result?.maxContracts),
      tone: none ? 'orange' : 'primary',
    },
    figures: [],
    remarks: present(
      none && {
        id: 'reason',
        tone: 'orange' as const,
        text: `One contract needs ${format.money(answer?.inputs.marginPerContract)} of margin, more than the ${format.money(result?.budget)} risk budget.`,
      },
    ),
  };
}

export function capitalSplit(result: SizingResult | undefined, format: Format) {
  const parts = (
    [
      ['committed', 'Committed', 'blue'],
      ['available', 'Available', 'green'],
      ['reserve', 'Reserve', 'secondary'],
    ] as const
  ).map(([id, label, hue]) => ({
    id,
    label,
    hue,
    value: format.money(result?.[id]),
    amount: result?.committed ? (result[id]?.toNumber() ?? 0) : 0,
  }));
  return {
    parts,
    description: `Capital: ${parts.map(({ label, value }) => `${label} ${value}`).join(', ')}`,
  };
}

export const assignmentFigures = (result: SizingResult | undefined, format: Format): Figure[] => [
  { id: 'notional', label: 'Notional exposure', value: format.money(result?.notional) },
  {
    id: 'leverage',
    label: 'Leverage',
    value: leverageText(result, format),
    tone: result?.leverage?.gt(1) ? 'orange' : 'primary',
  },
];

export const stressRows = (result: SizingResult | undefined, format: Format) =>
  MARGIN_SHOCKS.map((shock, index) => {
    const row = result?.stress[index];
    return [
      { text: `${shock > 0 ? '+' : ''}${format.percent(shock, 0)}`, detail: format.money(row?.margin) },
      { id: `stress.${index}.contractsAllowed`, text: format.number(row?.contractsAllowed) },
      {
        id: `stress.${index}.shortfall`,
        text: format.money(row?.shortfall),
        tone: row?.shortfall?.gt(0) ? ('red' as const) : undefined,
      },
    ];
  });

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
