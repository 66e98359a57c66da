import type { Benchmark } from '@/logic/box/benchmarks';
import type { Dating } from '@/logic/box/dating';
import type { Deal } from '@/logic/box/deal';
import type { IndexContract } from '@/logic/box/indices';
import type { BoxInputs, Side } from '@/logic/box/inputs';
import type { Reference } from '@/logic/box/reference';
import type { LookupFailure } from '@/logic/lookupFailure';
import type { Format } from '@/logic/numbers/format';
import type { RateName } from '@contract/replies';

import { asOfText, writtenDate } from '../dates';
import { present, type Line, type Remark } from '../report';
import { LOOKUP_FAILURE } from '../ticker';
import { rateText, verdictTone } from './terms';

export const RATE_NAMES: Record<RateName, string> = { SOFR: 'SOFR', ESTR: '€STR' };

export const REFERENCE = { retry: 'Try again' };

const NOTICES: Record<RateName, string> = {
  SOFR: 'Source: Federal Reserve Bank of New York. The SOFR is subject to the Terms of Use posted at newyorkfed.org. The New York Fed is not responsible for publication of the SOFR by Options Premium Calculator, does not sanction or endorse any particular republication, and has no liability for your use.',
  ESTR: 'Source: European Central Bank.',
};

/** What the publisher asks to be said wherever its rate is shown. */
export const sourceNotice = (...shown: (Reference | null | undefined)[]): string | undefined => {
  const published = shown.find((reference) => reference?.date);
  return published
    ? `${NOTICES[published.name]} The converted rate is this app’s own calculation, not a published figure.`
    : undefined;
};

/** As it reads inside a sentence. */
export const referenceName = ({ name, date }: Reference): string =>
  date ? RATE_NAMES[name] : 'your typed rate';

export const referenceLabel = ({ name, date }: Reference): string => (date ? RATE_NAMES[name] : 'Typed rate');

export const referenceHeading = (name: RateName): string => `Against ${RATE_NAMES[name]} and your own rates`;

export const quotedText = (reference: Reference, format: Format): string =>
  format.percent(reference.quoted, 2, 4);

const KEPT_WITH: Partial<Record<Dating['kind'], string>> = {
  saved: ', as saved with this box',
  earlier: ', as when the price was typed',
};

/** `stale` is about the latest fixing, so it says nothing of one that is kept with a box. */
export function referenceFootnote(
  reference: Reference | null,
  { kind }: Dating,
  stale: boolean,
): Remark | undefined {
  if (!reference) {
    return kind === 'saved'
      ? { id: 'noReference', text: 'Saved without a reference rate', tone: 'secondary' }
      : undefined;
  }
  const { name, date, source } = reference;
  const outdated = stale && date !== null && !KEPT_WITH[kind];
  const text = date
    ? `${RATE_NAMES[name]} ${asOfText(date, outdated)}${KEPT_WITH[kind] ?? ''}`
    : `Reference typed by you, as an ${source} rate`;
  return { id: 'refDate', text, tone: outdated ? 'orange' : 'secondary' };
}

export const noFixingThenText = (name: RateName, { date }: Dating): string =>
  `No ${RATE_NAMES[name]} rate is kept for ${writtenDate(date)}, and a later one would not compare. You can type that day’s.`;

const WHAT_NEXT: Partial<Record<LookupFailure, string>> = {
  offline: 'It arrives by itself once you are online.',
  unreachable: 'The app keeps trying.',
  sourceDown: 'The app keeps trying.',
};

export const noFixingText = (name: RateName, failure: LookupFailure | null): string =>
  present(
    `No ${RATE_NAMES[name]} rate is on this device yet.`,
    failure ? LOOKUP_FAILURE[failure] : 'It is being looked up.',
    failure && WHAT_NEXT[failure],
    'You can also type one.',
  ).join(' ');

export const ownRateFields = ({ market, reference }: IndexContract, kind: BoxInputs['manualRefKind']) => ({
  margin: { label: 'Margin rate', hint: '%, your broker’s' },
  bond:
    market === 'US'
      ? { label: 'Treasury yield', hint: '%, semiannual' }
      : { label: 'Bund yield', hint: '%, annual' },
  typed: {
    label: `In place of ${RATE_NAMES[reference]}`,
    hint: kind === 'overnight' ? '%, simple ACT/360' : '% a year, effective',
  },
});

const BENCHMARKS: Record<Benchmark['kind'], Record<'mark' | 'name' | 'assumed', string>> = {
  margin: { mark: 'Margin', name: 'margin', assumed: 'if it stays there' },
  treasury: { mark: 'Treasury', name: 'Treasury', assumed: 'for the same term, before tax' },
  bund: { mark: 'Bund', name: 'Bund', assumed: 'for the same term, before tax' },
};

/** The verb, and what the box does when it is the better deal and the worse. */
export const SIDE_WORDS: Record<Side, Record<'verb' | 'better' | 'worse', string>> = {
  borrow: { verb: 'costs', better: 'less', worse: 'more' },
  lend: { verb: 'earns', better: 'more', worse: 'less' },
};

export function benchmarkLine(
  { kind, effective, advantage, verdict }: Benchmark,
  side: Side,
  format: Format,
): Line {
  const { name, assumed } = BENCHMARKS[kind];
  const words = SIDE_WORDS[side];
  return {
    id: `against.${kind}`,
    label: `${side === 'borrow' ? 'Cost' : 'Return'} against ${name}`,
    value: verdict === 'level' ? 'the same' : `${format.money(advantage.abs())} ${words[verdict]}`,
    tone: verdictTone(verdict),
    working: `At ${rateText(effective, format)} effective, ${assumed}`,
  };
}

/** Null while there is nothing to hold the box against. */
export function rateScale(deal: Deal, reference: Reference | null, others: Benchmark[], format: Format) {
  const mark = (name: string, rate: number) => ({ name, rate, value: rateText(rate, format) });
  const marks = present(
    reference && mark(reference.date ? RATE_NAMES[reference.name] : 'Typed', reference.effective),
    ...others.map(({ kind, effective }) => mark(BENCHMARKS[kind].mark, effective)),
  );
  if (marks.length === 0) return null;
  const box = mark('This box', deal.allInRate);
  return {
    box,
    hue: verdictTone(reference ? deal.comparison?.verdict : others[0]?.verdict) ?? ('blue' as const),
    marks,
    caption: 'Converted to effective annual rates',
    description: `${[box, ...marks].map(({ name, value }) => `${name} ${value}`).join(', ')}, all effective annual.`,
  };
}
