import equal from 'fast-deep-equal';

import { COUNT } from '../../forms/fields';
import { blankWheel, isCycle, type WheelInputs } from '../../wheel/inputs';
import { spanOf, type Fill } from '../fill';
import { takenText, type Taken } from '../taken';
import { wheelsFrom, type Built, type BuiltWheel } from '../wheels/build';
import { contentsOf } from '../wheels/contents';
import { toEntries, toPortable, type Portable } from '../wheels/portable';
import { inDateOrder } from '../wheels/step';
import { entryWithEdits, inPlaceOf, isSameTrade, wholeOrder } from './edits';
import { lessTyped, NONE_STATED, statedShares } from './statedShares';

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
  /** The title that the file gives it, or that tells it from another account's. */
  title: string | null;
}

export interface Extended<Record> extends Omit<Built, 'wheels'> {
  wheels: Wheel<Record>[];
  /** Stored wheels that the new rows show to be part of another. */
  absorbed: Record[];
  /** What the old trades alone give. */
  earlier: Built | null;
  /** How many entries made by hand have given way to the file's. */
  matched: number;
  /** How many others lie among the new rows, and stay. */
  unmatched: number;
}

const byId = (entries: readonly Portable[]) => new Map(entries.map((entry) => [entry.id, entry]));

/** Its contracts, which size a typed basis and the next put, are those of the last option sold. */
function blankFor(ticker: string, entries: readonly Portable[]): WheelInputs {
  const contracts = entries.filter(isCycle).pop()?.contracts ?? 1;
  return { ...blankWheel({ defaultContracts: Math.min(contracts, COUNT.max) }), ticker: ticker || null };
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
  const earlier = existing.length > 0 ? wheelsFrom(old, asWritten) : null;
  const typedIn = existing.map(({ record }) => record.inputs);
  const stated =
    earlier && !asWritten ? statedShares(typedIn, old, fresh.fills, earlier.heldBefore) : NONE_STATED;
  const built = wheelsFrom([...old, ...fresh.fills], asWritten, stated.all);
  const title = asWritten || fresh.account === 1 ? fresh.wheel : `${fresh.ticker}, account ${fresh.account}`;
  const inputsOf = (base: WheelInputs, entries: readonly Portable[], { fills }: BuiltWheel): WheelInputs => ({
    ...base,
    cycles: toEntries(entries),
    imported: takenText({ ...fresh, fills: fills() }),
  });

  if (!earlier) {
    // With nothing to compare, a wheel's entries wait until it is shown or saved.
    const wheels = built.wheels.map((wheel): Wheel<Record> => {
      const inputs = () => {
        const { entries, fields } = contentsOf(wheel);
        return inputsOf({ ...blankFor(fresh.ticker, entries), ...fields }, entries, wheel);
      };
      return { record: null, inputs, length: wheel.length, title };
    });
    return { ...built, wheels, earlier, absorbed: [], matched: 0, unmatched: 0 };
  }

  const unstated = (wheel: BuiltWheel) => {
    const { entries, fields } = contentsOf(wheel);
    return { entries: entries.flatMap((entry) => lessTyped(entry, stated)), fields };
  };
  const [oldContents, contents] = [earlier.wheels.map(unstated), built.wheels.map(unstated)];
  const before = byId(oldContents.flatMap(({ entries }) => entries));
  const now = byId(contents.flatMap(({ entries }) => entries));
  const lists = new Map(existing.map(({ record }) => [record, toPortable(record.inputs.cycles, record.id)]));
  const stored = byId([...lists.values()].flat());
  const own = new Set([...stored.values()].filter(({ id }) => !before.has(id) && !now.has(id)));
  const ownCount = own.size;
  const arrivals = [...now.values()].filter(({ id }) => !before.has(id));

  function merged(entry: Portable): Portable[] {
    const [was, kept] = [before.get(entry.id), stored.get(entry.id)];
    if (kept) return [entryWithEdits(was ?? entry, kept, entry)];
    // The user deleted it. Shares held before come back only when later sales need more of them.
    if (was && (entry.mark !== 'heldBefore' || was.shares === entry.shares)) return [];

    if (own.size === 0) return [entry];
    const whole = wholeOrder(entry, arrivals);
    const typed = [...own].find((each) => isSameTrade(each, entry) || isSameTrade(each, whole));
    if (typed) own.delete(typed);
    return [typed ? inPlaceOf(typed, entry) : entry];
  }
  const entries = contents.map((wheel) => wheel.entries.flatMap(merged));

  const holder = new Map(
    existing.flatMap(({ record, taken }) => taken.fills.map((fill) => [fill, record] as const)),
  );
  const places = new Map([...before.keys()].map((id, at) => [id, at]));
  const placesOf = (record: Record) => lists.get(record)!.flatMap(({ id }) => places.get(id) ?? []);
  const claimed = new Set<Record>();

  function wheelOf(wheel: BuiltWheel, at: number): Wheel<Record> {
    const [fills, { fields }] = [wheel.fills(), contents[at]!];
    const records = [...new Set(fills.flatMap((fill) => holder.get(fill) ?? []))].filter(
      (each) => !claimed.has(each),
    );
    records.sort((a, b) => placesOf(a)[0]! - placesOf(b)[0]!).forEach((each) => claimed.add(each));
    const [record = null] = records;
    const list = records.flatMap((each) => lists.get(each)!);
    const order = records.flatMap(placesOf);
    const reordered = order.some((place, index) => place < (order[index - 1] ?? 0));
    const arrangement = record ? arranged(entries[at]!, list, own, reordered) : entries[at]!;
    const base = {
      ...(record?.inputs ?? blankFor(fresh.ticker, arrangement)),
      ...(!(record && equal(fields, oldContents[at]?.fields)) && fields),
      ...(stated.basisFound && { costBasis: null }),
    };
    const inputs = () => inputsOf(base, arrangement, wheel);
    const isSame =
      records.length === 1 && fills.every((fill) => holder.get(fill) === record) && equal(arrangement, list);
    return { record, inputs: isSame ? null : inputs, length: arrangement.length, title };
  }
  const wheels = built.wheels.map(wheelOf);
  const continued = new Set(wheels.map(({ record }) => record));
  const { first, last } = spanOf(fresh.fills);
  return {
    ...built,
    wheels,
    earlier,
    absorbed: [...claimed].filter((record) => !continued.has(record)),
    matched: ownCount - own.size + Number(stated.basisFound),
    unmatched: [...own].filter(({ date }) => date && first && date >= first && date <= last!).length,
  };
}
