import type { Decimal } from '@/logic/numbers/decimal';
import type { Format } from '@/logic/numbers/format';
import { lastBreakeven } from '@/logic/wheel/standing';
import type { Hue } from '@/theme/palette';

import { present, type Figure } from '../report';
import { breakevenText, type WheelAnswer } from './report';

export interface Steps {
  values: (number | null)[];
  key: Figure & { hue: Hue };
  levels: (Figure & { hue: Hue; level: number })[];
  across: string;
  description: string;
}

/** The breakeven after each entry, or null while no entry has one. */
export function breakevenSteps({ inputs, result: { figures } }: WheelAnswer, format: Format): Steps | null {
  const breakevens = figures?.steps.map(lastBreakeven) ?? [];
  const known = breakevens.filter((value) => value !== null);
  const [first, last] = [known[0], known[known.length - 1]];
  if (!first || !last) return null;

  const level = (label: string, hue: Hue, value: Decimal | number | null | undefined) =>
    value ? { label, hue, value: format.money(value), level: Number(value) } : null;
  const levels = present(
    level('Price paid', 'secondary', figures?.pricePaid),
    level('Price now', 'blue', inputs.underlyingPrice),
  );
  return {
    values: breakevens.map((value) => value?.toNumber() ?? null),
    key: { label: 'Latest breakeven', hue: 'green', value: breakevenText(last, format) },
    levels,
    across: 'Entry',
    description: `The breakeven goes from ${format.money(first)} to ${format.money(last)}. ${levels.map(({ label, value }) => `${label} ${value}.`).join(' ')}`,
  };
}
