import { newRecordId } from '@/device/recordId';
import { createHistoryStorage } from '@/storage/history';
import { titleOfCopy } from '@/wording/records';

import { deviceStore } from './deviceStore';
import { desk } from './drafts';
import { format } from './format';
import { createLibrary } from './library';

/** For reading. Changes go through `library`. */
export const historyStorage = createHistoryStorage(deviceStore, { newId: newRecordId, titleOfCopy });

export const library = createLibrary({ storage: historyStorage, desk, format, newId: newRecordId });
