import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { format } from '@/state/format';
import { useStoredSettings } from '@/state/settings';
import { SPACE } from '@/theme/measures';
import { CALCULATOR, FIELDS } from '@/wording/calculator';
import { defaultFeesOffer, OPTION_TYPES, ROLL, ROLL_FIELDS } from '@/wording/roll/screen';

import { ChoiceField } from '../calculator/ChoiceField';
import { FeesRow } from '../calculator/FeesRow';
import { useField, useScope } from '../calculator/formScope';
import { NumberRow } from '../calculator/NumberRow';
import { DaysRow, ExpiryRow } from '../calculator/TermRows';
import { TickerRow } from '../calculator/TickerRow';
import { DaysFromDates } from './DaysFromDates';

const TERM = { daysPath: 'newDte', expiryPath: 'newExpiry' };

export function OldOptionCard() {
  return (
    <Card rows heading={ROLL.original}>
      <ChoiceField path="type" label={ROLL.type} options={OPTION_TYPES} style={styles.type} />
      <TickerRow />
      <NumberRow path="underlyingPrice" {...FIELDS.underlyingPrice} placeholder={CALCULATOR.optional} />
      <NumberRow path="origStrike" {...ROLL_FIELDS.origStrike} placeholder={CALCULATOR.optional} />
      <NumberRow path="origPremium" {...ROLL_FIELDS.origPremium} />
      <NumberRow path="origDaysTotal" {...ROLL_FIELDS.origDaysTotal} />
      <NumberRow path="origDaysHeld" {...ROLL_FIELDS.origDaysHeld} placeholder={CALCULATOR.optional}>
        <DaysFromDates />
      </NumberRow>
      <NumberRow path="contracts" {...FIELDS.contracts} />
      <NumberRow path="buyback" {...ROLL_FIELDS.buyback} />
    </Card>
  );
}

export function NewOptionCard({ days, daysLeft }: Record<'days' | 'daysLeft', number | null>) {
  return (
    <Card rows heading={ROLL.next}>
      <NumberRow path="newStrike" {...ROLL_FIELDS.newStrike} placeholder={ROLL.same} />
      <NumberRow path="newPremium" {...ROLL_FIELDS.newPremium} />
      <DaysRow {...TERM} />
      <ExpiryRow {...TERM} days={days} after={daysLeft} />
      <NumberRow path="newContracts" {...ROLL_FIELDS.newContracts} placeholder={ROLL.same} />
    </Card>
  );
}

function DefaultFees() {
  const { setValue } = useScope();
  const settings = useStoredSettings();
  if (useField<string>('fees').value || !settings.defaultFees) return null;
  const fill = () => {
    setValue('feeUnit', settings.defaultFeeUnit);
    setValue('fees', format.number(settings.defaultFees, 2));
  };
  return (
    <Button
      name="defaultFees"
      label={defaultFeesOffer(settings, format)}
      onPress={fill}
      style={styles.offer}
    />
  );
}

export function CostsCard({ feesNote }: { feesNote?: string }) {
  return (
    <Card rows heading={ROLL.costs}>
      <NumberRow path="margin" {...ROLL_FIELDS.margin} />
      <FeesRow note={feesNote}>
        <DefaultFees />
      </FeesRow>
    </Card>
  );
}

const styles = StyleSheet.create({ type: { marginVertical: SPACE.m }, offer: { alignSelf: 'flex-start' } });
