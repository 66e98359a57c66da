import type { Screen } from './app';
import { expectAbsent } from './suite';

type Fields = Record<string, string | number>;

export const fillEntry = (screen: Screen, index: number, fields: Fields) =>
  screen.fill(
    Object.fromEntries(Object.entries(fields).map(([name, value]) => [`cycles.${index}.${name}`, value])),
  );

export async function closeSheet(screen: Screen, action = 'done') {
  await screen.press(action);
  await expectAbsent(screen, 'action-done');
}

/** Takes a step that opens a sheet, fills in that entry's fields, and closes the sheet. */
export async function step(screen: Screen, action: string, index: number, fields: Fields = {}) {
  await screen.press(action);
  await fillEntry(screen, index, fields);
  await closeSheet(screen);
}

/** A put sold and assigned in full, as the first entry. */
export async function assignedPut(screen: Screen, fields: Fields) {
  await step(screen, 'sellPut', 0, fields);
  await step(screen, 'cycles.0.assigned', 0);
}
