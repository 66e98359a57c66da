import { expect, test } from 'vitest';

import { toTyped } from '@/logic/forms/schemas';
import { CALCULATORS } from '@/logic/records/calculators';
import { workedWheel } from '@/logic/testing/campaigns';
import { GERMAN, US } from '@/logic/testing/solving';

import { createDraftStorage } from './drafts';
import { failing, memoryStore } from './testing/memoryStore';

const draft = (values) => ({ values, recordId: 'a-record', savedInputs: '{}' });
const SIZING = draft({
  capital: '95,000',
  riskPct: '8.7',
  marginPerContract: '1.2.3',
  strike: '5.',
  multiplier: '',
});
const WHEEL = draft(toTyped(CALCULATORS.wheel, workedWheel().inputs, US));

const reopen = (data, format = US) => createDraftStorage(memoryStore(data), format).readAll();

async function storeWith(...writes) {
  const data = new Map();
  const storage = createDraftStorage(memoryStore(data), US);
  await storage.readAll();
  for (const write of writes) await storage.write(...write);
  return data;
}

test('drafts come back as typed, half-finished and invalid text included', async () => {
  expect(await reopen(await storeWith(['sizing', SIZING], ['wheel', WHEEL]))).toEqual({
    sizing: SIZING,
    wheel: WHEEL,
  });
});

test('numbers keep their value when the device’s marks change', async () => {
  const { sizing, wheel } = await reopen(await storeWith(['sizing', SIZING], ['wheel', WHEEL]), GERMAN);
  expect(sizing.values).toEqual({
    capital: '95.000',
    riskPct: '8,7',
    marginPerContract: '1.2.3',
    strike: '5',
    multiplier: '',
  });
  expect(wheel.values.cycles[0].outcomes[0]).toMatchObject({ buyback: '2,40', date: '2026-02-13' });
});

test('writing no draft removes it', async () => {
  expect((await storeWith(['sizing', SIZING], ['sizing', null])).size).toBe(0);
});

test.each([
  ['cut short', (text) => text.slice(0, -5)],
  ['of a later format', (text) => text.replace('"format":1', '"format":2')],
  ['missing a field', (text) => text.replace('"riskPct":"8.7",', '')],
  ['holding a number for text', (text) => text.replace('"8.7"', '8.7')],
])('a draft that is %s is passed over, and the others open', async (_, damage) => {
  const data = await storeWith(['sizing', SIZING], ['wheel', WHEEL]);
  data.set('draft:sizing', damage(data.get('draft:sizing')));
  expect(await reopen(data)).toEqual({ wheel: WHEEL });
});

test('a draft that could not be read is not overwritten', async () => {
  const data = await storeWith(['sizing', SIZING]);
  const storage = createDraftStorage(memoryStore(data, failing('read')), US);
  await expect(storage.readAll()).rejects.toThrow('read failed');
  await expect(storage.write('sizing', null)).rejects.toThrow('not been read');
  expect(await reopen(data)).toEqual({ sizing: SIZING });
});

test('a failed write is reported', async () => {
  const storage = createDraftStorage(memoryStore(new Map(), failing('write')), US);
  await storage.readAll();
  await expect(storage.write('sizing', SIZING)).rejects.toThrow('write failed');
});
