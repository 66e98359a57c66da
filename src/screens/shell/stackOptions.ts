import type { NativeStackNavigationOptions } from 'expo-router';

import { TYPE } from '@/theme/type';

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerTitleAlign: 'center',
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  headerTitleStyle: { fontFamily: TYPE.header.fontFamily, fontSize: TYPE.header.fontSize },
};
