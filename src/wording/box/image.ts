import type { Loan } from '@/logic/box/calculator';
import type { Format } from '@/logic/numbers/format';

import { writtenDate } from '../dates';
import { daysText, present, type Line, type Report } from '../report';
import { cashLines } from './order';
import { sourceNotice } from './reference';
import { boxReport } from './report';
import { pointsText, type BoxAnswer } from './terms';

/** A target's exact price cannot be traded, so its image is of the order at its limit. */
export function boxImage({ inputs, result }: BoxAnswer, solved: Loan, stale: boolean, format: Format) {
  const { mode, index } = inputs;
  const order = mode === 'inverse' && typeof solved.order === 'object' ? solved.order : null;
  const loan = order ? { ...solved, deal: order.deal } : solved;
  const { term, side, contracts, fees, reference } = loan.terms;
  const shown = { mode, hasReference: reference !== null, stale };
  const report = boxReport(shown, { inputs, result: { ...result, loan } }, format);

  return {
    title: `${index} box · ${side === 'borrow' ? 'borrowing' : 'lending'}`,
    date: term.tradeDate,
    deal: loan.deal,
    report: (order
      ? { ...report, headline: { ...report.headline, label: 'Limit price for one box' } }
      : report) satisfies Report,
    trade: present<Line>(
      { label: 'Strikes', value: loan.ticket.strikes.map((strike) => format.number(strike)).join(' / ') },
      { label: 'Price in points', value: pointsText(order?.limit ?? result.points, format) },
      { label: 'Contracts', value: format.number(contracts) },
      { label: 'Fees', value: format.money(fees) },
      { label: 'Trade date', value: writtenDate(term.tradeDate) },
      term.settles && { label: 'Expiry', value: writtenDate(term.end) },
      { label: 'To expiry', value: daysText(term.days, format) },
      ...cashLines(loan.deal, loan.terms, format),
    ),
    source: sourceNotice(reference),
  };
}
