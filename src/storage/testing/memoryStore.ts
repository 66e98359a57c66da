import type { KeyValueStore } from '../keyValueStore';

type Step = <Result>(kind: 'read' | 'write', act: () => Result) => Result;

/** A store over a Map. `step` stands around every read and write, so that a test can break any of them. */
export function memoryStore(data = new Map<string, string>(), step: Step = (_, act) => act()): KeyValueStore {
  return {
    getItem: async (key) => step('read', () => data.get(key) ?? null),
    getAllKeys: async () => step('read', () => [...data.keys()]),
    multiGet: async (keys) => step('read', () => keys.map((key) => [key, data.get(key) ?? null] as const)),
    setItem: async (key, value) => void step('write', () => data.set(key, value)),
    removeItem: async (key) => void step('write', () => data.delete(key)),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => step('write', () => data.set(key, value))),
    multiRemove: async (keys) => keys.forEach((key) => step('write', () => data.delete(key))),
  };
}

export const failing =
  (broken: 'read' | 'write'): Step =>
  (kind, act) => {
    if (kind === broken) throw new Error(`The ${kind} failed.`);
    return act();
  };
