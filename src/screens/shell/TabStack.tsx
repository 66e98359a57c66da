import { Stack } from 'expo-router';

import { STACK_OPTIONS } from './stackOptions';

export function TabStack() {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
