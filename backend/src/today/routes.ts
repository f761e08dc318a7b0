import { addMonths } from '@agency/core/calendar/dates';
import { criteriaOn } from '@agency/core/milestones/milestones';
import { TIER_HISTORY_MONTHS, tierHistoryOf } from '@agency/core/tiers/history';
import { tierOf } from '@agency/core/tiers/ladder';
import { requireCreator } from '../access/creators';
import { MEMBER_EDITS, MEMBER_READS, OWNER_EDITS, OWNER_READS } from '../access/door';
import { route, type Route } from '../access/route';
import { tierFloorsOf } from '../agencies/agencies';
import { registerDevice } from '../devices/devices';
import { listFor, markAction } from './lists';
import { criteriaChanges, milestonesOf, setMilestoneCriteria } from '../milestones/milestones';
import { finishSetup, isSetupFinished } from '../setup/progress';

export const todayRoutes: Route[] = [
  route('getToday', MEMBER_READS, async ({ scope }) => (await listFor(scope)).morning),

  route('markAction', MEMBER_EDITS, ({ write, params, body }) =>
    write((scope) => markAction(scope, params.id, body.status)),
  ),

  route('listMilestones', MEMBER_READS, async ({ scope, params }) => {
    const creator = await requireCreator(scope, params.id);
    const found = await milestonesOf(scope, [creator], await criteriaChanges(scope));
    return { today: scope.today, milestones: found.get(creator.id) ?? [] };
  }),

  route('getTierHistory', MEMBER_READS, async ({ scope, params }) => {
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

  route('getMilestoneCriteria', MEMBER_READS, async ({ scope }) =>
    criteriaOn(scope.today, await criteriaChanges(scope)),
  ),

  route('setMilestoneCriteria', OWNER_EDITS, async ({ write, body }) => {
    await write((scope) => setMilestoneCriteria(scope, body));
    return body;
  }),

  route('getSetup', OWNER_READS, async ({ scope }) => ({
    finished: await isSetupFinished(scope),
  })),

  route('finishSetup', OWNER_READS, async ({ write }) => {
    await write(finishSetup);
    return { finished: true };
  }),

  route('registerDevice', { who: 'user' }, async ({ write, session, body }) => {
    await write((writing) => registerDevice(writing, session.user.id, body));
    return {};
  }),
];
