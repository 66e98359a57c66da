import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { useToday } from '@/device/today';
import type { BoxResult } from '@/logic/box/calculator';
import { expiryOf, type Expiry } from '@/logic/box/expiries';
import { INDICES } from '@/logic/box/indices';
import type { BoxInputs } from '@/logic/box/inputs';
import { format } from '@/state/format';
import { SPACE } from '@/theme/measures';
import { BOX, daysLeftLabel } from '@/wording/box/screen';
import { FIELDS } from '@/wording/calculator';
import { writtenDate } from '@/wording/dates';

import { NumberRow } from '../calculator/NumberRow';
import type { Session } from '../calculator/useCalculator';
import { ExpiryPicker } from './ExpiryPicker';

const counting =
  ({ date, days }: Expiry) =>
  () => ({ picked: date, dte: format.number(days) });

/** The days to expiry. Those of a picked expiry count down, unless they are a saved box's. */
export function ExpiryRow({
  session: { values, answer, edit, scope, recordId },
}: {
  session: Session<BoxInputs, BoxResult>;
}) {
  const saved = recordId !== null;
  const today = useToday();
  const expiry = answer && expiryOf(answer.inputs, today);
  const passed = expiry !== null && expiry.days < 1;
  const moved = !passed && expiry?.days !== answer?.inputs.dte ? expiry : null;

  useEffect(() => {
    if (moved && !saved) edit(counting(moved));
  }, [edit, moved, saved]);

  return (
    <NumberRow
      path="dte"
      {...FIELDS.dte}
      onType={() => values.picked && scope.setValue('picked', null)}
      hint={expiry ? writtenDate(expiry.date) : undefined}
      note={passed ? BOX.expiryPassed : undefined}>
      {moved && saved && (
        <Button
          name="useDaysLeft"
          look="tinted"
          label={daysLeftLabel(moved.days, format)}
          onPress={() => edit(counting(moved))}
          style={styles.underRow}
        />
      )}
      <ExpiryPicker market={INDICES[values.index].market} onPick={(picked) => edit(counting(picked))} />
    </NumberRow>
  );
}

const styles = StyleSheet.create({ underRow: { marginBottom: SPACE.m } });
