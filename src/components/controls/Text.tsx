import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';

import type { Tone } from '@/theme/palette';
import { themedStyles } from '@/theme/scheme';
import { TYPE } from '@/theme/type';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', tone = 'primary', align, style, ...rest }: Props) {
  const tones = useTones();
  return <NativeText style={[styles[variant], tones[tone], align && styles[align], style]} {...rest} />;
}

const styles = StyleSheet.create({ ...TYPE, center: { textAlign: 'center' }, right: { textAlign: 'right' } });

const useTones = themedStyles(
  ({ text }) =>
    Object.fromEntries(Object.entries(text).map(([tone, color]) => [tone, { color }])) as Record<
      Tone,
      TextStyle
    >,
);
