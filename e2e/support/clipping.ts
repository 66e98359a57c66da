/**
 * Runs in the page. Lists the text that is cut off, a word or figure broken across lines, and chart
 * labels that touch. Strips that scroll sideways may run past the edge.
 */
export function findClipped(): string[] {
  const faults: string[] = [];
  const shown = (element: Element) => element.checkVisibility();
  const scrollsSideways = (element: Element | null) =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));

  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode as Text;
    const element = node.parentElement!;
    if (!shown(element) || scrollsSideways(element)) continue;
    const frame = (element.closest('svg') ?? element).getBoundingClientRect();
    // A line may break after a hyphen or a slash, and anywhere in an address.
    for (const word of node.data.matchAll(/[^ \n\-/?=]+/g)) {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const { left, right } = range.getBoundingClientRect();
      const lines = new Set([...range.getClientRects()].map(({ bottom }) => Math.round(bottom / 8)));
      if (lines.size > 1) faults.push(`broken: ${word[0]}`);
      if (left < Math.max(0, frame.left) - 1 || right > Math.min(innerWidth, frame.right) + 1)
        faults.push(`cut off: ${word[0]}`);
    }
  }

  const ruler = document.createElement('canvas').getContext('2d')!;
  for (const input of [...document.querySelectorAll('input')].filter(shown)) {
    const { font, fontSize, fontFamily, paddingLeft } = getComputedStyle(input);
    ruler.font = font || `${fontSize} ${fontFamily}`;
    const room = input.clientWidth - 2 * parseFloat(paddingLeft);
    const cut = input.value
      ? input.scrollWidth > input.clientWidth
      : ruler.measureText(input.placeholder).width > room;
    if (cut) faults.push(`cut off in a field: ${input.value || input.placeholder}`);
  }

  const labels = [...document.querySelectorAll('svg text')].filter(shown);
  labels.forEach((label, index) => {
    const a = label.getBoundingClientRect();
    for (const other of labels.slice(0, index)) {
      const b = other.getBoundingClientRect();
      if (a.left < b.right && b.left < a.right && a.top + 2 < b.bottom && b.top + 2 < a.bottom)
        faults.push(`colliding: ${label.textContent} and ${other.textContent}`);
    }
  });
  return [...new Set(faults)];
}
