/** localStorage announces its changes by itself. IndexedDB's go through this. */
const channel = new BroadcastChannel('stored');

export function tellOtherTabs(keys: readonly string[]) {
  channel.postMessage(keys.length === 1 ? keys[0] : null);
}

/** Reports each key that another browser tab changes, or null when it changes many at once. */
export function onStoredElsewhere(listener: (key: string | null) => void) {
  addEventListener('storage', ({ key }) => listener(key));
  channel.addEventListener('message', ({ data }) => listener(data));
}
