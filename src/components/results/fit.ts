/** The width of a tabular digit of Inter, in ems, with a little to spare. */
const DIGIT_EMS = 0.66;
const NARROW = /[.,\s’'ilt]/g;
const WIDE = /[%MWmw]/g;

const count = (text: string, characters: RegExp) => text.match(characters)?.length ?? 0;

/** A generous guess at a figure's width, since only the phones can shrink text to fit by themselves. */
export const figureWidth = (text: string, fontSize: number): number =>
  (text.length + 0.55 * (count(text, WIDE) - count(text, NARROW))) * DIGIT_EMS * fontSize;

/** The width of the longest stretch that cannot wrap. */
export const widestWord = (text: string, fontSize: number): number =>
  Math.max(...text.split(' ').map((word) => figureWidth(word, fontSize)));

/** The largest font size at which a figure fits `width`, before the system's `fontScale` enlarges it. */
export const fittedSize = (text: string, width: number, fontScale: number): number =>
  Math.floor(width / figureWidth(text, fontScale));
