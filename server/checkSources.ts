import { readSettings } from './settings';
import { checkSources } from './sourceChecks';

async function main() {
  const findings = await checkSources(readSettings(process.env), Date.now);
  for (const { passed, text } of findings) console.log(`${passed ? 'ok  ' : 'FAIL'} ${text}`);
  const failures = findings.filter(({ passed }) => !passed).length;
  console.log(`${failures} of ${findings.length} checks failed.`);
  return failures === 0;
}

void main()
  .catch((error: Error) => console.error(error.message))
  .then((passed) => (process.exitCode = passed ? 0 : 1));
