import * as z from 'zod/mini';

import { findStrategy } from '../strategies/catalog';
import { LEG_ROLES } from '../strategies/strategy';
import { jsonOrNull } from '../text';
import { calculationSchema, type Calculation } from './calculation';

type Migration = (record: unknown) => unknown;

/** The first step turns a record of format 1 into format 2, and so on. Adding one raises the format. */
const MIGRATIONS: Migration[] = [];

const envelope = z.object({ format: z.int().check(z.minimum(1)), record: z.unknown() });

/** A record's text in storage, and what this version makes of it. */
export interface Stored {
  id: string;
  text: string;
  /** Null when the text is damaged or comes from a newer version. */
  record: Calculation | null;
}

/** The schema allows any legs, but a calculator can only open its own. */
function hasItsLegs(record: Calculation): boolean {
  if (record.kind !== 'strategy' || record.strategy === 'wheel') return true;
  const roles = findStrategy(record.strategy)?.legs.map(({ role }) => LEG_ROLES[role]);
  const { legs } = record.inputs;
  return (
    roles?.length === legs.length &&
    legs.every(({ side, type }, at) => side === roles[at]?.side && type === roles[at].type)
  );
}

export const wrap = (record: Calculation) => ({ format: MIGRATIONS.length + 1, record });

export function unwrap(wrapped: unknown, migrations = MIGRATIONS): Calculation | 'newer' | 'damaged' {
  const { data } = envelope.safeParse(wrapped);
  if (!data) return 'damaged';
  if (data.format > migrations.length + 1) return 'newer';
  try {
    const current = migrations.slice(data.format - 1).reduce((older, step) => step(older), data.record);
    const record = calculationSchema.parse(current);
    return hasItsLegs(record) ? record : 'damaged';
  } catch {
    return 'damaged';
  }
}

export const toStored = (record: Calculation): Stored => ({
  id: record.id,
  text: JSON.stringify(wrap(record)),
  record,
});

export function fromStored(id: string, text: string): Stored {
  const read = unwrap(jsonOrNull(text));
  return { id, text, record: typeof read === 'object' && read.id === id ? read : null };
}

export const readable = (all: readonly Stored[]): Calculation[] => all.flatMap(({ record }) => record ?? []);

export const newestFirst = (a: { createdAt: string }, b: { createdAt: string }): number =>
  a.createdAt < b.createdAt ? 1 : a.createdAt > b.createdAt ? -1 : 0;
