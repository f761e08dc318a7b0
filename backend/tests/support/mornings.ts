import { addDays, dayOfMonth, daysFrom, firstDayOf, lastDayOf } from '@agency/core/calendar/dates';
import { seedAgency, seedAgent } from './seed';

const LARGE = 20_000;

/**
 * Lives through a month in which the owner uploads `exportThrough(yesterday, now)` each morning and the agents
 * mark every item done. Each agent also promises two follow-ups. Gives the measures of a good list.
 */
export async function liveThrough(server, { month, agentCount, exportThrough, targetOf }) {
  const mornings = daysFrom(addDays(firstDayOf(month), 1), lastDayOf(month));
  server.clock.set(`${mornings[0]}T07:00:00Z`);
  const owner = await seedAgency(server, { seats: agentCount });
  const agents = [];
  while (agents.length < agentCount)
    agents.push({ ...(await seedAgent(server, owner)), last: [], promises: [] });
  const seen = { items: 0, repeats: 0, mostDormant: 0, followUps: [], fallingSilent: [] };
  const known = new Set();

  async function welcome(creators) {
    const joiners = creators
      .filter(({ id }) => !known.has(id))
      .sort((a, b) => a.handle.localeCompare(b.handle));
    for (const [place, { membershipId: agentId }] of agents.entries()) {
      const creatorIds = joiners
        .filter((_, n) => (known.size + n) % agentCount === place)
        .map(({ id }) => id);
      if (creatorIds.length > 0) await owner.call('assignCreators', { body: { creatorIds, agentId } });
    }
    const targets = joiners.map((creator) => ({ creatorId: creator.id, diamondsTarget: targetOf(creator) }));
    if (targets.length > 0) await owner.call('setTargets', { body: { month, targets } });
    for (const { id } of joiners) known.add(id);
  }

  async function work(agent, date, own) {
    const { actions } = await agent.call('getToday');
    const ids = actions.map(({ creatorId }) => creatorId);
    seen.items += ids.length;
    seen.repeats += ids.filter((id) => agent.last.includes(id)).length;
    seen.mostDormant = Math.max(
      seen.mostDormant,
      actions.filter(({ creator }) => creator.quietDays >= 14).length,
    );
    for (const { creatorId, followUp } of agent.promises) {
      if (followUp === date) seen.followUps.push(ids.includes(creatorId));
    }
    for (const { id, atRisk, diamonds, quietDays, quietThrough } of own) {
      const fellSilent = atRisk && quietDays === 3 && quietThrough === addDays(date, -1);
      if (fellSilent && diamonds >= LARGE) seen.fallingSilent.push(ids.includes(id));
    }
    agent.last = ids;
    await Promise.all(
      actions.map(({ id }) => agent.call('markAction', { params: { id }, body: { status: 'done' } })),
    );

    if (dayOfMonth(date) % 10 !== 0) return;
    const active = own.filter(({ status, portalCreatorId }) => status === 'active' && portalCreatorId);
    const { id: creatorId } = active.sort((a, b) => a.portalCreatorId.localeCompare(b.portalCreatorId))[
      dayOfMonth(date)
    ];
    const promise = { creatorId, followUp: addDays(date, 4) };
    await agent.call('createNote', { body: { ...promise, date, topics: ['Schedule'], actions: '' } });
    agent.promises.push(promise);
  }

  for (const date of mornings) {
    server.clock.set(`${date}T07:00:00Z`);
    const { id } = await owner.call('previewImport', {
      files: [exportThrough(addDays(date, -1), server.clock())],
    });
    await owner.call('applyImport', { params: { id } });
    await welcome((await owner.call('listCreators')).creators);
    for (const agent of agents) await work(agent, date, (await agent.call('listCreators')).creators);
    await server.services.settled();
  }
  return seen;
}
