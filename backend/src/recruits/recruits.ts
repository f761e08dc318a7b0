import { randomUUID } from 'node:crypto';
import type { Recruit, RecruitFields } from '@agency/core/recruits/api';
import { eligibilityOf } from '@agency/core/recruits/eligibility';
import type { Edits } from '@agency/core/contract/edits';
import { LIMITS } from '@agency/core/contract/limits';
import type { Updateable } from 'kysely';
import type { Scope, WriteScope } from '../access/scope';
import { requireUnpaidRoom } from '../access/unpaid';
import { flag } from '../db/flag';
import { pushChange } from '../live/push';
import { notFound, refuse } from '../refusal';
import { acceptedEdits } from '../edits';
import { eligibilityCriteriaOf } from './criteria';
import type { RecruitRow } from '../db/tables/recruits';

/** The recruits that the caller may see, or just the one with this id. Every read and edit starts here. */
export async function listRecruits(scope: Scope, id?: string): Promise<Recruit[]> {
  const { agency, agentId } = scope;
  const criteria = await eligibilityCriteriaOf(scope);
  const rows = await scope.db
    .selectFrom('recruits')
    .innerJoin('memberships', 'memberships.id', 'recruits.agentId')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select([
      'recruits.id',
      'agentId',
      'users.displayName as agentName',
      'name',
      'handle',
      'followers',
      'stage',
    ])
    .select(['ageConfirmed', 'noOtherAgency', 'liveDaysLast30', 'notes', 'eligibility', 'recruits.updatedAt'])
    .where((row) =>
      row.and({
        'recruits.agencyId': agency.id,
        ...(agentId !== null && { agentId }),
        ...(id !== undefined && { 'recruits.id': id }),
      }),
    )
    .orderBy('recruits.updatedAt', 'desc')
    .orderBy('recruits.id')
    .execute();
  return rows.map((row) => {
    const recruit = { ...row, ageConfirmed: row.ageConfirmed === 1, noOtherAgency: row.noOtherAgency === 1 };
    // A result that a new check would not repeat is no longer shown.
    const current = eligibilityOf(recruit, criteria);
    return { ...recruit, eligibility: row.eligibility === JSON.stringify(current) ? current : null };
  });
}

export async function getRecruit(scope: Scope, id: string): Promise<Recruit> {
  const [recruit] = await listRecruits(scope, id);
  return recruit ?? notFound();
}

export async function createRecruit(
  scope: WriteScope,
  agentId: string,
  fields: RecruitFields,
): Promise<Recruit> {
  const agencyId = scope.agency.id;
  const { held } = await scope.db
    .selectFrom('recruits')
    .select((row) => row.fn.countAll<number>().as('held'))
    .where('agencyId', '=', agencyId)
    .executeTakeFirstOrThrow();
  if (held >= LIMITS.recruits) {
    const message = `An agency can keep at most ${LIMITS.recruits} recruits: delete some first`;
    refuse('too_many_recruits', message, { limit: LIMITS.recruits });
  }
  await requireUnpaidRoom(scope, 'recruits');
  const id = randomUUID();
  await scope.db
    .insertInto('recruits')
    .values({
      ...columnsOf(fields),
      id,
      agencyId,
      agentId,
      eligibility: null,
      updatedAt: scope.now.toISOString(),
    })
    .execute();
  pushChange(scope, ['recruits'], { memberIds: [agentId] });
  return getRecruit(scope, id);
}

function columnsOf(fields: RecruitFields): Pick<RecruitRow, keyof RecruitFields> {
  const { name, handle, followers, liveDaysLast30, notes, stage } = fields;
  const flags = { ageConfirmed: flag(fields.ageConfirmed), noOtherAgency: flag(fields.noOtherAgency) };
  return { name, handle, followers, liveDaysLast30, notes, stage, ...flags };
}

async function revise(
  scope: WriteScope,
  { id, agentId }: Recruit,
  change: Updateable<RecruitRow>,
): Promise<Recruit> {
  await scope.db
    .updateTable('recruits')
    .set({ ...change, updatedAt: scope.now.toISOString() })
    .where('id', '=', id)
    .execute();
  pushChange(scope, ['recruits'], { memberIds: [agentId] });
  return getRecruit(scope, id);
}

export async function updateRecruit(
  scope: WriteScope,
  id: string,
  edits: Edits<RecruitFields>,
): Promise<Recruit> {
  const recruit = await getRecruit(scope, id);
  return revise(scope, recruit, columnsOf({ ...recruit, ...acceptedEdits(edits, recruit) }));
}

export async function checkEligibility(scope: WriteScope, id: string): Promise<Recruit> {
  const recruit = await getRecruit(scope, id);
  const result = eligibilityOf(recruit, await eligibilityCriteriaOf(scope));
  return revise(scope, recruit, { eligibility: JSON.stringify(result) });
}

export async function deleteRecruit(scope: WriteScope, id: string): Promise<void> {
  const { agentId } = await getRecruit(scope, id);
  await scope.db.deleteFrom('recruits').where('id', '=', id).execute();
  pushChange(scope, ['recruits'], { memberIds: [agentId] });
}

/** Call when an agent's membership ends. */
export async function passRecruitsToOwner(scope: WriteScope, membershipId: string): Promise<void> {
  const { db, agency } = scope;
  const owner = db
    .selectFrom('memberships')
    .select('id')
    .where('agencyId', '=', agency.id)
    .where('role', '=', 'owner');
  await db
    .updateTable('recruits')
    .set({ agentId: owner })
    .where('agencyId', '=', agency.id)
    .where('agentId', '=', membershipId)
    .execute();
  pushChange(scope, ['recruits'], { memberIds: [] });
}
