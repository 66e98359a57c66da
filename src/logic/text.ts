export function jsonOrNull(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export const byteLength = (text: string): number => new TextEncoder().encode(text).length;
