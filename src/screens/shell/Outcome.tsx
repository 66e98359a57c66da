import { View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { useAnnouncement } from '@/device/announce';
import type { OutcomeText } from '@/wording/outcome';

/** How an action ended. Unlike a toast it stays, for a message that says what to do next. */
export function Outcome({ text, tone }: OutcomeText) {
  useAnnouncement(text);
  return (
    <View role="alert" aria-live="polite">
      <Notice testID="outcome" text={text} tone={tone} />
    </View>
  );
}
