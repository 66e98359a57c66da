import type { Calculation } from './calculation';

export type ShownKind = Calculation['kind'] | 'all';

export interface Filter {
  kind: ShownKind;
  /** Words, each of which the title or the ticker must hold. */
  search: string;
}

/** A record, or unsaved work. */
interface Listed extends Pick<Calculation, 'kind' | 'title'> {
  inputs: object;
}

function searchedText({ title, inputs }: Listed): string {
  const { ticker, index } = inputs as { ticker?: string | null; index?: string };
  return `${title} ${ticker ?? index ?? ''}`.toLowerCase();
}

export function filtered<Item extends Listed>(items: readonly Item[], { kind, search }: Filter): Item[] {
  const words = search.toLowerCase().match(/\S+/g) ?? [];
  return items.filter(
    (item) =>
      (kind === 'all' || item.kind === kind) && words.every((word) => searchedText(item).includes(word)),
  );
}
