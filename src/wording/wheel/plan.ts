import type { Format } from '@/logic/numbers/format';
import type { Plan } from '@/logic/wheel/plan';

import { counted } from '../counts';
import { present, profitTone, type Line } from '../report';
import { breakevenText } from './report';

export const PLAN = { heading: 'Plan the next call' };

export const planNote = (plan: Plan | null | undefined, format: Format): string | undefined =>
  plan
    ? present(
        `For ${counted(plan.contracts, 'contract', format)}, once any open options have expired, and before the new call’s own fees.`,
        plan.oddShares &&
          `The other ${counted(plan.oddShares, 'share', format)} count as sold at the strike too.`,
      ).join(' ')
    : undefined;

function cyclesLine({ cyclesToPrice, averagePremium }: Partial<Plan>, format: Format): Line {
  const line = { id: 'cyclesToPrice', label: 'Cycles until the breakeven meets the price' };
  if (cyclesToPrice === 'never')
    return { ...line, value: format.number(null), working: 'No premium has been kept so far' };
  const working = !cyclesToPrice
    ? 'Needs the underlying price'
    : cyclesToPrice.isZero()
      ? 'It is already at or below the price'
      : `At the ${format.money(averagePremium)} a share kept per cycle so far`;
  return { ...line, value: format.number(cyclesToPrice), working };
}

export const planLines = (plan: Partial<Plan>, format: Format): Line[] => [
  {
    id: 'newBreakeven',
    label: 'New breakeven',
    value: breakevenText(plan.newBreakeven, format),
    tone: plan.newBreakeven ? 'blue' : 'primary',
  },
  {
    id: 'resultIfCalled',
    label: 'The campaign, if called away',
    value: format.change(plan.resultIfCalled),
    tone: profitTone(plan.resultIfCalled),
    total: true,
  },
  {
    id: 'lowestSafeStrike',
    label: 'Lowest strike without a loss',
    value: plan.lowestSafeStrike?.isZero() ? 'Any' : format.money(plan.lowestSafeStrike),
    working: plan.newBreakeven
      ? 'With this premium, fees and dividends'
      : 'With fees and dividends, before the new premium',
  },
  cyclesLine(plan, format),
];

export const lockedLossText = ({ resultIfCalled }: Partial<Plan>, format: Format): string | null =>
  profitTone(resultIfCalled) === 'red'
    ? `If called away, this strike locks in a loss of ${format.money(resultIfCalled?.abs())} on the whole campaign.`
    : null;
