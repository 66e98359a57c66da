import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import type { Month } from '@/logic/myWheels/months';
import { SPACE } from '@/theme/measures';
import { INCOME } from '@/wording/myWheels/income';

interface Props {
  unit: 'Year' | 'Month';
  /** The months that the arrows lead to. Null where there is none. */
  steps: { earlier: Month | null; later: Month | null };
  onMonth: (month: Month) => void;
  children: ReactNode;
}

/** A period's name between the arrows to its neighbours. */
export function Stepper({ unit, steps, onMonth, children }: Props) {
  const arrow = (way: 'earlier' | 'later') => (
    <Button
      name={way + unit}
      icon={way === 'earlier' ? 'chevron-back' : 'chevron-forward'}
      iconOnly
      label={INCOME[`${way}${unit}`]}
      disabled={steps[way] === null}
      onPress={() => onMonth(steps[way]!)}
      style={styles.arrow}
    />
  );
  return (
    <View style={styles.stepper}>
      {arrow('earlier')}
      <View aria-live="polite" style={styles.name}>
        {children}
      </View>
      {arrow('later')}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACE.m },
  name: { flex: 1 },
  arrow: { justifyContent: 'center' },
});
