import Papa from 'papaparse';

import type { Rate } from '@contract/replies';

import { latestRate } from './figures';
import type { Source } from './source';

/** A reply cut inside 2.442 would read as 2 or 2.4. A value is whole once its line ends, or with all three decimals. */
const WHOLE_LAST_VALUE = /([\r\n]|\.\d{3}"?)$/;

export const ecb: Source<Rate> = {
  name: 'ECB',
  path: () => '/service/data/EST/B.EU000A2X2A25.WT?lastNObservations=1&format=csvdata&detail=dataonly',
  read(body) {
    // Typed on reading, so that a blank cell is null and not a rate of zero.
    const { data, meta } = Papa.parse<Record<string, unknown>>(body, {
      header: true,
      delimiter: ',',
      dynamicTyping: { OBS_VALUE: true },
    });
    if (meta.fields?.at(-1) === 'OBS_VALUE' && !WHOLE_LAST_VALUE.test(body)) data.pop();
    return latestRate(
      'ESTR',
      data.map((row) => ({ ratePct: row.OBS_VALUE, effectiveDate: row.TIME_PERIOD })),
    );
  },
};
