import { useFocusEffect } from 'expo-router';

import { library } from '@/state/history';
import { loadMyWheels, useMyWheels } from '@/state/myWheels';

function follow() {
  void loadMyWheels();
  return library.onChange(() => void loadMyWheels());
}

/** The saved wheels, kept current while the screen is in front. */
export function useWheels() {
  useFocusEffect(follow);
  return useMyWheels();
}
