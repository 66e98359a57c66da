import type { Amount } from '@/logic/numbers/decimal';
import type { Format } from '@/logic/numbers/format';

import { counted } from '../counts';
import { daysText, feesTerm, knownSections, present, type Line, type Section } from '../report';
import { dailyYield } from './report';
import type { RollAnswer } from './verdict';

export function rollBreakdown({ inputs, result }: RollAnswer, format: Format): Section[] {
  const { exact, money } = format;
  const closed = `× 100 × ${counted(inputs.contracts ?? 1, 'contract', format)}`;
  const openedCount = counted(result.newContracts ?? 1, 'contract', format);
  const opened = `× 100 × ${openedCount}`;
  const net = (received: Amount | null, paid: Amount | null) =>
    (closed === opened
      ? `(${exact(received)} − ${exact(paid)}) ${closed}`
      : `${exact(received)} ${opened} − ${exact(paid)} ${closed}`) + feesTerm('−', result.fees, format);
  const margin = `${money(inputs.margin)} margin`;
  const yields = (daily: Amount | null, annual: Amount | null, working: string | undefined): Line[] => [
    { label: 'Daily yield', value: dailyYield(daily, format), working },
    { label: 'Annualized', value: format.percent(annual), working: `${dailyYield(daily, format)} × 365` },
  ];
  const timeValue = (label: string, value: Amount | null, premium: number | null, intrinsic: Amount | null) =>
    intrinsic && { label, value: exact(value), working: `${exact(premium)} − ${exact(intrinsic)} intrinsic` };

  return knownSections(
    {
      heading: 'Credit',
      lines: present<Line>(
        {
          label: 'Net roll credit',
          value: money(result.netCredit),
          working: net(inputs.newPremium, inputs.buyback),
          total: true,
        },
        timeValue('Time value in the buyback', result.oldTimeValue, inputs.buyback, result.oldIntrinsic),
        timeValue(
          'Time value in the new premium',
          result.newTimeValue,
          inputs.newPremium,
          result.newIntrinsic,
        ),
        result.newIntrinsic && {
          label: 'Time value gained',
          value: money(result.timeValueGained),
          working: net(result.newTimeValue, result.oldTimeValue),
        },
      ),
    },
    {
      heading: 'The original trade',
      lines: yields(
        result.origDaily,
        result.origAnnual,
        `${exact(inputs.origPremium)} × 100 ÷ ${margin} ÷ ${daysText(inputs.origDaysTotal, format)}`,
      ),
    },
    {
      heading: 'The roll',
      lines: yields(
        result.newDaily,
        result.newAnnual,
        result.timeValueGained
          ? `${money(result.timeValueGained)} ÷ ${openedCount} ÷ ${margin} ÷ ${daysText(inputs.newDte, format)}`
          : undefined,
      ),
    },
    {
      heading: 'From today',
      lines: [
        {
          label: 'Holding earns a day',
          value: money(result.holdPerDay),
          working: `${exact(result.oldTimeValue)} ${closed} ÷ ${daysText(result.daysLeft, format)} left`,
        },
        {
          label: 'The new option earns a day',
          value: money(result.rollPerDay),
          working: `${exact(result.newTimeValue)} ${opened} ÷ ${daysText(inputs.newDte, format)}`,
        },
      ],
    },
  );
}
