import type { Reference } from '@/logic/box/reference';
import type { Currency, Format } from '@/logic/numbers/format';
import type { RateName } from '@contract/replies';

import { asOfText } from '../dates';
import type { Remark } from '../report';

const RATE_NAMES: Record<RateName, string> = { SOFR: 'SOFR', ESTR: '€STR' };

export const REFERENCE = { useLatest: 'Use the latest rate' };

const NOTICES: Record<RateName, string> = {
  SOFR: 'Source: Federal Reserve Bank of New York. The SOFR is subject to the Terms of Use posted at newyorkfed.org. The New York Fed is not responsible for publication of the SOFR by Options Premium Calculator, does not sanction or endorse any particular republication, and has no liability for your use.',
  ESTR: 'Source: European Central Bank.',
};

/** What the publisher asks to be said wherever its rate is shown. */
export const sourceNotice = (reference: Reference | null | undefined): string | undefined =>
  reference?.date
    ? `${NOTICES[reference.name]} The converted rate is this app’s own calculation, not a published figure.`
    : undefined;

/** As it reads inside a sentence. */
export const referenceName = ({ name, date }: Reference): string =>
  date ? RATE_NAMES[name] : 'your typed rate';

export const referenceLabel = ({ name, date }: Reference): string => (date ? RATE_NAMES[name] : 'Typed rate');

export const referenceHeading = (name: RateName): string => `Against ${RATE_NAMES[name]}`;

export const quotedText = (reference: Reference, format: Format): string =>
  format.percent(reference.quoted, 2, 4);

export function referenceFootnote(reference: Reference, stale: boolean): Remark {
  const { name, date, source } = reference;
  const outdated = stale && source === 'latest';
  const text = date
    ? `${RATE_NAMES[name]} ${asOfText(date, outdated)}${source === 'saved' ? ', as saved with this box' : ''}`
    : `Reference typed by you, as an ${source} rate`;
  return { id: 'refDate', text, tone: outdated ? 'orange' : 'secondary' };
}

export const noReferenceText = (name: RateName): string =>
  `No ${RATE_NAMES[name]} rate is on this device yet. It arrives by itself once you are online, or you can type one.`;

export const typedRateField = (kind: 'overnight' | 'annual') => ({
  label: 'Your own rate',
  hint: kind === 'overnight' ? '%, simple ACT/360' : '% a year, effective',
});

export const typedRateClearedText = (currency: Currency): string =>
  `Your own rate was for ${currency === '$' ? 'dollars' : 'euros'}, so it is cleared`;
