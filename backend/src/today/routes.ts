import { addMonths } from '@agency/core/calendar';
import { criteriaOn } from '@agency/core/milestones';
import { TIER_HISTORY_MONTHS, tierHistoryOf } from '@agency/core/tier-history';
import { tierOf } from '@agency/core/tiers';
import { requireCreator } from '../access/creators';
import { route, type Route } from '../access/route';
import { tierFloorsOf } from '../agencies/agencies';
import { registerDevice } from './devices';
import { listFor, markAction } from './lists';
import { criteriaChanges, milestonesOf, setMilestoneCriteria } from './milestones';
import { finishSetup, isSetupFinished } from './setup';

const READ = { who: 'member', plan: 'read' } as const;

export const todayRoutes: Route[] = [
  route('getToday', READ, async ({ scope }) => (await listFor(scope)).morning),

  route('markAction', { who: 'member', plan: 'edit' }, ({ write, params, body }) =>
    write((scope) => markAction(scope, params.id, body.status)),
  ),

  route('listMilestones', READ, async ({ scope, params }) => {
    const creator = await requireCreator(scope, params.id);
    const found = await milestonesOf(scope, [creator], await criteriaChanges(scope));
    return { today: scope.today, milestones: found.get(creator.id) ?? [] };
  }),

  route('getTierHistory', READ, async ({ scope, params }) => {
    const { id } = await requireCreator(scope, params.id);
    const floors = tierFloorsOf(scope);
    const rows = await scope.db
      .selectFrom('standings')
      .select(['month', 'statedTier', 'lastMonthDiamonds', 'tierMove'])
      .where('creatorId', '=', id)
      .where('month', '>=', addMonths(scope.month, -TIER_HISTORY_MONTHS))
      .where('month', '<=', scope.month)
      .execute();
    return { months: tierHistoryOf(rows.map((row) => ({ ...row, tier: tierOf(row, floors) }))) };
  }),

  route('getMilestoneCriteria', READ, async ({ scope }) =>
    criteriaOn(scope.today, await criteriaChanges(scope)),
  ),

  route('setMilestoneCriteria', { who: 'owner', plan: 'edit' }, async ({ write, body }) => {
    await write((scope) => setMilestoneCriteria(scope, body));
    return body;
  }),

  route('getSetup', { who: 'owner', plan: 'read' }, async ({ scope }) => ({
    finished: await isSetupFinished(scope),
  })),

  route('finishSetup', { who: 'owner', plan: 'read' }, async ({ write }) => {
    await write(finishSetup);
    return { finished: true };
  }),

  route('registerDevice', { who: 'user' }, async ({ write, session, body }) => {
    await write((writing) => registerDevice(writing, session.user.id, body));
    return {};
  }),
];
