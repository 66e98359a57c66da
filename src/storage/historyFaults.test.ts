import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { readable, toStored } from '@/logic/records/stored';
import { COPYING, recordOf, roll } from '@/logic/records/testing/samples';

import { createHistoryStorage } from './history';
import { memoryStore } from './testing/memoryStore';

/** A step is refused and the app goes on, or the app is killed just before or just after it. */
const FAULTS = ['refused', 'killedBefore', 'killedAfter'];

const content = roll();
const SEEDED = [0, 1].map((number) => recordOf(content, number, { supersedes: number ? ['earlier'] : [] }));
/** Holds a version that record 1 was made from, and two records that the phone never had. */
const BACKUP = [
  recordOf(content, 1, { title: 'Earlier', version: 'earlier' }),
  recordOf(content, 2),
  recordOf(content, 3),
];

const brief = ({ title }) => title;

/** What each action does, and what the user may then expect of the records that it touches. */
const ACTIONS = {
  save({ history }, turn) {
    const record = recordOf(content, 10 + turn);
    return { wanted: { [record.id]: brief(record) }, run: () => history.add(record) };
  },
  rename({ history }, turn, id) {
    const title = `Name ${turn}`;
    return (
      id && { wanted: { [id]: title }, run: () => history.change(id, (record) => ({ ...record, title })) }
    );
  },
  delete: ({ history, undoable }, _, id) =>
    id && { wanted: { [id]: undefined }, run: async () => undoable.push(await history.remove(id)) },
  undo({ history, undoable, model }) {
    const last = undoable.at(-1);
    const run = () => history.merge([last]).then(() => undoable.pop());
    // Undoing a deletion after a restore has brought the record back is a merge, which has tests of its own.
    return last && !model[last.id] && { wanted: { [last.id]: brief(last.record) }, run };
  },
  restore: ({ history, model }) => ({
    wanted: Object.fromEntries(BACKUP.map((record) => [record.id, model[record.id] ?? brief(record)])),
    run: () => history.merge(BACKUP.map(toStored)),
  }),
};

/** Plays a script with one fault, and answers with how many storage steps it took. */
async function play(script, faultAt = -1, fault = null) {
  const data = new Map(SEEDED.map((record) => [`record:${record.id}`, toStored(record).text]));
  let steps = 0;
  let dead = false;
  const store = memoryStore(data, (_, act) => {
    if (dead) throw 'killed';
    if (steps++ !== faultAt) return act();
    if (fault === 'killedAfter') act();
    dead = fault !== 'refused';
    throw fault;
  });
  const launch = () => ({ history: createHistoryStorage(store, COPYING), undoable: [] });
  const onDisk = () =>
    Object.fromEntries(
      [...data.values()].map((text) => JSON.parse(text).record).map((record) => [record.id, brief(record)]),
    );

  let app = launch();
  let model = onDisk();
  for (const [turn, [name, pick]] of script.entries()) {
    const ids = Object.keys(model);
    const action = ACTIONS[name]({ ...app, model }, turn, ids[pick % ids.length]);
    if (!action) continue;
    const before = steps;
    const confirmed = await action.run().then(
      () => true,
      () => false,
    );
    if (confirmed === (before <= faultAt && faultAt < steps))
      throw new Error(`${name} misreported its outcome`);

    // Confirmed: exactly as wanted. Otherwise each record is as it was or as wanted, and never anything else.
    const [found, wanted] = [onDisk(), { ...model, ...action.wanted }];
    for (const id of Object.keys({ ...wanted, ...found })) {
      const allowed = confirmed ? [wanted[id]] : [wanted[id], model[id]];
      if (!allowed.includes(found[id]))
        throw new Error(`After ${name}, ${fault} at ${faultAt}: ${id} is ${found[id]}`);
    }
    model = found;
    if (dead) [app, dead] = [launch(), false];
  }

  const listed = readable(await createHistoryStorage(memoryStore(data), COPYING).list());
  if (listed.length !== data.size || listed.some((record) => model[record.id] !== brief(record))) {
    throw new Error(`With ${fault} at ${faultAt}, the next launch shows another history`);
  }
  return steps;
}

test('whichever step of 1,000 runs fails, nothing confirmed is lost and nothing deleted returns', async () => {
  const script = fc.array(fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(5)), {
    minLength: 3,
    maxLength: 7,
  });
  let faults = 0;
  await fc.assert(
    fc.asyncProperty(script, async (actions) => {
      const steps = await play(actions);
      for (let step = 0; step < steps; step += 1) {
        for (const fault of FAULTS) await play(actions, step, fault);
        faults += FAULTS.length;
      }
    }),
    { numRuns: 1000, seed: 5 },
  );
  expect(faults).toBeGreaterThan(10_000);
});
