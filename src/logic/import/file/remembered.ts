/** More than the dates or the contracts of a few years. */
const MOST = 5000;

/** For a pure function that meets the same cells again in row after row. */
export function remembered<Key extends string | number, Value>(compute: (key: Key) => Value) {
  const known = new Map<Key, Value>();
  return (key: Key): Value => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size >= MOST) known.clear();
      known.set(key, (value = compute(key)));
    }
    return value;
  };
}
