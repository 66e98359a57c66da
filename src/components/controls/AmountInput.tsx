import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CONTAINMENT } from '@/theme/containment';
import { TYPE } from '@/theme/type';

import { fittedSize } from '../results/fit';
import { Input, INPUT_INSET, type InputProps } from './Input';

const SMALLEST = 9;

/** A field for a number, whose digits shrink so that none scrolls out of sight. */
export function AmountInput({ whole, ...input }: InputProps & { value: string; whole?: boolean }) {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const fitted = fittedSize(input.value, width - 2 * INPUT_INSET, fontScale);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width || Infinity)}
      style={[styles.frame, CONTAINMENT.flow]}>
      <Input
        {...input}
        align="right"
        inputMode={whole ? 'numeric' : 'decimal'}
        autoCorrect={false}
        style={[styles.amount, fitted < TYPE.input.fontSize && { fontSize: Math.max(SMALLEST, fitted) }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  amount: { display: 'flex', width: '100%' },
});
