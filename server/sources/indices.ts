/** Each provider marks an index in its own way, so they have to be told from stocks. */
export const INDICES: ReadonlySet<string> = new Set(['SPX', 'XSP', 'NDX', 'RUT', 'VIX']);
