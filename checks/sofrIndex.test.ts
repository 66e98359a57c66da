import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { expect, test } from 'vitest';

import { overnightToEffective } from '@/logic/box/rates';

import { readTable } from './outsideData';

const FROM = '2023-08-01';
const TO = '2024-07-31';
const TENTH_OF_A_BASIS_POINT = 0.001;

const daysBetween = (from, to) => differenceInCalendarDays(parseISO(to), parseISO(from));

test("the app's conversion of average SOFR matches a year's growth of the official SOFR Index", () => {
  // A dot marks a holiday. Each fixing accrues until the next one.
  const fixings = readTable('fixings/fred_SOFR.csv').filter(
    (row) => row.SOFR !== '.' && row.DATE >= FROM && row.DATE <= TO,
  );
  const accrued = fixings
    .slice(0, -1)
    .reduce((sum, row, at) => sum + Number(row.SOFR) * daysBetween(row.DATE, fixings[at + 1].DATE), 0);
  const averagePct = accrued / daysBetween(FROM, TO);

  const index = readTable('fixings/fred_SOFRINDEX.csv');
  const indexOn = (date) => Number(index.find((row) => row.DATE === date).SOFRINDEX);
  const growthPct = (indexOn(TO) / indexOn(FROM) - 1) * 100;

  expect(daysBetween(FROM, TO)).toBe(365);
  expect(averagePct).toBeCloseTo(5.31784, 5);
  expect(growthPct).toBeCloseTo(5.5389, 4);
  expect(Math.abs(overnightToEffective(averagePct) - growthPct)).toBeLessThan(TENTH_OF_A_BASIS_POINT);
});
