import {
  addMonths,
  dayIn,
  dayOfMonth,
  firstDayOf,
  lastDayOf,
  monthOf,
  type Month,
} from '@agency/core/calendar/dates';
import type { Curve } from '@agency/core/figures/curves';
import type { Creator } from '@agency/core/roster/api';
import { groupedByAgent } from '@agency/core/roster/groups';
import { summaryOf } from '@agency/core/roster/summary';
import type { Review } from '@agency/core/team/api';
import { sameDayLastMonth, totalOnDay } from '@agency/core/team/review';
import { visibleCreators } from '../access/creators';
import type { Scope } from '../access/scope';
import { listMembers } from '../agencies/members';
import { listCreators } from '../creators/roster';
import { withMonth } from '../figures/monthly-rows';
import { workDone } from '../today/work-done';

async function curvesIn(scope: Scope, month: Month): Promise<(creators: readonly Creator[]) => Curve[]> {
  const rows = await withMonth(visibleCreators(scope), 'standings', month).select(['id', 'curve']).execute();
  const stored = new Map(rows.map(({ id, curve }) => [id, curve]));
  return (creators) => creators.map(({ id }) => JSON.parse(stored.get(id) ?? '[0]') as Curve);
}

/** Both months count the creators that the agent has in this one, so that a move does not pass for growth. */
export async function reviewsOf(scope: Scope, month: Month): Promise<Review[]> {
  const lastMonth = addMonths(month, -1);
  const rosters = groupedByAgent(await listCreators(scope, month));
  const [curves, lastCurves] = [await curvesIn(scope, month), await curvesIn(scope, lastMonth)];
  const workOf = await workDone(scope, firstDayOf(month), lastDayOf(month));
  const agents = (await listMembers(scope)).filter(({ role }) => role === 'agent');

  const closed = await scope.db
    .selectFrom('closedRosters')
    .select(['creatorId', 'status'])
    .where((row) => row.and({ agencyId: scope.agency.id, month: lastMonth }))
    .execute();
  const earlier = new Map(closed.map(({ creatorId, status }) => [creatorId, status === 'active']));
  /** A leaver whom the month before did not know was there in this one if it has figures of theirs. */
  const wasActive = ({ id, diamonds }: Creator): boolean => earlier.get(id) ?? diamonds !== null;

  function compare(creators: Creator[]): Pick<Review, 'through' | 'diamonds' | 'lastMonth'> {
    const through = summaryOf({ month, today: scope.today, creators, movedAway: null }, null).finishedThrough;
    if (through === null) return { through, diamonds: null, lastMonth: null };
    const sameDay = sameDayLastMonth(through);
    const before = totalOnDay(lastCurves(creators), sameDay);
    return {
      through,
      diamonds: totalOnDay(curves(creators), dayOfMonth(through))?.diamonds ?? null,
      lastMonth: before && { ...before, through: dayIn(lastMonth, sameDay) },
    };
  }

  return agents.map(({ id }) => {
    const creators = rosters.get(id) ?? [];
    return {
      agentId: id,
      ...compare(creators),
      ...workOf(id),
      joins: creators.filter(({ joinedOn }) => joinedOn !== null && monthOf(joinedOn) === month).length,
      quits: creators.filter((creator) => creator.status === 'left' && wasActive(creator)).length,
    };
  });
}
