import { groupedByAgent } from '../roster/groups';

/** What moving a creator needs to know of them. */
export interface Assignable {
  id: string;
  agentId: string | null;
  target: number | null;
  status: 'active' | 'left';
}

/** Creators bound for one agent. `null` unassigns them. */
export interface Handout {
  agentId: string | null;
  creatorIds: string[];
}

/** An agent's active creators and the sum of their targets. */
interface Workload {
  creators: number;
  target: number;
}

/** One agent's creators, before and after a move. */
export interface RosterChange<C> {
  agentId: string | null;
  before: C[];
  after: C[];
}

/** `equal` gives each agent the same share of the chosen creators; `level` evens out their whole rosters. */
type SpreadMode = 'equal' | 'level';

/** Who is to get some creators: several agents by a `spread`, or else at most one, with `null` for nobody. */
export interface Receivers {
  agentIds: (string | null)[];
  spread: SpreadMode | null;
}

export function workloadOf(creators: readonly Assignable[] = []): Workload {
  const active = creators.filter(({ status }) => status === 'active');
  return { creators: active.length, target: active.reduce((sum, { target }) => sum + (target ?? 0), 0) };
}

/** Gathers moves by their destination. */
export function handoutsOf(moves: readonly Pick<Assignable, 'id' | 'agentId'>[]): Handout[] {
  return [...groupedByAgent(moves)].map(([agentId, group]) => ({
    agentId,
    creatorIds: group.map(({ id }) => id),
  }));
}

export function destinationsOf(handouts: readonly Handout[]): Map<string, string | null> {
  return new Map(handouts.flatMap(({ agentId, creatorIds }) => creatorIds.map((id) => [id, agentId])));
}

/** Before and after for everyone who gains or loses a creator, receivers first. */
export function previewHandouts<C extends Assignable>(
  roster: readonly C[],
  handouts: readonly Handout[],
): RosterChange<C>[] {
  const destinations = destinationsOf(handouts);
  const receivers = new Set<string | null>();
  const givers = new Set<string | null>();
  const moved = roster.map((creator) => {
    const agentId = destinations.get(creator.id);
    if (agentId === undefined || agentId === creator.agentId) return creator;
    receivers.add(agentId);
    givers.add(creator.agentId);
    return { ...creator, agentId };
  });
  const before = groupedByAgent(roster);
  const after = groupedByAgent(moved);
  return [...new Set([...receivers, ...givers])].map((agentId) => ({
    agentId,
    before: before.get(agentId) ?? [],
    after: after.get(agentId) ?? [],
  }));
}

interface Hand extends Workload {
  agentId: string;
  /** How many more of the chosen creators this agent is due. */
  room: number;
  /** How many of the chosen creators they have now. */
  holds: number;
}

function least(hands: readonly Hand[], order: (a: Hand, b: Hand) => number): Hand {
  return hands.reduce((best, hand) => (order(hand, best) < 0 ? hand : best));
}

/**
 * Evens out the number of active creators first and target totals second. A creator stays with their
 * agent wherever the numbers allow, because a move costs a working relationship.
 */
export function spreadEvenly(
  roster: readonly Assignable[],
  chosenIds: readonly string[],
  agentIds: readonly [string, ...string[]],
  mode: SpreadMode,
): Handout[] {
  const wanted = new Set(chosenIds);
  const chosen = roster.filter(({ id }) => wanted.has(id)).sort((a, b) => (b.target ?? 0) - (a.target ?? 0));
  const active = chosen.filter(({ status }) => status === 'active');
  const others = groupedByAgent(mode === 'level' ? roster.filter(({ id }) => !wanted.has(id)) : []);
  const held = groupedByAgent(active);
  const hands = agentIds.map((agentId) => ({
    ...workloadOf(others.get(agentId)),
    agentId,
    room: 0,
    holds: held.get(agentId)?.length ?? 0,
  }));
  const handOf = new Map<string | null, Hand>(hands.map((hand) => [hand.agentId, hand]));

  for (let dealt = 0; dealt < active.length; dealt += 1) {
    const size = (hand: Hand): number => hand.creators + hand.room;
    least(hands, (a, b) => size(a) - size(b) || b.holds - b.room - (a.holds - a.room)).room += 1;
  }

  const moves: Pick<Assignable, 'id' | 'agentId'>[] = [];
  const give = (creator: Assignable, hand: Hand): void => {
    hand.room -= 1;
    hand.target += creator.target ?? 0;
    moves.push({ id: creator.id, agentId: hand.agentId });
  };
  const loose: Assignable[] = [];
  for (const creator of active) {
    const hand = handOf.get(creator.agentId);
    if (hand && hand.room > 0) give(creator, hand);
    else loose.push(creator);
  }
  for (const creator of loose) {
    const open = hands.filter(({ room }) => room > 0);
    give(
      creator,
      least(open, (a, b) => a.target - b.target),
    );
  }

  // Creators who have left are no work, so they are simply dealt in turn. The roster may not list them.
  const dealt = new Set(moves.map(({ id }) => id));
  const agentOf = new Map(chosen.map(({ id, agentId }) => [id, agentId]));
  for (const [index, id] of chosenIds.filter((each) => !dealt.has(each)).entries()) {
    const agentId = agentOf.get(id) ?? null;
    moves.push({ id, agentId: handOf.has(agentId) ? agentId : (agentIds[index % agentIds.length] ?? null) });
  }
  return handoutsOf(moves);
}

/** Where the chosen creators go. With no receiver, nobody moves. */
export function handOut(
  roster: readonly Assignable[],
  creatorIds: string[],
  { agentIds, spread }: Receivers,
): Handout[] {
  if (spread === null) return agentIds.map((agentId) => ({ agentId, creatorIds }));
  const [first, ...rest] = agentIds.filter((id) => id !== null);
  return first === undefined ? [] : spreadEvenly(roster, creatorIds, [first, ...rest], spread);
}
