import { expect, test } from 'vitest';

import { createSettingsStorage, FIRST_SETTINGS } from './settings';
import { failing, memoryStore } from './testing/memoryStore';

const holding = (fields) => new Map([['settings', JSON.stringify(fields)]]);

test('a field that cannot be read costs no other', async () => {
  const store = memoryStore(holding({ theme: 'sepia', defaultContracts: 0, stayOffline: true }));
  expect(await createSettingsStorage(store).read()).toEqual({ ...FIRST_SETTINGS, stayOffline: true });
});

test.each(['{"format":1,"stayOffl', '', '{"stayOffline":"yes"}'])(
  'settings that read %j stay offline, also after a change',
  async (text) => {
    const settings = createSettingsStorage(memoryStore(new Map([['settings', text]])));
    expect((await settings.read()).stayOffline).toBe(true);
    await settings.change({ theme: 'dark' });
    expect(await settings.read()).toMatchObject({ theme: 'dark', stayOffline: true });
  },
);

test('overlapping changes all last, beside the fields of a newer version', async () => {
  const data = holding({ format: 2, accent: 'teal' });
  const settings = createSettingsStorage(memoryStore(data));
  await Promise.all([settings.change({ theme: 'dark' }), settings.change({ defaultFees: 2 })]);
  expect(JSON.parse(data.get('settings'))).toEqual({
    format: 2,
    accent: 'teal',
    theme: 'dark',
    defaultFees: 2,
  });
});

test('a failed read leads to no write', async () => {
  const data = holding({ stayOffline: true });
  await expect(
    createSettingsStorage(memoryStore(data, failing('read'))).change({ theme: 'dark' }),
  ).rejects.toThrow();
  expect(data).toEqual(holding({ stayOffline: true }));
});
