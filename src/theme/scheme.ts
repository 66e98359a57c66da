import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, type Palette, type Scheme } from './palette';

export const SchemeContext = createContext<Scheme>('light');

export const usePalette = (): Palette => PALETTES[useContext(SchemeContext)];

/** Makes a hook for styles that depend on the palette. Each scheme's sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
) {
  const sheets = new Map<Palette, Styles>();
  return function useStyles(): Styles {
    'use no memo';
    const palette = usePalette();
    if (!sheets.has(palette)) sheets.set(palette, StyleSheet.create(build(palette)));
    return sheets.get(palette)!;
  };
}
