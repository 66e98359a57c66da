import { INDICES } from '../box/indices';
import { sideOf } from '../box/inputs';
import { given, type Amount } from '../numbers/decimal';
import type { Calculation } from '../records/calculation';
import type { Leg } from '../strategies/inputs';
import { LEG_ROLES, type LegRole } from '../strategies/strategy';
import { isCycle } from '../wheel/inputs';

const IDENTITY = ['id', 'kind', 'strategy', 'title', 'createdAt', 'updatedAt', 'currency'] as const;

// prettier-ignore
const INPUTS = [
  'ticker', 'underlyingPrice', 'contracts', 'dte', 'fees', 'margin',
  'longPutStrike', 'longPutPremium', 'shortPutStrike', 'shortPutPremium',
  'shortCallStrike', 'shortCallPremium', 'longCallStrike', 'longCallPremium',
  'costBasis', 'cycles',
  'origPremium', 'origDaysTotal', 'origDaysHeld', 'buyback', 'newPremium', 'newDte',
  'index', 'mode', 'side', 'lowK', 'highK', 'targetRate', 'targetBps',
  'riskPct', 'marginPerContract', 'strike', 'multiplier',
] as const;

// prettier-ignore
const OUTPUTS = [
  'capital', 'netProfit', 'periodReturn', 'annualized', 'breakeven', 'upperBreakeven', 'maxProfit', 'maxLoss',
  'allInBreakeven', 'shares',
  'netCredit', 'origDaily', 'newDaily', 'origAnnual', 'newAnnual', 'verdict',
  'premium', 'rate', 'rateAfterFees', 'refName', 'refRate', 'refDate', 'spreadBps',
  'maxContracts', 'committed', 'available', 'reserve', 'notional', 'leverage',
] as const;

/** The same for every kind of record. People's spreadsheets count on the order, so add at the end. */
export const COLUMNS = [...IDENTITY, ...INPUTS, ...OUTPUTS];

type Column = (typeof COLUMNS)[number];
export type Cell = string | Amount | null | undefined;
type Cells = Partial<Record<Column, Cell>>;

function legCells(legs: Leg[]): Cells {
  const cells: Cells = {};
  for (const role of Object.keys(LEG_ROLES) as LegRole[]) {
    const leg = legs.find(({ side, type }) => side === LEG_ROLES[role].side && type === LEG_ROLES[role].type);
    cells[`${role}Strike`] = leg?.strike;
    cells[`${role}Premium`] = leg?.premium;
  }
  return cells;
}

const limitCell = (limit: number | null | undefined): Cell => (limit === null ? 'Unlimited' : limit);

/** Most fields fill the column of their own name. */
function figureCells(record: Calculation): Cells {
  if (record.kind === 'box') {
    const { inputs, outputs } = record;
    const target = inputs.mode === 'inverse' && inputs.targetKind;
    return {
      ...inputs,
      ...outputs,
      currency: INDICES[inputs.index].currency === '€' ? 'EUR' : 'USD',
      side: sideOf(inputs),
      targetRate: target === 'rate' ? given([inputs.targetRate], (percent) => percent.shiftedBy(-2)) : null,
      targetBps: target === 'spread' ? inputs.targetBps : null,
    };
  }
  if (record.kind !== 'strategy') return { ...record.inputs, ...record.outputs };
  const { breakevens, maxProfit, maxLoss } = record.outputs;
  return {
    ...(record.strategy === 'wheel'
      ? { ...record.inputs, cycles: record.inputs.cycles.filter(isCycle).length }
      : { ...record.inputs, ...legCells(record.inputs.legs) }),
    ...record.outputs,
    breakeven: breakevens?.[0],
    upperBreakeven: breakevens?.[1],
    maxProfit: limitCell(maxProfit),
    maxLoss: limitCell(maxLoss),
  };
}

export function cellsOf(record: Calculation): Cell[] {
  const cells: Cells = { currency: 'USD', ...figureCells(record), ...record };
  return COLUMNS.map((column) => cells[column]);
}
