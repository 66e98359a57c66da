/** More than the longest wheel holds of one kind of number. */
const MOST = 1000;

/** For a pure function that meets the same few values again with each key, as a long wheel's fields do. */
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
