import { createFormat, type Format } from '../numbers/format';
import type { Format1, Format1Number } from './shapes';

// Format 1 did not store whose a title was, so its default titles are worked out again here.

const NAMES: Record<string, string> = {
  'covered-call': 'Covered call',
  'cash-secured-put': 'Cash-secured put',
  'naked-put': 'Naked put',
  'naked-call': 'Naked call',
  'bull-put-spread': 'Bull put spread',
  'bear-call-spread': 'Bear call spread',
  'iron-condor': 'Iron condor',
  wheel: 'Wheel',
};

const GROUP_MARKS = [',', '.', ' ', '\u00a0', '\u202f', '’', "'", ''];

const joined = (mark: string, ...parts: unknown[]) => parts.filter(Boolean).join(mark);
const amount = (number: Format1Number | undefined) => (typeof number === 'number' ? number : null);

function defaultTitle(calculator: string, inputs: unknown, format: Format): string {
  const exact = (number: Format1Number | undefined) => format.exact(amount(number));
  const days = (count: Format1Number) =>
    count && `${format.number(amount(count))} day${count === 1 ? '' : 's'}`;
  const strikes = (...all: Format1Number[]) =>
    joined('/', ...all.map((strike) => strike && String(strike).replace('.', format.separators.decimal)));
  const named = (ticker: string | null) =>
    ticker?.trim() ? `${ticker.trim()} ${NAMES[calculator]?.toLowerCase()}` : NAMES[calculator];

  switch (calculator) {
    case 'roll': {
      const { buyback, newPremium, newDte } = inputs as Format1<'roll'>;
      return joined(', ', `Roll ${exact(buyback)} to ${exact(newPremium)}`, days(newDte));
    }
    case 'box': {
      const { index, lowK, highK, dte, mode, side } = inputs as Format1<'box'>;
      const borrows = mode === 'inverse' ? side === 'borrow' : mode === 'credit';
      return joined(', ', `${index} ${strikes(lowK, highK)} ${borrows ? 'loan' : 'deposit'}`, days(dte));
    }
    case 'sizing': {
      const { capital, riskPct } = inputs as Format1<'sizing'>;
      return `Sizing ${format.money(amount(capital), 0)}, ${format.number(amount(riskPct))}% risk`;
    }
    case 'wheel': {
      const { ticker, costBasis, cycles } = inputs as Format1<'wheel'>;
      const start = costBasis ?? cycles.find(({ strike }) => strike !== null)?.strike;
      return joined(' ', named(ticker), start && `from ${exact(start)}`);
    }
    default: {
      const { ticker, legs, dte } = inputs as Format1<'strategy'>;
      return joined(
        ', ',
        joined(' ', named(ticker), strikes(...legs.map(({ strike }) => strike))),
        days(dte),
      );
    }
  }
}

/** Whether the app wrote this title, with the number marks of any device. */
export const isDefaultTitle = (title: string, calculator: string, inputs: unknown): boolean =>
  GROUP_MARKS.some((group) =>
    (['.', ','] as const).some(
      (decimal) =>
        decimal !== group && title === defaultTitle(calculator, inputs, createFormat({ decimal, group })),
    ),
  );
