/** A version 4 UUID. `crypto.randomUUID` is missing on a page served over plain HTTP, as on a home network. */
export function newRecordId(): string {
  const randomDigit = () => crypto.getRandomValues(new Uint8Array(1))[0]! % 16;
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (place) =>
    (place === 'x' ? randomDigit() : 8 + (randomDigit() % 4)).toString(16),
  );
}
