export type RollProblem =
  { code: 'heldTooLong' } | { code: 'premiumOutOfLine'; times: number; hasStrike: boolean };
