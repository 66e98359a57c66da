import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { today, type CalendarDate } from '@/logic/dates/calendarDate';

/** A timer set for midnight would be late after sleep or a change of time zone. */
const CHECK_EVERY_MS = 5000;

function watchClock(check: () => void) {
  const subscription = AppState.addEventListener('change', check);
  const timer = setInterval(check, CHECK_EVERY_MS);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The date, for a screen that can stay open for days. */
export const useToday = (): CalendarDate => useSyncExternalStore(watchClock, today);
