export const SPACE = { hair: 2, xs: 4, s: 8, m: 12, l: 16, xl: 24 };

export const RADIUS = { inner: 7, control: 9, card: 12, sheet: 16, pill: 22 };

export const SIZE = {
  touch: 44,
  listRow: 48,
  inputRow: 60,
  /** The bar of buttons under a page. */
  actionBar: 60,
  /** Left free at the end of a list, where a toast would lie over its last row. */
  floatingRoom: 96,
  /** A wide window centres one column. */
  column: 560,
};
