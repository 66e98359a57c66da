import type { Loan } from '@/logic/box/calculator';
import { INDICES } from '@/logic/box/indices';
import { MONEY_MARKET_YEAR } from '@/logic/box/rates';
import type { Reference } from '@/logic/box/reference';
import type { Term } from '@/logic/box/term';
import { roundHalfUp } from '@/logic/numbers/decimal';
import type { Format } from '@/logic/numbers/format';

import { counted } from '../counts';
import { daysText, feesTerm, knownSections, present, type Line, type Section } from '../report';
import { quotedText, referenceLabel, referenceName } from './reference';
import { feesWorking } from './screen';
import { rateText, weekdayDate, type BoxAnswer } from './terms';

function daysSection({ tradeDate, end, days, loanDays, settles }: Term, format: Format): Section {
  const trade = { id: 'tradeDate', label: 'Trade date', value: weekdayDate(tradeDate) };
  const loan = { label: 'The cash is out for', value: daysText(loanDays, format), total: true };
  if (!settles) {
    const note = 'Typed days are taken as the loan’s length. Give the expiry to count the settlement days.';
    return { heading: 'Days', lines: [trade, loan], note };
  }
  return {
    heading: 'Days',
    lines: [
      trade,
      { id: 'firstSettlement', label: 'Trade settles', value: weekdayDate(settles.first) },
      { label: 'Expiry', value: weekdayDate(end), working: `${daysText(days, format)} after the trade` },
      { id: 'lastSettlement', label: 'Expiry settles', value: weekdayDate(settles.last) },
      loan,
    ],
  };
}

function cashSection({ inputs, result: { target } }: BoxAnswer, loan: Loan, format: Format): Section {
  const { deal, ticket } = loan;
  const { side, width, contracts, fees, term, reference } = loan.terms;
  const { money, number } = format;
  const borrows = side === 'borrow';
  const count = counted(contracts, 'contract', format);
  const [start, end] = [money(deal.cashToday), money(deal.cashAtExpiry)];
  const grown = (rate: number, days: number) => `(1 + ${rateText(rate, format)})^(${number(days)} ÷ 365)`;
  // A solved premium has parts of a cent, which many contracts multiply.
  const premium = format.exact(roundHalfUp(deal.premium, 2 + Math.ceil(Math.log10(contracts))));
  const feesSum = feesWorking(inputs, contracts, format);
  const feesEach = feesTerm(borrows ? '+' : '−', roundHalfUp(fees.div(contracts), 4), format);

  return {
    heading: 'Cash',
    lines: present<Line>(
      target !== null && {
        label: 'Premium for one box',
        value: money(deal.premium),
        working: `${money(width)} ÷ ${deal.premium.eq(ticket.premium) ? grown(target, term.loanDays) + feesEach : grown(target, term.days)}`,
      },
      feesSum && { label: 'Fees', value: money(fees), working: feesSum },
      {
        label: borrows ? 'Received at the start' : 'Paid at the start',
        value: start,
        working: `${premium} × ${count}${feesTerm(borrows ? '−' : '+', fees, format)}`,
      },
      {
        label: borrows ? 'Paid at expiry' : 'Received at expiry',
        value: end,
        working: `(${number(ticket.strikes[1])} − ${number(ticket.strikes[0])}) × ${money(INDICES[inputs.index].multiplier, 0)} × ${count}`,
      },
      { label: 'Interest', value: money(deal.interest), working: `${end} − ${start}`, total: true },
      reference && {
        label: `Interest at ${referenceName(reference)}`,
        value: money(deal.comparison?.interestAtRate),
        working: `${start} × (${grown(reference.effective, term.loanDays)} − 1)`,
      },
    ),
  };
}

function rateSection({ deal, terms: { term, width } }: Loan, format: Format): Section {
  const { money, number } = format;
  const effective = (end: string, start: string, days: number) =>
    `(${end} ÷ ${start})^(365 ÷ ${number(days)}) − 1`;
  const simple = (year: number) =>
    `${money(deal.interest)} ÷ ${money(deal.cashToday)} × ${year} ÷ ${number(term.loanDays)}`;
  return {
    heading: 'The box’s rate',
    lines: [
      {
        label: 'Implied rate',
        value: rateText(deal.rate, format),
        working: effective(money(width), money(deal.premium), term.days),
      },
      {
        label: 'All-in rate',
        value: rateText(deal.allInRate, format),
        working: effective(money(deal.cashAtExpiry), money(deal.cashToday), term.loanDays),
        total: true,
      },
      { label: 'Simple ACT/365', value: rateText(deal.simple365, format), working: simple(365) },
      { label: 'Simple ACT/360', value: rateText(deal.simple360, format), working: simple(360) },
      {
        label: 'Break-even overnight rate',
        value: rateText(deal.breakEvenRef, format),
        working: `360 × ((1 + ${rateText(deal.allInRate, format)})^(1 ÷ 365) − 1)`,
      },
    ],
    note: 'All but the implied rate are after fees, over the days that the cash is out. Brokers and forums usually quote a simple rate.',
  };
}

function conversionLines(reference: Reference, format: Format): Line[] {
  const quoted = quotedText(reference, format);
  if (reference.source === 'annual')
    return [{ label: 'Typed rate', value: quoted, working: 'Taken as effective annual' }];
  const perDay = format.percent(reference.quoted.div(MONEY_MARKET_YEAR), 6);
  return [
    {
      label: `${referenceLabel(reference)}${reference.date ? ' as published' : ''}`,
      value: quoted,
      working: 'Simple overnight, ACT/360',
    },
    { label: 'For one day', value: perDay, working: `${quoted} ÷ 360` },
    {
      label: 'Like for like',
      value: rateText(reference.effective, format),
      working: `(1 + ${perDay})^365 − 1, the app’s own conversion`,
    },
  ];
}

const referenceSection = ({ deal }: Loan, reference: Reference, format: Format): Section => ({
  heading: 'The reference',
  lines: [
    ...conversionLines(reference, format),
    {
      label: 'Spread',
      value: format.basisPoints(deal.comparison?.spreadBps),
      working: `${rateText(deal.allInRate, format)} − ${rateText(reference.effective, format)}`,
      total: true,
    },
  ],
  note:
    reference.source === 'annual'
      ? undefined
      : 'An overnight rate is not a rate for the term: this assumes that it stays unchanged until expiry.',
});

export function boxBreakdown(answer: BoxAnswer, format: Format): Section[] {
  const { loan, reference } = answer.result;
  if (!loan) return [];
  return knownSections(
    daysSection(loan.terms.term, format),
    cashSection(answer, loan, format),
    rateSection(loan, format),
    ...(reference ? [referenceSection(loan, reference, format)] : []),
  );
}
