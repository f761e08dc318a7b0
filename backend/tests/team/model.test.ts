import { addMonths, monthOf, utcDay } from '@agency/core/calendar/dates';
import { expect, test } from 'vitest';
import { seededRandom } from '../../src/seeded-random';
import { exportOf, importFiles } from '../imports/exports';
import { clientFor } from '../support/client';
import { freshServer } from '../support/fresh-server';
import { seedAgency, seedUser, signInAgain } from '../support/seed';
import { agencyModel } from './model';

const STEPS = 60;
const FIRST_SEED = Number(process.env.PROPERTY_SEED ?? 2027);
const MANAGERS = ['north@example.com', 'south@example.com'];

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
    if (status === 200) agency.members.set(user, { id: body.membership.id, status: 'active' });
  },

  async depart({ random, pick, as }, agency) {
    const user = pick(agency.activeAgents());
    if (user === undefined) return false;
    const status = random() < 0.5 ? 'left' : 'removed';
    agency.depart(user, status);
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

  async move({ random, pick, agencies }, agency) {
    const chosen = agency.creators.filter(() => random() < 0.4);
    const user = pick([null, ...agency.members.keys(), ...agency.activeAgents()]);
    const stray = random() < 0.15 && pick(agencies.find((other) => other !== agency).creators);
    const creatorIds = [...chosen, ...(stray ? [stray] : [])].map(({ id }) => id);
    const body = { creatorIds, agentId: agency.members.get(user)?.id ?? null };
    const allowed = !stray && (user === null || agency.isActive(user));
    expect(await agency.owner.outcome('assignCreators', { body })).toBe(allowed ? '200' : '404 not_found');
    if (allowed) agency.move(chosen, user);
  },

  async match({ pick }, agency) {
    const [user, creator] = [pick(agency.activeAgents()), pick(agency.creators)];
    if (user === undefined || !creator) return false;
    const matches = [{ name: creator.manager, agentId: agency.members.get(user).id }];
    await agency.owner.call('matchManagers', { body: { matches } });
    agency.matches.set(creator.manager, user);
    agency.applyMatches(agency.creators);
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
      };
    });
    creators.push(...arrivals);
    const rows = creators.map(({ number, handle, manager }) => ({
      id: number,
      handle,
      manager,
      diamonds: 100,
    }));
    await importFiles(owner, exportOf(today(), rows));
    const stored = (await owner.call('listCreators')).creators;
    for (const arrival of arrivals) arrival.id = stored.find(({ handle }) => handle === arrival.handle).id;
    agency.applyMatches(arrivals);
  },

  async endMonth({ server, users, agencies, today }) {
    const month = monthOf(today());
    server.clock.set(`${addMonths(month, 1)}-03T12:00:00Z`);
    for (const [index, user] of users.entries()) users[index] = await signInAgain(server, user);
    for (const agency of agencies) {
      agency.owner = await signInAgain(server, agency.owner);
      agency.closeMonth(month);
    }
  },
};

const WEIGHTS = { join: 5, move: 5, import: 2, depart: 2, allowBack: 2, match: 2, endMonth: 1 };
const DECK = Object.entries(WEIGHTS).flatMap(([name, weight]) => new Array(weight).fill(name));

async function checkAgent(world, agency, user, month) {
  const client = world.as(agency, user);
  const query = { month };
  if (!agency.isActive(user))
    return expect(await client.outcome('listCreators', { query })).toBe('403 no_membership');

  const own = agency.creators.filter(({ agent }) => agent === user);
  const credited = agency.creators.filter((creator) => agency.creditedAgent(creator, month) === user);
  const movedAway = credited.filter(({ agent }) => agent !== user).length;
  const roster = await client.call('listCreators', { query });
  expect(handles(roster.creators)).toEqual(handles(own));
  expect(roster.movedAway?.creators ?? 0).toBe(movedAway);

  const bonus = await client.call('getMyBonus', { query });
  expect(handles(bonus.rows)).toEqual(handles(credited.filter(({ agent }) => agent === user)));
  expect(bonus.movedAway?.creators ?? 0).toBe(movedAway);

  expect(handlesIn((await client.send('getCreatorsCsv', { query })).text)).toEqual(handles(own));

  const probe = world.pick(world.agencies.flatMap(({ creators }) => creators));
  if (!probe) return;
  const outcome = await client.outcome('getCreator', { params: { id: probe.id }, query });
  expect(outcome).toBe(own.includes(probe) ? '200' : '404 not_found');
}

async function checkOwner(agency, month) {
  const query = { month };
  const creditedId = (creator) => agency.members.get(agency.creditedAgent(creator, month))?.id ?? null;
  const { creators } = await agency.owner.call('listCreators', { query });
  expect(creators.map(({ handle, agentId }) => [handle, agentId]).sort()).toEqual(
    agency.creators.map((creator) => [creator.handle, creditedId(creator)]).sort(),
  );

  const { agents, former } = await agency.owner.call('listAgents', { query });
  const countOf = (id) => agency.creators.filter((creator) => creditedId(creator) === id).length;
  expect(
    [...agents, ...former]
      .map(({ id, status = 'active', creatorCount }) => [id, status, creatorCount])
      .sort(),
  ).toEqual([...agency.members.values()].map(({ id, status }) => [id, status, countOf(id)]).sort());
}

test.each([0, 1, 2].map((offset) => FIRST_SEED + offset))(
  'after every random step, everyone sees exactly what the model says (seed %i)',
  { timeout: 180_000 },
  async (seed) => {
    const world = await startWorld(seed);
    const done = [];
    while (done.length < STEPS) {
      const [name, target] = [world.pick(DECK), world.pick(world.agencies)];
      try {
        if ((await ACTIONS[name](world, target)) === false) continue;
        for (const agency of world.agencies) {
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
