import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Fold } from '@/components/controls/Fold';
import { Card } from '@/components/layout/Card';
import type { BoxResult } from '@/logic/box/calculator';
import type { BoxInputs as Inputs } from '@/logic/box/inputs';
import type { Format } from '@/logic/numbers/format';
import { SPACE } from '@/theme/measures';
import {
  BOX,
  BOX_CHOICES,
  BOX_FIELDS,
  indexHeading,
  premiumField,
  sizeFields,
  sizeSummary,
} from '@/wording/box/screen';
import { CALCULATOR, FIELDS } from '@/wording/calculator';

import { ChoiceField } from '../calculator/ChoiceField';
import { NumberRow } from '../calculator/NumberRow';
import type { Session } from '../calculator/useCalculator';
import { ExpiryRow } from './ExpiryRow';
import { IndexChoice } from './IndexChoice';

interface Props {
  session: Session<Inputs, BoxResult>;
  format: Format;
}

const SIZE_PATHS = ['contracts', 'fees', 'amountWanted'];

export function BoxInputs({ session, format }: Props) {
  const { values, problems, answer, scope } = session;
  const { index, mode, premiumUnit, targetKind } = values;
  const [unfolded, setUnfolded] = useState(false);
  const sizeInvalid = SIZE_PATHS.some((path) => path in problems);
  if (sizeInvalid && !unfolded) setUnfolded(true);

  const inverse = mode === 'inverse';
  // A field that another mode uses stays in sight while it is invalid, since it blocks the results.
  const shows = (path: string, inUse: boolean) => inUse || path in problems;
  const misread = problems.premium?.code;
  const sizes = sizeFields(format);

  return (
    <>
      <IndexChoice index={index} />
      <Card rows heading={indexHeading(index, format)}>
        <NumberRow path="lowK" {...BOX_FIELDS.lowK} />
        <NumberRow path="highK" {...BOX_FIELDS.highK} />
        <ExpiryRow session={session} />
        {shows('premium', !inverse) && (
          <NumberRow path="premium" {...premiumField({ mode, premiumUnit }, format)}>
            {(misread === 'looksLikePoints' || misread === 'looksLikeCurrency') && (
              <Button
                name="switchUnit"
                look="tinted"
                label={premiumUnit === 'points' ? BOX.readAsCurrency : BOX.readAsPoints}
                onPress={() =>
                  scope.setValue('premiumUnit', premiumUnit === 'points' ? 'currency' : 'points')
                }
                style={styles.underRow}
              />
            )}
            <ChoiceField path="premiumUnit" underRow {...BOX_CHOICES.premiumUnit} />
          </NumberRow>
        )}
        {shows('targetRate', shows('targetBps', inverse)) && (
          <View>
            {shows('targetRate', inverse && targetKind === 'rate') && (
              <NumberRow path="targetRate" {...BOX_FIELDS.targetRate} />
            )}
            {shows('targetBps', inverse && targetKind === 'spread') && (
              <NumberRow
                path="targetBps"
                {...BOX_FIELDS.targetBps}
                note={answer && !answer.result.reference ? BOX.needsReference : undefined}
              />
            )}
            <ChoiceField path="targetKind" underRow {...BOX_CHOICES.targetKind} />
            <ChoiceField path="side" underRow {...BOX_CHOICES.side} />
          </View>
        )}
        <Fold
          name="moreInputs"
          label={sizeSummary(answer?.inputs, format)}
          open={unfolded}
          onToggle={() => setUnfolded(!unfolded)}
        />
        {unfolded && <NumberRow path="contracts" {...FIELDS.contracts} placeholder="1" />}
        {unfolded && <NumberRow path="fees" {...sizes.fees} placeholder={CALCULATOR.none} />}
        {unfolded && (
          <NumberRow path="amountWanted" {...sizes.amountWanted} placeholder={CALCULATOR.optional} />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ underRow: { marginBottom: SPACE.m } });
