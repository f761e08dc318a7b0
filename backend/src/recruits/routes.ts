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

const READ = { who: 'member', plan: 'read' } as const;
const EDIT = { who: 'member', plan: 'edit' } as const;

export const recruitsRoutes: Route[] = [
  route('listRecruits', READ, async ({ scope }) => ({ recruits: await listRecruits(scope) })),

  route('getRecruit', READ, ({ scope, params }) => getRecruit(scope, params.id)),

  route('createRecruit', EDIT, ({ write, body }) =>
    write((scope) => createRecruit(scope, scope.member.id, body)),
  ),

  route('updateRecruit', EDIT, ({ write, params, body }) =>
    write((scope) => updateRecruit(scope, params.id, body)),
  ),

  route('deleteRecruit', EDIT, async ({ write, params }) => {
    await write((scope) => deleteRecruit(scope, params.id));
    return {};
  }),

  route('checkEligibility', EDIT, ({ write, params }) =>
    write((scope) => checkEligibility(scope, params.id)),
  ),

  route('getEligibilityCriteria', READ, ({ scope }) => eligibilityCriteriaOf(scope)),

  route('setEligibilityCriteria', { who: 'owner', plan: 'edit' }, async ({ write, body }) => {
    await write((scope) => setEligibilityCriteria(scope, body));
    return body;
  }),
];
