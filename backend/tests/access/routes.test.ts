import { unzipSync } from 'fflate';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ROUTES } from '../../src/server/routes';
import { clientFor } from '../support/client';
import { setPlan } from '../support/seed';
import { startTestServer } from '../support/server';
import { CASES, seedWorld } from './world';

const IN = 'let in';
const marksOf = (side) => [...Object.values(side.mark), side.owner.inviteCode];
const keptFrom = (side, ...parts) => [...parts.map((part) => side.mark[part]), side.owner.inviteCode];
const everything = ({ ours, theirs }) => [...marksOf(ours), ...marksOf(theirs)];
const outsider = ({ who }) => ({ public: IN, user: IN, key: '401 unauthorized' })[who] ?? '403 no_membership';
const insider = ({ who }) => (who === 'key' ? '401 unauthorized' : IN);
const asAgent = (entry) => (entry.who === 'owner' ? '403 forbidden' : insider(entry));

/** For each kind of caller: who they are, the answer they must get, and the text they must never see. */
const CALLERS = {
  'signed out': {
    of: ({ server }) => server.anonymous,
    expected: ({ who }) => (who === 'public' ? IN : '401 unauthorized'),
    hidden: everything,
  },
  'a user with no agency': { of: (world) => world.loner, expected: outsider, hidden: everything },
  'a removed agent': { of: ({ ours }) => ours.removedAgent, expected: outsider, hidden: everything },
  "a stranger naming the owner's membership": {
    of: ({ server, ours, theirs }) => ({
      ...theirs.owner,
      ...clientFor(server, { token: theirs.owner.token, membershipId: ours.owner.membershipId }),
    }),
    expected: outsider,
    hidden: ({ ours }) => marksOf(ours),
  },
  "another agency's owner": {
    of: ({ theirs }) => theirs.owner,
    expected: (entry) => (entry.foreign ? '404 not_found' : insider(entry)),
    hidden: ({ ours }) => marksOf(ours),
  },
  'another agent': {
    of: ({ ours }) => ours.otherAgent,
    expected: (entry) =>
      entry.foreign === 'agent' && entry.who === 'member' ? '404 not_found' : asAgent(entry),
    hidden: ({ ours, theirs }) => [...keptFrom(ours, 'agent', 'owner'), ours.creatorId, ...marksOf(theirs)],
  },
  'the assigned agent': {
    of: ({ ours }) => ours.agent,
    expected: asAgent,
    hidden: ({ ours, theirs }) => [
      ...keptFrom(ours, 'otherAgent', 'owner'),
      ours.otherCreatorId,
      ...marksOf(theirs),
    ],
  },
  'the owner viewing as the agent': {
    of: ({ server, ours: { owner, agent } }) => ({
      ...agent,
      ...clientFor(server, {
        token: owner.token,
        membershipId: owner.membershipId,
        viewAs: agent.membershipId,
      }),
    }),
    expected: (entry, method) =>
      entry.who === 'member' && method !== 'GET' ? '403 view_only' : asAgent(entry),
    hidden: ({ ours, theirs }) => [ours.mark.otherAgent, ours.mark.owner, ...marksOf(theirs)],
  },
  'the owner': { of: ({ ours }) => ours.owner, expected: insider, hidden: ({ theirs }) => marksOf(theirs) },
};

const REFUSED_BY_PLAN = {
  none: { paid: '409 plan_required' },
  grace: {},
  lapsed_readonly: { edit: '409 plan_required', paid: '409 plan_required' },
  locked: { read: '409 agency_locked', edit: '409 agency_locked', paid: '409 agency_locked' },
};

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

/** A workbook is a zip file, whose text has to be unpacked to be searched. */
function readable({ text, bytes }) {
  return text.startsWith('PK')
    ? Object.values(unzipSync(bytes))
        .map((part) => Buffer.from(part))
        .join()
    : text;
}

async function attempt(world, name, caller, before = () => undefined) {
  const entry = CASES[name];
  const input = await entry.input?.(world.ours, caller, world);
  await before();
  const reply = await caller.send(name, input);
  const outcome = `${reply.status} ${reply.body?.error}`;
  return {
    outcome: reply.status < 300 || entry.allowed?.includes(outcome) ? IN : outcome,
    text: readable(reply),
  };
}

test('every route has an entry that states its door', () => {
  const doors = ROUTES.map(({ name, door }) => [name, { who: door.who, plan: door.plan }]);
  const stated = Object.entries(CASES).map(([name, { who, plan }]) => [name, { who, plan }]);
  expect(Object.fromEntries(stated)).toEqual(Object.fromEntries(doors));
});

describe.each(ROUTES.filter(({ name }) => CASES[name]))('$name', ({ name, endpoint, door }) => {
  const entry = CASES[name];

  test('answers each caller as their place allows, and shows nothing foreign', async () => {
    let world = await seedWorld(server);
    for (const [label, { of, expected, hidden }] of Object.entries(CALLERS)) {
      const { outcome, text } = await attempt(world, name, of(world));
      expect.soft(outcome, label).toBe(expected(entry, endpoint.method));
      expect
        .soft(
          hidden(world).filter((mark) => text.includes(mark)),
          label,
        )
        .toEqual([]);
      if (entry.destroys && outcome === IN) world = await seedWorld(server);
    }
  });

  if (door.plan) {
    test('follows the plan', async () => {
      let world = await seedWorld(server);
      for (const [state, refusals] of Object.entries(REFUSED_BY_PLAN)) {
        const { owner, agent } = world.ours;
        const caller = entry.caller
          ? await entry.caller(world.ours, world)
          : entry.who === 'owner'
            ? owner
            : agent;
        const { outcome } = await attempt(world, name, caller, () =>
          setPlan(server, owner.agencyId, state, { seats: 10 }),
        );
        expect.soft(outcome, state).toBe(refusals[entry.plan] ?? IN);
        if (entry.destroys && outcome === IN) world = await seedWorld(server);
        else await setPlan(server, owner.agencyId, 'active', { seats: 10 });
      }
    });
  }
});
