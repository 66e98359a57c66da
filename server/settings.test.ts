import { expect, test } from 'vitest';

import { readSettings } from './settings';

test('needs no setting', () => {
  expect(readSettings({ PORT: '' }).PORT).toBe(8787);
  expect(readSettings({})).toMatchObject({ PORT: 8787, QUOTE_SOURCES: ['cboe', 'yahoo'] });
});

// The Windows shell cannot set a variable to nothing.
test.each(['', ' ', 'none'])('QUOTE_SOURCES="%s" lists no source', (QUOTE_SOURCES) => {
  expect(readSettings({ QUOTE_SOURCES }).QUOTE_SOURCES).toEqual([]);
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['QUOTE_SOURCES', 'cboe,other'],
  ['ECB_BASE_URL', 'localhost:9000'],
  ['UPSTREAM_CALLS_PER_MINUTE', '0'],
  ['TRUSTED_PROXIES', 'yes'],
  ['UPSTREAM_TIMEOUT_MS', '8000'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(`Invalid setting: ${name}.`);
});
