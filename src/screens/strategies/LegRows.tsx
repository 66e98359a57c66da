import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/controls/Text';
import { Card } from '@/components/layout/Card';
import type { LegRole, Strategy } from '@/logic/strategies/strategy';
import { SIZE, SPACE } from '@/theme/measures';
import { LEG_COLUMNS, LEG_NAMES, legFieldName } from '@/wording/strategies';

import { FieldMessage } from '../calculator/FieldMessage';
import { NumberInput } from '../calculator/NumberInput';

const COLUMNS = ['strike', 'premium'] as const;

function LegRow({ role, index }: { role: LegRole; index: number }) {
  const fields = COLUMNS.map((field) => ({
    field,
    path: `legs.${index}.${field}` as const,
    name: `${role}.${field}`,
  }));
  return (
    <View>
      <View style={[styles.row, styles.inputs]}>
        <Text variant="label" style={styles.column}>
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
  return (
    <Card rows>
      <View aria-hidden style={styles.row}>
        {[LEG_COLUMNS.unit, LEG_COLUMNS.strike, LEG_COLUMNS.premium].map((heading, index) => (
          <Text
            key={heading}
            variant={index ? 'heading' : 'note'}
            tone="secondary"
            align={index ? 'right' : undefined}
            style={styles.column}>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, paddingVertical: SPACE.s },
  inputs: { minHeight: SIZE.inputRow },
  column: { flex: 1, flexDirection: 'row' },
});
