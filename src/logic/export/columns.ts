import { calculatorIdOf, type Calculation } from '../records/calculation';
import { CALCULATOR_IDS, CALCULATORS, perCalculator } from '../records/calculators';
import type { Cell, Output } from '../records/outputs';

export type { Cell };

/** People's spreadsheets count on this order. A calculator's other columns follow it. */
// prettier-ignore
const RELEASED = [
  'id', 'kind', 'strategy', 'title', 'createdAt', 'updatedAt', 'currency',
  'ticker', 'underlyingPrice', 'contracts', 'dte', 'fees', 'margin',
  'longPutStrike', 'longPutPremium', 'shortPutStrike', 'shortPutPremium',
  'shortCallStrike', 'shortCallPremium', 'longCallStrike', 'longCallPremium',
  'costBasis', 'cycles',
  'origPremium', 'origDaysTotal', 'origDaysHeld', 'buyback', 'newPremium', 'newDte',
  'index', 'mode', 'side', 'lowK', 'highK', 'targetRate', 'targetBps',
  'riskPct', 'marginPerContract', 'strike', 'multiplier',
  'capital', 'netProfit', 'periodReturn', 'annualized', 'breakeven', 'upperBreakeven', 'maxProfit', 'maxLoss',
  'allInBreakeven', 'shares',
  'netCredit', 'origDaily', 'newDaily', 'origAnnual', 'newAnnual', 'verdict',
  'premium', 'rate', 'rateAfterFees', 'refName', 'refRate', 'refDate', 'spreadBps',
  'maxContracts', 'committed', 'available', 'reserve', 'notional', 'leverage',
];

type Row = Calculation & Record<'inputs' | 'outputs', Record<string, Cell>>;
type Columns = Record<string, (record: Row) => Cell>;

const IDENTITY: Columns = {
  id: ({ id }) => id,
  kind: ({ kind }) => kind,
  strategy: ({ strategy }) => strategy,
  title: ({ title }) => title,
  createdAt: ({ createdAt }) => createdAt,
  updatedAt: ({ updatedAt }) => updatedAt,
  currency: () => 'USD',
};

const columnsOf = perCalculator((id): Columns => {
  const { inputColumns, outputs, columns } = CALCULATORS[id];
  const all = { ...IDENTITY };
  for (const name of inputColumns as readonly string[]) all[name] = ({ inputs }) => inputs[name];
  for (const [name, { cell }] of Object.entries(outputs as Record<string, Output<never, unknown>>)) {
    if (cell) all[name] = (record) => cell(record.outputs[name]);
  }
  return { ...all, ...columns };
});

/** The same for every kind of record. */
export const COLUMNS = [
  ...new Set([...RELEASED, ...CALCULATOR_IDS.flatMap((id) => Object.keys(columnsOf(id)))]),
];

export function cellsOf(record: Calculation): Cell[] {
  const columns = columnsOf(calculatorIdOf(record));
  return COLUMNS.map((name) => columns[name]?.(record as Row));
}
