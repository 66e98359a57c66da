import { sum, type Decimal } from '../numbers/decimal';
import type { WheelRecord } from '../records/calculation';
import { INCOME_KINDS, type IncomeKind, type MonthlyIncome } from './monthlyIncome';
import { monthsOf, yearOf, type Month } from './months';
import { isClosed, netProfitOf, standingOf, sumOfCents } from './overview';

export type Income = Record<IncomeKind | 'total', Decimal>;

function added(lines: readonly MonthlyIncome[]): Income {
  const kinds = INCOME_KINDS.map((kind) => [kind, sum(lines.map((line) => line[kind]))] as const);
  return { ...Object.fromEntries(kinds), total: sum(kinds.map(([, amount]) => amount)) } as Income;
}

const linesIn = ({ outputs }: WheelRecord, month: Month | null) =>
  (outputs.income ?? []).filter((line) => line.month === month);

export const incomeIn = (records: readonly WheelRecord[], month: Month | null): Income =>
  added(records.flatMap((record) => linesIn(record, month)));

/** The income of some wheels. Its years and `undated` add up to `netProfit`. */
export function incomeBook(records: readonly WheelRecord[]) {
  const known = records.filter((record) => netProfitOf(record) !== undefined);
  const dated = new Set(known.flatMap(({ outputs }) => outputs.income!.map(({ month }) => month)));
  const byMonth = new Map([...dated].map((month) => [month, incomeIn(known, month)]));
  const months = [...dated].filter((month) => month !== null).sort();
  const netProfit = sumOfCents(known.map(({ outputs }) => outputs.netProfit!));
  const standing = standingOf(known);
  const total = standing.complete ? (standing.amount ?? netProfit) : null;

  return {
    /** Those that have any income, oldest first. */
    months,
    years: [...new Set(months.map(yearOf))],
    inMonth: (month: Month): Income => byMonth.get(month) ?? added([]),
    inYear: (year: number): Income =>
      added(monthsOf(year).flatMap((month) => known.flatMap((record) => linesIn(record, month)))),
    undated: byMonth.get(null) ?? null,
    netProfit,
    /** The gain or loss on open shares and options. Null, like `total`, while one has no price. */
    stillHeld: total && total.minus(netProfit),
    total,
    anyOpen: !known.every(isClosed),
    /** Their net profit is not known, so they are in none of the figures. */
    leftOut: records.filter((record) => netProfitOf(record) === undefined),
    /** Largest first. */
    earnersIn: (month: Month) =>
      known
        .filter((record) => linesIn(record, month).length > 0)
        .map((record) => ({ record, income: incomeIn([record], month) }))
        .sort((a, b) => b.income.total.minus(a.income.total).toNumber()),
  };
}

export type IncomeBook = ReturnType<typeof incomeBook>;
