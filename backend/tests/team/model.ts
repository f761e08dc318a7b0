/** What the scoping rules say, kept in plain objects and sharing no code with the server. */
export function agencyModel(tag, seats) {
  /** By user index: `{ id, status, percent }`. */
  const members = new Map();
  /** `{ handle, manager, agent, everAssigned, history, next, projected }`. An agent is a user index, or null. */
  const creators = [];
  /** By manager name: a user index. */
  const matches = new Map();
  /** By the absent user: `{ by, from, through }`. */
  const covers = new Map();
  /** By month: the agent that each handle ended with, and each member's percent. */
  const closed = new Map();
  /** `{ user, month, amount }` */
  const statements = [];

  const isActive = (user) => members.get(user)?.status === 'active';
  const activeAgents = () => [...members.keys()].filter(isActive);

  function move(chosen, agent, batch?) {
    for (const creator of chosen.filter((each) => each.agent !== agent)) {
      creator.history.push({ batch, agent: creator.agent, everAssigned: creator.everAssigned });
      Object.assign(creator, { agent, everAssigned: true });
    }
  }

  /** `next` holds the owner's words on a creator this month. Only the last counts, and it may schedule nothing. */
  function assign(chosen, agent, batch, fromNextMonth) {
    for (const creator of chosen) {
      creator.next.push({ batch, agent: fromNextMonth && creator.agent !== agent ? agent : undefined });
    }
    if (!fromNextMonth) move(chosen, agent, batch);
  }

  function undo(batch) {
    for (const creator of creators) {
      creator.next = creator.next.filter((word) => word.batch !== batch);
      const last = creator.history.at(-1);
      if (last?.batch !== batch || (last.agent !== null && !isActive(last.agent))) continue;
      creator.history.pop();
      Object.assign(creator, { agent: last.agent, everAssigned: last.everAssigned });
    }
  }

  function applyMatches() {
    for (const creator of creators) {
      if (!creator.everAssigned && matches.has(creator.manager))
        move([creator], matches.get(creator.manager));
    }
  }

  function joinOutcome(user) {
    if (isActive(user)) return '200';
    if (members.get(user)?.status === 'removed') return '403 removed';
    return activeAgents().length < seats ? '200' : '409 agency_full';
  }

  function depart(user, status, month) {
    const theirs = creators.filter(({ agent }) => agent === user);
    if (theirs.length > 0) statements.push({ user, month, amount: bonusOf(user, month) });
    members.get(user).status = status;
    move(theirs, null);
    for (const [manager, agent] of matches) if (agent === user) matches.delete(manager);
    for (const [absent, { by }] of covers) if (absent === user || by === user) covers.delete(absent);
    for (const word of creators.flatMap(({ next }) => next)) if (word.agent === user) word.agent = undefined;
  }

  function closeMonth(month) {
    closed.set(month, {
      agents: new Map(creators.map(({ handle, agent }) => [handle, agent])),
      percents: new Map(activeAgents().map((user) => [user, members.get(user).percent])),
    });
    for (const creator of creators) {
      const agent = creator.next.splice(0).at(-1)?.agent;
      if (agent !== undefined) move([creator], agent);
    }
  }

  const creatorsIn = (month) =>
    creators.filter(({ handle }) => closed.get(month)?.agents.has(handle) ?? true);
  const creditedAgent = (creator, month) =>
    closed.has(month) ? closed.get(month).agents.get(creator.handle) : creator.agent;
  const creditedTo = (user, month) =>
    creatorsIn(month).filter((creator) => creditedAgent(creator, month) === user);

  function maySee(user, { agent }, today) {
    const cover = covers.get(agent);
    return agent === user || (cover?.by === user && cover.from <= today && today <= cover.through);
  }

  function bonusOf(user, month) {
    const percent = closed.has(month) ? closed.get(month).percents.get(user) : members.get(user).percent;
    const projections = creditedTo(user, month).flatMap(({ projected }) => projected[month] ?? []);
    if (!percent || projections.length === 0) return null;
    return ((percent * projections.reduce((sum, each) => sum + each)) / 100).toFixed(2);
  }

  /** The owner's view: `[user, bonus]` for each agent of the month. One who went has their statement's. */
  function teamOf(month) {
    return [...members.keys()].flatMap((user) => {
      if (closed.has(month) ? closed.get(month).percents.has(user) : isActive(user))
        return [[user, bonusOf(user, month)]];
      const statement = statements.findLast((each) => each.user === user && each.month === month);
      return statement || !closed.has(month) ? [[user, statement?.amount ?? null]] : [];
    });
  }

  return {
    ...{ tag, seats, members, creators, matches, covers, closed },
    ...{ isActive, activeAgents, assign, undo, applyMatches, joinOutcome, depart, closeMonth },
    ...{ creatorsIn, creditedAgent, creditedTo, maySee, bonusOf, teamOf },
  };
}
