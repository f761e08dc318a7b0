import { daysFrom, utcDay } from '@agency/core/calendar/dates';
import { expect, onTestFinished, test, vi } from 'vitest';
import { dayInZone } from '../src/clock';
import { todayJobs } from '../src/today/jobs';
import { connectPortal, startWithPortal } from './portal/test-portal';
import { seedAgency, signInAgain } from './support/seed';

const timeZone = 'Europe/London';
const hourInLondon = (instant) =>
  Number(instant.toLocaleString('en-GB', { timeZone, hour: 'numeric', hourCycle: 'h23' }));

/** Of a target of 31,000 in March. Nobody has earned yet on a day that is still running. */
const PER_DAY = { on_pace: 1_000, short: 800 };

function steadyFeed(page, today) {
  const creators = Object.entries(PER_DAY).map(([handle, perDay]) => ({
    id: handle,
    handle,
    joinedOn: '2025-01-01',
    status: 'active',
    days: page.creators[0].days.map(({ date }) => {
      const ended = date < today;
      return { date, diamonds: ended ? perDay : 0, liveMinutes: ended ? 120 : 0, validDay: ended };
    }),
  }));
  return { ...page, creators };
}

test('a whole month across a clock change, a restart over 06:00 and three days without the portal', async () => {
  const { server, portal, close } = await startWithPortal({
    creators: 1,
    now: '2027-02-28T23:00:00Z',
    onDisk: true,
  });
  onTestFinished(close);
  const today = () => dayInZone(server.clock(), timeZone);
  portal.edit = (body) => body.creators && steadyFeed(body, utcDay(server.clock().getTime()));
  portal.fault = (_, reply) =>
    today() >= '2027-03-16' && today() <= '2027-03-18' ? reply.code(503).send() : undefined;

  // Made first, so that its build is started first each morning.
  const broken = await seedAgency(server, { timeZone });
  let owner = await seedAgency(server, { timeZone });
  await connectPortal(server, owner);
  const { creators } = await owner.call('listCreators');
  const targets = creators.map(({ id }) => ({ creatorId: id, diamondsTarget: 31_000 }));
  await owner.call('setTargets', { body: { month: '2027-03', targets } });

  const [job] = todayJobs;
  const build = job.run;
  const builds = [];
  const spy = vi.spyOn(job, 'run').mockImplementation(async (services, agencyId) => {
    if (agencyId !== broken.agencyId) {
      await build(services, agencyId);
      builds.push(`${today()} ${hourInLondon(server.clock())}`);
      return;
    }
    // The broken agency hangs until the other has been built, and then fails.
    const due = hourInLondon(server.clock()) >= 6;
    await vi.waitUntil(() => !due || builds.at(-1)?.startsWith(today()), { timeout: 20_000, interval: 5 });
    throw new Error('This agency cannot be built');
  });
  onTestFinished(() => spy.mockRestore());

  const closes = {};
  for (server.clock.advance({ hours: 1 }); today() < '2027-04-01'; server.clock.advance({ hours: 1 })) {
    const hour = hourInLondon(server.clock());
    if (today() === '2027-03-10' && hour === 4) {
      await server.stop();
      server.clock.advance({ hours: 4 });
      await server.resume();
      await server.runJobs();
    } else if (today() === '2027-03-12' && hour === 7) {
      await server.stop();
      await server.resume();
      owner = await signInAgain(server, owner);
    }
    await server.runJobs();
    if (hour % 6 !== 0) continue;

    const { actions, briefing, builtAt } = await owner.call('getToday');
    const judged = briefing.lastClose.through >= '2027-03-01';
    const shown = actions.map(({ creator, reason }) => `${creator.handle} ${reason}`);
    expect(shown, server.clock().toISOString()).toEqual(judged ? ['short at_risk'] : []);
    if (hour === 6) {
      expect(builtAt).toBe(server.clock().toISOString());
      closes[today()] = `${briefing.lastClose.through} ${briefing.lastClose.diamonds}`;
    }
  }

  expect(builds).toEqual(
    daysFrom('2027-03-01', '2027-03-31').map((day) => `${day} ${day === '2027-03-10' ? 8 : 6}`),
  );
  expect(closes).toMatchObject({
    '2027-03-15': '2027-03-14 1800',
    '2027-03-18': '2027-03-14 1800',
    '2027-03-19': '2027-03-18 1800',
    '2027-03-28': '2027-03-27 1800',
  });
}, 180_000);
