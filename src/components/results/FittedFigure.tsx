import { useWindowDimensions } from 'react-native';

import { TYPE } from '@/theme/type';
import type { Figure } from '@/wording/report';

import { Text } from '../controls/Text';
import { figureWidth } from './fit';

interface Props {
  figure: Figure;
  variant: 'hero' | 'sticky';
  width: number;
}

/** A large figure that shrinks to stay on one line, and keeps its height while it does. */
export function FittedFigure({ figure: { id, value, tone }, variant, width }: Props) {
  const { fontScale } = useWindowDimensions();
  const full = TYPE[variant].fontSize;
  const fontSize = Math.min(full, Math.floor(width / figureWidth(value, fontScale)));
  return (
    <Text
      variant={variant}
      tone={tone}
      align="center"
      testID={id && `result-${id}`}
      style={fontSize < full && { fontSize }}>
      {value}
    </Text>
  );
}
