import NetInfo from '@react-native-community/netinfo';

const watchers = new Set<() => void>();
let connected = true;
let started = false;

function start() {
  if (started) return;
  started = true;
  // Left alone, netinfo calls a third party's address every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => {
    connected = state.isConnected !== false;
    watchers.forEach((onChange) => onChange());
  });
}

/** True until the system says otherwise: a request that then fails falls back on the cache. */
export function isConnected(): boolean {
  start();
  return connected;
}

export function watchConnection(onChange: () => void): () => void {
  start();
  watchers.add(onChange);
  return () => watchers.delete(onChange);
}
