import { useRef, useState } from 'react';
import { TextInput, type ScrollView, type ScrollViewProps, type View } from 'react-native';

import { justTapped } from '../controls/TapShield';
import { placingAfter, RELEASE_MS } from './stillField';

/** A page's props, with those added that keep its focused field in place while notices come and go. */
export function useStillField(page: ScrollViewProps) {
  const ref = useRef<ScrollView>(null);
  const content = useRef<View>(null!);
  const offset = useRef(0);
  /** Where the focused field lay in the content, not counting the room above. */
  const held = useRef<number | null>(null);
  const [above, setAbove] = useState(0);

  function fieldTop() {
    const field = TextInput.State.currentlyFocusedInput();
    return field
      ? field.getBoundingClientRect().top - content.current.getBoundingClientRect().top - above
      : null;
  }

  function keep() {
    const [was, top] = [held.current, fieldTop()];
    if (was === null || top === null) return;
    held.current = top;
    // A tap leaves the field focused, and what it unfolds should push the field aside.
    if (Math.abs(top - was) < 1 || justTapped()) return;
    // The keyboard leaves room to scroll below the content.
    const placing = placingAfter(top - was, { offset: offset.current, above }, Infinity);
    offset.current = placing.offset;
    setAbove(placing.above);
    ref.current?.scrollTo({ y: placing.offset, animated: false });
  }

  const holding: ScrollViewProps = {
    innerViewRef: content,
    // A border adds to whatever padding the page has.
    contentContainerStyle: [
      page.contentContainerStyle,
      { borderTopWidth: above, borderColor: 'transparent' },
    ],
    onContentSizeChange: keep,
    onFocus: () => (held.current = fieldTop()),
    onBlur() {
      held.current = null;
      if (above > 0) setTimeout(() => held.current === null && setAbove(0), RELEASE_MS);
    },
    onScroll(event) {
      offset.current = event.nativeEvent.contentOffset.y;
      page.onScroll?.(event);
    },
  };
  return { ...page, ...holding, ref };
}
