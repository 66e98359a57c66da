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

interface Props {
  session: Session<BoxInputs, BoxResult>;
  /** The result that the scale shows, which may be a moment behind. */
  drawn: BoxResult | undefined;
  format: Format;
}

export function ReferenceCard({ session: { values, answer, scope }, drawn, format }: Props) {
  const width = useCardWidth();
  const name = INDICES[values.index].reference;
  const reference = answer?.result.reference;
  const scale = drawn?.deal && drawn.reference && rateScale(drawn.deal, drawn.reference, format);

  return (
    <Card rows heading={referenceHeading(name)} note={sourceNotice(reference)}>
      {scale && (
        <View style={styles.block}>
          <RateScale {...scale} width={width} />
        </View>
      )}
      {reference?.source === 'saved' && (
        <Button
          name="useLatestRate"
          label={REFERENCE.useLatest}
          onPress={() => scope.setValue('reference', null)}
        />
      )}
      <NumberRow
        path="manualRefRate"
        {...typedRateField(values.manualRefKind)}
        placeholder={CALCULATOR.optional}>
        <ChoiceField path="manualRefKind" underRow {...BOX_CHOICES.manualRefKind} />
      </NumberRow>
      {reference === null && (
        <View style={styles.block}>
          <Notice tone="secondary" text={noReferenceText(name)} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ block: { paddingVertical: SPACE.l } });
