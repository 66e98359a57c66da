/** Reports each key that another browser tab changes, or null when it clears them all. */
export function onStoredElsewhere(listener: (key: string | null) => void) {
  addEventListener('storage', ({ key }) => listener(key));
}
