import { StyleSheet, useWindowDimensions } from 'react-native';

import { NO_FIGURE } from '@/logic/numbers/format';
import { fontFamily, TYPE } from '@/theme/type';
import type { Figure } from '@/wording/report';

import { Text } from '../controls/Text';
import { fittedSize } from './fit';

interface Props extends Pick<Figure, 'id' | 'value' | 'tone'> {
  variant: 'hero' | 'sticky' | 'amount';
  width: number;
}

/** A large figure that shrinks to stay on one line. */
export function FittedFigure({ id, value, tone, variant, width }: Props) {
  const { fontScale } = useWindowDimensions();
  const full = TYPE[variant].fontSize;
  const fontSize = Math.min(full, fittedSize(value, width, fontScale));
  const blank = value === NO_FIGURE;
  return (
    <Text
      variant={variant}
      tone={blank ? 'secondary' : tone}
      align="center"
      testID={id && `result-${id}`}
      style={[fontSize < full && { fontSize }, blank && styles.blank]}>
      {value}
    </Text>
  );
}

const styles = StyleSheet.create({ blank: { fontFamily: fontFamily('regular') } });
