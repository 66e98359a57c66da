import type { Answer } from '@/logic/forms/calculator';
import { NO_FIGURE, type Format } from '@/logic/numbers/format';
import type { RollResult } from '@/logic/roll/calculator';
import type { RollInputs } from '@/logic/roll/inputs';

import { counted } from './counts';
import {
  daysText,
  knownSections,
  profitTone,
  type Help,
  type Line,
  type Report,
  type Section,
  type Verdict,
} from './report';

type RollAnswer = Answer<RollInputs, RollResult>;

export const VERDICTS = { roll: 'Roll', hold: 'Hold' };

export const ROLL = {
  title: 'Roll analyzer',
  original: 'The option you sold',
  next: 'The option you would sell',
  position: 'Position',
  context: 'Beside the verdict',
};

export const ROLL_FIELDS = {
  origPremium: { label: 'Original premium', hint: '$ per share' },
  origDaysTotal: { label: 'Days in total', hint: 'From sale to expiry' },
  origDaysHeld: { label: 'Days held' },
  buyback: { label: 'Buyback cost', hint: '$ per share' },
  newPremium: { label: 'New premium', hint: '$ per share' },
  newDte: { label: 'Days to expiry', hint: 'From today' },
  margin: { label: 'Margin', hint: '$ per contract' },
};

export const ROLL_HELP: Help[] = [
  {
    heading: 'A roll',
    text: 'You buy back the option that you sold and sell a later one. The net credit is the new premium less the buyback cost.',
  },
  {
    heading: 'The verdict',
    text: 'Roll means that the roll brings in money, and that its net credit earns at least as much per day and per dollar of margin as the original premium did. Otherwise it is Hold. The verdict compares yields only: it does not weigh a change of strike or the risk of assignment.',
  },
  {
    heading: 'Days held',
    text: 'With the days held, you also see the most that holding can still earn per day: the buyback cost over the days left.',
  },
];

const daily = (value: RollResult['origDaily'] | undefined, format: Format) => format.percent(value, 3, 4);

/** The two daily yields, with more decimals where a Hold would otherwise compare a figure with itself. */
function comparedYields(result: RollResult, format: Format, extra = 0): [string, string] {
  const [rolled, original] = result.newDaily
    ? [format.percent(result.newDaily, 3, 4 + extra), format.percent(result.origDaily, 3, 4 + extra)]
    : [format.money(result.newPerDay, 2 + extra), format.money(result.origPerDay, 2 + extra)];
  if (result.verdict === 'hold' && rolled === original && extra < 4)
    return comparedYields(result, format, extra + 1);
  return [`${rolled} ${result.newDaily ? 'of margin' : 'a contract'}`, original];
}

function wordedVerdict(result: RollResult | undefined, format: Format): Verdict {
  if (!result?.verdict) {
    const text = 'The verdict needs both premiums, the buyback cost and both terms.';
    return { word: NO_FIGURE, tone: 'secondary', reason: { text, tone: 'secondary' } };
  }
  const hold = (text: string, tone: Verdict['reason']['tone']): Verdict => ({
    word: VERDICTS.hold,
    tone: 'orange',
    reason: { text, tone },
  });
  if (result.creditPerShare?.lt(0)) return hold('Roll costs money', 'red');
  if (result.creditPerShare?.isZero()) return hold('The roll brings in no credit.', 'primary');

  const [rolled, original] = comparedYields(result, format);
  return result.verdict === 'hold'
    ? hold(`The roll earns ${rolled} a day, less than the original’s ${original}.`, 'primary')
    : {
        word: VERDICTS.roll,
        tone: 'green',
        reason: {
          text: `The roll earns ${rolled} a day, at least the original’s ${original}.`,
          tone: 'primary',
        },
      };
}

export function rollReport(answer: RollAnswer | null, format: Format): Report {
  const result = answer?.result;
  return {
    headline: {
      id: 'netCredit',
      label: 'Net roll credit',
      value: format.money(result?.netCredit),
      tone: profitTone(result?.netCredit),
    },
    verdict: wordedVerdict(result, format),
    figures: [
      { id: 'origDaily', label: 'Original, daily', value: daily(result?.origDaily, format) },
      { id: 'newDaily', label: 'Rolled, daily', value: daily(result?.newDaily, format) },
      { id: 'origAnnual', label: 'Original, annualized', value: format.percent(result?.origAnnual) },
      { id: 'newAnnual', label: 'Rolled, annualized', value: format.percent(result?.newAnnual) },
    ],
    remarks: [],
  };
}

export function rollContext(answer: RollAnswer | null, format: Format): Line[] {
  const { closedLegProfit, totalIfExpires, holdPerDay, daysLeft } = answer?.result ?? {};
  return [
    {
      id: 'closedLegProfit',
      label: 'Result of the closed option',
      value: format.change(closedLegProfit),
      tone: profitTone(closedLegProfit),
    },
    {
      id: 'totalIfExpires',
      label: 'Both, if the new one expires',
      value: format.change(totalIfExpires),
      tone: profitTone(totalIfExpires),
    },
    {
      id: 'holdPerDay',
      label: 'Most that holding earns a day',
      value: format.money(holdPerDay),
      working: !daysLeft
        ? 'Needs the days held'
        : daysLeft.isZero()
          ? 'No days are left'
          : `The buyback cost over the ${daysText(daysLeft, format)} left`,
    },
  ];
}

export function rollBreakdown({ inputs, result }: RollAnswer, format: Format): Section[] {
  const { exact, percent } = format;
  const leg = (
    heading: string,
    premium: string,
    days: number | null,
    perDay: RollResult['origDaily'],
    annual: RollResult['origAnnual'],
  ): Section => ({
    heading,
    lines: [
      {
        label: 'Daily yield',
        value: daily(perDay, format),
        working: `${premium} × 100 ÷ ${format.money(inputs.margin)} margin ÷ ${daysText(days, format)}`,
      },
      { label: 'Annualized', value: percent(annual), working: `${daily(perDay, format)} × 365` },
    ],
  });
  const credit = `(${exact(inputs.newPremium)} − ${exact(inputs.buyback)})`;

  return knownSections(
    {
      heading: 'Credit',
      lines: [
        {
          label: 'Net roll credit',
          value: format.money(result.netCredit),
          working: `${credit} × 100 × ${counted(inputs.contracts ?? 0, 'contract', format)}`,
          total: true,
        },
      ],
    },
    leg('Original', exact(inputs.origPremium), inputs.origDaysTotal, result.origDaily, result.origAnnual),
    leg('Rolled', credit, inputs.newDte, result.newDaily, result.newAnnual),
  );
}

export const rollTrade = (inputs: RollInputs, format: Format): Line[] => [
  { label: 'Original premium', value: format.exact(inputs.origPremium) },
  { label: 'Original term', value: daysText(inputs.origDaysTotal, format) },
  { label: 'Held for', value: daysText(inputs.origDaysHeld, format) },
  { label: 'Buyback cost', value: format.exact(inputs.buyback) },
  { label: 'New premium', value: format.exact(inputs.newPremium) },
  { label: 'New term', value: daysText(inputs.newDte, format) },
  { label: 'Margin per contract', value: format.money(inputs.margin) },
  { label: 'Contracts', value: format.number(inputs.contracts) },
];
