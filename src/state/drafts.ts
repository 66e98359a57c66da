import { useStore } from 'zustand';

import { newRecordId } from '@/device/recordId';
import { createDraftStorage } from '@/storage/drafts';

import { createDesk, type DeskState } from './desk';
import { deviceStore } from './deviceStore';
import { format } from './format';
import { useStoredSettings } from './settings';

export const desk = createDesk({
  storage: createDraftStorage(deviceStore, format),
  format,
  defaults: useStoredSettings.getState,
  newId: newRecordId,
});

useStoredSettings.subscribe((_, before) => desk.followDefaults(before));

export const useDesk = <Picked>(pick: (state: DeskState) => Picked): Picked => useStore(desk.state, pick);
