export async function storageRoom(): Promise<number | null> {
  // Plain HTTP has no `navigator.storage`.
  const { quota, usage = 0 } = (await navigator.storage?.estimate().catch(() => null)) ?? {};
  return quota === undefined ? null : Math.max(0, quota - usage);
}
