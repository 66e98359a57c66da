import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

interface Props {
  /** Gives the test id `chart-<name>`. */
  name: string;
  /** What a screen reader says in place of the picture. */
  description: string;
  width: number;
  height: number;
  children: ReactNode;
}

export function Canvas({ name, description, width, height, children }: Props) {
  return (
    <View accessible role="img" aria-label={description} testID={`chart-${name}`}>
      <Svg width={width} height={height}>
        {children}
      </Svg>
    </View>
  );
}
