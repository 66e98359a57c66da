import { netProfit, perShare, stageOf, type Books, type Stage, type Total } from './books';

/** The books once an entry was made, and once what closed before the next entry had closed. */
export interface Step {
  entered: Books;
  after: Books;
}

interface Standing {
  stage: Stage;
  hasBreakeven: boolean;
  /** The breakeven or, where there is none, the result so far. */
  value: Total;
}

export function standingAfter({ after }: Step): Standing {
  const stage = stageOf(after);
  const hasBreakeven = stage === 'holding' || stage === 'putOpen';
  return { stage, hasBreakeven, value: hasBreakeven ? perShare(after.netCost, after) : netProfit(after) };
}

/** The breakeven after an entry or, if its outcome left none, while it was open. */
export const lastBreakeven = ({ entered, after }: Step): Total =>
  perShare(after.netCost, after) ?? perShare(entered.netCost, entered);
