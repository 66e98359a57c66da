import { SplashScreen, Stack } from 'expo-router';
import { useEffect, useState } from 'react';

import { ToastHost } from '@/components/feedback/toast';
import { sweepSharedFiles } from '@/device/files';
import { KeyboardProvider } from '@/device/keyboard';
import { launch } from '@/state/launch';

import { loadLater, prepareScreens } from './laterScreen';
import { QuestionHost } from './QuestionHost';
import { STACK_OPTIONS } from './stackOptions';
import { Themed } from './Themed';

void SplashScreen.preventAutoHideAsync();

export function AppRoot() {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    void launch()
      .then(prepareScreens)
      .then(() => setReady(true));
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
        <ToastHost />
      </KeyboardProvider>
    </Themed>
  );
}
