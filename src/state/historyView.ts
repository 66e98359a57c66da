import { create } from 'zustand';

import type { ShownKind } from '@/logic/records/filter';

/** Which records History lists, and so which ones Export CSV writes. */
export const useHistoryView = create<{ kind: ShownKind }>(() => ({ kind: 'all' }));

export const showKind = (kind: ShownKind) => useHistoryView.setState({ kind });

export const showAll = () => useHistoryView.setState(useHistoryView.getInitialState());
