/** A phone runs one copy of the app. */
export function onStoredElsewhere(_listener: (key: string | null) => void) {}
