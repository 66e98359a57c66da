import type { Loan } from '@/logic/box/calculator';
import type { Format } from '@/logic/numbers/format';

import { daysText, present, type Remark } from '../report';
import { quotedText, referenceName, SIDE_WORDS } from './reference';
import { rateText, verdictTone } from './terms';

/** The comparison in money, with what it assumes and the rate at which it turns. */
export function comparisonRemark(
  { deal, terms }: Pick<Loan, 'deal' | 'terms'>,
  format: Format,
): Remark | null {
  const { side, reference, term, fees } = terms;
  if (!deal.comparison || !reference) return null;
  const { verdict, advantage } = deal.comparison;
  const words = SIDE_WORDS[side];
  const name = referenceName(reference);
  const it = reference.date ? name : 'that rate';
  const over = `over ${daysText(term.loanDays, format)}${fees.isZero() ? '' : ' and after fees'}`;
  const assumed = `if ${it} stays at ${quotedText(reference, format)}`;
  // The break-even is an overnight rate, so it cannot be set against an annual one.
  const breakEven = reference.source !== 'annual' && rateText(deal.breakEvenRef, format);

  function sentences() {
    if (verdict === 'level') return [`This box matches ${name} ${over}, ${assumed}.`];
    if (verdict === 'tooClose') {
      return [
        `Against ${name} this is too close to call without the expiry: two more days until settlement would turn it.`,
        breakEven && `Over the days typed, the two are level if ${it} averages ${breakEven}.`,
      ];
    }
    const [doing, wins, beyond] =
      side === 'borrow' ? ['Borrowing', 'is the cheaper loan', 'over'] : ['Lending', 'earns more', 'under'];
    return [
      `${doing} by this box ${words.verb} ${format.money(advantage.abs())} ${words[verdict]} than at ${name} ${over}, ${assumed}.`,
      breakEven && `It ${wins} only if ${it} averages ${beyond} ${breakEven}.`,
    ];
  }

  return { id: 'comparison', text: present(...sentences()).join(' '), tone: verdictTone(verdict) ?? 'blue' };
}
