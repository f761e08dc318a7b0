import type { Agency } from '@agency/core/agency/api';
import { coversToday } from '../access/covers';
import type { Scope } from '../access/scope';

/** The absent agents for whom this one covers today. */
export function coveredBy(scope: Scope, coverId: string): Promise<NonNullable<Agency['covering']>> {
  return coversToday(scope)
    .innerJoin('memberships', 'memberships.id', 'covers.agentId')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['agentId', 'displayName', 'through'])
    .where('coverId', '=', coverId)
    .orderBy('agentId')
    .execute();
}
