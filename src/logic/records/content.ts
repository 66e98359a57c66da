import type { BoxResult } from '../box/calculator';
import { INDICES } from '../box/indices';
import type { BoxInputs } from '../box/inputs';
import type { Answer } from '../forms/schemas';
import type { Decimal } from '../numbers/decimal';
import type { Limit } from '../payoff/outline';
import type { RollInputs, RollResult } from '../roll/calculator';
import type { SizingInputs, SizingResult } from '../sizing/calculator';
import type { StrategyResult } from '../strategies/calculator';
import type { StrategyId } from '../strategies/catalog';
import type { StrategyInputs } from '../strategies/inputs';
import type { WheelResult } from '../wheel/calculator';
import type { WheelInputs } from '../wheel/inputs';
import type { Content } from './calculation';

// Each of these is null until its calculator has a main figure to save.

/** Adding zero turns a negative zero, which JSON cannot keep, into zero. */
const plain = (value: Decimal) => value.toNumber() + 0;

function pick<Name extends string>(source: Record<NoInfer<Name>, Decimal | null>, ...names: Name[]) {
  const known = names.flatMap((name) => (source[name] ? [[name, plain(source[name])]] : []));
  return Object.fromEntries(known) as Partial<Record<Name, number>>;
}

const limit = <Name extends string>(name: Name, value: Limit | null) =>
  (value ? { [name]: value === 'unlimited' ? null : plain(value) } : {}) as Partial<
    Record<Name, number | null>
  >;

const RETURNS = ['netProfit', 'capital', 'periodReturn', 'annualized'] as const;

export function strategyContent(
  strategy: StrategyId,
  { inputs, result }: Answer<StrategyInputs, StrategyResult>,
): Content | null {
  if (!result.netProfit) return null;
  const outputs = {
    ...pick(result, ...RETURNS),
    ...(result.breakevens && { breakevens: result.breakevens.map(plain) }),
    ...limit('maxProfit', result.netProfit),
    ...limit('maxLoss', result.maxLoss),
  };
  return { kind: 'strategy', strategy, inputs, outputs };
}

export function wheelContent({ inputs, result }: Answer<WheelInputs, WheelResult>): Content | null {
  const { figures, breakeven } = result;
  if (!breakeven && !figures?.netProfit) return null;
  const outputs = {
    ...(breakeven ? { breakevens: [plain(breakeven)] } : figures?.stage === 'closed' && { breakevens: [] }),
    ...(figures && {
      ...pick(figures, ...RETURNS, 'allInBreakeven'),
      ...limit('maxProfit', figures.maxProfit),
      ...limit('maxLoss', figures.maxLoss),
      shares: figures.books.shares,
    }),
  };
  return { kind: 'strategy', strategy: 'wheel', inputs, outputs };
}

export function rollContent({ inputs, result }: Answer<RollInputs, RollResult>): Content | null {
  if (!result.netCredit) return null;
  const outputs = {
    ...pick(result, 'netCredit', 'origDaily', 'newDaily', 'origAnnual', 'newAnnual'),
    ...(result.verdict && { verdict: result.verdict }),
  };
  return { kind: 'roll', strategy: null, inputs, outputs };
}

export function boxContent({
  inputs,
  result: { deal, reference },
}: Answer<BoxInputs, BoxResult>): Content | null {
  if (!deal) return null;
  const fixing = reference?.date
    ? { name: reference.name, ratePct: plain(reference.quoted.shiftedBy(2)), effectiveDate: reference.date }
    : null;
  const outputs = {
    rate: deal.rate,
    premium: plain(deal.premium),
    rateAfterFees: deal.rateAfterFees,
    refName: INDICES[inputs.index].reference,
    refRate: reference && plain(reference.quoted),
    refDate: reference?.date ?? null,
    spreadBps: deal.comparison?.spreadBps ?? null,
  };
  return { kind: 'box', strategy: null, inputs: { ...inputs, reference: fixing }, outputs };
}

export function sizingContent({ inputs, result }: Answer<SizingInputs, SizingResult>): Content | null {
  if (!result.maxContracts) return null;
  const outputs = {
    ...pick(result, 'maxContracts', 'committed', 'available', 'reserve', 'notional', 'leverage'),
    stress: result.stress.map((row) => ({
      shock: row.shock,
      ...pick(row, 'margin', 'contractsAllowed', 'shortfall'),
    })),
  };
  return { kind: 'sizing', strategy: null, inputs, outputs };
}
