import { figuresOfPage } from '@agency/core/portal/feed';
import { describe, expect, test } from 'vitest';
import { BATCH_SIZE } from '../../src/db/batches';
import { applyFigures } from '../../src/imports/apply-figures';
import { freshServer } from '../support/fresh-server';
import { seedAgency, signInAgain } from '../support/seed';
import { exportOf, importFiles, rosterOf } from './exports';

// Few creators are looked up by id and many with the whole agency, so each case runs both ways.
describe.each([2, BATCH_SIZE + 10])('with %i creators', (count) => {
  async function setUp() {
    const server = await freshServer({ now: '2027-04-30T12:00:00Z' });
    const [owner, neighbour] = [await seedAgency(server), await seedAgency(server)];
    const fileOf = (through, figures, name?) =>
      exportOf(
        through,
        Array.from({ length: count }, (_, id) => ({ id, handle: `c${id}`, ...figures })),
        name,
      );
    await importFiles(neighbour, fileOf('2027-04-29', { diamonds: 7, duration: '1h' }));
    const load = (through, figures, name?) => importFiles(owner, fileOf(through, figures, name));
    return { server, owner, neighbour, load };
  }

  async function expectEveryone(owner, month, expected) {
    expect(Object.values(await rosterOf(owner, month))).toMatchObject(new Array(count).fill(expected));
  }

  test('a month has its tier before it begins, and its silence from the first request on', async () => {
    const { server, owner, load } = await setUp();
    await load('2027-04-20', { diamonds: 250_000, duration: '9h' });
    await load('2027-04-29', { diamonds: 250_000, duration: '9h' });
    const { c0 } = await rosterOf(owner);
    const targets = [{ creatorId: c0.id, diamondsTarget: 1000 }];
    await owner.call('setTargets', { body: { month: '2027-05', targets } });
    const brought = { lastMonthDiamonds: 250_000, tier: '3', recentDaily: 0, diamonds: null };
    await expectEveryone(owner, '2027-05', { ...brought, silent: false });
    await expectEveryone(owner, '2027-06', { lastMonthDiamonds: null, tier: null });

    server.clock.advance({ days: 1 });
    await expectEveryone(await signInAgain(server, owner), '2027-05', { ...brought, silent: true });
  });

  test('"never LIVE" follows every month, through corrections and undo', async () => {
    const { owner, load } = await setUp();
    const idle = { diamonds: 0, duration: '0s' };
    await load('2027-04-20', idle);
    await expectEveryone(owner, '2027-04', { neverLive: true });
    const { id } = await load('2026-11-30', { diamonds: 5 });
    await expectEveryone(owner, '2027-04', { neverLive: false });
    await owner.call('undoImport', { params: { id } });
    await expectEveryone(owner, '2027-04', { neverLive: true });
    await load('2026-11-30', { diamonds: 5 });
    await load('2027-04-21', idle);
    await expectEveryone(owner, '2027-04', { neverLive: false });
  });

  test("last month's total, when repeated, still outranks a file taken before the repeat", async () => {
    const { owner, load } = await setUp();
    const taken = (day, lastMonth) =>
      load('2027-04-09', { diamonds: 5, lastMonth }, `Creator data 2027_04_${day} 09_00 UTC+0.csv`);
    const expectMarch = async (diamonds) => {
      await expectEveryone(owner, '2027-03', { diamonds });
      await expectEveryone(owner, '2027-04', { diamonds: 5, lastMonthDiamonds: diamonds });
    };
    await taken(10, 900);
    await taken(12, 900);
    await taken(11, 800);
    await expectMarch(900);
    const { id } = await taken(13, 700);
    await expectMarch(700);
    await owner.call('undoImport', { params: { id } });
    await expectMarch(900);
  });

  test('creators outside the import, and other agencies, are left alone', async () => {
    const { owner, neighbour, load } = await setUp();
    await importFiles(owner, exportOf('2027-04-10', [{ id: 9999, handle: 'other', diamonds: 40 }]));
    const before = await rosterOf(owner);
    const { id } = await load('2027-04-20', { diamonds: 5 });
    expect((await rosterOf(owner)).other).toMatchObject({ diamonds: 40, figuresThrough: '2027-04-10' });
    await owner.call('undoImport', { params: { id } });
    expect(await rosterOf(owner)).toEqual(before);
    await expectEveryone(neighbour, '2027-04', { diamonds: 7, liveMinutes: 60 });
  });
});

test('a new creator of whom the feed has no days is unknown, not "never LIVE"', async () => {
  const server = await freshServer();
  const owner = await seedAgency(server);
  const now = server.clock();
  const page = {
    asOf: now.toISOString(),
    creators: [{ id: '1', handle: 'ana', status: 'active', days: [] }],
  };
  await server.write(owner.agencyId, (scope) =>
    applyFigures(scope, [figuresOfPage(page, '2027-04-01', +now)]),
  );
  expect((await rosterOf(owner)).ana).toMatchObject({ diamonds: null, neverLive: false });
});
