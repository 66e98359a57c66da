import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Rows } from '@/components/layout/Rows';
import { useCardWidth } from '@/components/layout/useCardWidth';
import { FigureGrid } from '@/components/results/FigureGrid';
import { outdatesPrice } from '@/logic/box/edits';
import type { Format } from '@/logic/numbers/format';
import { SPACE } from '@/theme/measures';
import { priceFigures } from '@/wording/box/report';
import { BOX, BOX_CHOICES, BOX_FIELDS, premiumField } from '@/wording/box/screen';
import type { BoxAnswer } from '@/wording/box/terms';

import { ChoiceField } from '../calculator/ChoiceField';
import { NumberRow } from '../calculator/NumberRow';
import type { BoxProps, BoxValues } from './session';

function PriceFigures({
  mode,
  answer,
  format,
}: {
  mode: BoxValues['mode'];
  answer: BoxAnswer | null;
  format: Format;
}) {
  const width = useCardWidth();
  return (
    <View style={styles.figures}>
      <FigureGrid figures={priceFigures(mode, answer, format)} width={width} />
    </View>
  );
}

/** The premium or the target, and what it comes to in the price's other forms. */
export function PriceRows({ session, now: { today }, format }: BoxProps) {
  const { values, problems, answer, scope, edit } = session;
  const { mode, premiumUnit, targetKind } = values;
  const drawn = useDeferredValue(answer);
  const inverse = mode === 'inverse';
  // A field that another mode uses stays in sight while it is invalid, since it blocks the results.
  const showsPremium = !inverse || 'premium' in problems;
  const showsRate = (inverse && targetKind === 'rate') || 'targetRate' in problems;
  const showsBps = (inverse && targetKind === 'spread') || 'targetBps' in problems;
  const misread = ['looksLikePoints', 'looksLikeCurrency'].includes(problems.premium?.code ?? '');
  const lacksReference = answer !== null && !answer.result.reference;

  function onPrice() {
    if (outdatesPrice(scope.getValues() as BoxValues, today)) edit(() => ({ priced: null }));
  }

  return (
    <Rows>
      {showsPremium && (
        <NumberRow path="premium" {...premiumField({ mode, premiumUnit }, format)} onType={onPrice}>
          {misread && (
            <Button
              name="switchUnit"
              look="tinted"
              label={premiumUnit === 'points' ? BOX.readAsCurrency : BOX.readAsPoints}
              onPress={() => scope.setValue('premiumUnit', premiumUnit === 'points' ? 'currency' : 'points')}
              style={styles.underRow}
            />
          )}
          <ChoiceField path="premiumUnit" underRow {...BOX_CHOICES.premiumUnit} />
        </NumberRow>
      )}
      {(showsRate || showsBps) && (
        <View>
          {showsRate && <NumberRow path="targetRate" {...BOX_FIELDS.targetRate} />}
          {showsBps && (
            <NumberRow
              path="targetBps"
              {...BOX_FIELDS.targetBps}
              note={lacksReference ? BOX.needsReference : undefined}
            />
          )}
          <ChoiceField path="targetKind" underRow {...BOX_CHOICES.targetKind} />
        </View>
      )}
      <PriceFigures mode={mode} answer={drawn} format={format} />
    </Rows>
  );
}

const styles = StyleSheet.create({
  underRow: { marginBottom: SPACE.m },
  figures: { paddingVertical: SPACE.m },
});
