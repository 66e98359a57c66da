import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { sum } from '../../numbers/decimal';
import type { WheelRecord } from '../../records/calculation';
import { recordOf } from '../../records/testing/samples';
import { playWheel } from '../../wheel/calculator';
import { allTicked, changesFor, type Choices } from '../changes';
import { readFile } from '../file/readFile';
import { planImport } from '../plan';
import { Refused } from '../refusal';
import type { Work } from '../work';

export function finished<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

/** One invented campaign, the worked example of docs/wheel.md up to 18 May, as each broker exports it. */
export const fixture = (reader: string) => readFileSync(join(__dirname, 'files', `${reader}.csv`), 'utf8');

export const previewOf = (text: string, stored: readonly WheelRecord[] = [], account?: number) =>
  finished(planImport(finished(readFile(text)), stored, account));

export function refusalOf(text: string) {
  try {
    previewOf(text);
    return null;
  } catch (error) {
    if (error instanceof Refused) return error.refusal;
    throw error;
  }
}

let made = 0;

/** The stored wheels after a file has been imported with every ticker ticked. */
export function imported(
  text: string,
  stored: readonly WheelRecord[] = [],
  choices: Choices = {},
  account?: number,
): WheelRecord[] {
  const plan = previewOf(text, stored, account);
  const changes = finished(changesFor(plan, { ...allTicked(plan), ...choices }));
  const written = changes.flatMap(({ record, content, title }) => {
    if (!content) return [];
    const createdAt = new Date(Date.UTC(2030, 0) + (made += 1)).toISOString();
    return {
      ...(record ?? recordOf(content, made, { createdAt, title: title ?? `Wheel ${made}` })),
      ...content,
    } as WheelRecord;
  });
  const start = ({ inputs }: WheelRecord) => `${inputs.ticker} ${inputs.cycles[0]?.date ?? ''}`;
  return [...stored.filter((wheel) => !changes.some(({ record }) => record === wheel)), ...written].sort(
    (a, b) => (start(a) < start(b) ? -1 : start(a) > start(b) ? 1 : 0),
  );
}

/** What the real ledger makes of some wheels. Shares held before the file count for neither total. */
export function ledgerTotals(wheels: readonly WheelRecord[]) {
  const played = wheels.map(({ inputs }) => playWheel(inputs));
  const entries = wheels.flatMap(({ inputs }) => inputs.cycles);
  const events = played.flatMap(({ result }) => result.events);
  return {
    problems: played.flatMap(({ problems }) => Object.entries(problems)),
    cash: sum(events.map(({ amount, fees }) => fees.negated().plus(amount ?? 0))),
    shares: sum(played.map(({ result }) => result.books.shares))
      .minus(sum(entries.map(({ mark, shares }) => (mark === 'heldBefore' ? (shares ?? 0) : 0))))
      .toNumber(),
    breakeven: played[played.length - 1]?.result.breakeven?.toNumber() ?? null,
  };
}
