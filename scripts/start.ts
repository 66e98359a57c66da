import { spawn } from 'node:child_process';

import { DEFAULT_BACKEND_PORT } from '@contract/port';

import { launch } from '../server/launch';

// The backend runs in this process, and Expo gets the terminal itself so that its QR code and keys work.
function runExpo(): void {
  const cli = require.resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [cli, 'start', ...process.argv.slice(2)], { stdio: 'inherit' });
  expo.on('exit', (code) => process.exit(code ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
}

// In development the app looks for the backend on the default port, whatever PORT says.
void launch({ ...process.env, PORT: String(DEFAULT_BACKEND_PORT) }).then(runExpo);
