import { decimal, roundHalfUp, type Amount } from '@/logic/numbers/decimal';
import { NO_FIGURE, type Format } from '@/logic/numbers/format';
import type { Limit } from '@/logic/payoff/outline';
import type { Hue } from '@/theme/palette';

import { counted } from './counts';

export type FigureTone = 'primary' | 'secondary' | 'green' | 'red' | 'orange' | 'blue';

export interface Figure {
  /** Gives the test id `result-<id>`. */
  id?: string;
  label: string;
  value: string;
  tone?: FigureTone;
  /** The input that is missing while the value is a dash, such as "strike". */
  waitsFor?: string;
}

/** The figure that stands for a calculation. The slim bar and History's rows show `second` with it. */
export interface KeyFigure extends Figure {
  second?: Figure;
}

export interface Line extends Figure {
  working?: string;
  total?: boolean;
}

export interface Remark {
  id: string;
  text: string;
  tone: Hue;
}

export interface Verdict {
  word: string;
  tone: Hue;
  reason: { text: string; tone: FigureTone };
}

/** A calculator's results in words, for its result card and its share image. */
export interface Report {
  headline: KeyFigure;
  verdict?: Verdict;
  figures: Figure[];
  footnote?: Remark;
  remarks: Remark[];
}

/** One part of a breakdown. */
export interface Section {
  heading: string;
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

export const waitingText = ({ value, waitsFor }: Pick<Figure, 'value' | 'waitsFor'>): string | undefined =>
  value === NO_FIGURE && waitsFor ? `Needs ${waitsFor}` : undefined;

export const spokenResult = ({ headline: { label, value }, verdict }: Report): string =>
  value === NO_FIGURE
    ? ''
    : present(`${label} ${value}`, verdict?.word !== NO_FIGURE && verdict?.word).join('. ');

/** Leaves out the lines that cannot be computed yet, and the sections that are then empty. */
export const knownSections = (...sections: Section[]): Section[] =>
  sections
    .map((section) => ({ ...section, lines: section.lines.filter((line) => line.value !== NO_FIGURE) }))
    .filter((section) => section.lines.length > 0);

export function profitTone(value: Amount | null | undefined): FigureTone {
  const cents = roundHalfUp(value ?? 0, 2);
  return cents.isZero() ? 'primary' : cents.isNegative() ? 'red' : 'green';
}

export const limitText = (limit: Limit | null | undefined, format: Format): string =>
  limit === 'unlimited' ? 'Unlimited' : format.money(limit);

export const maxLossFigure = (limit: Limit | null | undefined, format: Format): Figure => ({
  id: 'maxLoss',
  label: 'Max loss',
  value: limit && limit !== 'unlimited' && limit.lt(0) ? 'None' : limitText(limit, format),
  tone: limit === 'unlimited' ? 'red' : 'primary',
});

/** " − $1.30 fees", or nothing when there are none. */
export const feesTerm = (sign: '+' | '−', fees: Amount | null, format: Format): string =>
  decimal(fees ?? 0).isZero() ? '' : ` ${sign} ${format.exact(fees)} fees`;

export const daysText = (days: Amount | null, format: Format): string =>
  days === null ? NO_FIGURE : counted(days, 'day', format);

/** The two lines that every return on capital ends with. */
export const returnLines = (
  gain: Amount | null,
  result: { capital: Amount | null; periodReturn: Amount | null; annualized: Amount | null },
  days: number | null,
  format: Format,
): Line[] => [
  {
    label: 'Period return',
    value: format.percent(result.periodReturn),
    working: `${format.money(gain)} ÷ ${format.money(result.capital)}`,
  },
  {
    label: 'Annualized yield',
    value: format.percent(result.annualized),
    working: `${format.percent(result.periodReturn, 2, 4)} × 365 ÷ ${daysText(days, format)}`,
  },
];

export const returnFigures = (
  result: { periodReturn: Amount | null; annualized: Amount | null } | null | undefined,
  format: Format,
): Figure[] => [
  { id: 'annualized', label: 'Annualized', value: format.percent(result?.annualized) },
  { id: 'periodReturn', label: 'Period return', value: format.percent(result?.periodReturn) },
];
