/** What a cell says in the American spelling and in the European one. Null where it cannot be that. */
export interface Readings<Value> {
  us: Value | null;
  eu: Value | null;
}
export type Spelling = keyof Readings<unknown>;

/** The spelling shown by the cells that can be read in only one: null without any, 'mixed' with both. */
export function spellingOf<Value>(
  cells: Iterable<string>,
  read: (cell: string) => Readings<Value>,
): Spelling | 'mixed' | null {
  let found: Spelling | null = null;
  for (const cell of cells) {
    const { us, eu } = read(cell);
    if ((us === null) === (eu === null)) continue;
    const shown = us === null ? 'eu' : 'us';
    if (found && found !== shown) return 'mixed';
    found = shown;
  }
  return found;
}
