import { randomInt } from 'node:crypto';
import type { Topic } from '@agency/core/live/api';
import { withTheirCover } from '../access/covers';
import type { Audience, WriteScope, Writing } from '../access/scope';

// Call these inside a write. Open apps are told once it has committed, in one event however many calls it made.

export const OWNER_ONLY: Audience = { memberIds: [] };

/** Sends `data:changed` to the owner and to the audience. Without an audience, to the whole agency. */
export function pushChange(scope: WriteScope, topics: readonly Topic[], audience?: Audience): void {
  scope.changes.data.push({ scope, topics, audience });
}

/** Sends `scope:changed` to these agents alone. The owner sees everyone anyway, and is left out. */
export async function pushOwnScopeChange(
  scope: WriteScope,
  agentIds: Iterable<string | null>,
): Promise<void> {
  const ids = [...new Set(agentIds)].filter((id) => id !== null);
  if (ids.length === 0) return;
  const told = await scope.db
    .updateTable('memberships')
    .set({ scopeVersion: randomInt(2 ** 31) })
    .where((row) => row.and({ agencyId: scope.agency.id, role: 'agent' }))
    .where('id', 'in', ids)
    .returning('id')
    .execute();
  for (const { id } of told) scope.changes.scopes.add(id);
}

/** Sends `scope:changed` to these agents, who have gained or lost creators, and to whoever covers for them. */
export async function pushScopeChange(scope: WriteScope, agentIds: Iterable<string | null>): Promise<void> {
  await pushOwnScopeChange(scope, await withTheirCover(scope, agentIds));
}

/** Sends `scope:changed` to the open apps of these memberships or sessions, which the write has ended. */
export function pushEnded(writing: Writing, membershipOrSessionIds: readonly string[]): void {
  for (const id of membershipOrSessionIds) writing.changes.scopes.add(id);
}
