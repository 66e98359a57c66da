import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { dataPath } from './outsideData';

const ABSENT = '../shared/data is absent';

if (existsSync(dataPath('.'))) {
  const vitest = ['node_modules/vitest/vitest.mjs', 'run', '--project', 'data', ...process.argv.slice(2)];
  process.exitCode = spawnSync(process.execPath, vitest, { stdio: 'inherit' }).status ?? 1;
} else if (process.env.CI) {
  console.error(`FAILED: ${ABSENT}, and CI must run the checks against outside data.`);
  process.exitCode = 1;
} else {
  console.log(`SKIPPED: ${ABSENT}, so no check against outside data was run.`);
}
