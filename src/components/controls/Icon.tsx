import Ionicons from '@expo/vector-icons/Ionicons';
import { Text } from 'react-native';

import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/scheme';

export type IconName = keyof typeof Ionicons.glyphMap;

/**
 * Always decoration: the control around it carries the name. Its font is loaded with the others, which spares the
 * second render that the library's own component needs.
 */
export function Icon({ name, size = 18, tone = 'blue' }: { name: IconName; size?: number; tone?: Tone }) {
  const style = { fontFamily: Ionicons.getFontFamily(), fontSize: size, color: usePalette().text[tone] };
  return (
    <Text style={[style, { userSelect: 'none' }]} allowFontScaling={false} aria-hidden>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}
