import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/controls/Text';
import { Card } from '@/components/layout/Card';
import { useLargeText } from '@/components/layout/useLargeText';
import type { LegRole, Strategy } from '@/logic/strategies/strategy';
import { SIZE, SPACE } from '@/theme/measures';
import { LEG_COLUMNS, LEG_NAMES, legFieldName } from '@/wording/strategies/screen';

import { FieldMessage } from '../calculator/FieldMessage';
import { NumberInput } from '../calculator/NumberInput';

const COLUMNS = ['strike', 'premium'] as const;

function LegRow({ role, index }: { role: LegRole; index: number }) {
  const stacked = useLargeText();
  const fields = COLUMNS.map((field) => ({
    field,
    path: `legs.${index}.${field}` as const,
    name: `${role}.${field}`,
  }));
  return (
    <View>
      <View style={[styles.row, styles.inputs]}>
        <Text variant="label" style={stacked ? styles.ownLine : styles.column}>
          {LEG_NAMES[role]}
        </Text>
        {fields.map(({ field, path, name }) => (
          <View key={field} style={styles.column}>
            <NumberInput path={path} name={name} label={legFieldName(role, field)} />
          </View>
        ))}
      </View>
      {fields.map(({ field, path, name }) => (
        <FieldMessage key={field} path={path} name={name} />
      ))}
    </View>
  );
}

/** A spread's legs in rising strike order, as on an option chain. */
export function LegRows({ legs }: Pick<Strategy, 'legs'>) {
  const stacked = useLargeText();
  return (
    <Card rows>
      <View aria-hidden style={styles.row}>
        {[LEG_COLUMNS.unit, LEG_COLUMNS.strike, LEG_COLUMNS.premium].map((heading, index) => (
          <Text
            key={heading}
            variant={index ? 'heading' : 'note'}
            tone="secondary"
            align={index ? 'right' : undefined}
            style={stacked && index === 0 ? styles.ownLine : styles.column}>
            {heading}
          </Text>
        ))}
      </View>
      {legs.map(({ role }, index) => (
        <LegRow key={role} role={role} index={index} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.s,
    paddingVertical: SPACE.s,
  },
  inputs: { minHeight: SIZE.inputRow },
  ownLine: { width: '100%' },
  column: { flex: 1, flexDirection: 'row' },
});
