import { randomInt } from 'node:crypto';
import type { Topic } from '@agency/core/live/api';
import { coversToday } from '../access/covers';
import type { Audience, WriteScope, Writing } from '../access/scope';

// Call these inside a write. Open apps are told once it has committed, in one event however many calls it made.

/** Sends `data:changed` to the owner and to the audience. Without an audience, to the whole agency. */
export function pushChange(scope: WriteScope, topics: readonly Topic[], audience?: Audience): void {
  scope.changes.data.push({ scope, topics, audience });
}

/** Sends `scope:changed` to these agents, who have gained or lost creators, and to whoever covers for them. */
export async function pushScopeChange(scope: WriteScope, agentIds: Iterable<string | null>): Promise<void> {
  const ids = [...new Set(agentIds)].filter((id) => id !== null);
  if (ids.length === 0) return;
  const covering = coversToday(scope).select('covers.coverId').where('covers.agentId', 'in', ids);
  const told = await scope.db
    .updateTable('memberships')
    .set({ scopeVersion: randomInt(2 ** 31) })
    .where((row) => row.and({ agencyId: scope.agency.id, role: 'agent' }))
    .where((row) => row.or([row('id', 'in', ids), row('id', 'in', covering)]))
    .returning('id')
    .execute();
  for (const { id } of told) scope.changes.scopes.add(id);
}

/** Sends `scope:changed` to the open apps of these memberships or sessions, which the write has ended. */
export function pushEnded(writing: Writing, membershipOrSessionIds: readonly string[]): void {
  for (const id of membershipOrSessionIds) writing.changes.scopes.add(id);
}
