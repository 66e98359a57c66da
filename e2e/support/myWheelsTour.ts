import { openUntil, pricedAt, saved, sixWheels } from '../../src/logic/myWheels/testing/portfolio';
import {
  call,
  CALLED_AWAY,
  entry,
  outcome,
  put,
  wheel,
  workedWheel,
} from '../../src/logic/testing/campaigns';
import { startClockAt } from './market';
import { entriesOf, store } from './stored';

/** Every kind of row, and amounts of nine digits. */
const oddWheels = () =>
  [
    wheel(
      [
        put(9900, 1234.5, [outcome('assigned', { date: '2025-12-19' })], { date: '2025-11-03' }),
        call(9950, 1123.45, openUntil('2026-10-02'), { date: '2026-10-01' }),
        put(9000, 98.75, openUntil('2026-10-09'), { date: '2026-10-01' }),
      ],
      { contracts: 699, ...pricedAt('GOOGL', 1234.56) },
    ),
    workedWheel(CALLED_AWAY, { ticker: 'AAPL' }),
    workedWheel('open', { ticker: 'KO', counted: false }),
    wheel([put(10, 1, 'assigned'), entry('event', { mark: 'merger' })], { ticker: 'X' }),
  ].map((answer, at) =>
    saved(answer, 10 + at, { named: true, title: 'Retirement account, started last winter' }),
  );

export async function tourMyWheels(screen, look) {
  await startClockAt(screen, '2026-10-26T15:00:00Z');
  await screen.go('/strategies/wheels');
  await screen.byId('action-newWheel').waitFor();
  await look('my wheels, empty');

  await store(screen, entriesOf([...sixWheels().slice(1, 3), ...oddWheels()]));
  await screen.go('/strategies');
  await screen.byId('wheels-card').waitFor();
  await look('picker with wheels');
  await screen.press('myWheels');
  await screen.byId('wheel-row').first().waitFor();
  await look('my wheels');
  await screen.press('income');
  await screen.byId('chart-income').waitFor();
  await look('income');
  await screen.press('chooseWheel');
  await screen.byId('action-allWheels').waitFor();
  await look('income of which wheel');
}
