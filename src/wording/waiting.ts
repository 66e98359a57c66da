/** An input by its name in "Needs …", with what it holds. */
export type Need = readonly [name: string, value: unknown];

/** The first of a figure's inputs that is blank. */
export const firstBlank = (...needs: Need[]): string | undefined =>
  needs.find(([, value]) => value === null)?.[0];

/** What a headline or a chart waits for while a field is refused. */
export const A_FIX = 'a fix to the field in red';
