import { expect, test } from 'vitest';

import { createFormat } from '@/logic/numbers/format';
import { everyKind, strategy } from '@/logic/records/testing/samples';

import { defaultTitle } from './records';

test.each([
  ['coveredCall', 'SPY covered call 105, 30 days'],
  ['ironCondor', 'Iron condor 90/95/105/110, 30 days'],
  ['wheel', 'KO wheel from $50.00'],
  ['roll', 'Roll $1.00 to $3.00, 30 days'],
  ['loan', 'SPX 4000/5000 loan, 365 days'],
  ['deposit', 'DAX 20000/21000 deposit, 182 days'],
  ['sizing', 'Sizing $100,000, 20% risk'],
])('titles a %s', (name, title) => {
  expect(defaultTitle(everyKind()[name], createFormat({ decimal: '.', group: ',' }))).toBe(title);
});

test('leaves out what is blank, and uses the device’s decimal mark', () => {
  const put = strategy('cash-secured-put', [[92.5, 1]], { dte: null });
  expect(defaultTitle(put, createFormat({ decimal: ',', group: '.' }))).toBe('Cash-secured put 92,5');
});
