import { describe, expect, test } from 'vitest';
import { freshServer } from './support/fresh-server';
import {
  dailyReadings,
  reading,
  seedAgency,
  seedAgent,
  seedCreators,
  seedReadings,
  signInAgain,
} from './support/seed';

/** Through 9 April. 1,000 a day is exactly on pace for 30,000. */
const earning = (perDay) => ({
  target: 30_000,
  readings: dailyReadings('2027-04-01', new Array(9).fill(perDay)),
});

async function team(now = '2027-04-10T05:00:00Z', details = {}) {
  const server = await freshServer({ now });
  const owner = await seedAgency(server, details);
  return { server, owner, agent: await seedAgent(server, owner) };
}

const listed = async (person) =>
  (await person.call('getToday')).actions.map(
    ({ creator, reason, status }) => `${creator.handle} ${reason} ${status}`,
  );

async function mark(person, handle, status, until?) {
  const { actions } = await person.call('getToday');
  const { id } = actions.find(({ creator }) => creator.handle === handle);
  return person.outcome('markAction', { params: { id }, body: { status, until } });
}

describe('the action list', () => {
  test('the 06:00 build ranks a creator at 80% first, with the reason in numbers', async () => {
    const { server, owner, agent } = await team();
    await seedCreators(server, owner, [
      { handle: 'fine', agent, ...earning(1_000) },
      { handle: 'behind', agent, ...earning(900) },
      { handle: 'risky', agent, ...earning(800) },
      { handle: 'unassigned', ...earning(500) },
    ]);
    server.clock.set('2027-04-10T06:00:00Z');
    await server.runJobs();
    server.clock.advance({ hours: 2 });

    expect(await agent.call('getToday')).toMatchObject({
      builtAt: '2027-04-10T06:00:00.000Z',
      more: 0,
      briefing: {
        lastClose: { from: '2027-04-09', through: '2027-04-09', diamonds: 2_700, pace: 3_000 },
        totals: { creators: 3, diamonds: 24_300, target: 90_000 },
        atRisk: 1,
        unassigned: 0,
      },
      actions: [
        {
          reason: 'at_risk',
          priority: 100,
          averageDaily: 800,
          creator: { projected: 24_000, requiredDaily: 1_086 },
        },
        { reason: 'behind_pace', priority: 60 },
      ],
    });
    expect(await listed(owner)).toEqual([
      'unassigned at_risk open',
      'risky at_risk open',
      'behind behind_pace open',
    ]);
  });

  test('new figures, a new target and a new assignment each refresh it, and marks survive', async () => {
    const { server, owner, agent } = await team();
    const other = await seedAgent(server, owner);
    const [, b, c] = await seedCreators(server, owner, [
      { handle: 'a', agent, ...earning(700) },
      { handle: 'b', agent, ...earning(800) },
      { handle: 'c', agent, ...earning(1_000) },
    ]);
    await mark(agent, 'a', 'done');
    server.clock.advance({ hours: 1 });
    await server.runJobs();

    await seedReadings(server, owner, { [b]: [reading('2027-04-10', 10_000)] });
    expect(await listed(agent)).toEqual(['a at_risk done']);
    await owner.call('setTargets', {
      body: { month: '2027-04', targets: [{ creatorId: c, diamondsTarget: 31_000 }] },
    });
    expect(await listed(agent)).toEqual(['a at_risk done', 'c behind_pace open']);

    await mark(agent, 'a', 'done');
    const { id } = (await agent.call('getToday')).actions[1];
    await owner.call('assignCreators', { body: { creatorIds: [c], agentId: other.membershipId } });
    expect(await listed(agent)).toEqual(['a at_risk done']);
    expect(await listed(other)).toEqual(['c behind_pace open']);
    expect(await agent.outcome('markAction', { params: { id }, body: { status: 'done' } })).toBe(
      '404 not_found',
    );
  });

  test("done rests a creator and a snooze returns, on one person's list, leaving the badge alone", async () => {
    const { server, owner, agent } = await team();
    await seedCreators(server, owner, [
      { handle: 'a', agent, ...earning(700) },
      { handle: 'b', agent, ...earning(800) },
    ]);
    await mark(agent, 'a', 'done');
    await mark(agent, 'b', 'snoozed');
    const { actions, briefing } = await agent.call('getToday');
    expect(actions.map(({ status }) => status)).toEqual(['done', 'snoozed']);
    expect(briefing.atRisk).toBe(2);
    expect(await listed(owner)).toEqual(['a at_risk open', 'b at_risk open']);

    server.clock.advance({ days: 1 });
    expect(await listed(agent)).toEqual(['b at_risk open']);
    expect((await owner.call('getToday')).actions).toMatchObject([
      { agentName: 'Test Agent', agentMark: { by: 'Test Agent', date: '2027-04-10', until: null } },
      { agentMark: null },
    ]);
    const undated = { params: { id: `zzz_${actions[1].creatorId}` }, body: { status: 'done' } };
    expect(await agent.outcome('markAction', undated)).toBe('404 not_found');
    const yesterdays = { params: { id: actions[1].id }, body: { status: 'done' } };
    expect(await agent.outcome('markAction', yesterdays)).toBe('200');
    expect(await listed(agent)).toEqual(['b at_risk done']);
    server.clock.advance({ days: 3 });
    expect(await listed(agent)).toEqual(['a at_risk open']);
  });

  test('a snooze comes back on its day, after a good day and across a month end', async () => {
    const { server, owner } = await team();
    const [a] = await seedCreators(server, owner, [
      { handle: 'a', ...earning(700) },
      { handle: 'b', ...earning(800) },
    ]);
    for (const until of ['2027-04-10', '2027-05-11', 'soon']) {
      expect(await mark(owner, 'a', 'snoozed', until)).toBe('400 invalid_request');
    }
    expect(await mark(owner, 'a', 'done', '2027-04-12')).toBe('400 invalid_request');
    await mark(owner, 'a', 'snoozed');
    await mark(owner, 'b', 'snoozed', '2027-05-01');
    await seedReadings(server, owner, { [a]: [reading('2027-04-10', 30_000)] });
    expect(await listed(owner)).toEqual(['b at_risk snoozed', 'a at_risk snoozed']);

    server.clock.advance({ days: 1 });
    expect((await owner.call('getToday')).actions).toMatchObject([
      { creatorId: a, returned: true, cleared: true },
    ]);
    await server.services.settled();
    server.clock.set('2027-04-30T12:00:00Z');
    expect(await listed(owner)).toEqual([]);
    server.clock.advance({ days: 1 });
    expect(await listed(owner)).toEqual(['b at_risk open']);
  });

  test('marks survive a clock that jumps a year ahead and back', async () => {
    const { server, owner } = await team();
    await seedCreators(
      server,
      owner,
      [...'abc'].map((handle, n) => ({ handle, ...earning(700 + n) })),
    );
    await server.runJobs();
    await mark(owner, 'a', 'done');
    await mark(owner, 'b', 'snoozed', '2027-04-12');

    server.clock.advance({ days: 365 });
    await server.runJobs();
    await listed(await signInAgain(server, owner));
    await server.services.settled();
    server.clock.advance({ days: -365 });
    const again = await signInAgain(server, owner);
    expect(await listed(again)).toEqual(['a at_risk done', 'b at_risk snoozed', 'c at_risk open']);
    server.clock.advance({ days: 2 });
    expect(await listed(again)).toEqual(['b at_risk open', 'c at_risk open']);
  });

  test('slipping creators who found no place get one on the next day, though nothing was marked', async () => {
    const { server, owner } = await team();
    const quiet = (n) => ({ handle: `c${n}`, readings: dailyReadings('2027-04-06', [900 - 9 * n, 0, 0, 0]) });
    await seedCreators(
      server,
      owner,
      Array.from({ length: 21 }, (_, n) => quiet(n)),
    );
    expect(await listed(owner)).not.toContain('c20 at_risk open');
    await server.services.settled();
    server.clock.advance({ days: 1 });
    expect(await listed(owner)).toContain('c20 at_risk open');
  });

  test('covered creators are on the list and out of the briefing, and the cover closes their follow-ups', async () => {
    const { server, owner, agent } = await team();
    const absent = await seedAgent(server, owner, { displayName: 'Ana' });
    const [creatorId] = await seedCreators(server, owner, [
      { handle: 'theirs', agent: absent, ...earning(700) },
      { handle: 'mine', agent, ...earning(1_000) },
    ]);
    const note = {
      creatorId,
      date: '2027-04-08',
      topics: [],
      actions: 'Buy a light',
      followUp: '2027-04-10',
    };
    const { id } = await absent.call('createNote', { body: note });
    const { briefing } = await agent.call('getToday');
    await owner.call('setCover', {
      params: { id: absent.membershipId },
      body: { coverId: agent.membershipId, from: '2027-04-10', through: '2027-04-10' },
    });
    expect(await agent.call('getToday')).toMatchObject({
      briefing,
      actions: [
        {
          creator: { handle: 'theirs', covered: true },
          followUpNote: { id, agreed: 'Buy a light' },
          lastContact: { date: '2027-04-08', by: 'Ana' },
        },
      ],
    });
    await mark(agent, 'theirs', 'done');
    expect(await absent.call('getNote', { params: { id } })).toMatchObject({ followUpDone: true });
    await mark(agent, 'theirs', 'snoozed');
    server.clock.advance({ days: 1 });
    expect(await listed(agent)).toEqual([]);
  });

  test('the cap of 20 is per person', async () => {
    const { server, owner, agent } = await team();
    const creators = Array.from({ length: 25 }, (_, n) => ({ handle: `c${n}`, ...earning(10 + n) }));
    await seedCreators(server, owner, [...creators, { handle: 'mine', agent, ...earning(800) }]);
    const { actions, more } = await owner.call('getToday');
    expect([actions.length, more]).toEqual([20, 6]);
    expect(await listed(agent)).toEqual(['mine at_risk open']);
  });

  test('three silent days rank as at risk, even with no target', async () => {
    const { server, owner } = await team();
    await seedCreators(server, owner, [
      { handle: 'quiet', readings: dailyReadings('2027-04-06', [900, 0, 0, 0]) },
    ]);
    expect((await owner.call('getToday')).actions).toMatchObject([
      { priority: 100, tags: ['no_live_3_days'] },
    ]);
  });

  test('a follow-up stays until done, can be undone that day, and then never returns', async () => {
    const { server, owner, agent } = await team();
    const [creatorId] = await seedCreators(server, owner, [{ handle: 'a', agent, ...earning(1_000) }]);
    const note = { creatorId, date: '2027-04-10', topics: ['Schedule'], actions: '', followUp: '2027-04-11' };
    await agent.call('createNote', { body: note });
    expect(await listed(agent)).toEqual([]);

    server.clock.advance({ days: 2 });
    await mark(agent, 'a', 'done');
    expect([await listed(agent), await listed(owner)]).toEqual([['a follow_up done'], []]);
    await mark(agent, 'a', 'open');
    server.clock.advance({ days: 1 });
    expect((await agent.call('getToday')).actions).toMatchObject([
      { priority: 40, followUpOn: '2027-04-11' },
    ]);

    await mark(agent, 'a', 'done');
    server.clock.advance({ days: 1 });
    expect(await listed(agent)).toEqual([]);
  });

  async function followUpOnTwoLists(perDay) {
    const { server, owner, agent } = await team();
    const [creatorId] = await seedCreators(server, owner, [{ handle: 'a', agent, ...earning(perDay) }]);
    const note = { creatorId, date: '2027-04-10', topics: ['Schedule'], actions: '', followUp: '2027-04-10' };
    const params = { id: (await agent.call('createNote', { body: note })).id };
    return { owner, agent, isClosed: async () => (await agent.call('getNote', { params })).followUpDone };
  }

  test("the owner's Done leaves an agent's follow-up open, and the agent's takes it off both lists", async () => {
    const { owner, agent, isClosed } = await followUpOnTwoLists(1_000);
    await mark(owner, 'a', 'done');
    expect([await listed(agent), await listed(owner)]).toEqual([['a follow_up open'], ['a follow_up done']]);
    expect(await isClosed()).toBe(false);
    await mark(owner, 'a', 'open');
    await mark(agent, 'a', 'done');
    expect([await listed(agent), await listed(owner)]).toEqual([['a follow_up done'], []]);
  });

  test("the owner's undo does not reopen a follow-up that the agent is done with", async () => {
    const { owner, agent, isClosed } = await followUpOnTwoLists(800);
    await mark(agent, 'a', 'done');
    await mark(owner, 'a', 'done');
    await mark(owner, 'a', 'open');
    expect(await isClosed()).toBe(true);
    await mark(agent, 'a', 'open');
    expect(await isClosed()).toBe(false);
  });
});

test("while a day is running, the briefing also gives the projection at last night's close", async () => {
  const { server, owner } = await team();
  const ids = await seedCreators(server, owner, [
    { handle: 'on_pace', ...earning(1_000) },
    { handle: 'no_target', readings: earning(500).readings },
  ]);
  expect((await owner.call('getToday')).briefing.targetedProjectedAtClose).toBeNull();
  await seedReadings(server, owner, {
    [ids[0]]: [reading('2027-04-10', 9_000)],
    [ids[1]]: [reading('2027-04-10', 4_500)],
  });
  expect((await owner.call('getToday')).briefing).toMatchObject({
    totals: { targetedProjected: 27_000 },
    targetedProjectedAtClose: 30_000,
  });
});

describe('the briefing reports the last finished day by its date', () => {
  test.each([
    ['06:00 in Jakarta', 'Asia/Jakarta', '2027-04-09T23:00:00Z', 9, '2027-04-10', '2027-04-08'],
    ['a Brazilian evening', 'America/Sao_Paulo', '2027-04-11T01:00:00Z', 11, '2027-04-10', '2027-04-10'],
    ['the 1st of a month', 'UTC', '2027-05-01T06:00:00Z', 31, '2027-05-01', '2027-04-30'],
  ])('%s', async (_, timeZone, now, days, date, through) => {
    const { server, owner } = await team('2027-04-05T12:00:00Z', { timeZone });
    const [id] = await seedCreators(server, owner, [{ handle: 'a', target: 30_000 }]);
    server.clock.set(now);
    await seedReadings(server, owner, {
      [id]: dailyReadings('2027-04-01', [...new Array(days - 1).fill(1_000), 5]),
    });
    expect(await owner.call('getToday')).toMatchObject({
      date,
      briefing: { lastClose: { from: through, through, diamonds: 1_000, pace: 1_000 }, atRisk: 0 },
      actions: [],
    });
  });
});

describe('milestones', () => {
  const joined = (joinedOn, liveDays) => ({
    joinedOn,
    readings: dailyReadings(joinedOn, new Array(14).fill(0).fill(100, -liveDays)),
  });

  test('5 LIVE days in the first 14 is not met, and is listed until someone is done with it', async () => {
    const { server, owner, agent } = await team();
    const [id] = await seedCreators(server, owner, [
      { handle: 'short', agent, ...joined('2027-03-27', 5) },
      { handle: 'enough', agent, ...joined('2027-03-27', 7) },
      { handle: 'before_first_figures', agent, ...joined('2027-03-26', 5) },
    ]);
    expect((await agent.call('listMilestones', { params: { id } })).milestones).toMatchObject([
      { kind: 't14', dueDate: '2027-04-10', met: false, liveDays: { least: 5, most: 5 } },
      { kind: 't30', dueDate: '2027-04-26', met: null, criteria: { liveDays: 15, liveHours: 25 } },
    ]);
    expect(await agent.call('getToday')).toMatchObject({
      briefing: { milestonesDue: 2, milestones: [{ displayName: 'short', met: false }, { met: true }] },
      actions: [{ creatorId: id, reason: 'milestone_due', priority: 80 }],
    });

    for (let day = 0; day < 9; day++) {
      await mark(agent, 'short', 'snoozed');
      server.clock.advance({ days: 1 });
      await server.runJobs();
    }
    await mark(agent, 'short', 'done');
    for (let day = 0; day < 5; day++) {
      server.clock.advance({ days: 1 });
      await server.runJobs();
      expect(await listed(agent)).toEqual([]);
    }
  });

  test('one that was marked done while undecided is listed anew when it proves missed', async () => {
    const { server, owner } = await team();
    const { joinedOn, readings } = joined('2027-03-27', 5);
    const [id] = await seedCreators(server, owner, [
      { handle: 'a', joinedOn, readings: readings.slice(0, -1) },
    ]);
    await mark(owner, 'a', 'done');
    await seedReadings(server, owner, { [id]: readings.slice(-1) });
    expect(await listed(owner)).toEqual(['a milestone_due open']);
    server.clock.advance({ days: 1 });
    await mark(owner, 'a', 'done');
    expect(await listed(owner)).toEqual(['a milestone_due done']);
    server.clock.advance({ days: 1 });
    expect(await listed(owner)).toEqual([]);
  });

  test('new criteria apply from today, and leave earlier verdicts alone', async () => {
    const { server, owner } = await team();
    const [earlier, due] = await seedCreators(server, owner, [
      { handle: 'earlier', ...joined('2027-03-26', 5) },
      { handle: 'due', ...joined('2027-03-27', 5) },
    ]);
    await mark(owner, 'due', 'open');
    const body = { t14: { liveDays: 5, liveHours: 10 }, t30: { liveDays: 10, liveHours: 20 } };
    await owner.call('setMilestoneCriteria', { body });
    const verdict = async (id) => (await owner.call('listMilestones', { params: { id } })).milestones[0].met;
    expect([await verdict(earlier), await verdict(due)]).toEqual([false, true]);
    expect(await listed(owner)).toEqual([]);

    const impossible = { ...body, t14: { liveDays: 15, liveHours: 10 } };
    expect(await owner.outcome('setMilestoneCriteria', { body: impossible })).toBe('400 invalid_request');
    expect(await owner.call('getMilestoneCriteria')).toEqual(body);
  });

  test('a creator whose joining day is unknown has none', async () => {
    const { server, owner } = await team();
    const [id] = await seedCreators(server, owner, [{ handle: 'a', joinedOn: null }]);
    expect((await owner.call('listMilestones', { params: { id } })).milestones).toEqual([]);
  });
});

test("tier history follows each month before's diamonds, by that month's own tiers", async () => {
  const { server, owner } = await team();
  const readings = [
    reading('2027-01-31', 50_000),
    reading('2027-02-28', 250_000),
    reading('2027-03-31', 150_000),
  ];
  const [id] = await seedCreators(server, owner, [{ handle: 'a', readings }]);
  expect((await owner.call('getTierHistory', { params: { id } })).months).toEqual([
    { month: '2027-04', tier: '2', tierMove: 'not_maintained' },
    { month: '2027-03', tier: '3', tierMove: 'ranked_up' },
    { month: '2027-02', tier: '1', tierMove: null },
  ]);
  await owner.call('updateTargetSettings', { body: { tierFloors: [0, 10_000, 20_000, 30_000] } });
  const { months } = await owner.call('getTierHistory', { params: { id } });
  expect(months.map(({ tier }) => tier)).toEqual(['4', '3', '1']);
});

test('finishing setup is remembered, and twice is harmless', async () => {
  const { owner } = await team();
  expect(await owner.call('getSetup')).toEqual({ finished: false });
  await owner.call('finishSetup');
  await owner.call('finishSetup');
  expect(await owner.call('getSetup')).toEqual({ finished: true });
});

test("a device follows whoever registered it last, and only a user's newest 20 are kept", async () => {
  const { server, owner, agent } = await team();
  for (let n = 0; n < 22; n++) {
    server.clock.advance({ minutes: 1 });
    await owner.call('registerDevice', { body: { token: `token-${n}`, platform: 'ios' } });
  }
  await agent.call('registerDevice', { body: { token: 'token-21', platform: 'ios' } });
  const devices = await server.services.database.reader.selectFrom('devices').selectAll().execute();
  const tokensOf = ({ userId }) =>
    devices.filter((device) => device.userId === userId).map(({ token }) => token);
  expect(tokensOf(agent)).toEqual(['token-21']);
  expect(tokensOf(owner)).toHaveLength(19);
  expect(tokensOf(owner)).not.toContain('token-1');
});
