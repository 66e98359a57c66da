import { StyleSheet } from 'react-native';

import { Choice, type ChoiceProps } from '@/components/controls/Choice';
import { SPACE } from '@/theme/measures';

import { useField } from './formScope';

interface Props<Value extends string> extends Pick<
  ChoiceProps<Value>,
  'label' | 'options' | 'look' | 'style'
> {
  path: string;
  name?: string;
  /** Sits under a row of an input card. */
  underRow?: boolean;
}

export function ChoiceField<Value extends string>({
  path,
  name = path,
  underRow,
  style,
  ...rest
}: Props<Value>) {
  const { value = null, set } = useField<Value>(path);
  return (
    <Choice {...rest} name={name} value={value} onChange={set} style={[underRow && styles.underRow, style]} />
  );
}

const styles = StyleSheet.create({ underRow: { marginBottom: SPACE.m } });
