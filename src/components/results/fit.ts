/** The width of a tabular digit of Inter, in ems, with a little to spare. */
const DIGIT_EMS = 0.66;
const NARROW = /[.,\s’'ilt]/g;

/** A generous guess at a figure's width, since only the phones can shrink text to fit by themselves. */
export const figureWidth = (text: string, fontSize: number): number =>
  (text.length - 0.55 * (text.match(NARROW)?.length ?? 0)) * DIGIT_EMS * fontSize;
