import { readdirSync } from 'node:fs';
import path from 'node:path';
import {
  dailyReadings,
  seedAgency,
  seedAgent,
  seedCreators,
  seedUser,
} from '../../backend/tests/support/seed';

const FOLDER = path.join(import.meta.dirname, '../screens');

type World = Awaited<ReturnType<typeof seedWorld>>;
type Listing = Partial<Record<'owner' | 'agent' | 'newcomer' | 'visitor', string[]>>;

/** Declares a file of `e2e/screens`. It may seed more, but the world is shared, so it takes nothing away. */
export function screens(list: (world: World) => Listing | Promise<Listing>) {
  return list;
}

async function seedWorld(server) {
  const owner = await seedAgency(server, {
    name: 'Northern Lights Live Talent',
    owner: { displayName: 'Olivia Owner' },
  });
  const agent = await seedAgent(server, owner, { displayName: 'Alexandria Montgomery-Agent' });
  const newcomer = await seedUser(server, { displayName: 'Nadia Newcomer' });
  const days = (size: number) =>
    dailyReadings(
      '2027-03-01',
      Array.from({ length: 41 }, (_, day) => size * ((day * 7) % 5)),
    );
  const [creatorId] = await seedCreators(server, owner, [
    { handle: 'luna.sings', displayName: 'Luna Sings', agent, target: 90_000, readings: days(1_000) },
    {
      handle: 'a_rather_long_handle_24c',
      displayName: 'نور الهدى',
      agent,
      target: 12_000_000,
      readings: days(250_000),
    },
    { handle: 'newcomer99', agent, joinedOn: '2027-03-27' },
    { handle: 'unassigned.star', target: 5_000, readings: days(80) },
  ]);
  return { server, owner, agent, newcomer, creatorId };
}

/** Every listed screen, with who opens it. A visitor is signed out. */
export async function everyScreen(server) {
  const world = await seedWorld(server);
  const all = [];
  for (const file of readdirSync(FOLDER).sort()) {
    const listing: Listing = await (await import(path.join(FOLDER, file))).default(world);
    for (const [who, urls] of Object.entries(listing))
      all.push(...urls.map((url) => ({ who, as: world[who], url })));
  }
  return all;
}
