import { useCallback, useLayoutEffect, useRef } from 'react';

/** Lets an event handler read a value that changes with each keystroke, without itself changing. */
export function useLatest<Value>(value: Value): () => Value {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return useCallback(() => latest.current, []);
}
