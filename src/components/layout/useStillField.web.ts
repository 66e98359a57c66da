import { useEffect, useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

import { placingAfter, RELEASE_MS } from './stillField';

/** Browsers anchor scrolling too, but Safari does not, and none does at the top of a page. */
function holdFocusedField(page: HTMLElement, content: HTMLElement) {
  let held: { field: Element; top: number; offset: number; height: number } | null = null;
  let above = 0;
  let release: ReturnType<typeof setTimeout>;

  const topOf = (field: Element) => field.getBoundingClientRect().top - content.getBoundingClientRect().top;

  function leaveRoom(top: number, bottom: number) {
    above = top;
    content.style.marginBlock = `${top}px ${bottom}px`;
  }

  function note() {
    const field = document.activeElement;
    held =
      field?.matches('input, textarea') && content.contains(field)
        ? { field, top: topOf(field), offset: page.scrollTop, height: content.offsetHeight }
        : null;
  }

  function keep() {
    if (held?.field.isConnected && held.height !== content.offsetHeight) {
      const range = content.offsetHeight - page.clientHeight;
      // A scroll is reported a frame late. At the page's end, though, the browser has cut the offset short.
      const offset =
        page.scrollTop < page.scrollHeight - page.clientHeight - 1
          ? page.scrollTop
          : Math.max(page.scrollTop, held.offset);
      const placing = placingAfter(topOf(held.field) - held.top, { offset, above }, range);
      leaveRoom(placing.above, placing.below);
      page.scrollTop = placing.offset;
    }
    note();
  }

  function letGo() {
    held = null;
    clearTimeout(release);
    release = setTimeout(() => {
      if (held) return;
      const offset = page.scrollTop - above;
      const wasAbove = above > 0;
      leaveRoom(0, 0);
      if (wasAbove) page.scrollTop = offset;
    }, RELEASE_MS);
  }

  // A resize is reported after layout and before paint, so the field is never seen elsewhere.
  const resizes = new ResizeObserver(keep);
  const listening = new AbortController();
  resizes.observe(content);
  page.addEventListener('focusin', keep, listening);
  page.addEventListener('scroll', keep, listening);
  page.addEventListener('focusout', letGo, listening);
  page.style.overflowAnchor = 'none';
  return () => {
    resizes.disconnect();
    listening.abort();
    clearTimeout(release);
  };
}

export function useStillField(page: ScrollViewProps) {
  const ref = useRef<ScrollView>(null);
  useEffect(() => holdFocusedField(ref.current!.getScrollableNode(), ref.current!.getInnerViewNode()), []);
  return { ...page, ref };
}
