import { readdirSync } from 'node:fs';
import { dailyReadings, seedAgency, seedAgent, seedCreators, seedUser } from '../support/seed';

/**
 * Each file in cases/ exports `cases`, one entry per route, and may export `seed(world, side)`.
 *
 * `seed` runs once for each agency. It adds the feature's records, puts `side.mark.*` into their text, and
 * keeps their ids on `side`.
 *
 * An entry is `{ who, plan, input?, foreign?, allowed?, destroys?, … }`:
 * - `who` and `plan` repeat the route's door, so that loosening a door fails here
 * - `input(side, caller, world)` gives a valid call that names records of `side.agent`; it may be async, and
 *   may seed what the call uses up, through `world.server.write`
 * - `foreign`: the input names a record, so that another agency gets 404 (`'agency'`), or another agent does
 *   too (`'agent'`)
 * - `allowed`: outcomes besides success that mean the caller got past the door, such as `'400 invalid_link'`
 * - `rightInput(side, caller, world)`: where `input` lets nobody succeed, a call that succeeds for the owner
 * - `covering`: the answer for an agent who covers `side.agent`, where it is not that agent's own
 * - `destroys`: success spoils the world for later calls, so each is made in a fresh one
 * - `caller(side, world)`: the client to try the plan states with, for a route that takes a key
 */
const folder = new URL('cases/', import.meta.url);
const features = await Promise.all(
  readdirSync(folder)
    .sort()
    .map((file) => import(new URL(file, folder).pathname)),
);

export const CASES = Object.assign({}, ...features.map((feature) => feature.cases));

async function seedSide(world, name) {
  const { server } = world;
  /** Text found only in: the agency's shared records; each agent's; and the owner's, unassigned creators included. */
  const mark = Object.fromEntries(
    ['agency', 'agent', 'otherAgent', 'owner'].map((part) => [part, `${name}_${part.toLowerCase()}_mark`]),
  );
  const owner = await seedAgency(server, {
    name: mark.agency,
    seats: 10,
    owner: { displayName: `Owner ${mark.agency}` },
  });
  const agentNamed = (label) => seedAgent(server, owner, { displayName: `${label} ${mark.agency}` });
  const [agent, otherAgent, cover, deputy, removedAgent] = [
    await agentNamed('Agent'),
    await agentNamed('Other'),
    await agentNamed('Cover'),
    await agentNamed('Deputy'),
    await seedAgent(server, owner),
  ];
  await server.write(owner.agencyId, async ({ db }) => {
    const change = (member, to) =>
      db.updateTable('memberships').set(to).where('id', '=', member.membershipId).execute();
    await change(removedAgent, { status: 'removed' });
    await change(deputy, { deputy: 1 });
  });
  const figures = { target: 30_000, readings: dailyReadings('2027-03-01', new Array(40).fill(500)) };
  const [creatorId, otherCreatorId, unassignedCreatorId] = await seedCreators(server, owner, [
    { handle: mark.agent, agent, ...figures },
    { handle: mark.otherAgent, agent: otherAgent, ...figures },
    { handle: mark.owner, ...figures },
  ]);
  const side = {
    mark,
    owner,
    agent,
    otherAgent,
    cover,
    deputy,
    removedAgent,
    creatorId,
    otherCreatorId,
    unassignedCreatorId,
  };
  for (const feature of features) await feature.seed?.(world, side);
  return side;
}

/** Two agencies with every kind of record, on 10 April 2027. The second is seeded unless one is given. */
export async function seedWorld(server, theirs?) {
  const world = { server, loner: await seedUser(server) };
  world.ours = await seedSide(world, 'ours');
  world.theirs = theirs ?? (await seedSide(world, 'theirs'));
  return world;
}

const COVER_DAYS = { ahead: '2027-04-11', today: '2027-04-10', over: '2027-04-09' };

/** Has `side.cover`, who has no creators of their own, cover for `side.agent` on one day. */
export function setCover({ owner, agent, cover }, when) {
  const body = { coverId: cover.membershipId, from: COVER_DAYS[when], through: COVER_DAYS[when] };
  return owner.call('setCover', { params: { id: agent.membershipId }, body });
}
