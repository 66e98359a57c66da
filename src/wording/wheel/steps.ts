import type { Decimal } from '@/logic/numbers/decimal';
import type { Format } from '@/logic/numbers/format';
import { breakevenSeries } from '@/logic/wheel/trades';
import type { Hue } from '@/theme/palette';

import { present, type Figure } from '../report';
import { breakevenText, type WheelAnswer } from './figures';

export interface Steps {
  values: (number | null)[];
  key: Figure & { hue: Hue };
  levels: (Figure & { hue: Hue; level: number })[];
  across: string;
  description: string;
}

/** The breakeven after each step, or null while none has one. */
export function breakevenSteps({ result }: WheelAnswer, format: Format): Steps | null {
  const { figures } = result;
  const breakevens = figures ? breakevenSeries(result) : [];
  const known = breakevens.filter((value) => value !== null);
  const [first, last] = [known[0], known[known.length - 1]];
  if (!first || !last) return null;

  const level = (label: string, hue: Hue, value: Decimal | number | null | undefined) =>
    value ? { label, hue, value: format.money(value), level: Number(value) } : null;
  const levels = present(
    level('Price paid', 'secondary', figures?.pricePaid),
    level('Price', 'blue', result.price),
  );
  return {
    values: breakevens.map((value) => value?.toNumber() ?? null),
    key: { label: 'Latest breakeven', hue: 'orange', value: breakevenText(last, format) },
    levels,
    across: 'Step',
    description: `The breakeven goes from ${format.money(first)} to ${format.money(last)}. ${levels.map(({ label, value }) => `${label} ${value}.`).join(' ')}`,
  };
}
