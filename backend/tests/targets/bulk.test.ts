import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { slicesOf } from '../../src/db/batches';
import { ROWS_PER_WRITE } from '../../src/targets/bulk-edits';
import { freshServer } from '../support/fresh-server';
import { seedAgency, seedCreators } from '../support/seed';
import { APRIL, edits, MAY, undo } from './support';

const SIZE = ROWS_PER_WRITE + 1;

async function largeAgency() {
  const server = await freshServer();
  const owner = await seedAgency(server);
  const creators = Array.from({ length: SIZE }, (_, n) => ({ handle: `c${n}`, target: 100 }));
  const ids = await seedCreators(server, owner, creators);
  const { database } = server.services;
  return {
    server,
    owner,
    ids,
    everyone: (target, expected?) => edits(APRIL, ...ids.map((id) => [id, target, expected])),
    targets: async () => new Set((await owner.call('listCreators')).creators.map(({ target }) => target)),
    historyOf: async (id) => (await owner.call('listTargetChanges', { params: { id } })).changes,
    storedHistory: () => database.reader.selectFrom('targetChanges').select('id').execute(),
    /** Runs `work` once a part of the history has been written, before the next transaction. */
    halfway(work) {
      const { transact } = database;
      const spy = vi.spyOn(database, 'transact').mockImplementation(async (...args) => {
        if (await database.reader.selectFrom('targetChanges').select('id').executeTakeFirst()) {
          spy.mockRestore();
          await work();
        }
        return transact(...args);
      });
    },
  };
}

test('a large batch shows nothing until it is whole, is answered alike when repeated, and undoes as one', async () => {
  const { owner, ids, everyone, targets, historyOf, halfway } = await largeAgency();
  let meanwhile;
  halfway(async () => (meanwhile = [await targets(), await historyOf(ids[0])]));
  const call = { ...everyone(500, 100), headers: { 'idempotency-key': 'once' } };
  const batch = await owner.call('setTargets', call);
  expect(meanwhile).toEqual([new Set([100]), []]);
  expect(await targets()).toEqual(new Set([500]));
  expect(await historyOf(ids[0])).toMatchObject([{ from: 100, to: 500 }]);

  expect(await undo(owner, batch)).toMatchObject({ restored: SIZE });
  await owner.call('setTargets', edits(APRIL, [ids[0], 7]));
  expect(await owner.call('setTargets', call)).toEqual(batch);
  expect(await targets()).toEqual(new Set([7, 100]));
});

test('an edit from a second device meanwhile comes first in the history', async () => {
  const { owner, ids, everyone, historyOf, storedHistory, halfway } = await largeAgency();
  halfway(() => owner.call('setTargets', edits(APRIL, [ids[0], 300])));
  await owner.call('setTargets', everyone(500));
  expect(await historyOf(ids[0])).toMatchObject([
    { from: 300, to: 500 },
    { from: 100, to: 300 },
  ]);
  expect(await storedHistory()).toHaveLength(SIZE + 1);
});

test('a batch that has become stale meanwhile is refused, and leaves nothing', async () => {
  const { owner, ids, everyone, targets, storedHistory, halfway } = await largeAgency();
  halfway(() => owner.call('setTargets', edits(APRIL, [ids[0], 300])));
  expect(await owner.outcome('setTargets', everyone(500, 100))).toBe('409 stale_target');
  expect(await targets()).toEqual(new Set([300, 100]));
  expect(await storedHistory()).toHaveLength(1);
});

test('what a crash left half written never shows, and is cleared away', async () => {
  const { server, owner, ids, everyone, targets, historyOf, storedHistory, halfway } = await largeAgency();
  halfway(() => {
    vi.spyOn(server.services.database, 'transact').mockRejectedValue(new Error('The power is cut'));
    throw new Error('The power is cut');
  });
  expect((await owner.send('setTargets', everyone(500))).status).toBe(500);
  vi.restoreAllMocks();
  expect([await targets(), await historyOf(ids[0])]).toEqual([new Set([100]), []]);
  expect(await storedHistory()).toHaveLength(ROWS_PER_WRITE);
  server.clock.advance({ hours: 2 });
  await server.runJobs();
  expect(await storedHistory()).toEqual([]);
});

test('one large call leaves what the same edits leave in small calls', async () => {
  const measure = fc.constantFrom(undefined, null, 20, 30);
  const edit = fc.record({
    diamondsTarget: fc.constantFrom(null, 100, 900),
    daysTarget: measure,
    hoursTarget: measure,
  });
  const rounds = fc.sample(fc.array(edit, { minLength: SIZE, maxLength: SIZE }), 2);
  async function storedAfter(callSize) {
    const { server, owner, ids } = await largeAgency();
    for (const month of [APRIL, MAY]) {
      for (const round of rounds) {
        const all = round.map((values, index) => ({ ...values, creatorId: ids[index] }));
        for (const targets of slicesOf(all, callSize))
          await owner.call('setTargets', { body: { month, targets } });
      }
    }
    const rows = await server.services.database.reader.selectFrom('targets').selectAll().execute();
    return rows
      .map((row) => JSON.stringify({ ...row, agencyId: '', creatorId: ids.indexOf(row.creatorId) }))
      .sort();
  }
  expect(await storedAfter(SIZE)).toEqual(await storedAfter(ROWS_PER_WRITE));
});
