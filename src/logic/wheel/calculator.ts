import { hasProblems, type Calculator, type Solved } from '../forms/calculator';
import { decimal, type Decimal } from '../numbers/decimal';
import { SHARES_PER_CONTRACT } from '../numbers/yields';
import { NO_LOT, openingLot, type OpeningLot } from './basis';
import type { Books } from './books';
import { checkEntries } from './checks';
import { wheelFigures, type WheelFigures } from './figures';
import { blankWheel, isCycle, WHEEL_LIMITS, type WheelInputs } from './inputs';
import { Ledger, type Need } from './ledger';
import { rowsOf, type Row } from './timeline';

export interface WheelResult {
  rows: Row[];
  lot: OpeningLot;
  books: Books;
  needs: Map<number, Need>;
  breakeven: Decimal | null;
  /** Null until the wheel has a start, a size, and no doubt about which shares it holds. */
  figures: WheelFigures | null;
}

function solveWheel(inputs: WheelInputs): Solved<WheelResult> {
  const { costBasis, basisKind, cycles } = inputs;
  const contracts = inputs.contracts ?? 1;
  const rows = rowsOf(cycles, contracts);
  const written = checkEntries(rows);
  if (hasProblems(written)) return { problems: written };

  const lot =
    costBasis === null ? NO_LOT : openingLot(costBasis, basisKind, contracts * SHARES_PER_CONTRACT, rows);
  if (lot.cost?.lt(0)) return { problems: { costBasis: { code: 'basisBelowAssigned' } } };
  const ledger = new Ledger(lot, rows, decimal(inputs.fees ?? 0));
  const { books, needs, problems } = ledger;
  if (hasProblems(problems)) return { problems };

  const started = costBasis !== null || cycles.length > 0;
  const figures = started && lot.questions.length === 0 ? wheelFigures(inputs, ledger, rows) : null;
  // With the contracts blank, the breakeven stands as long as every entry has that same unknown size.
  const usesDefault =
    costBasis !== null || cycles.some((entry) => isCycle(entry) && entry.contracts === null);
  const sized = inputs.contracts !== null || !usesDefault;
  const sameSize = cycles.every(
    (entry) =>
      (entry.contracts ?? entry.shares) === null && entry.outcomes.every((part) => part.contracts === null),
  );
  const breakeven = (sized || sameSize) && figures ? figures.breakeven : null;
  return { result: { rows, lot, books, needs, breakeven, figures: sized ? figures : null } };
}

export const wheelCalculator: Calculator<WheelInputs, WheelResult> = {
  limits: WHEEL_LIMITS,
  blank: blankWheel,
  solve: solveWheel,
};
