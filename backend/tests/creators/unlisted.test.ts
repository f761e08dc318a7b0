import { expect, test } from 'vitest';
import { exportOf, importFiles, rosterOf, row } from '../imports/exports';
import { freshServer } from '../support/fresh-server';
import { seedAgency, seedAgent } from '../support/seed';

async function agencyOn(now) {
  const server = await freshServer({ now });
  const owner = await seedAgency(server);
  const load = (through, ...rows) => importFiles(owner, exportOf(through, rows));
  const unlisted = async (month?) =>
    Object.values(await rosterOf(owner, month)).flatMap((one) => (one.unlisted ? one.handle : []));
  return { server, owner, load, unlisted };
}

test('one last listed on the 3rd is not projected on the 26th, for their agent too, until a file lists them', async () => {
  const { server, owner, load, unlisted } = await agencyOn('2027-04-26T12:00:00Z');
  const agent = await seedAgent(server, owner);
  await load('2027-04-03', row(1, 'stays', 100), row(2, 'goes', 30_000));
  const { id } = (await rosterOf(owner)).goes;
  await owner.call('assignCreators', { body: { creatorIds: [id], agentId: agent.membershipId } });
  await owner.call('setTargets', {
    body: { month: '2027-04', targets: [{ creatorId: id, diamondsTarget: 90_000 }] },
  });

  await load('2027-04-05', row(1, 'stays', 200));
  expect(await unlisted()).toEqual([]);
  await load('2027-04-06', row(1, 'stays', 300));
  expect(await agent.call('getCreator', { params: { id } })).toMatchObject({
    unlisted: true,
    unlistedSince: '2027-04-03',
    projected: 30_000,
    pace: 'missed',
    requiredDaily: null,
    atRisk: false,
  });
  expect((await agent.call('getOverview')).totals.projected).toBe(30_000);

  const listedAgain = await load('2027-04-25', row(1, 'stays', 400), row(2, 'goes', 75_000));
  expect((await rosterOf(owner)).goes).toMatchObject({ unlisted: false, projected: 90_000, pace: 'on_pace' });
  await owner.call('undoImport', { params: { id: listedAgain.id } });
  expect(await unlisted()).toEqual(['goes']);
});

test("another group's export says nothing of a creator", async () => {
  const { load, unlisted } = await agencyOn('2027-04-26T12:00:00Z');
  const [north, south] = [{ group: 'North' }, { group: 'South' }];
  await load('2027-04-03', row(1, 'n1', 1, north), row(2, 'n2', 1, north), row(3, 's1', 1, south));
  await load('2027-04-20', row(1, 'n1', 2, north));
  expect(await unlisted()).toEqual(['n2']);
});

test('it crosses month ends, and leaves a final month alone', async () => {
  const { load, unlisted } = await agencyOn('2027-05-03T12:00:00Z');
  await load('2027-02-28', row(1, 'stays', 1), row(2, 'goes', 1));
  await load('2027-03-30', row(1, 'stays', 1), row(2, 'goes', 1));
  await load('2027-04-01', row(1, 'stays', 1));
  expect([await unlisted('2027-03'), await unlisted('2027-04')]).toEqual([[], []]);
  await load('2027-04-02', row(1, 'stays', 1));
  for (const month of ['2027-03', '2027-04', '2027-05'])
    expect(await unlisted(month), month).toEqual(['goes']);
  expect(await unlisted('2027-02')).toEqual([]);
});

test('quiet days and a return follow an earlier month that is loaded late', async () => {
  const { owner, load } = await agencyOn('2027-04-26T12:00:00Z');
  const quiet = row(1, 'quiet', 0, { duration: '0s', joined: '2026-01-01' });
  await load('2027-04-25', quiet, row(2, 'back', 5000, { joined: '2027-04-21' }));
  await load('2027-03-31', quiet);
  expect(await rosterOf(owner)).toMatchObject({ quiet: { quietDays: 56 }, back: { projected: 10_000 } });
  await load('2027-02-28', quiet, row(2, 'back', 70, { joined: '2026-01-01' }));
  expect(await rosterOf(owner)).toMatchObject({ quiet: { quietDays: 84 }, back: { projected: 6000 } });
});
