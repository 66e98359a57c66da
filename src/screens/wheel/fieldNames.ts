const FIRST_OUTCOME: Record<string, string> = {
  kind: 'outcome',
  contracts: 'outcomeContracts',
  date: 'closeDate',
  fees: 'closeFees',
  feeUnit: 'closeFeeUnit',
};

/** A field's name in test ids: those of a cycle's first outcome read as the cycle's own. */
export const nameOf = (path: string): string =>
  path.replace(/outcomes\.0\.(\w+)$/, (_, field: string) => FIRST_OUTCOME[field] ?? field);
