import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { RateScale } from '@/components/charts/RateScale';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { Card } from '@/components/layout/Card';
import { Rows } from '@/components/layout/Rows';
import { useCardWidth } from '@/components/layout/useCardWidth';
import { LineItem } from '@/components/results/LineItem';
import { benchmarks } from '@/logic/box/benchmarks';
import { INDICES, type IndexName } from '@/logic/box/indices';
import { MARGIN_RATE, type BoxInputs } from '@/logic/box/inputs';
import type { Format } from '@/logic/numbers/format';
import { useStoredSettings } from '@/state/settings';
import { SPACE } from '@/theme/measures';
import {
  benchmarkLine,
  noFixingText,
  noFixingThenText,
  ownRateFields,
  rateScale,
  REFERENCE,
  referenceHeading,
} from '@/wording/box/reference';
import { BOX_CHOICES } from '@/wording/box/screen';
import type { BoxAnswer } from '@/wording/box/terms';
import { CALCULATOR } from '@/wording/calculator';

import { ChoiceField } from '../calculator/ChoiceField';
import { NumberRow } from '../calculator/NumberRow';
import { SettingField } from '../settings/SettingField';
import type { BoxProps } from './session';
import type { RateLookup } from './useLatestRates';

const marginSetting = (index: IndexName) =>
  INDICES[index].currency === '$' ? 'marginRateUSD' : 'marginRateEUR';

function Scale({ answer: { inputs, result }, format }: { answer: BoxAnswer; format: Format }) {
  const width = useCardWidth();
  const margin = useStoredSettings((settings) => settings[marginSetting(inputs.index)]);
  if (!result.loan) return null;
  const { deal, terms } = result.loan;
  const others = benchmarks(inputs, margin, deal, terms);
  const scale = rateScale(deal, terms.reference, others, format);
  return (
    scale && (
      <View style={styles.block}>
        <RateScale {...scale} width={width} />
        {others.map((other) => (
          <LineItem key={other.kind} {...benchmarkLine(other, terms.side, format)} />
        ))}
      </View>
    )
  );
}

function OwnRates({
  index,
  kind,
  typed,
}: {
  index: IndexName;
  kind: BoxInputs['manualRefKind'];
  typed: boolean;
}) {
  const fields = ownRateFields(INDICES[index], kind);
  const setting = marginSetting(index);
  return (
    <Rows>
      <SettingField
        key={setting}
        name={setting}
        id="marginRate"
        rule={MARGIN_RATE}
        {...fields.margin}
        placeholder={CALCULATOR.optional}
      />
      <NumberRow path="bondYield" {...fields.bond} placeholder={CALCULATOR.optional} />
      <NumberRow path="manualRefRate" {...fields.typed} placeholder={CALCULATOR.optional}>
        {typed && <ChoiceField path="manualRefKind" underRow {...BOX_CHOICES.manualRefKind} />}
      </NumberRow>
    </Rows>
  );
}

export function ReferenceCard(props: BoxProps & { lookup: RateLookup; stale: boolean }) {
  const { session, dating, now, format, lookup, stale } = props;
  const { index, manualRefKind, manualRefRate } = session.values;
  const drawn = useDeferredValue(session.answer);
  const name = INDICES[index].reference;
  const typed = manualRefRate !== '';
  const past = dating.kind === 'saved' || dating.date < now.today;
  const missing = !dating.fixing && !typed;
  const retry = !past && !typed && (missing || stale) && lookup.retry;

  return (
    <Card rows heading={referenceHeading(name)}>
      <View>
        {drawn && <Scale answer={drawn} format={format} />}
        <OwnRates index={index} kind={manualRefKind} typed={typed} />
      </View>
      {(missing || retry) && (
        <View style={styles.block}>
          {missing && (
            <Notice
              tone="secondary"
              testID="result-rateStatus"
              text={past ? noFixingThenText(name, dating) : noFixingText(name, lookup.failure)}
            />
          )}
          {retry && <Button name="retryRate" look="tinted" label={REFERENCE.retry} onPress={retry} />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ block: { paddingVertical: SPACE.l, gap: SPACE.m } });
