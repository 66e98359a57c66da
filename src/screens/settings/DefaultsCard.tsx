import { StyleSheet } from 'react-native';

import { Choice } from '@/components/controls/Choice';
import { Card } from '@/components/layout/Card';
import { COUNT, PRICE } from '@/logic/forms/fields';
import { useStoredSettings } from '@/state/settings';
import { SPACE } from '@/theme/measures';
import { defaultFeesField, FEE_UNIT } from '@/wording/fees';
import { SETTINGS } from '@/wording/settings';

import { keepSetting } from './keepSetting';
import { SettingField } from './SettingField';

export function DefaultsCard() {
  const unit = useStoredSettings((settings) => settings.defaultFeeUnit);
  return (
    <Card rows heading={SETTINGS.defaults} note={SETTINGS.defaultsNote}>
      <SettingField name="defaultFees" rule={PRICE} {...defaultFeesField(unit)}>
        <Choice
          name="defaultFeeUnit"
          {...FEE_UNIT}
          value={unit}
          onChange={(defaultFeeUnit) => keepSetting({ defaultFeeUnit })}
          style={styles.unit}
        />
      </SettingField>
      <SettingField name="defaultContracts" rule={COUNT} label={SETTINGS.defaultContracts} />
    </Card>
  );
}

const styles = StyleSheet.create({ unit: { marginBottom: SPACE.m } });
