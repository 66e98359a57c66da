import type { Rate, RateName } from '@contract/replies';

import type { CalendarDate } from '../dates/calendarDate';
import { decimal, type Decimal } from '../numbers/decimal';
import { INDICES } from './indices';
import type { BoxInputs } from './inputs';
import { overnightToEffective } from './rates';

export interface Reference {
  name: RateName;
  /** 'latest' and 'saved' are published fixings; 'overnight' and 'annual' are typed. */
  source: 'latest' | 'saved' | BoxInputs['manualRefKind'];
  date: CalendarDate | null;
  /** As published or typed, as a fraction. */
  quoted: Decimal;
  /** On the box's basis: effective annual, ACT/365. */
  effective: number;
}

export type LatestRates = Partial<Record<RateName, Rate>>;

/** A typed rate comes first, then the fixing that the box was saved with, then the latest. */
export function referenceFor(inputs: BoxInputs, latest: LatestRates): Reference | null {
  const name = INDICES[inputs.index].reference;
  const reference = (source: Reference['source'], ratePct: number, date: CalendarDate | null): Reference => ({
    name,
    source,
    date,
    quoted: decimal(ratePct).shiftedBy(-2),
    effective: (source === 'annual' ? ratePct : overnightToEffective(ratePct)) / 100,
  });

  if (inputs.manualRefRate !== null) return reference(inputs.manualRefKind, inputs.manualRefRate, null);
  const saved = inputs.reference?.name === name ? inputs.reference : null;
  const fixing = saved ?? latest[name];
  return fixing ? reference(saved ? 'saved' : 'latest', fixing.ratePct, fixing.effectiveDate) : null;
}
