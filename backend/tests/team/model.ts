/** What the scoping rules say, kept in plain objects and sharing no code with the server. */
export function agencyModel(tag, seats) {
  /** By user index: `{ id, status }`. */
  const members = new Map();
  /** `{ handle, manager, agent, everAssigned }`, where `agent` is a user index or null. */
  const creators = [];
  /** By manager name: a user index. */
  const matches = new Map();
  /** By month: a map from handle to the agent it ended with. */
  const closed = new Map();

  const isActive = (user) => members.get(user)?.status === 'active';
  const activeAgents = () => [...members.keys()].filter(isActive);

  function move(chosen, agent) {
    for (const creator of chosen)
      if (creator.agent !== agent) Object.assign(creator, { agent, everAssigned: true });
  }

  function applyMatches(chosen) {
    for (const creator of chosen) {
      if (!creator.everAssigned && matches.has(creator.manager))
        move([creator], matches.get(creator.manager));
    }
  }

  function joinOutcome(user) {
    if (isActive(user)) return '200';
    if (members.get(user)?.status === 'removed') return '403 removed';
    return activeAgents().length < seats ? '200' : '409 agency_full';
  }

  function depart(user, status) {
    members.get(user).status = status;
    move(
      creators.filter(({ agent }) => agent === user),
      null,
    );
    for (const [manager, agent] of matches) if (agent === user) matches.delete(manager);
  }

  function closeMonth(month) {
    closed.set(month, new Map(creators.map(({ handle, agent }) => [handle, agent])));
  }

  const creditedAgent = (creator, month) =>
    closed.has(month) ? (closed.get(month).get(creator.handle) ?? null) : creator.agent;

  return {
    ...{ tag, seats, members, creators, matches, closed },
    ...{ isActive, activeAgents, move, applyMatches, joinOutcome, depart, closeMonth, creditedAgent },
  };
}
