import { addDays, addMonths, dayOfMonth, daysInMonth, monthOf, utcDay } from '@agency/core/calendar/dates';
import { expect, test } from 'vitest';
import { seededRandom } from '../../src/seeded-random';
import { exportOf, importFiles } from '../imports/exports';
import { clientFor } from '../support/client';
import { freshServer } from '../support/fresh-server';
import { seedAgency, seedUser, signInAgain } from '../support/seed';
import { agencyModel } from './model';

const STEPS = 90;
const FIRST_SEED = Number(process.env.PROPERTY_SEED ?? 2027);
const MANAGERS = ['north@example.com', 'south@example.com'];

const dailyOf = (number) => 100 * (number + 1);
const handles = (creators) => creators.map(({ handle }) => handle).sort();
const handlesIn = (text) => [...new Set(text.match(/(red|blue)_\d+_/g))].sort();

/** Five users who join, leave and are removed from two agencies, and may belong to both. */
async function startWorld(seed) {
  const server = await freshServer();
  const random = seededRandom(seed);
  const users = await Promise.all([0, 1, 2, 3, 4].map(() => seedUser(server)));
  const agencies = [agencyModel('red', 3), agencyModel('blue', 2)];
  for (const agency of agencies) {
    agency.owner = await seedAgency(server, { seats: agency.seats });
    agency.code = agency.owner.inviteCode;
    agency.batches = [];
  }
  return {
    ...{ server, random, users, agencies },
    pick: (items) => items[Math.floor(random() * items.length)],
    today: () => utcDay(server.clock().getTime()),
    as: (agency, user) =>
      clientFor(server, { token: users[user].token, membershipId: agency.members.get(user).id }),
  };
}

/** Each does one thing to the server and to the model, or returns false when it does not apply. */
const ACTIONS = {
  async join({ users, pick }, agency) {
    const user = pick([...users.keys()]);
    const { status, body } = await users[user].send('joinAgency', { body: { code: agency.code } });
    expect([status, body.error].join(' ').trim()).toBe(agency.joinOutcome(user));
    if (status === 200 && !agency.isActive(user))
      agency.members.set(user, { id: body.membership.id, status: 'active' });
  },

  async depart({ random, pick, as, today }, agency) {
    const user = pick(agency.activeAgents());
    if (user === undefined) return false;
    const status = random() < 0.5 ? 'left' : 'removed';
    agency.depart(user, status, monthOf(today()));
    if (status === 'left') return as(agency, user).call('leaveAgency');
    const params = { id: agency.members.get(user).id };
    await agency.owner.call('removeAgent', { params, query: { newCode: 'true' } });
    agency.code = (await agency.owner.call('getAgency')).inviteCode;
  },

  async allowBack({ pick }, agency) {
    const member = pick([...agency.members.values()].filter(({ status }) => status === 'removed'));
    if (!member) return false;
    await agency.owner.call('allowAgentBack', { params: { id: member.id } });
    member.status = 'left';
  },

  async move({ random, pick, agencies, today }, agency) {
    const chosen = agency.creators.filter(() => random() < 0.4);
    const user = pick([null, ...agency.members.keys(), ...agency.activeAgents()]);
    const stray = random() < 0.15 && pick(agencies.find((other) => other !== agency).creators);
    const creatorIds = [...chosen, ...(stray ? [stray] : [])].map(({ id }) => id);
    const fromMonth = random() < 0.35 ? addMonths(monthOf(today()), 1) : undefined;
    const body = { creatorIds, agentId: agency.members.get(user)?.id ?? null, fromMonth };
    const allowed = !stray && (user === null || agency.isActive(user));
    const reply = await agency.owner.send('assignCreators', { body });
    expect(reply.status).toBe(allowed ? 200 : 404);
    if (!allowed) return;
    agency.assign(chosen, user, reply.body.batchId, fromMonth !== undefined);
    agency.batches.push(reply.body.batchId);
  },

  async undo(_world, agency) {
    const batchId = agency.batches.pop();
    if (!batchId) return false;
    await agency.owner.call('undoAssignments', { body: { batchId } });
    agency.undo(batchId);
  },

  async cover({ pick, today }, agency) {
    const [absent, by] = [pick(agency.activeAgents()), pick(agency.activeAgents())];
    if (absent === undefined) return false;
    const params = { id: agency.members.get(absent).id };
    if (absent === by) return agency.covers.delete(absent) && agency.owner.call('endCover', { params });
    const from = addDays(today(), pick([0, 0, 1]));
    const days = { from, through: addDays(from, pick([0, 1, 40])) };
    await agency.owner.call('setCover', { params, body: { ...days, coverId: agency.members.get(by).id } });
    agency.covers.set(absent, { ...days, by });
  },

  async setRule({ pick }, agency) {
    const member = agency.members.get(pick(agency.activeAgents()));
    if (!member) return false;
    member.percent = pick([1, 2, 5]);
    const rule = { type: 'percent_of_diamonds', value: `${member.percent}` };
    await agency.owner.call('setBonusRule', { params: { id: member.id }, body: { rule } });
  },

  async nextDay({ server, today }) {
    return dayOfMonth(today()) < 28 && server.clock.advance({ days: 1 });
  },

  async match({ pick }, agency) {
    const [user, creator] = [pick(agency.activeAgents()), pick(agency.creators)];
    if (user === undefined || !creator) return false;
    agency.matches.set(creator.manager, user);
    const matches = [...agency.matches].map(([name, agent]) => ({
      name,
      agentId: agency.members.get(agent).id,
    }));
    await agency.owner.call('matchManagers', { body: { matches } });
    agency.applyMatches();
  },

  // Both agencies' files use the same portal ids and managers, which must not link them.
  async import({ pick, today }, agency) {
    const { creators, tag, owner } = agency;
    const arrivals = [0, 1].map((offset) => {
      const number = creators.length + offset;
      return {
        number,
        handle: `${tag}_${number}_`,
        manager: pick(MANAGERS),
        agent: null,
        everAssigned: false,
        history: [],
        next: [],
        projected: {},
        joined: `${monthOf(today())}-01 00:00:00 (UTC+0)`,
      };
    });
    creators.push(...arrivals);
    const month = monthOf(today());
    for (const creator of creators) creator.projected[month] = dailyOf(creator.number) * daysInMonth(month);
    const rows = creators.map(({ number, handle, manager, joined }) => ({
      id: number,
      handle,
      manager,
      joined,
      diamonds: dailyOf(number) * dayOfMonth(today()),
    }));
    await importFiles(owner, exportOf(today(), rows));
    const stored = (await owner.call('listCreators')).creators;
    for (const arrival of arrivals) arrival.id = stored.find(({ handle }) => handle === arrival.handle).id;
    agency.applyMatches();
  },

  async endMonth({ server, users, agencies, today }) {
    const month = monthOf(today());
    server.clock.set(`${addMonths(month, 1)}-03T12:00:00Z`);
    for (const [index, user] of users.entries()) users[index] = await signInAgain(server, user);
    for (const agency of agencies) {
      agency.owner = await signInAgain(server, agency.owner);
      agency.closeMonth(month);
      agency.batches = [];
    }
  },
};

const WEIGHTS = {
  join: 5,
  move: 7,
  undo: 3,
  cover: 5,
  setRule: 4,
  import: 3,
  depart: 2,
  allowBack: 2,
  match: 2,
  nextDay: 2,
  endMonth: 1,
};
const DECK = Object.entries(WEIGHTS).flatMap(([name, weight]) => new Array(weight).fill(name));

async function checkAgent(world, agency, user, month) {
  const client = world.as(agency, user);
  const query = { month };
  if (!agency.isActive(user))
    return expect(await client.outcome('listCreators', { query })).toBe('403 no_membership');

  const maySee = (creator) =>
    agency.creators.includes(creator) && agency.maySee(user, creator, world.today());
  const visible = agency.creatorsIn(month).filter(maySee);
  const credited = agency.creditedTo(user, month);
  const movedAway = credited.filter((creator) => !maySee(creator)).length;
  const roster = await client.call('listCreators', { query });
  expect(handles(roster.creators)).toEqual(handles(visible));
  expect(roster.movedAway?.creators ?? 0).toBe(movedAway);

  const bonus = await client.call('getMyBonus', { query });
  expect(handles(bonus.rows)).toEqual(handles(credited.filter(maySee)));
  expect(bonus.amount).toBe(agency.bonusOf(user, month));
  expect(bonus.movedAway?.creators ?? 0).toBe(movedAway);

  const reported = visible.filter((creator) => creator.agent === user || credited.includes(creator));
  expect(handlesIn((await client.send('getCreatorsCsv', { query })).text)).toEqual(handles(reported));

  const probe = world.pick(world.agencies.flatMap((each) => each.creatorsIn(month)));
  if (!probe) return;
  const outcome = await client.outcome('getCreator', { params: { id: probe.id }, query });
  expect(outcome).toBe(maySee(probe) ? '200' : '404 not_found');
}

async function checkOwner(agency, month) {
  const query = { month };
  const creditedId = (creator) => agency.members.get(agency.creditedAgent(creator, month))?.id ?? null;
  const { creators } = await agency.owner.call('listCreators', { query });
  expect(creators.map(({ handle, agentId }) => [handle, agentId]).sort()).toEqual(
    agency
      .creatorsIn(month)
      .map((creator) => [creator.handle, creditedId(creator)])
      .sort(),
  );

  const { agents, former } = await agency.owner.call('listAgents', { query });
  const expected = agency.teamOf(month).map(([user, amount]) => {
    const { id, status } = agency.members.get(user);
    return [id, status, agency.creditedTo(user, month).length, amount];
  });
  expect(
    [...agents, ...former]
      .map(({ id, status = 'active', creatorCount, bonus }) => [id, status, creatorCount, bonus.amount])
      .sort(),
  ).toEqual(expected.sort());
}

test.each([0, 1, 2].map((offset) => FIRST_SEED + offset))(
  'after every random step, everyone sees exactly the creators and bonuses that the model says (seed %i)',
  { timeout: 180_000 },
  async (seed) => {
    const world = await startWorld(seed);
    const done = [];
    while (done.length < STEPS) {
      const [name, target] = [world.pick(DECK), world.pick(world.agencies)];
      try {
        if ((await ACTIONS[name](world, target)) === false) continue;
        for (const agency of world.random() < 0.25 ? world.agencies : [target]) {
          const past = world.pick([...agency.closed.keys()]);
          for (const month of [monthOf(world.today()), ...(past ? [past] : [])]) {
            await checkOwner(agency, month);
            for (const user of agency.members.keys()) await checkAgent(world, agency, user, month);
          }
        }
      } catch (error) {
        throw new Error(`${name} in ${target.tag}, after: ${done.join(', ')}`, { cause: error });
      }
      done.push(`${name} in ${target.tag}`);
    }
  },
);
