/** The added room outlasts the focus by this long, so that the tap which took it lands before the page moves. */
export const RELEASE_MS = 400;

/** A page's scroll offset, and the blank room that is added at its two ends to make that offset possible. */
export interface Placing {
  offset: number;
  above: number;
  below: number;
}

/**
 * The placing that keeps a field where it is on screen after it has moved down its page by `shift`.
 * `range` is how far the content alone can scroll, and negative when it is shorter than the page.
 */
export function placingAfter(
  shift: number,
  { offset, above }: Omit<Placing, 'below'>,
  range: number,
): Placing {
  const wanted = offset - above + shift;
  return {
    offset: Math.max(0, wanted),
    above: Math.max(0, -wanted),
    below: wanted > 0 ? Math.max(0, wanted - range) : 0,
  };
}
