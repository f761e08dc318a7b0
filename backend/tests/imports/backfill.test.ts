import { addMonths, lastDayOf } from '@agency/core/calendar/dates';
import { expect, test, vi } from 'vitest';
import { diamondsOf, exportOf, rosterOf, row } from './exports';
import { setUp, storedState } from './set-up';

const MONTHS = [-6, -5, -4, -3, -2, -1].map((back) => addMonths('2027-04', back));
const FILES = MONTHS.map((month, index) =>
  exportOf(lastDayOf(month), [row(1, `ana${index}`, 100), row(index + 2, `once${index}`, 1)], `${month}.csv`),
);

/** The database goes away for good once this many more of the agency's transactions have committed. */
function crashAfter({ services: { database } }, commits) {
  const { transact } = database;
  let left = commits;
  return vi
    .spyOn(database, 'transact')
    .mockImplementation((work, agencyId) =>
      agencyId && left-- <= 0 ? Promise.reject(new Error('Connection terminated')) : transact(work, agencyId),
    );
}

const totals = (owner) => Promise.all(MONTHS.map((month) => diamondsOf(owner, month)));
const newestImport = async (owner) => (await owner.call('listImports')).imports[0];

test('a backfill answers when it is done, with the owner’s choices, and undoes as one', async () => {
  const { server, owner, load, apply, undo } = await setUp();
  await load('2026-10-15', [row(1, 'first', 40)]);
  const before = await storedState(server, owner);
  const preview = await owner.call('previewImport', { files: FILES.toReversed() });
  const record = await apply(preview, { markLeft: [preview.missing[0].id] });
  expect(record).toMatchObject({ from: '2026-10-01', creators: 7, added: 6, progress: null, canUndo: true });
  expect(await totals(owner)).toEqual(MONTHS.map(() => 101));
  expect(await rosterOf(owner)).toMatchObject({
    ana5: {},
    once0: { status: 'left' },
    once1: { status: 'active' },
  });
  await undo(record);
  expect(await storedState(server, owner)).toEqual(before);
});

test('one that no longer fits in its last month changes no month', async () => {
  const { server, owner, load, undo } = await setUp();
  const base = await load('2027-04-04', [row(1, 'ana', 40)]);
  const files = [...FILES, exportOf('2027-04-05 ~ 2027-04-05', [row(1, 'ana', 5)])];
  const { id } = await owner.call('previewImport', { files });
  await undo(base);
  const before = await storedState(server, owner);
  expect(await owner.outcome('applyImport', { params: { id } })).toBe('422 unusable_period');
  expect(await storedState(server, owner)).toEqual(before);
});

test('after a crash it shows how far it has come, and both it and its undo finish by themselves', async () => {
  const { server, owner } = await setUp(undefined, { env: { LOG_LEVEL: 'silent' } });
  await server.runJobs();
  const before = await storedState(server, owner);
  const { id } = await owner.call('previewImport', { files: FILES });
  const interrupted = async (call, commits) => {
    const crash = crashAfter(server, commits);
    expect(await owner.outcome(call, { params: { id } })).toBe('503 database_unavailable');
    crash.mockRestore();
  };

  await interrupted('applyImport', 3);
  expect(await newestImport(owner)).toMatchObject({
    canUndo: false,
    progress: { doing: 'apply', done: 2, total: 6 },
  });
  await server.runJobs();
  expect(await totals(owner)).toEqual(MONTHS.map(() => 101));

  await interrupted('undoImport', 1);
  expect((await newestImport(owner)).progress).toEqual({ doing: 'undo', done: 1, total: 3 });
  await server.runJobs();
  expect(await storedState(server, owner)).toEqual(before);
});
