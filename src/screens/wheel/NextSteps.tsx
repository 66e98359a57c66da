import equal from 'fast-deep-equal';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Fold } from '@/components/controls/Fold';
import { Inline } from '@/components/layout/Inline';
import type { nextSteps, StepType } from '@/logic/wheel/nextSteps';
import { SPACE } from '@/theme/measures';
import { STEPS } from '@/wording/wheel/entries';
import { TIMELINE } from '@/wording/wheel/timeline';

import type { Steps } from './useSteps';

interface Props extends ReturnType<typeof nextSteps> {
  steps: Steps;
}

/** The entries that can be made: the likely ones as buttons, the others as links, and the rare ones folded away. */
export const NextSteps = memo(function NextSteps({ likely, others, rare, steps }: Props) {
  const [more, setMore] = useState(false);
  const button = (look: 'tinted' | 'plain', type: StepType) => (
    <Button
      key={type}
      {...STEPS[type]}
      look={look}
      onPress={() => steps.addEntry(type)}
      style={look === 'tinted' && styles.likely}
    />
  );
  return (
    <View>
      {likely.length > 0 && <Inline>{likely.map((type) => button('tinted', type))}</Inline>}
      <Inline spread style={styles.links}>
        {others.map((type) => button('plain', type))}
        <Fold name="moreEntries" label={TIMELINE.more} open={more} onToggle={() => setMore(!more)} />
      </Inline>
      {more && (
        <Inline spread style={styles.links}>
          {rare.map((type) => button('plain', type))}
        </Inline>
      )}
    </View>
  );
}, equal);

const styles = StyleSheet.create({
  likely: { flexGrow: 1, paddingHorizontal: SPACE.m },
  links: { paddingHorizontal: SPACE.l },
});
