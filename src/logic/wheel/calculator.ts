import { hasProblems, type Calculator } from '../forms/calculator';
import type { Problems } from '../forms/problem';
import type { Decimal } from '../numbers/decimal';
import { NO_LOT, openingLot, type OpeningLot } from './basis';
import type { Books } from './books';
import { checkPlan, checkPremiums, checkRows } from './checks';
import type { WheelEvent } from './events';
import { wheelFigures, type WheelFigures } from './figures';
import { blankWheel, WHEEL_LIMITS, type WheelInputs } from './inputs';
import { Ledger, type Need } from './ledger';
import { openOptions, type OpenOption } from './openOptions';
import { placeClosings } from './order';
import { rowsOf, type Row } from './rows';
import { priceNow } from './splits';

export interface WheelResult {
  /** In played order. */
  rows: Row[];
  events: WheelEvent[];
  open: OpenOption[];
  lot: OpeningLot;
  books: Books;
  /** By the entry's index. */
  needs: Map<number, Need>;
  /** The underlying price, after the splits since. */
  price: number | null;
  breakeven: Decimal | null;
  /** Null until the wheel has a start, a size, and no doubt about which shares it holds. */
  figures: WheelFigures | null;
}

export const hasStarted = ({ costBasis, cycles }: WheelInputs): boolean =>
  costBasis !== null || cycles.length > 0;

/** With the wheel's contracts blank, a breakeven stands as long as every entry has that same unknown size. */
const allOneSize = ({ cycles }: WheelInputs): boolean =>
  cycles.every(
    ({ contracts, shares, outcomes }) =>
      (contracts ?? shares) === null && outcomes.every((outcome) => outcome.contracts === null),
  );

/** Plays a campaign to its end, whatever is wrong with it. With any problem, its rows are there but no figures. */
export function playWheel(inputs: WheelInputs): { result: WheelResult; problems: Problems } {
  const { costBasis, basisKind, cycles } = inputs;
  const usual = inputs.contracts ?? 1;
  const rows = rowsOf(cycles);
  placeClosings(rows);
  const lot = costBasis === null ? NO_LOT : openingLot(costBasis, basisKind, usual, rows);
  const ledger = new Ledger(rows, lot, usual, inputs.fees);
  const { books, events, needs } = ledger;
  const price = priceNow(inputs);
  const open = openOptions(rows);

  // A mistake in one entry has later ones go wrong too, so only the first kind found is told.
  const checks: (() => Problems)[] = [
    () => ({ ...checkRows(rows), ...checkPremiums(events, price, books) }),
    (): Problems => (lot.cost?.lt(0) ? { costBasis: { code: 'basisBelowAssigned' } } : {}),
    () => ledger.problems,
    () => checkPlan(inputs, price, books),
  ];
  const problems = checks.reduce<Problems>((found, check) => (hasProblems(found) ? found : check()), {});

  const known = hasStarted(inputs) && lot.questions.length === 0 && !hasProblems(problems);
  const figures = known ? wheelFigures(inputs, price, ledger, rows, open) : null;
  const sized =
    inputs.contracts !== null || (costBasis === null && !rows.some((row) => row.countFrom === 'wheel'));
  const breakeven = figures && (sized || allOneSize(inputs)) ? figures.breakeven : null;
  const result = { rows, events, open, lot, books, needs, price, breakeven, figures: sized ? figures : null };
  return { result, problems };
}

export const wheelCalculator: Calculator<WheelInputs, WheelResult> = {
  limits: WHEEL_LIMITS,
  blank: blankWheel,
  solve(inputs) {
    const { result, problems } = playWheel(inputs);
    return hasProblems(problems) ? { problems } : { result };
  },
};
