import { useWindowDimensions } from 'react-native';

import { SIZE, SPACE } from '@/theme/measures';

/** The width inside a card on a page. */
export const useCardWidth = (): number => Math.min(useWindowDimensions().width, SIZE.column) - 4 * SPACE.l;
