import * as fc from 'fast-check';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { toast } from '@/components/feedback/toast';
import { solvedContent } from '@/logic/records/content';
import { SEEDED } from '@/logic/testing/solving';
import { withEntry } from '@/logic/wheel/edits';
import { formOf } from '@/state/forms';
import { launched } from '@/state/testing/device';

import { journalOf, TYPING_PAUSE_MS } from './journal';

const { app, storage } = await vi.hoisted(async () => {
  const device = await import('@/state/testing/device');
  const storage = { full: false };
  const step = (_, run) => {
    if (storage.full) throw new Error('Full');
    return run();
  };
  return { app: await device.launched(new Map(), { step }), storage };
});

vi.mock('@/state/drafts', () => ({ desk: app.desk }));
vi.mock('@/state/history', () => ({ library: app.library }));
vi.mock('@/state/format', async () => ({ format: (await import('@/logic/testing/solving')).US }));
vi.mock('@/components/feedback/toast', () => ({ toast: vi.fn(), withdrawToast: vi.fn() }));
vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });

const withCall = (premium) => (values) => ({
  ...values,
  cycles: withEntry(values.cycles, 'call', '', { premium }),
});

/** A saved wheel of 100 shares at 50, with its form and its journal. */
async function savedWheel(ticker = 'KO') {
  await app.library.clear();
  app.desk.discardAll();
  app.desk.start('wheel', { ticker, costBasis: 50 });
  await app.save('wheel');
  const id = app.draftId('wheel');
  const journal = journalOf(id);
  const form = formOf('wheel', id);
  return {
    journal,
    form,
    type(path, text) {
      form.setValue(path, text);
      vi.advanceTimersByTime(TYPING_PAUSE_MS);
      return journal.settle();
    },
    undo() {
      journal.undo();
      return journal.settle();
    },
  };
}

async function stored() {
  const records = await app.records();
  expect(records).toHaveLength(1);
  const { title, inputs, outputs } = records[0] as never;
  return { title, inputs, outputs } as { title; inputs; outputs };
}

beforeEach(() => {
  storage.full = false;
});

test('each step is kept, and Undo restores the stored wheel exactly', async () => {
  const steps = fc.array(fc.tuple(fc.constantFrom('tap', 'sheet', 'price'), fc.integer({ min: 1, max: 9 })), {
    maxLength: 6,
  });
  await fc.assert(
    fc.asyncProperty(steps, async (all) => {
      const { journal, form, type, undo } = await savedWheel();
      const states = [];
      for (const [at, [how, digit]] of all.entries()) {
        const before = await stored();
        if (how === 'tap') await journal.take(withCall(`0.${digit}`));
        else if (how === 'price') await type('underlyingPrice', `4${at}.${digit}`);
        else {
          journal.begin();
          form.setValues(withCall(''));
          await type(`cycles.${before.inputs.cycles.length}.premium`, `1.${digit}`);
          expect(await stored()).toEqual(before);
          journal.end();
          await journal.settle();
        }
        expect(await stored()).not.toEqual(before);
        if (how !== 'price' || all[at - 1]?.[0] !== 'price') states.push(before);
      }
      for (const state of states.reverse()) {
        await undo();
        expect(await stored()).toEqual(state);
      }
      expect(app.unsaved()).toEqual([]);
    }),
    { ...SEEDED, numRuns: 60 },
  );
});

test('Cancel keeps nothing, and a step with a mistake is kept once it is mended', async () => {
  const { journal, form, type } = await savedWheel();
  journal.begin();
  form.setValues(withCall('1'));
  journal.cancel();
  expect(journal.current().cycles).toEqual([]);

  expect(await journal.take(withCall('120'))).toBe('invalid');
  expect((await stored()).outputs.breakevens).toEqual([50]);
  expect(await type('cycles.0.premium', '1.20')).toBe('kept');
  expect((await stored()).outputs.breakevens).toEqual([48.8]);
});

test('a change of the wheel’s contracts says what it did, and one Undo takes all its typing back', async () => {
  const { journal, type } = await savedWheel();
  await journal.take(withCall('1'));
  await journal.take(withCall('1'));
  await type('contracts', '');
  await type('contracts', '2');
  const { text, onUndo } = vi.mocked(toast).mock.lastCall[0];
  expect(text).toBe('2 entries now have 2 contracts each');
  onUndo();
  await journal.settle();
  expect((await stored()).outputs.netProfit).toBe(200);
});

describe('the ticker', () => {
  test('of another company is never kept, nor are the steps under it, nor their Undo', async () => {
    const { journal, type, undo } = await savedWheel();
    const before = await stored();
    expect([await type('ticker', 'PEP'), await journal.take(withCall('1')), await undo()]).toEqual(
      Array(3).fill('otherTicker'),
    );
    expect(await stored()).toEqual(before);
    expect(await undo()).toBe('kept');
  });

  test('can be given to a wheel that has none, however slowly it is typed', async () => {
    const { journal, type } = await savedWheel(null);
    await type('ticker', 'K');
    await type('ticker', 'KO');
    await journal.take(withCall('1'));
    expect([(await stored()).inputs.ticker, await type('ticker', 'PEP')]).toEqual(['KO', 'otherTicker']);
  });
});

test('a step that storage refuses says so, and stays in the form', async () => {
  const { journal } = await savedWheel();
  storage.full = true;
  expect(await journal.take(withCall('1'))).toBe('notKept');
  expect(toast).toHaveBeenLastCalledWith(expect.objectContaining({ failed: true }));
  storage.full = false;
  expect(await journal.keep(false)).toBe('kept');
  expect((await stored()).outputs.breakevens).toEqual([49]);
});

test('a wheel that was changed elsewhere meanwhile is not overwritten', async () => {
  const { journal, type } = await savedWheel();
  await type('costBasis', 'x');
  const [record] = await app.records();
  await app.library.revise(record.id, (now) => ({ ...now, inputs: { ...now.inputs, fees: 9 } }) as never);
  expect([await type('costBasis', '51'), journal.current().costBasis]).toEqual(['movedOn', '51']);
  expect((await stored()).inputs).toMatchObject({ costBasis: 50, fees: 9 });
});

describe('a price that is refreshed during a step', () => {
  async function refresh(underlyingPrice) {
    const [record] = await app.records();
    await app.library.revise(record.id, (now) => solvedContent('wheel', { ...now.inputs, underlyingPrice }));
  }

  test('is kept with that step, and stays through its Undo', async () => {
    const { journal, form, undo } = await savedWheel();
    journal.begin();
    form.setValues(withCall('1'));
    await refresh(45);
    journal.end();
    expect([await journal.settle(), (await stored()).outputs.total]).toEqual(['kept', -400]);
    await undo();
    expect([(await stored()).outputs.total, app.unsaved()]).toEqual([-500, []]);
  });

  test('gives way to one that is being typed', async () => {
    const { journal, form } = await savedWheel();
    form.setValue('underlyingPrice', '47');
    await refresh(45);
    expect([await journal.settle(), (await stored()).outputs.total]).toEqual(['kept', -300]);
  });
});

test('a blank cycle is kept only with its premium, and one Undo takes back both', async () => {
  const { journal, type, undo } = await savedWheel();
  const before = await stored();
  journal.offer(withCall(''));
  await journal.settle();
  expect(await stored()).toEqual(before);
  await type('cycles.0.premium', '1');
  journal.offer(withCall(''));
  await journal.leave();
  expect([(await stored()).outputs.breakevens, app.unsaved()]).toEqual([[49], []]);
  await undo();
  expect(await stored()).toEqual(before);
});

test('a sheet that is closed on a mistake does not pass for a kept step', async () => {
  const { journal, form } = await savedWheel();
  journal.begin();
  form.setValues(withCall('120'));
  journal.end('Added');
  await journal.settle();
  expect(toast).toHaveBeenLastCalledWith(expect.objectContaining({ failed: true }));
});

test('another browser tab’s changes are pending until that tab has kept them', async () => {
  const { journal } = await savedWheel();
  const other = await launched(app.data);
  async function keeping() {
    await app.desk.reread(app.draftId('wheel'));
    return journal.useJournal.getState().keeping;
  }
  other.type('wheel', { costBasis: '51' });
  await other.records();
  expect(await keeping()).toBe('pending');
  await other.save('wheel');
  await other.records();
  expect(await keeping()).toBe('kept');
});
