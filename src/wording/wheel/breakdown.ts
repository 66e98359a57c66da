import type { Format } from '@/logic/numbers/format';
import type { CostLine } from '@/logic/wheel/ledger';

import { counted } from '../counts';
import { knownSections, present, returnLines, type Line, type Section } from '../report';
import { breakevenText, type WheelAnswer } from './report';

/** Lines that must add up show every decimal that they have. */
const ALL_DECIMALS = 8;

function costLine(
  { kind, row, shares, price, amount }: CostLine,
  { inputs, result }: WheelAnswer,
  format: Format,
): Line {
  const count = counted(shares, 'share', format);
  const value = format.change(amount, ALL_DECIMALS);
  if (!row) {
    const { premiumAddedBack, sharesFromPuts } = result.lot;
    const working = present(
      `${format.exact(inputs.costBasis)} × ${counted(shares + sharesFromPuts, 'share', format)}`,
      premiumAddedBack?.gt(0) &&
        `+ ${format.exact(premiumAddedBack)} of put premium already in the broker’s basis`,
      sharesFromPuts && `− the ${format.number(sharesFromPuts)} assigned below`,
    ).join(' ');
    return { label: 'Paid for shares', value, working };
  }
  const { type } = row.entry;
  const label = {
    basis: '',
    premium: type === 'put' ? 'Put sold' : 'Call sold',
    buyback: 'Bought back',
    bought: type === 'put' ? 'Assigned' : 'Shares bought',
    sold: type === 'call' ? 'Called away' : 'Shares sold',
  }[kind];
  return { label: `${row.index + 1}. ${label}`, value, working: `${format.exact(price)} × ${count}` };
}

export function wheelBreakdown(answer: WheelAnswer, format: Format): Section[] {
  const { figures } = answer.result;
  if (!figures) return [];
  const { books, stage } = figures;
  const { exact, money } = format;
  const ifAssigned = stage === 'putOpen';
  const hasBreakeven = ifAssigned || stage === 'holding';
  const over = (cost: typeof books.netCost) =>
    ifAssigned
      ? `(${exact(cost)} + ${exact(books.putCash)} if assigned) ÷ ${counted(books.putShares, 'share', format)}`
      : `${exact(cost)} ÷ ${counted(books.shares, 'share', format)}`;
  const extras = books.fees.gt(0) || books.dividends?.gt(0);

  return knownSections(
    {
      heading: hasBreakeven ? 'From the price paid to the breakeven' : 'What the campaign cost',
      lines: present<Line>(
        ...figures.lines.map((line) => costLine(line, answer, format)),
        { label: 'Net cost', value: exact(books.netCost), total: true },
        hasBreakeven && {
          label: ifAssigned ? 'Breakeven if assigned' : 'Adjusted breakeven',
          value: breakevenText(figures.breakeven, format),
          working: over(books.netCost),
          total: true,
        },
      ),
      note: 'Money paid is a plus, and money received a minus.',
    },
    {
      heading: 'All in',
      lines: extras
        ? present<Line>(
            { label: 'Net cost', value: exact(books.netCost) },
            { label: 'Fees', value: format.change(books.fees, ALL_DECIMALS) },
            { label: 'Dividends', value: format.change(books.dividends?.negated(), ALL_DECIMALS) },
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
      lines: [
        { label: 'Premiums less buybacks', value: format.change(books.premiumsKept, ALL_DECIMALS) },
        { label: 'Dividends', value: format.change(books.dividends, ALL_DECIMALS) },
        {
          label: 'Gains on shares sold',
          value: format.change(figures.shareGains),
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
      ],
    },
  );
}
