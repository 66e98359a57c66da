import { Platform, type TextStyle } from 'react-native';

import { BROWSER_SCALE } from './browserScale';

export const FONT_NAMES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const;

/** The web paints before the font arrives, so it names what to use until then. */
export const fontFamily = (weight: keyof typeof FONT_NAMES): string =>
  Platform.OS === 'web' ? `${FONT_NAMES[weight]}, system-ui, sans-serif` : FONT_NAMES[weight];

/** The bars have a fixed height, so their text keeps its size, as in the systems' own apps. */
const barText = (
  fontSize: number,
  weight: keyof typeof FONT_NAMES = 'regular',
): TextStyle & { fontSize: number } => ({
  fontSize,
  fontFamily: fontFamily(weight),
});
const text: typeof barText = (fontSize, weight) => barText(fontSize * BROWSER_SCALE, weight);
const figure: typeof text = (...args) => ({ ...text(...args), fontVariant: ['tabular-nums'] });

export const TYPE = {
  hero: { ...figure(46, 'heavy'), letterSpacing: -1 },
  sticky: figure(30, 'bold'),
  amount: figure(17, 'bold'),
  input: figure(17),
  value: figure(14, 'semibold'),
  title: text(17, 'semibold'),
  rowTitle: text(16, 'semibold'),
  label: text(16),
  button: text(15, 'semibold'),
  body: text(15),
  detailStrong: text(14, 'semibold'),
  detail: text(14),
  heading: text(13, 'semibold'),
  smallValue: figure(13, 'semibold'),
  note: text(12),
  header: barText(17, 'semibold'),
  tab: barText(10, 'semibold'),
};
