import { readdirSync } from 'node:fs';
import { dailyReadings, seedAgency, seedAgent, seedCreators, seedUser } from '../support/seed';

/**
 * Each file in cases/ exports `cases`, one entry per route, and may export `seed(world, side)`.
 *
 * `seed` runs once for each agency. It adds the feature's records, puts `side.mark.*` into their text, and
 * keeps their ids on `side`.
 *
 * An entry is `{ who, plan, input?, foreign?, allowed?, destroys? }`:
 * - `who` and `plan` repeat the route's door, so that loosening a door fails here
 * - `input(side, caller, world)` gives a valid call that names records of `side.agent`; it may be async, and
 *   may seed what the call uses up, through `world.server.write`
 * - `foreign`: the input names a record, so that another agency gets 404 (`'agency'`), or another agent does
 *   too (`'agent'`)
 * - `allowed`: outcomes besides success that mean the caller got past the door, such as `'400 invalid_link'`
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
  const [agent, otherAgent, removedAgent] = [
    await agentNamed('Agent'),
    await agentNamed('Other'),
    await seedAgent(server, owner),
  ];
  await server.write(owner.agencyId, ({ db }) =>
    db
      .updateTable('memberships')
      .set({ status: 'removed' })
      .where('id', '=', removedAgent.membershipId)
      .execute(),
  );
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
    removedAgent,
    creatorId,
    otherCreatorId,
    unassignedCreatorId,
  };
  for (const feature of features) await feature.seed?.(world, side);
  return side;
}

/** Two agencies with every kind of record, on 10 April 2027. */
export async function seedWorld(server) {
  const world = { server, loner: await seedUser(server) };
  world.ours = await seedSide(world, 'ours');
  world.theirs = await seedSide(world, 'theirs');
  return world;
}
