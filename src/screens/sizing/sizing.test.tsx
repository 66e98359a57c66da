import { expectResults, fill, keypads, launchApp } from '../../../jest/app';

test('sizes a position, with its exposure and its stress test', async () => {
  await launchApp('/sizing');
  expect(keypads('capital', 'riskPct', 'multiplier')).toEqual(['decimal', 'decimal', 'numeric']);
  await fill({ capital: 100000, riskPct: 20, marginPerContract: 3000, strike: 250 });
  expectResults({
    maxContracts: '6',
    committed: '$18,000.00',
    notional: '$150,000.00',
    leverage: '1.50×',
    'stress.0.contractsAllowed': '8',
    'stress.1.shortfall': '$2,500.00',
    'stress.2.shortfall': '$7,000.00',
  });
});
