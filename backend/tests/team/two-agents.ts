import { freshServer } from '../support/fresh-server';
import { reading, seedAgency, seedAgent, seedCreators } from '../support/seed';

/** Ana has creators a1 and a2, Ben has b1, and `free` has no agent. It is 10 April. */
export async function seedTwoAgents(server) {
  const owner = await seedAgency(server, { owner: { displayName: 'Olive' } });
  const ana = await seedAgent(server, owner, { displayName: 'Ana', email: 'ana@example.com' });
  const ben = await seedAgent(server, owner, { displayName: 'Ben' });
  const figures = (diamonds, target) => ({ target, readings: [reading('2027-04-09', diamonds)] });
  const [a1, a2, b1, free] = await seedCreators(server, owner, [
    { handle: 'a1', agent: ana, ...figures(900, 1_000) },
    { handle: 'a2', agent: ana, ...figures(10_000, 100_000) },
    { handle: 'b1', agent: ben, ...figures(300, undefined) },
    { handle: 'free' },
  ]);
  const assign = (creatorIds, agent, fromMonth?) =>
    owner.call('assignCreators', { body: { creatorIds, agentId: agent?.membershipId ?? null, fromMonth } });
  return { server, owner, ana, ben, a1, a2, b1, free, assign };
}

export async function twoAgents() {
  return seedTwoAgents(await freshServer());
}

export async function handlesOf(member, month?) {
  const { creators } = await member.call('listCreators', { query: { month } });
  return creators.map(({ handle }) => handle).sort();
}

export const about = (member) => ({ params: { id: member.membershipId } });
export const percent = (value, threshold?) => ({ type: 'percent_of_diamonds', value, threshold });
export const ruleFor = (agent, rule) => ({ ...about(agent), body: { rule } });

export function coverOf(absent, cover, from = '2027-04-10', through = '2027-04-20') {
  return { ...about(absent), body: { coverId: cover.membershipId, from, through } };
}
