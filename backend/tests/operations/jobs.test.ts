import { expect, test } from 'vitest';
import { nextHourInZone } from '../../src/clock';
import { scheduleJob, wakeSkippedJobs } from '../../src/jobs/job';
import { jobRunner } from '../../src/jobs/runner';
import { systemJobs } from '../../src/system/jobs';
import { freshServer } from '../support/fresh-server';
import { seedAgency, seedUser, setPlan } from '../support/seed';
import { everyRow } from '../support/tables';

async function withJob(during = () => undefined) {
  const server = await freshServer({ onDisk: true });
  const runs = [];
  const job = {
    kind: 'test',
    plan: 'paid',
    next: (after, zone) => nextHourInZone(after, 6, zone),
    async run(_services, agencyId) {
      runs.push(agencyId);
      await during(agencyId);
    },
  };
  const tick = async (time) => {
    server.clock.advance(time);
    await jobRunner(server.services, [job]).runDue();
  };
  return { server, runs, tick, agencyId: (await seedAgency(server)).agencyId };
}

test('a job runs once when due, among several runners, and missed turns are caught up once', async () => {
  const { server, runs, tick } = await withJob();
  await tick({ hours: 17 });
  expect(runs).toHaveLength(0);
  await Promise.all([tick({ hours: 1 }), tick({})]);
  expect(runs).toHaveLength(1);
  await server.stop();
  await server.resume();
  await tick({ days: 3 });
  await tick({ minutes: 5 });
  expect(runs).toHaveLength(2);
});

test("one agency's failure stops no other, and is tried again after a wait", async () => {
  const { server, runs, tick, agencyId } = await withJob(
    (id) => id === agencyId && Promise.reject(new Error('fault')),
  );
  await seedAgency(server);
  await tick({ days: 1 });
  await tick({});
  expect(runs).toHaveLength(2);
  await tick({ minutes: 1 });
  expect(runs.slice(2)).toEqual([agencyId]);
});

test('a lapsed agency is skipped, and caught up when it is woken', async () => {
  const { server, runs, tick, agencyId } = await withJob();
  await setPlan(server, agencyId, 'lapsed_readonly');
  await tick({ days: 1 });
  expect(runs).toEqual([]);
  await setPlan(server, agencyId, 'active');
  await server.write(agencyId, wakeSkippedJobs);
  await tick({});
  expect(runs).toEqual([agencyId]);
});

test('a turn asked for while the job runs is not lost', async () => {
  const { server, runs, tick } = await withJob(
    (id) => runs.length === 1 && server.write(id, (scope) => scheduleJob(scope, 'test', scope.now)),
  );
  await tick({ days: 1 });
  await tick({});
  await tick({});
  expect(runs).toHaveLength(2);
});

test.each([
  ['ran', () => undefined],
  ['failed', () => Promise.reject(new Error('fault'))],
])('a job that %s while the clock was a month ahead runs again once it is right', async (_how, during) => {
  const { runs, tick } = await withJob(during);
  await tick({ days: 31 });
  await tick({ days: -31 });
  await tick({});
  expect(runs).toHaveLength(2);
});

test('the sweep removes expired sessions, but none that only a wrong clock has expired', async () => {
  const server = await freshServer();
  const user = await seedUser(server);
  const sweep = async (time) => {
    server.clock.advance(time);
    await jobRunner(
      server.services,
      systemJobs.filter(({ kind }) => kind === 'sweep'),
    ).runDue();
  };
  await sweep({ days: 29 });
  await sweep({ days: 31 });
  for (let hour = 0; hour < 12; hour++) await sweep({ hours: 1 });
  await sweep({ days: -31 });
  expect(await user.outcome('getAccount')).toBe('200');
  for (let hour = 0; hour < 40; hour++) await sweep({ hours: 1 });
  expect((await everyRow(server)).sessions).toEqual([]);
});
