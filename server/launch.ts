import { startServer } from './server';
import { readSettings } from './settings';

/** Starts the backend for a command line: a bad setting or a taken port ends the process with one line. */
export async function launch(environment: Record<string, string | undefined>): Promise<void> {
  try {
    const settings = readSettings(environment);
    const { port } = await startServer(settings, { now: Date.now, log: console.log });
    const serving = settings.WEB_ROOT ? 'The app and its backend are' : 'The backend is';
    console.log(`${serving} at http://${settings.HOST || 'localhost'}:${port}`);
  } catch (error) {
    console.error(`The backend could not start. ${(error as Error).message}`);
    process.exit(1);
  }
}
