import { decimal, roundHalfUp, type Amount } from '@/logic/numbers/decimal';
import { NO_FIGURE, type Format } from '@/logic/numbers/format';
import type { Limit } from '@/logic/payoff/outline';

export type FigureTone = 'primary' | 'secondary' | 'green' | 'red' | 'orange' | 'blue';

export interface Figure {
  /** Gives the test id `result-<id>`. */
  id?: string;
  label: string;
  value: string;
  tone?: FigureTone;
}

export interface Line extends Figure {
  working?: string;
  total?: boolean;
}

export interface Remark {
  id?: string;
  text: string;
  tone: Exclude<FigureTone, 'primary'>;
}

/** A calculator's results in words, for its result card and its share image. */
export interface Report {
  headline: Figure;
  figures: Figure[];
  remarks: Remark[];
}

/** One part of a breakdown. */
export interface Section {
  heading?: string;
  lines: Line[];
  note?: string;
}

export interface Help {
  heading: string;
  text: string;
}

/** The items that apply. */
export const present = <Item>(...items: (Item | false | null | undefined | '' | 0)[]): Item[] =>
  items.filter((item): item is Item => Boolean(item));

/** Leaves out the lines that cannot be computed yet, and the sections that are then empty. */
export const knownSections = (...sections: Section[]): Section[] =>
  sections
    .map((section) => ({ ...section, lines: section.lines.filter((line) => line.value !== NO_FIGURE) }))
    .filter((section) => section.lines.length > 0);

export function profitTone(value: Amount | null): FigureTone {
  const cents = roundHalfUp(value ?? 0, 2);
  return cents.isZero() ? 'primary' : cents.isNegative() ? 'red' : 'green';
}

export const limitText = (limit: Limit | null, format: Format): string =>
  limit === 'unlimited' ? 'Unlimited' : format.money(limit);

export const maxLossFigure = (limit: Limit | null, format: Format): Figure => ({
  id: 'maxLoss',
  label: 'Max loss',
  value: limit && limit !== 'unlimited' && limit.lt(0) ? 'None' : limitText(limit, format),
  tone: limit === 'unlimited' ? 'red' : 'primary',
});

/** " − $1.30 fees", or nothing when there are none. */
export const feesTerm = (sign: '+' | '−', fees: Amount | null, format: Format): string =>
  decimal(fees ?? 0).isZero() ? '' : ` ${sign} ${format.exact(fees)} fees`;
