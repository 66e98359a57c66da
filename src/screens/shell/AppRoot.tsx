import { SplashScreen, Stack } from 'expo-router';
import { useEffect, useState } from 'react';

import { sweepSharedFiles } from '@/device/files';
import { loadFonts } from '@/device/fonts';
import { KeyboardProvider } from '@/device/keyboard';
import { loadTheme } from '@/state/theme';

import { loadLater, prepareScreens, useLater } from './laterScreen';
import { QuestionHost } from './QuestionHost';
import { STACK_OPTIONS } from './stackOptions';
import { Themed } from './Themed';

void SplashScreen.preventAutoHideAsync();

function Toasts() {
  const later = useLater();
  return later && <later.ToastHost />;
}

export function AppRoot() {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    void Promise.all([loadTheme(), loadFonts(), prepareScreens()]).then(() => setReady(true));
  }, []);

  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    sweepSharedFiles();
    // Once the first screen is painted.
    requestAnimationFrame(() => setTimeout(loadLater));
  }, [ready]);

  if (!ready) return null;
  return (
    <Themed>
      <KeyboardProvider>
        <Stack screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="index" options={{ headerShown: false }} />
          <Stack.Screen name="(tabs)" options={{ headerShown: false, animation: 'none' }} />
        </Stack>
        <QuestionHost />
        <Toasts />
      </KeyboardProvider>
    </Themed>
  );
}
