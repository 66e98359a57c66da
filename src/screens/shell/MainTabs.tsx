import { BottomTabBar, Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';

import { Icon } from '@/components/controls/Icon';
import { SIZE, SPACE } from '@/theme/measures';
import { usePalette } from '@/theme/scheme';
import { TYPE } from '@/theme/type';
import { TABS } from '@/wording/navigation';

import { useLater } from './laterScreen';

// Off by default on the web, where a hidden tab would then stay within reach of the keyboard.
if (Platform.OS === 'web') enableScreens();

const ICONS = {
  strategies: 'calculator',
  roll: 'repeat',
  box: 'cube',
  sizing: 'pie-chart',
  history: 'time',
} as const satisfies Record<keyof typeof TABS, string>;

const NAMES = Object.keys(TABS) as (keyof typeof TABS)[];

function Ads() {
  const later = useLater();
  return later && <later.AdArea />;
}

const adAboveTabs = (props: BottomTabBarProps) => (
  <>
    <Ads />
    <BottomTabBar {...props} />
  </>
);

export function MainTabs() {
  const { text } = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      tabBar={adAboveTabs}
      // A browser's Back retraces every step; Android's goes to the first tab.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: text.blue,
        tabBarInactiveTintColor: text.secondary,
        tabBarLabelStyle: TYPE.tab,
        tabBarAllowFontScaling: false,
        // The default height cuts off the labels' descenders in a browser. A given height includes the safe area.
        tabBarStyle: Platform.OS === 'web' && { height: SIZE.listRow + SPACE.s + bottom },
      }}>
      {NAMES.map((name) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: TABS[name],
            tabBarButtonTestID: `tab-${name}`,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? ICONS[name] : `${ICONS[name]}-outline`}
                size={24}
                tone={focused ? 'blue' : 'secondary'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
