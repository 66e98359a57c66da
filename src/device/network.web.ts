// Asked of the browser directly: in Chromium, netinfo does not listen for these two events.
const EVENTS = ['online', 'offline'];

export const isConnected = (): boolean => navigator.onLine;

export function watchConnection(onChange: () => void): () => void {
  EVENTS.forEach((event) => addEventListener(event, onChange));
  return () => EVENTS.forEach((event) => removeEventListener(event, onChange));
}
