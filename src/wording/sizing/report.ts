import type { Answer } from '@/logic/forms/calculator';
import { NO_FIGURE, type Format } from '@/logic/numbers/format';
import { MARGIN_SHOCKS, type SizingResult } from '@/logic/sizing/calculator';
import type { SizingInputs } from '@/logic/sizing/inputs';

import { present, type Figure, type Report } from '../report';
import { A_FIX, firstBlank, type Need } from '../waiting';

export type SizingAnswer = Answer<SizingInputs, SizingResult>;

export const leverageText = (result: SizingResult | undefined, format: Format) =>
  result?.leverage ? `${format.number(result.leverage, 2, 2)}×` : NO_FIGURE;

const countNeeds = ({ capital, riskPct, marginPerContract }: SizingInputs): Need[] => [
  ['account capital', capital],
  ['risk allocation', riskPct],
  ['margin', marginPerContract],
];

export function sizingReport(answer: SizingAnswer | null, format: Format): Report {
  const result = answer?.result;
  const none = result?.maxContracts?.isZero();
  return {
    headline: {
      id: 'maxContracts',
      label: 'Max contracts',
      value: format.number(result?.maxContracts),
      tone: none ? 'orange' : 'primary',
      waitsFor: answer ? firstBlank(...countNeeds(answer.inputs)) : A_FIX,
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

export function assignmentFigures(answer: SizingAnswer | null, format: Format): Figure[] {
  const result = answer?.result;
  const waitsFor = answer
    ? firstBlank(
        ...countNeeds(answer.inputs),
        ['strike', answer.inputs.strike],
        ['multiplier', answer.inputs.multiplier],
      )
    : undefined;
  return [
    { id: 'notional', label: 'Notional exposure', value: format.money(result?.notional), waitsFor },
    {
      id: 'leverage',
      label: 'Leverage',
      value: leverageText(result, format),
      tone: result?.leverage?.gt(1) ? 'orange' : 'primary',
      waitsFor,
    },
  ];
}

export const stressRows = (result: SizingResult | undefined, format: Format) =>
  MARGIN_SHOCKS.map((shock, index) => {
    const row = result?.stress[index];
    return [
      {
        text: `${shock > 0 ? '+' : ''}${format.percent(shock, 0)}`,
        detail: row?.margin ? format.money(row.margin) : undefined,
      },
      { id: `stress.${index}.contractsAllowed`, text: format.number(row?.contractsAllowed) },
      {
        id: `stress.${index}.shortfall`,
        text: format.money(row?.shortfall),
        tone: row?.shortfall?.gt(0) ? ('red' as const) : undefined,
      },
    ];
  });
