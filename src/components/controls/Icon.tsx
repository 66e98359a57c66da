import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/scheme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

/** Always decoration: the control around it carries the name. */
export function Icon({ name, size = 18, tone = 'blue' }: { name: IconName; size?: number; tone?: Tone }) {
  return <Ionicons name={name} size={size} color={usePalette().text[tone]} aria-hidden />;
}
