import { describe, expect, test } from 'vitest';
import { exportOf, importFiles, rosterOf, row } from '../imports/exports';
import { freshServer } from '../support/fresh-server';
import { reading, seedAgency, seedAgent, seedCreators } from '../support/seed';

const EARLY = { joined: '2026-06-01' };

/** Late on the 31st of March. */
async function endOfMarch(details = {}) {
  const server = await freshServer({ now: '2027-03-31T15:00:00Z' });
  const owner = await seedAgency(server, details);
  const agent = await seedAgent(server, owner);
  const load = (through, ...rows) => importFiles(owner, exportOf(through, rows));
  await load(
    '2027-03-30',
    row(1, 'ada', 150_000, { ...EARLY, lastMonth: 120_000 }),
    row(2, 'bo', 900, EARLY),
  );
  const { ada, bo } = await rosterOf(owner);
  const setTarget = (month, { id }, diamondsTarget) =>
    owner.call('setTargets', { body: { month, targets: [{ creatorId: id, diamondsTarget }] } });
  await owner.call('assignCreators', { body: { creatorIds: [ada.id, bo.id], agentId: agent.membershipId } });
  for (const creator of [ada, bo]) await setTarget('2027-03', creator, 200_000);
  return {
    server,
    owner,
    load,
    setTarget,
    ada,
    bo,
    today: async () => (await owner.call('getAgency')).today,
  };
}

test('a closed month is the same after joins, quits, returns, moves and a new tier ladder', async () => {
  const { server, owner, load, ada } = await endOfMarch();
  server.clock.set('2027-04-10T12:00:00Z');
  await load('2027-03-31', row(1, 'ada', 160_000, EARLY), row(2, 'bo', 900, EARLY));
  const query = { month: '2027-03' };
  const march = async () => [await rosterOf(owner, query.month), await owner.call('getOverview', { query })];
  const closed = await march();

  const joiner = row(3, 'cy', 50, { joined: '2027-04-02' });
  await load(
    '2027-04-05',
    row(1, 'ada', 10, EARLY),
    row(2, 'bo', 0, { status: 'Quit' }),
    joiner,
    row(4, 'di', 5, { status: 'Quit' }),
  );
  await owner.call('assignCreators', { body: { creatorIds: [ada.id], agentId: null } });
  await owner.call('updateTargetSettings', { body: { tierFloors: [0, 10, 20, 30] } });
  expect(await march()).toEqual(closed);
  expect(await rosterOf(owner)).toMatchObject({ ada: { tier: '4' }, bo: { status: 'left' } });

  await load('2027-04-09', row(2, 'bo', 7, { joined: '2027-04-08' }));
  expect(await march()).toEqual(closed);
  const params = { id: (await rosterOf(owner)).cy.id };
  expect((await owner.call('getCreatorPage', { params, query })).creator).toBeNull();
});

test('a month that was loaded after it ended keeps who had left by then', async () => {
  const server = await freshServer();
  const owner = await seedAgency(server);
  const quit = (id, handle, diamonds) => row(id, handle, diamonds, { status: 'Quit' });
  const february = () => rosterOf(owner, '2027-02');
  await importFiles(
    owner,
    exportOf('2027-02-10', [row(1, 'early', 5), row(2, 'late', 5), row(3, 'back', 5)]),
  );
  await importFiles(
    owner,
    exportOf('2027-02-28', [quit(1, 'early', 9), row(2, 'late', 9), quit(3, 'back', 9)]),
  );
  const ended = await february();
  expect(ended).toMatchObject({
    early: { status: 'left' },
    late: { status: 'active' },
    back: { status: 'left' },
  });
  await importFiles(
    owner,
    exportOf('2027-03-31', [quit(1, 'early', 0), quit(2, 'late', 0), row(3, 'back', 70)]),
  );
  expect(await february()).toEqual(ended);
});

test('a return does not make a leaver of someone in the month before they left', async () => {
  const owner = await seedAgency(await freshServer());
  for (const [through, rest] of [
    ['2027-03-31', { status: 'Quit', lastMonth: 40 }],
    ['2027-04-09', {}],
  ]) {
    await importFiles(owner, exportOf(through, [row(1, 'back', 5, rest)]));
    expect((await rosterOf(owner, '2027-02')).back.status).toBe('active');
    expect((await rosterOf(owner, '2027-03')).back.status).toBe('left');
  }
});

describe('a month that was closed too soon', () => {
  test('reopens when the clock is put right, and what the owner set counts as set ahead', async () => {
    const { server, owner, setTarget, ada, bo, today } = await endOfMarch();
    const before = await rosterOf(owner);
    server.clock.set('2027-04-20T12:00:00Z');
    await setTarget('2027-04', bo, 777);
    expect((await rosterOf(owner)).ada).toMatchObject({ target: 200_000, carriedOver: true });

    server.clock.set('2027-03-31T15:10:00Z');
    expect([await today(), await rosterOf(owner)]).toEqual(['2027-03-31', before]);
    expect(await rosterOf(owner, '2027-04')).toMatchObject({ ada: { target: null }, bo: { target: 777 } });

    await setTarget('2027-03', ada, 180_000);
    await owner.call('assignCreators', { body: { creatorIds: [ada.id], agentId: null } });
    server.clock.set('2027-04-01T00:00:00Z');
    expect(await rosterOf(owner)).toMatchObject({ ada: { target: 180_000 }, bo: { target: 777 } });
    expect((await rosterOf(owner, '2027-03')).ada.agentId).toBeNull();
  });

  test('reopens when a mistaken time zone is changed back', async () => {
    const { owner } = await endOfMarch({ timeZone: 'Europe/Brussels' });
    const before = await rosterOf(owner);
    const moveTo = async (timeZone) => (await owner.call('updateAgency', { body: { timeZone } })).today;
    expect([await moveTo('Asia/Tokyo'), await moveTo('Europe/Brussels')]).toEqual([
      '2027-04-01',
      '2027-03-31',
    ]);
    expect(await rosterOf(owner)).toEqual(before);
  });

  test('stays closed within its last hour', async () => {
    const { server, today } = await endOfMarch();
    for (const [now, day] of [
      ['2027-04-01T00:00:00Z', '2027-04-01'],
      ['2027-03-31T23:00:00Z', '2027-04-01'],
      ['2027-03-31T22:59:00Z', '2027-03-31'],
    ]) {
      server.clock.set(now);
      expect(await today(), now).toBe(day);
    }
  });

  test('stays closed for as long as a later month has figures', async () => {
    const { server, owner, load, today } = await endOfMarch();
    server.clock.set('2027-04-02T12:00:00Z');
    const { id } = await load('2027-04-01', row(1, 'ada', 5, EARLY));
    server.clock.set('2027-03-31T15:10:00Z');
    expect(await today()).toBe('2027-04-01');
    await owner.call('undoImport', { params: { id } });
    expect(await today()).toBe('2027-03-31');
  });
});

test.each([
  ['stored under other rules', { version: 0 }],
  ['whose rebuild was cut short', { rebuiltThrough: '' }],
])('standings %s are rebuilt before anyone reads them', async (_, state) => {
  const server = await freshServer();
  const owner = await seedAgency(server);
  const many = Array.from({ length: 120 }, (_, index) => ({
    handle: `c${index}`,
    readings: [reading('2027-04-09', index)],
  }));
  await seedCreators(server, owner, many);
  const right = await rosterOf(owner);
  await server.write(owner.agencyId, async ({ db }) => {
    await db.updateTable('standings').set({ diamonds: 1 }).where('agencyId', '=', owner.agencyId).execute();
    await db.updateTable('standingRules').set(state).where('agencyId', '=', owner.agencyId).execute();
  });
  expect(await Promise.all([rosterOf(owner), rosterOf(owner)])).toEqual([right, right]);
});
