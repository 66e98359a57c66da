import { DarkTheme, DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { setSystemColors } from '@/device/systemColors';
import { useTheme } from '@/state/theme';
import { PALETTES, type Scheme } from '@/theme/palette';
import { SchemeContext } from '@/theme/scheme';

function barColors(scheme: Scheme): Theme {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { page, card, divider, text } = PALETTES[scheme];
  const colors = { primary: text.blue, background: page, card, text: text.primary, border: divider };
  return { ...base, colors: { ...base.colors, ...colors } };
}

/** Takes the chosen theme to the screens, the navigation bars, the status bar and the root background. */
export function Themed({ children }: { children: ReactNode }) {
  const theme = useTheme((settings) => settings.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? system : theme;
  useLayoutEffect(() => setSystemColors(theme, PALETTES[scheme].page), [theme, scheme]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={barColors(scheme)}>{children}</ThemeProvider>
    </SchemeContext>
  );
}
