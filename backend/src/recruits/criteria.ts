import { DEFAULT_ELIGIBILITY_CRITERIA, type EligibilityCriteria } from '@agency/core/recruits/eligibility';
import type { Scope, WriteScope } from '../access/scope';

export async function eligibilityCriteriaOf({ db, agency }: Scope): Promise<EligibilityCriteria> {
  const row = await db
    .selectFrom('eligibilityCriteria')
    .select('criteria')
    .where('agencyId', '=', agency.id)
    .executeTakeFirst();
  return row ? (JSON.parse(row.criteria) as EligibilityCriteria) : DEFAULT_ELIGIBILITY_CRITERIA;
}

export async function setEligibilityCriteria(scope: WriteScope, wanted: EligibilityCriteria): Promise<void> {
  const criteria = JSON.stringify(wanted);
  await scope.db
    .insertInto('eligibilityCriteria')
    .values({ agencyId: scope.agency.id, criteria })
    .onConflict((conflict) => conflict.column('agencyId').doUpdateSet({ criteria }))
    .execute();
}
