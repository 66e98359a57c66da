import { roundHalfUp } from '../numbers/decimal';
import { landmarks, type Risk, type Span } from './curve';
import { payoffOutline, profitAt } from './outline';

/** A finger within this share of the range from a strike, breakeven or the price means that very one. */
const SNAP = 0.015;
const STEPS = 100;

/** The roundest step that still gives every hundredth of the range a price of its own, and at least a cent. */
export const priceStep = ([low, high]: Span): number =>
  Math.max(0.01, 10 ** Math.floor(Math.log10((high - low) / STEPS)));

const within = ([low, high]: Span, price: number) => Math.min(high, Math.max(low, price));

const onStep = (span: Span, price: number): number => {
  const step = priceStep(span);
  return within(span, roundHalfUp(Math.round(price / step) * step, 2).toNumber());
};

/** The price that a touch at `price` stands for. */
export function touchedPrice(risk: Risk, span: Span, price: number): number {
  const distance = (mark: number) => Math.abs(mark - price);
  const [nearest] = [...landmarks(risk), ...(risk.currentPrice === null ? [] : [risk.currentPrice])]
    .filter((mark) => mark === within(span, mark) && distance(mark) <= (span[1] - span[0]) * SNAP)
    .sort((a, b) => distance(a) - distance(b));
  return nearest ?? onStep(span, price);
}

/** The next price for an arrow key or a screen reader: about a fortieth of the range on. */
export const steppedPrice = (span: Span, price: number, direction: 1 | -1): number =>
  onStep(span, price + direction * Math.max(priceStep(span), (span[1] - span[0]) / 40));

/** Exact, where the curve's points are floats. */
export const profitAtPrice = ({ position }: Risk, price: number) => profitAt(payoffOutline(position), price);
