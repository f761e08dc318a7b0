import type { ActivityDetails, ActivityKind } from '@agency/core/agency/activity';
import type { WriteScope } from '../access/scope';
import { requireUnpaidRoom } from '../access/unpaid';
import { OWNER_ONLY, pushChange } from '../live/push';

/** Adds a line to the owner's activity log, in the name of the scope's member. */
export async function logActivity(
  scope: WriteScope,
  kind: ActivityKind,
  details: ActivityDetails = {},
): Promise<void> {
  const actorId = scope.member?.id ?? null;
  if (actorId !== null) await requireUnpaidRoom(scope, 'activity');
  await scope.db
    .insertInto('activity')
    .values({
      agencyId: scope.agency.id,
      actorId,
      kind,
      details: JSON.stringify(details),
      at: scope.now.toISOString(),
    })
    .execute();
  pushChange(scope, ['activity'], OWNER_ONLY);
}
