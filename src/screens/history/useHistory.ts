import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { Draft } from '@/logic/records/draft';
import { desk } from '@/state/drafts';
import { library } from '@/state/history';
import { loadSavedList, useSavedList } from '@/state/savedList';
import { unsavedDrafts } from '@/state/unsavedWork';

// Both follow their source only while their screen is in front, so that a key or a Save never waits for History.

function followRecords() {
  void loadSavedList();
  return library.onChange(() => void loadSavedList());
}

export function useRecords() {
  useFocusEffect(followRecords);
  return useSavedList();
}

export interface Unsaved {
  all: Draft[];
  /** What no calculator shows, latest first. */
  setAside: Draft[];
  unreadable: number;
}

function unsavedNow(): Unsaved {
  const { current, unreadable } = desk.state.getState();
  const all = unsavedDrafts(desk).sort((a, b) => (a.touchedAt < b.touchedAt ? 1 : -1));
  return {
    all,
    setAside: all.filter(({ id, calculator }) => current[calculator] !== id),
    unreadable: unreadable.length,
  };
}

export function useUnsaved(): Unsaved {
  const [unsaved, setUnsaved] = useState(unsavedNow);
  useFocusEffect(
    useCallback(() => {
      setUnsaved(unsavedNow());
      return desk.state.subscribe(() => setUnsaved(unsavedNow()));
    }, []),
  );
  return unsaved;
}
