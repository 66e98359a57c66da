import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { Inline } from '@/components/layout/Inline';
import { useCardWidth } from '@/components/layout/useCardWidth';
import { useToday } from '@/device/today';
import type { WheelResult } from '@/logic/wheel/calculator';
import type { OptionPlace } from '@/logic/wheel/openOptions';
import { format } from '@/state/format';
import { SPACE } from '@/theme/measures';
import { OPTION_STEPS } from '@/wording/wheel/entries';
import { openWords } from '@/wording/wheel/open';
import { TIMELINE } from '@/wording/wheel/timeline';

import { TwoLines } from './TwoLines';
import type { Steps } from './useSteps';

const ROOM_FOR_FOUR = 305;

interface ButtonsProps extends OptionPlace {
  bought: boolean;
  steps: Steps;
}

const OptionButtons = memo(function OptionButtons({ index, outcome, bought, steps }: ButtonsProps) {
  const place = { index, outcome };
  const inPairs = useCardWidth() / useWindowDimensions().fontScale < ROOM_FOR_FOUR;
  const labels = OPTION_STEPS[bought ? 'bought' : 'sold'];
  return (
    <View style={bought && styles.last}>
      <Inline style={styles.buttons}>
        {(['expired', 'assigned', 'boughtBack', 'roll'] as const).map((step) => (
          <Button
            key={step}
            name={`cycles.${index}.${step}`}
            look="tinted"
            label={labels[step]}
            onPress={() => (step === 'roll' ? steps.roll(place) : steps.close(place, step))}
            style={[styles.step, inPairs && styles.half]}
          />
        ))}
      </Inline>
      {!bought && (
        <Button
          name={`cycles.${index}.analyzeRoll`}
          icon="swap-horizontal"
          label={TIMELINE.compareRoll}
          onPress={() => steps.compareRoll(place)}
        />
      )}
    </View>
  );
});

/** The options that are open, soonest expiry first, each with the ways in which it can end. */
export function OpenOptions({ result: { open, price }, steps }: { result: WheelResult; steps: Steps }) {
  const today = useToday();
  if (open.length === 0) return null;
  return (
    <Card rows heading={TIMELINE.open}>
      {open.map((option) => {
        const { index, outcome, bought } = option;
        return (
          <View key={`${index}.${outcome}`} testID="open-option">
            <TwoLines
              {...openWords(option, price, today, format)}
              name={`cycles.${index}.edit`}
              onPress={() => steps.open(index)}
            />
            <OptionButtons index={index} outcome={outcome} bought={bought} steps={steps} />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACE.xs + SPACE.hair },
  step: { flexGrow: 1, paddingHorizontal: SPACE.s },
  half: { flexBasis: '40%' },
  last: { paddingBottom: SPACE.m },
});
