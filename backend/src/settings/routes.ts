import { OWNER_EDITS } from '../access/door';
import { route, type Route } from '../access/route';
import { enterAgency } from '../access/enter';
import { limitNewAgencies, requireRoomForAgency } from '../access/unpaid';
import { restateBonusRules } from '../bonus/rules';
import { wakeAllJobs } from '../jobs/job';
import { agencyReply, createAgency, updateAgency } from '../agencies/agencies';
import { acceptedEdits } from '../edits';
import { coveredBy } from '../team/cover';
import { regionsIn, requireCurrency } from '../agencies/regions';

export const agenciesRoutes: Route[] = [
  route('createAgency', { who: 'user' }, async ({ body, request, services, session, write }) => {
    await limitNewAgencies(services, request.ip);
    return write(async (writing) => {
      await requireRoomForAgency(services, writing.db, session.user.id);
      return agencyReply(await createAgency(writing, session.user.id, body));
    });
  }),

  route('getAgency', { who: 'member', plan: 'always' }, async ({ scope }) => {
    if (scope.agentId === null) return agencyReply(scope);
    const covering = await coveredBy(scope, scope.agentId);
    const scopeKey = [scope.member.scopeVersion, ...covering.map(({ agentId }) => agentId)].join();
    return { ...agencyReply(scope), covering, scopeKey };
  }),

  route('updateAgency', OWNER_EDITS, ({ body, write }) =>
    write(async (scope) => {
      const {
        name = scope.agency.name,
        timeZone = scope.agency.timeZone,
        currency = scope.agency.currency,
        bonusValues = [],
      } = acceptedEdits(body, scope.agency);
      requireCurrency(currency);
      await updateAgency(scope, { name, timeZone, currency });
      // Another zone may be in another month, which entering closes or reopens.
      const changed = { ...(await enterAgency(scope, scope.agency.id)), member: scope.member };
      await restateBonusRules(changed, bonusValues);
      if (timeZone !== scope.agency.timeZone) await wakeAllJobs(changed);
      return agencyReply(changed);
    }),
  ),

  route('listRegions', { who: 'user' }, async ({ query }) => regionsIn(query.locale)),
];
