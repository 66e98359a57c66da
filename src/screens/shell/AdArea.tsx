import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AdSlot } from '@/ads/AdSlot';
import { useKeyboardHeight } from '@/device/keyboard';
import { banner } from '@/state/ads';
import { useStoredSettings } from '@/state/settings';

/** The ad slot, once it is known that ads have not been removed. "Stay offline" holds for ads too. */
export function AdArea() {
  const wanted = useStoredSettings(({ adsRemoved, stayOffline }) => adsRemoved === false && !stayOffline);
  const keyboardUp = useKeyboardHeight() > 0;
  const { left, right } = useSafeAreaInsets();
  if (!wanted) return null;
  return (
    <View style={{ paddingLeft: left, paddingRight: right, display: keyboardUp ? 'none' : 'flex' }}>
      <AdSlot banner={banner} />
    </View>
  );
}
