/**
 * A copy of `next` that reuses every part of `previous` that has not changed, and is `previous`
 * itself when nothing has. React can then skip the rows that a keystroke did not touch.
 */
export function snapshot<Value>(previous: unknown, next: Value): Value {
  if (typeof next !== 'object' || next === null) return next;
  const before = (typeof previous === 'object' ? previous : null) as Record<string, unknown> | null;
  const copy = (Array.isArray(next) ? [] : {}) as Record<string, unknown>;
  const keys = Object.keys(next);
  let same = before !== null && Object.keys(before).length === keys.length;
  for (const key of keys) {
    copy[key] = snapshot(before?.[key], (next as Record<string, unknown>)[key]);
    same &&= copy[key] === before?.[key];
  }
  return (same ? before : copy) as Value;
}
