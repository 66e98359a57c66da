import equal from 'fast-deep-equal';

import { blankWheel, type WheelInputs } from '../../wheel/inputs';
import type { Fill } from '../fill';
import { takenText, type Taken } from '../taken';
import { wheelsFrom, type Built, type BuiltWheel } from '../wheels/build';
import { toEntries, toPortable, type Portable } from '../wheels/portable';
import { entryWithEdits, inPlaceOf, isSameTrade } from './edits';

export interface StoredWheel {
  id: string;
  inputs: WheelInputs;
}

/** A stored wheel that earlier files made. */
export interface Extensible<Record extends StoredWheel> {
  record: Record;
  taken: Taken;
}

export interface Wheel<Record> {
  /** The stored wheel that it continues. */
  record: Record | null;
  /** Null when the stored one stays as it is. */
  inputs: (() => WheelInputs) | null;
  /** In entries. */
  length: number;
  /** The title that the file gives it. */
  title: string | null;
}

export interface Extended<Record> extends Omit<Built, 'wheels'> {
  wheels: Wheel<Record>[];
  /** Stored wheels that the new rows show to be part of another. */
  absorbed: Record[];
  /** The entries that are new. */
  added: Portable[];
  /** How many entries made by hand have given way to the file's. */
  matched: number;
}

const byId = (entries: readonly Portable[]) => new Map(entries.map((entry) => [entry.id, entry]));

/** In the order of their dates. One without a date stays behind the entry before it. */
function inDateOrder(entries: readonly Portable[]): Portable[] {
  let last = '';
  return entries
    .map((entry) => ({ entry, date: (last = entry.date ?? last) }))
    .sort((a, b) => (a.date < b.date ? -1 : a.date > b.date ? 1 : 0))
    .map(({ entry }) => entry);
}

/** Puts the user's own entries back where they stood, and keeps an order that the user has changed. */
function arranged(
  fromFiles: Portable[],
  stored: readonly Portable[],
  own: Set<Portable>,
  reordered: boolean,
) {
  const present = byId(fromFiles);
  const usersOrder = stored.flatMap(({ id }) => present.get(id) ?? []);
  const wasStored = new Set(usersOrder);
  const list = reordered
    ? fromFiles.map((entry) => (wasStored.has(entry) ? usersOrder.shift()! : entry))
    : fromFiles;

  const following = new Map<string | null, Portable[]>();
  let last: string | null = null;
  for (const entry of stored) {
    if (present.has(entry.id)) last = entry.id;
    else if (own.has(entry)) following.set(last, [...(following.get(last) ?? []), entry]);
  }
  return inDateOrder([
    ...(following.get(null) ?? []),
    ...list.flatMap((entry) => [entry, ...(following.get(entry.id) ?? [])]),
  ]);
}

/**
 * Builds the wheels afresh from all the trades, old and new, and carries the user's work over to them.
 * That work is whatever sets the stored wheels apart from those that the old trades alone give.
 */
export function extend<Record extends StoredWheel>(
  existing: readonly Extensible<Record>[],
  fresh: Omit<Taken, 'fills'> & { fills: readonly Fill[] },
  asWritten: boolean,
): Extended<Record> {
  const old = existing.flatMap(({ taken }) => taken.fills);
  const built = wheelsFrom([...old, ...fresh.fills], asWritten);
  const earlier = old.length > 0 ? wheelsFrom(old, asWritten).wheels : [];
  const before = byId(earlier.flatMap(({ entries }) => entries));
  const now = byId(built.wheels.flatMap(({ entries }) => entries));
  const lists = new Map(existing.map(({ record }) => [record, toPortable(record.inputs.cycles, record.id)]));
  const stored = byId([...lists.values()].flat());
  const own = new Set([...stored.values()].filter(({ id }) => !before.has(id) && !now.has(id)));
  const ownCount = own.size;
  const added: Portable[] = [];

  function merged(entry: Portable): Portable[] {
    const [was, kept] = [before.get(entry.id), stored.get(entry.id)];
    if (kept) return [entryWithEdits(was ?? entry, kept, entry)];
    // The user deleted it. Shares held before come back only when later sales need more of them.
    if (was && (entry.mark !== 'heldBefore' || was.shares === entry.shares)) return [];
    added.push(entry);
    const typed = own.size > 0 ? [...own].find((each) => isSameTrade(each, entry)) : undefined;
    if (typed) own.delete(typed);
    return [typed ? inPlaceOf(typed, entry) : entry];
  }
  const entries = built.wheels.map((wheel) => wheel.entries.flatMap(merged));

  const holder = new Map(
    existing.flatMap(({ record, taken }) => taken.fills.map((fill) => [fill, record] as const)),
  );
  const places = new Map([...before.keys()].map((id, at) => [id, at]));
  const claimed = new Set<Record>();

  function wheelOf({ fills, fields }: BuiltWheel, at: number): Wheel<Record> {
    const records = [...new Set(fills.flatMap((fill) => holder.get(fill) ?? []))].filter(
      (each) => !claimed.has(each),
    );
    records.forEach((each) => claimed.add(each));
    const [record = null] = records;
    const list = records.flatMap((each) => lists.get(each)!);
    const order = list.flatMap(({ id }) => places.get(id) ?? []);
    const reordered = order.some((place, index) => place < (order[index - 1] ?? 0));
    const arrangement = record ? arranged(entries[at]!, list, own, reordered) : entries[at]!;
    const inputs = (): WheelInputs => ({
      ...(record?.inputs ?? { ...blankWheel({ defaultContracts: 1 }), ticker: fresh.ticker || null }),
      ...(!(record && equal(fields, earlier[at]?.fields)) && fields),
      cycles: toEntries(arrangement),
      imported: takenText({ ...fresh, fills }),
    });
    const isSame =
      records.length === 1 && fills.every((fill) => holder.get(fill) === record) && equal(arrangement, list);
    return { record, inputs: isSame ? null : inputs, length: arrangement.length, title: fresh.wheel };
  }
  const wheels = built.wheels.map(wheelOf);
  const continued = new Set(wheels.map(({ record }) => record));
  return {
    ...built,
    wheels,
    added,
    absorbed: [...claimed].filter((record) => !continued.has(record)),
    matched: ownCount - own.size,
  };
}
