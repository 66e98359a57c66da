import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { Inline } from '@/components/layout/Inline';
import type { MarginMismatch } from '@/logic/strategies/margin';
import { format } from '@/state/format';
import { SPACE } from '@/theme/measures';
import { marginQuestion } from '@/wording/strategies/screen';

import { useScope } from '../calculator/formScope';

/** The margin is a total, which the app cannot know to scale: the user may have typed it for the new count. */
export function MarginQuestion({ mismatch }: { mismatch: MarginMismatch }) {
  const { setValue } = useScope();
  const { text, scale, keep } = marginQuestion(mismatch, format);
  const settle = () => setValue('marginWasFor', 0);
  const scaleMargin = () => {
    setValue('margin', format.number(mismatch.scaled));
    settle();
  };
  return (
    <View style={styles.question}>
      <Notice tone="orange" text={text} testID="result-marginQuestion">
        <Inline style={styles.answers}>
          <Button name="scaleMargin" look="filled" label={scale} onPress={scaleMargin} />
          <Button name="keepMargin" label={keep} onPress={settle} />
        </Inline>
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ question: { paddingBottom: SPACE.m }, answers: { columnGap: SPACE.l } });
