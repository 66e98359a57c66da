import { memo } from 'react';
import { Text } from 'react-native-svg';

import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/scheme';
import { fontFamily } from '@/theme/type';

import { LABEL_SIZE } from './geometry';

interface Props {
  x: number;
  y: number;
  text: string;
  anchor?: 'start' | 'middle' | 'end';
  tone?: Tone;
  strong?: boolean;
}

export const ChartLabel = memo(function ChartLabel({
  x,
  y,
  text,
  anchor = 'middle',
  tone = 'secondary',
  strong,
}: Props) {
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fill={usePalette().text[tone]}
      fontSize={LABEL_SIZE}
      fontFamily={fontFamily(strong ? 'semibold' : 'regular')}>
      {text}
    </Text>
  );
});
