import { newRecordId } from '@/device/recordId';
import type { Calculation, Content } from '@/logic/records/calculation';
import { createHistoryStorage } from '@/storage/history';
import { defaultTitle, hasOwnTitle } from '@/wording/records';

import { deviceStore } from './deviceStore';
import { format } from './format';

export const historyStorage = createHistoryStorage(deviceStore);

// Each of these touches one key, and rejects when storage fails.

export async function saveCalculation(content: Content): Promise<Calculation> {
  const now = new Date().toISOString();
  const title = defaultTitle(content, format);
  return historyStorage.add({ id: newRecordId(), title, createdAt: now, updatedAt: now, ...content });
}

/** Keeps a title that the user gave, and refreshes a default one. */
export const updateCalculation = (id: string, content: Content): Promise<Calculation> =>
  historyStorage.change(id, new Date(), (record) => {
    const title = hasOwnTitle(record, format) ? record.title : defaultTitle(content, format);
    return { ...record, ...content, title };
  });

export const findCalculation = (id: string): Promise<Calculation | null> => historyStorage.find(id);
