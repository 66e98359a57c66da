import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '@/theme/measures';
import { ACTIONS } from '@/wording/actions';

import { Icon } from './Icon';
import { Input } from './Input';
import { Touchable } from './Touchable';

interface Props {
  /** Gives the test ids `input-<name>` and `action-<name>.clear`. */
  name: string;
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ name, label, value, onChange }: Props) {
  return (
    <View>
      <Input
        name={name}
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, value !== '' && styles.filled]}
      />
      <View style={[styles.end, styles.glass]}>
        <Icon name="search" tone="secondary" />
      </View>
      {value !== '' && (
        <Touchable
          testID={`action-${name}.clear`}
          aria-label={ACTIONS.clearSearch}
          onPress={() => onChange('')}
          style={[styles.end, styles.clear]}>
          <Icon name="close-circle" tone="secondary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingLeft: SPACE.xl + SPACE.m },
  filled: { paddingRight: SIZE.touch },
  end: { position: 'absolute', top: 0, bottom: 0, alignItems: 'center', justifyContent: 'center' },
  glass: { left: SPACE.m, pointerEvents: 'none' },
  clear: { right: 0 },
});
