import { create } from 'zustand';

import type { Filter } from '@/logic/records/filter';

import { useSavedList } from './savedList';

/** Which records History lists, and so which ones Export CSV writes. */
export const useHistoryView = create<Filter>(() => ({ kind: 'all', search: '' }));

export const narrowTo = (filter: Partial<Filter>) => useHistoryView.setState(filter);

export const showAll = () => narrowTo(useHistoryView.getInitialState());

// A filter left on an emptied history would hide the next Save.
useSavedList.subscribe((now, before) => {
  if (now.records.length === 0 && before.records.length > 0) showAll();
});
