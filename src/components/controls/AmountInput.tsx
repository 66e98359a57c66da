import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { caretAfter } from '@/device/caret';
import { editFormatted } from '@/logic/numbers/edit';
import type { Separators } from '@/logic/numbers/separators';
import { CONTAINMENT } from '@/theme/containment';
import { TYPE } from '@/theme/type';

import { fittedSize } from '../results/fit';
import { Input, INPUT_INSET, type InputProps } from './Input';
import { selectOnFocus } from './selectOnFocus';

const SMALLEST = 9;

interface Props extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
  whole?: boolean;
  /** Given while the value's marks are the app's, and not the user's own. */
  formattedWith?: Separators;
}

/** A field for a number, whose digits shrink so that none scrolls out of sight. Typing replaces what it held. */
export function AmountInput({ whole, formattedWith, onChangeText, ...input }: Props) {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const fitted = fittedSize(input.value, width - 2 * INPUT_INSET, fontScale);
  const caret = useRef<number>(undefined);
  // Set for a moment after the text was rewritten, which would otherwise throw the caret to its end.
  const [selection, setSelection] = useState<{ start: number; end: number }>();

  function change(text: string) {
    const typed = { text, caret: caret.current ?? text.length };
    const edit = formattedWith ? editFormatted(input.value, typed, formattedWith) : typed;
    setSelection(edit.text === text ? undefined : { start: edit.caret, end: edit.caret });
    onChangeText(edit.text);
  }

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width || Infinity)}
      style={[styles.frame, CONTAINMENT.flow]}>
      <Input
        {...selectOnFocus(input.value)}
        {...input}
        align="right"
        selection={selection}
        onSelectionChange={selection && (() => setSelection(undefined))}
        onChange={(event) => (caret.current = caretAfter(event))}
        onChangeText={change}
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
