import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { RateScale } from '@/components/charts/RateScale';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { Card } from '@/components/layout/Card';
import { useCardWidth } from '@/components/layout/useCardWidth';
import type { BoxResult } from '@/logic/box/calculator';
import { INDICES } from '@/logic/box/indices';
import type { BoxInputs } from '@/logic/box/inputs';
import type { Format } from '@/logic/numbers/format';
import { SPACE } from '@/theme/measures';
import {
  noReferenceText,
  REFERENCE,
  referenceHeading,
  sourceNotice,
  typedRateField,
} from '@/wording/box/reference';
import { rateScale } from '@/wording/box/report';
import { BOX_CHOICES } from '@/wording/box/screen';
import { CALCULATOR } from '@/wording/calculator';

import { ChoiceField } from '../calculator/ChoiceField';
import { NumberRow } from '../calculator/NumberRow';
import type { Session } from '../calculator/useCalculator';

function Scale({ result, format }: { result: BoxResult; format: Format }) {
  const width = useCardWidth();
  const { deal, reference } = useDeferredValue(result);
  return (
    <View style={styles.block}>
      {deal && reference && <RateScale {...rateScale(deal, reference, format)} width={width} />}
    </View>
  );
}

function TypedRate({ kind }: { kind: BoxInputs['manualRefKind'] }) {
  return (
    <NumberRow path="manualRefRate" {...typedRateField(kind)} placeholder={CALCULATOR.optional}>
      <ChoiceField path="manualRefKind" underRow {...BOX_CHOICES.manualRefKind} />
    </NumberRow>
  );
}

interface Props {
  session: Session<BoxInputs, BoxResult>;
  format: Format;
}

export function ReferenceCard({ session: { values, answer, scope }, format }: Props) {
  const name = INDICES[values.index].reference;
  const reference = answer?.result.reference;

  return (
    <Card rows heading={referenceHeading(name)} note={sourceNotice(reference)}>
      {answer?.result.deal && reference && <Scale result={answer.result} format={format} />}
      {reference?.source === 'saved' && (
        <Button
          name="useLatestRate"
          label={REFERENCE.useLatest}
          onPress={() => scope.setValue('reference', null)}
        />
      )}
      <TypedRate kind={values.manualRefKind} />
      {reference === null && (
        <View style={styles.block}>
          <Notice tone="secondary" text={noReferenceText(name)} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ block: { paddingVertical: SPACE.l } });
