import { MEMBER_EDITS, MEMBER_READS, OWNER_EDITS } from '../access/door';
import { route, type Route } from '../access/route';
import { eligibilityCriteriaOf, setEligibilityCriteria } from './criteria';
import {
  checkEligibility,
  createRecruit,
  deleteRecruit,
  getRecruit,
  listRecruits,
  updateRecruit,
} from './recruits';

export const recruitsRoutes: Route[] = [
  route('listRecruits', MEMBER_READS, async ({ scope }) => ({ recruits: await listRecruits(scope) })),

  route('getRecruit', MEMBER_READS, ({ scope, params }) => getRecruit(scope, params.id)),

  route('createRecruit', MEMBER_EDITS, ({ write, body }) =>
    write((scope) => createRecruit(scope, scope.member.id, body)),
  ),

  route('updateRecruit', MEMBER_EDITS, ({ write, params, body }) =>
    write((scope) => updateRecruit(scope, params.id, body)),
  ),

  route('deleteRecruit', MEMBER_EDITS, async ({ write, params }) => {
    await write((scope) => deleteRecruit(scope, params.id));
    return {};
  }),

  route('checkEligibility', MEMBER_EDITS, ({ write, params }) =>
    write((scope) => checkEligibility(scope, params.id)),
  ),

  route('getEligibilityCriteria', MEMBER_READS, ({ scope }) => eligibilityCriteriaOf(scope)),

  route('setEligibilityCriteria', OWNER_EDITS, ({ write, body }) =>
    write((scope) => setEligibilityCriteria(scope, body)),
  ),
];
