import { Pressable, StyleSheet, type ViewProps } from 'react-native';

import { NO_FIGURE } from '@/logic/numbers/format';

import { copyText } from '../feedback/copyText';

/** Copies a figure with the minus sign and the spaces that a spreadsheet reads. */
export function copyFigure(value: string) {
  if (value !== NO_FIGURE) void copyText(value.replaceAll('−', '-').replace(/\s/g, ' '));
}

/** A long press on it copies `value`. It takes taps too, so keep it out of a `Touchable`. */
export function Copyable({ value, style, ...view }: ViewProps & { value: string }) {
  return (
    <Pressable tabIndex={-1} onLongPress={() => copyFigure(value)} style={[styles.plain, style]} {...view} />
  );
}

const styles = StyleSheet.create({ plain: { cursor: 'auto' } });
