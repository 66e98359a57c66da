import * as fc from 'fast-check';
import { test } from 'vitest';

import { benchmarks } from '@/logic/box/benchmarks';
import { INDEX_NAMES } from '@/logic/box/indices';
import { BOX_LIMITS } from '@/logic/box/inputs';
import { boxOn, DAY } from '@/logic/box/testing/boxes';
import { US } from '@/logic/testing/solving';

import { anyFields, expectSound, oneOf } from '../testing/anyInput';
import { boxBreakdown } from './breakdown';
import { closingLines, heldFigures } from './held';
import { boxImage } from './image';
import { amountLine, closerLabel, ladderRows, orderWords } from './order';
import { quoteCurve, quoteNote, quoteRows, ratedQuotes } from './quotes';
import { benchmarkLine, rateScale } from './reference';
import { boxReport, priceFigures } from './report';
import { sizeSummary } from './screen';

function loanWords(answer) {
  const { inputs, result } = answer;
  const { order, held, closer, deal, terms, ticket } = result.loan;
  const others = benchmarks(inputs, 100, deal, terms);
  return [
    { ...boxImage(answer, result.loan, false, US), deal: null },
    typeof order === 'object' && [ladderRows(order, US), orderWords(answer, result.loan, order, US)],
    inputs.amountWanted && amountLine(inputs.amountWanted, ticket, US),
    closer && closerLabel(closer, US),
    heldFigures(held, US),
    held?.closing && closingLines(held.closing, { side: terms.side, hasFees: true, today: DAY }, US),
    rateScale(deal, terms.reference, others, US),
    others.map((other) => benchmarkLine(other, terms.side, US)),
  ];
}

test('any input gives messages or sound words', () => {
  const expiry = oneOf('2027-01-07', '2027-02-19', '2032-12-17');
  const choices = {
    index: oneOf(...INDEX_NAMES),
    mode: oneOf('credit', 'debit', 'inverse'),
    premiumUnit: oneOf('currency', 'points'),
    side: oneOf('borrow', 'lend'),
    targetKind: oneOf('rate', 'spread'),
    manualRefKind: oneOf('overnight', 'annual'),
    feeUnit: oneOf('total', 'perContract'),
    sizeBy: oneOf('amount', 'contracts'),
    expiry: fc.option(expiry, { freq: 2 }),
    tradeDate: oneOf(null, null, '2027-01-04', '2027-01-08'),
    quotes: fc.array(anyFields(BOX_LIMITS.quotes[0], { expiry, priced: oneOf(null) }), { maxLength: 2 }),
  };
  const wordsFor = (answer) => {
    const { inputs, result } = answer;
    const rated = ratedQuotes(result.quotes);
    return [
      boxReport({ mode: inputs.mode, hasReference: true, stale: false }, answer, US),
      [boxBreakdown(answer, US), priceFigures(inputs.mode, answer, US), sizeSummary(answer, US)],
      result.quotes.map((quote) => quoteNote(quote, US)),
      rated.length > 0 && [quoteRows(rated, US), quoteCurve(rated, US)],
      result.loan && loanWords(answer),
    ];
  };
  expectSound(
    anyFields(BOX_LIMITS, choices).map((given) => boxOn(DAY, given)),
    wordsFor,
    3000,
  );
});
