import { useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { NO_FIGURE } from '@/logic/numbers/format';
import { fontFamily, TYPE } from '@/theme/type';
import type { Figure } from '@/wording/report';

import { LiveText, LiveValue } from '../controls/LiveText';
import { fittedSize } from './fit';

interface Props extends Pick<Figure, 'id' | 'tone'> {
  variant: 'hero' | 'sticky';
  width: number;
}

/** The `LiveValue` above, as a large figure that shrinks to stay on one line. */
export function FittedFigure({ id, tone, variant, width }: Props) {
  const value = useContext(LiveValue);
  const { fontScale } = useWindowDimensions();
  const full = TYPE[variant].fontSize;
  const fontSize = Math.min(full, fittedSize(value, width, fontScale));
  const blank = value === NO_FIGURE;
  return (
    <LiveText
      variant={variant}
      tone={blank ? 'secondary' : tone}
      align="center"
      testID={id && `result-${id}`}
      style={[fontSize < full && { fontSize }, blank && styles.blank]}
    />
  );
}

const styles = StyleSheet.create({ blank: { fontFamily: fontFamily('regular') } });
