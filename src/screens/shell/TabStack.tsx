import { Stack } from 'expo-router';
import { Platform } from 'react-native';

import { BackButton } from './BackButton';
import { STACK_OPTIONS } from './stackOptions';

/** The router's own arrow is a picture that a browser cannot fetch once it is offline. */
const backOnTheWeb = Platform.OS === 'web' ? () => <BackButton parent="/strategies" /> : undefined;

export function TabStack() {
  return (
    <Stack
      screenOptions={({ route }) => ({
        ...STACK_OPTIONS,
        headerLeft: route.name === 'index' ? undefined : backOnTheWeb,
      })}
    />
  );
}
