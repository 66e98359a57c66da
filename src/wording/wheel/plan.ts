import type { Format } from '@/logic/numbers/format';
import type { Plan } from '@/logic/wheel/plan';

import { counted } from '../counts';
import { present, profitTone, type Line } from '../report';
import { breakevenText } from './figures';

export const PLAN = { heading: 'Plan the next call' };

export const planNote = (plan: Plan | null | undefined, format: Format): string | undefined =>
  plan?.contracts
    ? present(
        `For ${counted(plan.contracts, 'contract', format)}, once any open options have`,
        plan.assignedFirst.length > 0 ? 'ended at this price,' : 'expired,',
        'and before the new call’s own fees.',
        plan.oddShares &&
          `The other ${counted(plan.oddShares, 'share', format)} count as sold at the strike too.`,
      ).join(' ')
    : undefined;

/** What the open options that are in the money do to the shares before the next call can be sold. */
export function assignedFirstText(
  { assignedFirst, contracts, resultFirst }: Plan,
  format: Format,
): string | null {
  if (assignedFirst.length === 0) return null;
  const names = assignedFirst.map(({ strike, type }) => `${format.number(strike)} ${type}`).join(' and ');
  const open = `At this price the open ${names} ${assignedFirst.length > 1 ? 'are' : 'is'} in the money`;
  if (contracts > 0) return `${open}. The plan is for the shares that you would hold afterwards.`;
  const result =
    resultFirst && `at a ${resultFirst.lt(0) ? 'loss' : 'gain'} of ${format.money(resultFirst.abs())}`;
  return `${present(open + ', and the shares are about to go', result).join(' ')}. To keep them, roll or buy back first.`;
}

function cyclesLine({ cyclesToPrice, averagePremium, contracts }: Partial<Plan>, format: Format): Line {
  const line = { id: 'cyclesToPrice', label: 'Cycles until the breakeven meets the price' };
  if (contracts === 0) return { ...line, value: format.number(null) };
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
