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

export interface WorkloadChange {
  agentId: string | null;
  before: Workload;
  after: Workload;
}

/** `equal` gives each agent the same share of the chosen creators; `level` evens out their whole rosters. */
export type SpreadMode = 'equal' | 'level';

const IDLE: Workload = { creators: 0, target: 0 };

function workloadsOf(creators: readonly Assignable[]): Map<string | null, Workload> {
  const workloads = new Map<string | null, Workload>();
  for (const { agentId, status, target } of creators) {
    if (status === 'left') continue;
    const sum = workloads.get(agentId) ?? IDLE;
    workloads.set(agentId, { creators: sum.creators + 1, target: sum.target + (target ?? 0) });
  }
  return workloads;
}

/** Gathers moves by their destination. */
export function handoutsOf(moves: readonly Pick<Assignable, 'id' | 'agentId'>[]): Handout[] {
  const handouts = new Map<string | null, Handout>();
  for (const { id, agentId } of moves) {
    const handout = handouts.get(agentId) ?? { agentId, creatorIds: [] };
    handout.creatorIds.push(id);
    handouts.set(agentId, handout);
  }
  return [...handouts.values()];
}

export function destinationsOf(handouts: readonly Handout[]): Map<string, string | null> {
  return new Map(handouts.flatMap(({ agentId, creatorIds }) => creatorIds.map((id) => [id, agentId])));
}

/** Before and after for everyone who gains or loses a creator, receivers first. */
export function previewHandouts(
  roster: readonly Assignable[],
  handouts: readonly Handout[],
): WorkloadChange[] {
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
  const before = workloadsOf(roster);
  const after = workloadsOf(moved);
  return [...new Set([...receivers, ...givers])].map((agentId) => ({
    agentId,
    before: before.get(agentId) ?? IDLE,
    after: after.get(agentId) ?? IDLE,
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
  const others = workloadsOf(mode === 'level' ? roster.filter(({ id }) => !wanted.has(id)) : []);
  const held = workloadsOf(active);
  const hands = agentIds.map((agentId) => ({
    ...(others.get(agentId) ?? IDLE),
    agentId,
    room: 0,
    holds: held.get(agentId)?.creators ?? 0,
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

  // Creators who have left are no work, so they are simply dealt in turn.
  chosen
    .filter(({ status }) => status === 'left')
    .forEach(({ id, agentId }, index) =>
      moves.push({
        id,
        agentId: handOf.has(agentId) ? agentId : (agentIds[index % agentIds.length] ?? null),
      }),
    );
  return handoutsOf(moves);
}

/** The portal spells one manager in several ways, differing in case and spacing. */
export function managerKey(manager: string): string {
  return manager.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** The one member whose address, or else whose name, is the export's manager. The owner still confirms it. */
export function suggestAgent(
  manager: string,
  members: readonly { id: string; email: string; displayName: string }[],
): string | null {
  const key = managerKey(manager);
  const byAddress = members.filter(({ email }) => managerKey(email) === key);
  const [only, another] =
    byAddress.length > 0 ? byAddress : members.filter(({ displayName }) => managerKey(displayName) === key);
  return only && !another ? only.id : null;
}
