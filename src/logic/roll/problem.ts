export type RollProblem = { code: 'heldTooLong' };
