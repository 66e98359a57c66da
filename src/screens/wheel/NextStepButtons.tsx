import { Fragment, memo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { DoubleTapGuard } from '@/components/controls/DoubleTapGuard';
import { Text } from '@/components/controls/Text';
import { Inline } from '@/components/layout/Inline';
import type { Entry } from '@/logic/wheel/inputs';
import { SPACE } from '@/theme/measures';
import { STEPS } from '@/wording/wheel/entries';

import type { OpenOption, TimelineActions } from './useTimeline';

export interface Offers {
  open: (OpenOption & { text: string })[];
  likely: Entry['type'][];
  others: Entry['type'][];
}

const STEP_NAMES = {
  put: 'sellPut',
  call: 'sellCall',
  dividend: 'dividend',
  sale: 'sellShares',
  purchase: 'buyShares',
};

export const NextStepButtons = memo(function NextStepButtons({
  offers,
  actions,
}: {
  offers: Offers;
  actions: TimelineActions;
}) {
  // Expired opens no sheet, so the next option's button moves under the finger.
  const [expiries, setExpiries] = useState(0);
  const take = (option: OpenOption, step: 'expired' | 'boughtBack' | 'roll' | 'assigned') => {
    if (step === 'expired') setExpiries(expiries + 1);
    if (step === 'roll') actions.roll(option);
    else actions.close(option, step);
  };
  const entryButton = (look: 'tinted' | 'plain', type: Entry['type']) => (
    <Button
      key={type}
      name={STEP_NAMES[type]}
      look={look}
      label={STEPS[type]}
      onPress={() => actions.addEntry(type)}
      style={look === 'tinted' && styles.step}
    />
  );
  return (
    <DoubleTapGuard taps={expiries} style={styles.steps}>
      {offers.open.map((option) => (
        <Fragment key={`${option.index}.${option.outcome}`}>
          <Text variant="heading" tone="secondary">
            {option.text}
          </Text>
          <Inline>
            {(['expired', 'boughtBack', 'roll', 'assigned'] as const).map((step) => (
              <Button
                key={step}
                name={`cycles.${option.index}.${step}`}
                look="tinted"
                label={STEPS[step]}
                onPress={() => take(option, step)}
                style={styles.half}
              />
            ))}
          </Inline>
        </Fragment>
      ))}
      {offers.likely.length > 0 && (
        <Inline>{offers.likely.map((type) => entryButton('tinted', type))}</Inline>
      )}
      <Inline spread>
        <Button name="addCycle" icon="add-circle" label={STEPS.addCycle} onPress={actions.addCycle} />
        {offers.others.map((type) => entryButton('plain', type))}
      </Inline>
    </DoubleTapGuard>
  );
});

const styles = StyleSheet.create({
  steps: { gap: SPACE.s, paddingTop: SPACE.m },
  step: { flexGrow: 1, paddingHorizontal: SPACE.m },
  half: { flexGrow: 1, flexBasis: '40%' },
});
