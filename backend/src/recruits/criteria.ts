import type { Edits } from '@agency/core/contract/edits';
import { eligibilityCriteria } from '@agency/core/recruits/api';
import { DEFAULT_ELIGIBILITY_CRITERIA, type EligibilityCriteria } from '@agency/core/recruits/eligibility';
import type { Scope, WriteScope } from '../access/scope';
import { pushChange } from '../live/push';
import { acceptedEdits } from '../edits';

export async function eligibilityCriteriaOf({ db, agency }: Scope): Promise<EligibilityCriteria> {
  const row = await db
    .selectFrom('eligibilityCriteria')
    .select('criteria')
    .where('agencyId', '=', agency.id)
    .executeTakeFirst();
  return row ? (JSON.parse(row.criteria) as EligibilityCriteria) : DEFAULT_ELIGIBILITY_CRITERIA;
}

export async function setEligibilityCriteria(
  scope: WriteScope,
  edits: Edits<EligibilityCriteria>,
): Promise<EligibilityCriteria> {
  const stored = await eligibilityCriteriaOf(scope);
  const wanted = eligibilityCriteria.parse({ ...stored, ...acceptedEdits(edits, stored) });
  const criteria = JSON.stringify(wanted);
  await scope.db
    .insertInto('eligibilityCriteria')
    .values({ agencyId: scope.agency.id, criteria })
    .onConflict((conflict) => conflict.column('agencyId').doUpdateSet({ criteria }))
    .execute();
  pushChange(scope, ['recruits']);
  return wanted;
}
