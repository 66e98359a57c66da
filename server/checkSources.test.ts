import { execFile } from 'node:child_process';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { readSettings } from './settings';
import { checkSources } from './sourceChecks';
import { faults, refusals } from './testing/faults';
import { ecbBody, nyFedBody } from './testing/providers';
import { startSources } from './testing/sources';
import { replyWith } from './testing/standIn';

const QUOTES = { SPY: 512, AAPL: 213, 'BRK.B': 487, SPX: 5638, XSP: 563, NDX: 19_704, RUT: 2044, VIX: 21 };

async function standIns(figures = {}) {
  const started = await startSources({ quotes: { ...QUOTES }, ...figures });
  onTestFinished(started.close);
  return started;
}

const runCommand = (environment) =>
  new Promise((resolve) =>
    execFile(
      process.execPath,
      ['--import', 'tsx', join(__dirname, 'checkSources.ts')],
      { env: { ...process.env, QUOTE_SOURCES: 'cboe,yahoo', ...environment } },
      (error, stdout) => resolve({ code: error?.code ?? 0, stdout }),
    ),
  );

test('the command prints each figure, and its exit code tells whether all were read', async () => {
  const { environment, sources } = await standIns();
  const passing = await runCommand(environment);
  expect(passing.stdout).toContain('ok   Yahoo, BRK.B: {"symbol":"BRK.B","price":487,');
  expect(passing).toMatchObject({ code: 0, stdout: expect.stringContaining('0 of 20 checks failed.') });

  sources.ecb.play(faults.plainNotFound);
  const failing = await runCommand(environment);
  expect(failing).toMatchObject({ code: 1, stdout: expect.stringContaining('FAIL ECB, ESTR: Status 404') });
});

test.each([
  ['nyFed', replyWith(200, '{"rates":[]}'), 'New York Fed, SOFR: Unexpected refRates.'],
  ['nyFed', replyWith(200, nyFedBody(43.1, '2025-03-14')), 'cannot be true'],
  ['ecb', replyWith(200, ecbBody(1.93, '2025-03-03')), 'is old'],
  ['yahoo', refusals.tooManyRequests, 'Yahoo, SPY: It refuses calls'],
])('names what is wrong at %s (%#), after one call', async (name, play, text) => {
  const { environment, sources } = await standIns({ date: '2025-03-14' });
  sources[name].play(play);
  const findings = await checkSources(readSettings(environment), () => Date.parse('2025-03-17T15:00:00Z'));
  expect(findings.filter(({ passed }) => !passed)).toEqual([
    { passed: false, text: expect.stringContaining(text) },
  ]);
  expect(sources[name].requests).toHaveLength(1);
});

test('checks only the sources that are switched on, with their way of saying "no such symbol"', async () => {
  const { environment, sources, figures } = await standIns();
  Object.assign(figures.quotes, { XSP: undefined, ZZZZQ: 1 });
  const findings = await checkSources(readSettings({ ...environment, QUOTE_SOURCES: 'cboe' }), Date.now);
  expect(findings.filter(({ passed }) => !passed).map(({ text }) => text)).toEqual([
    'Cboe, XSP: It has no such dollar listing.',
    expect.stringContaining('Cboe, ZZZZQ: This was not recognised'),
  ]);
  expect(sources.yahoo.requests).toEqual([]);
});
