import type { Separators } from './separators';

export interface Edit {
  text: string;
  caret: number;
}

/**
 * An edit of "95,000" must not turn the comma that the app put there into a decimal mark ("95,00" reads as 95),
 * so what it leaves of the old text loses its group marks. Whatever was typed or pasted stays as it is.
 */
export function editFormatted(formatted: string, { text, caret }: Edit, { group }: Separators): Edit {
  const tail = text.slice(caret);
  if (!formatted.endsWith(tail)) return { text, caret };
  const [was, now] = [formatted.slice(0, formatted.length - tail.length), text.slice(0, caret)];
  let kept = 0;
  while (kept < now.length && now[kept] === was[kept]) kept += 1;
  // A new value in place of the whole may begin as the old one did.
  if (tail === '' && kept < was.length && kept < now.length) return { text, caret };

  const ungroup = (part: string) => part.split(group).join('');
  const head = ungroup(now.slice(0, kept)) + now.slice(kept);
  return { text: head + ungroup(tail), caret: head.length };
}
