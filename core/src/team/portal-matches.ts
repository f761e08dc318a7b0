import { handoutsOf, type Handout } from './assignment';
import type { PortalName, PortalNames } from './assignments-api';

export type NameKind = keyof PortalNames;

/** What the owner has picked and not yet confirmed, by name. `null` is no agent. */
export type Choices = Record<NameKind, ReadonlyMap<string, string | null>>;

/** A manager or group with the agent that the screen shows for it, confirmed or not. */
export type Draft = PortalName & { chosenId: string | null; groups: string[] };
export type Drafts = Record<NameKind, Draft[]>;

/** The portal spells one manager or group in several ways, differing in case and spacing. */
export function portalKey(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** The one member whose address, or else whose name, is this manager or group. The owner still confirms it. */
export function suggestAgent(
  name: string,
  members: readonly { id: string; email: string; displayName: string }[],
): string | null {
  const key = portalKey(name);
  const byAddress = members.filter(({ email }) => portalKey(email) === key);
  const [only, another] =
    byAddress.length > 0 ? byAddress : members.filter(({ displayName }) => portalKey(displayName) === key);
  return only && !another ? only.id : null;
}

/** Matching is the quickest way to assign while nothing is matched and most creators have never had an agent. */
export function startsWithPortal({ managers, groups }: PortalNames): boolean {
  const names = [...managers, ...groups];
  const surplus = names.reduce((sum, name) => sum + 2 * name.waitingIds.length - name.creatorCount, 0);
  return surplus > 0 && names.every(({ agentId }) => agentId === null);
}

export function draftsOf(names: PortalNames, choices: Choices): Drafts {
  function draftOf(kind: NameKind, name: Omit<Draft, 'chosenId'>, suggests: boolean): Draft {
    const choice = choices[kind].get(name.name);
    const stored = name.agentId ?? (suggests ? name.suggestedAgentId : null);
    return { ...name, chosenId: choice === undefined ? stored : choice };
  }
  const groups = names.groups.map((group) => draftOf('groups', { ...group, groups: [] }, true));
  const matched = new Set(groups.flatMap(({ name, chosenId }) => (chosenId === null ? [] : name)));
  // A manager's match wins over their group's, so a mere suggestion must not stand against the owner's choice.
  const managers = names.managers.map((manager) =>
    draftOf('managers', manager, !manager.groups.some((group) => matched.has(group))),
  );
  return { groups, managers };
}

/** Confirming would change the match, or place creators who still wait under it. */
export function isPending({ chosenId, agentId, waitingIds }: Draft): boolean {
  return chosenId !== agentId || (agentId !== null && waitingIds.length > 0);
}

export function pendingMatches(drafts: readonly Draft[]): Pick<PortalName, 'name' | 'agentId'>[] {
  return drafts.filter(isPending).map(({ name, chosenId }) => ({ name, agentId: chosenId }));
}

/** Where confirming would put the creators who wait. */
export function handoutsOfDrafts({ groups, managers }: Drafts): Handout[] {
  const destinations = new Map(
    [...groups, ...managers].flatMap(({ chosenId, waitingIds, waitingLeaverIds }) =>
      chosenId === null ? [] : [...waitingIds, ...waitingLeaverIds].map((id) => [id, chosenId]),
    ),
  );
  return handoutsOf([...destinations].map(([id, agentId]) => ({ id, agentId })));
}
