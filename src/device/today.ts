import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { today, type CalendarDate } from '@/logic/dates/calendarDate';

function onResume(check: () => void) {
  const subscription = AppState.addEventListener('change', check);
  return () => subscription.remove();
}

/** The date, for a screen that can stay open for days. */
export const useToday = (): CalendarDate => useSyncExternalStore(onResume, today);
