import type { RateName } from '@contract/replies';

import type { CalendarDate } from '../dates/calendarDate';
import { decimal, type Decimal } from '../numbers/decimal';
import type { Dating } from './dating';
import { INDICES } from './indices';
import type { BoxInputs } from './inputs';
import { overnightToEffective } from './rates';

export interface Reference {
  name: RateName;
  source: 'published' | BoxInputs['manualRefKind'];
  date: CalendarDate | null;
  /** As published or typed, as a fraction. */
  quoted: Decimal;
  /** On the box's basis: effective annual, ACT/365. */
  effective: number;
}

/** A typed rate comes before the fixing. */
export function referenceFor(inputs: BoxInputs, { fixing }: Dating): Reference | null {
  const reference = (source: Reference['source'], ratePct: number, date: CalendarDate | null): Reference => ({
    name: INDICES[inputs.index].reference,
    source,
    date,
    quoted: decimal(ratePct).shiftedBy(-2),
    effective: (source === 'annual' ? ratePct : overnightToEffective(ratePct)) / 100,
  });

  if (inputs.manualRefRate !== null) return reference(inputs.manualRefKind, inputs.manualRefRate, null);
  return fixing && reference('published', fixing.ratePct, fixing.effectiveDate);
}
