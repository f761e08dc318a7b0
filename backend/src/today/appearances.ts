import { addDays, type Day } from '@agency/core/calendar/dates';
import { REMEMBERED_DAYS } from '@agency/core/today/appearances';
import type { ListedAction } from '@agency/core/today/morning-list';
import { visibleCreators } from '../access/creators';
import type { Scope, WriteScope } from '../access/scope';
import { dayInZone } from '../clock';
import type { MembershipRow } from '../db/tables/agencies';
import type { MarkRow } from '../db/tables/today';
import { surelyPast } from '../jobs/surely-past';

export type PersonScope = Scope & { member: MembershipRow };

const KEY = ['membershipId', 'date', 'creatorId'] as const;

/** From a day through today, oldest first. Any that a wrong clock dated later are left alone. */
export function appearancesSince({ db, member, today }: PersonScope, from: Day): Promise<MarkRow[]> {
  return db
    .selectFrom('actionMarks')
    .selectAll()
    .where('membershipId', '=', member.id)
    .where((row) => row.between('date', from, today))
    .orderBy('date')
    .execute();
}

/** An item of today's list, as it is remembered until someone marks it. */
export function appearanceOf({ agency, member, today }: PersonScope, action: ListedAction): MarkRow {
  const { creator, reason, quietThrough, milestone } = action;
  return {
    agencyId: agency.id,
    membershipId: member.id,
    date: today,
    creatorId: creator.id,
    reason,
    quietThrough,
    milestoneDue: milestone?.dueDate ?? null,
    milestoneVerdict: milestone && (milestone.met === false ? 'missed' : 'undecided'),
    status: 'open',
    backOn: null,
    closedNotes: '[]',
  };
}

/** A marked item keeps the reasons that it was marked under. */
export async function rememberShown(scope: WriteScope, shown: readonly MarkRow[]): Promise<void> {
  if (shown.length === 0) return;
  const ids = shown.map(({ creatorId }) => creatorId);
  const remaining = await visibleCreators(scope).select('id').where('id', 'in', ids).execute();
  if (remaining.length === 0) return;
  await scope.db
    .insertInto('actionMarks')
    .values(shown.filter(({ creatorId }) => remaining.some(({ id }) => id === creatorId)))
    .onConflict((conflict) =>
      conflict
        .columns(KEY)
        .doUpdateSet(({ ref }) => ({
          reason: ref('excluded.reason'),
          quietThrough: ref('excluded.quietThrough'),
          milestoneDue: ref('excluded.milestoneDue'),
          milestoneVerdict: ref('excluded.milestoneVerdict'),
        }))
        .where('actionMarks.status', '=', 'open'),
    )
    .execute();
}

export async function putMark({ db }: WriteScope, mark: MarkRow): Promise<void> {
  await db
    .insertInto('actionMarks')
    .values(mark)
    .onConflict((conflict) => conflict.columns(KEY).doUpdateSet(mark))
    .execute();
}

/** Marked items stay, since the review of an agent counts them. */
export async function forgetOldAppearances({ db, agency, now }: WriteScope): Promise<void> {
  const passed = dayInZone(await surelyPast(db, now), agency.timeZone);
  await db
    .deleteFrom('actionMarks')
    .where((row) => row.and({ agencyId: agency.id, status: 'open' }))
    .where('date', '<', addDays(passed, -REMEMBERED_DAYS))
    .execute();
}
