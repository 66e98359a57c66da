import type { Format } from '@/logic/numbers/format';
import { SHARES_PER_CONTRACT } from '@/logic/numbers/yields';
import { hasBreakeven as stageHasBreakeven, type Total } from '@/logic/wheel/books';
import { sharesOf } from '@/logic/wheel/counts';
import { optionOf, type WheelEvent } from '@/logic/wheel/events';

import { counted } from '../counts';
import { knownSections, present, returnLines, type Line, type Section } from '../report';
import { actionName } from './actions';
import { breakevenText, type WheelAnswer } from './figures';

/** Lines that must add up show every decimal that they have. */
const ALL_DECIMALS = 8;

function basisWorking({ inputs, result: { lot } }: WheelAnswer, format: Format): string {
  const { shares, premiumAddedBack, sharesFromPuts } = lot;
  return present(
    `${format.exact(inputs.costBasis)} × ${counted(shares + sharesFromPuts, 'share', format)}`,
    premiumAddedBack?.gt(0) &&
      `+ ${format.exact(premiumAddedBack)} of put premium already in the broker’s basis`,
    sharesFromPuts && `− the ${format.number(sharesFromPuts)} assigned below`,
  ).join(' ');
}

function sharesTraded(event: WheelEvent): number {
  const { action, part, quantity } = event;
  if (part && (action === 'assigned' || action === 'exercised')) return sharesOf(part);
  return (quantity ?? 0) * (optionOf(event) ? SHARES_PER_CONTRACT : 1);
}

/** The events that change the net cost: those with a price, dividends aside. */
function costLines(answer: WheelAnswer, format: Format): Line[] {
  return answer.result.events
    .filter(({ action, price }) => price !== null && action !== 'dividend')
    .map((event) => ({
      label: present(event.row && `${event.row.index + 1}.`, actionName(event)).join(' '),
      value: format.change(event.amount?.negated(), ALL_DECIMALS),
      working: event.row
        ? `${format.exact(event.price)} × ${counted(sharesTraded(event), 'share', format)}`
        : basisWorking(answer, format),
    }));
}

export function wheelBreakdown(answer: WheelAnswer, format: Format): Section[] {
  const { figures } = answer.result;
  if (!figures) return [];
  const { books, stage } = figures;
  const { exact, money } = format;
  const ifAssigned = stage === 'putOpen';
  const hasBreakeven = stageHasBreakeven(stage);
  const over = (cost: Total) =>
    ifAssigned
      ? `(${exact(cost)} + ${exact(books.putCash)} if assigned) ÷ ${counted(books.putShares, 'share', format)}`
      : `${exact(cost)} ÷ ${counted(books.shares, 'share', format)}`;
  const extras = [books.fees, books.dividends, books.otherCash].some((amount) => amount?.isZero() === false);
  const unlessZero = (label: string, amount: Total | undefined) =>
    amount?.isZero() === false && { label, value: format.change(amount, ALL_DECIMALS) };

  return knownSections(
    {
      heading: 'Total',
      lines:
        figures.total && stage !== 'closed'
          ? present<Line>(
              { label: 'Realized', value: format.change(figures.realized) },
              {
                label: 'Brought in by open options',
                value: format.change(figures.openCash),
                working: 'After fees',
              },
              { label: 'Unrealized gain on the shares', value: format.change(figures.unrealized) },
              unlessZero('Open options in the money', figures.optionsInTheMoney),
              {
                label: 'Total',
                value: money(figures.total),
                working: `At a price of ${exact(answer.result.price)}`,
                total: true,
              },
            )
          : [],
    },
    {
      heading: hasBreakeven ? 'From the price paid to the breakeven' : 'What the campaign cost',
      lines: present<Line>(
        ...costLines(answer, format),
        { label: 'Net cost', value: exact(figures.netCost), total: true },
        hasBreakeven && {
          label: ifAssigned ? 'Breakeven if assigned' : 'Adjusted breakeven',
          value: breakevenText(figures.breakeven, format),
          working: over(figures.netCost),
          total: true,
        },
      ),
      note: 'Money paid is a plus, and money received a minus.',
    },
    {
      heading: 'All in',
      lines: extras
        ? present<Line>(
            { label: 'Net cost', value: exact(figures.netCost) },
            { label: 'Fees', value: format.change(books.fees, ALL_DECIMALS) },
            { label: 'Dividends', value: format.change(books.dividends?.negated(), ALL_DECIMALS) },
            unlessZero('Other cash', books.otherCash?.negated()),
            { label: 'All-in cost', value: exact(figures.allInCost), total: true },
            hasBreakeven && {
              label: 'All-in breakeven',
              value: breakevenText(figures.allInBreakeven, format),
              working: over(figures.allInCost),
              total: true,
            },
          )
        : [],
    },
    {
      heading: 'Return',
      lines: present<Line>(
        { label: 'Premiums less buybacks', value: format.change(books.premiumsKept, ALL_DECIMALS) },
        unlessZero('Bought options', books.boughtOptionsCost?.negated()),
        { label: 'Dividends', value: format.change(books.dividends, ALL_DECIMALS) },
        unlessZero('Other cash', books.otherCash),
        {
          label: 'Gains on shares sold',
          value: format.change(books.shareGains),
          working: 'At average cost',
        },
        { label: 'Fees', value: format.change(books.fees.negated(), ALL_DECIMALS) },
        {
          label: 'Net profit',
          value: money(figures.netProfit),
          working: 'With open options taken as expiring worthless',
          total: true,
        },
        {
          label: 'Most capital tied up',
          value: money(figures.capital),
          working: 'Cash securing puts plus the cost of shares, at its peak',
        },
        ...returnLines(figures.netProfit, figures, figures.days, format),
      ),
    },
  );
}
