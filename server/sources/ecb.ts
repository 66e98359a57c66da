import Papa from 'papaparse';

import type { Rate } from '@contract/replies';

import { latestRate } from './figures';
import type { Source } from './source';

export const ecb: Source<Rate> = {
  name: 'ECB',
  path: () => '/service/data/EST/B.EU000A2X2A25.WT?lastNObservations=1&format=csvdata&detail=dataonly',
  read(body) {
    // Typed on reading, so that a blank cell is null and not a rate of zero.
    const { data } = Papa.parse<Record<string, unknown>>(body, {
      header: true,
      delimiter: ',',
      dynamicTyping: { OBS_VALUE: true },
    });
    return latestRate(
      'ESTR',
      data.map((row) => ({ ratePct: row.OBS_VALUE, effectiveDate: row.TIME_PERIOD })),
    );
  },
};
