import { createHash } from 'node:crypto';
import { MILESTONE_LISTED_DAYS, type ActionStatus } from '@agency/core/today/actions';
import type { ActionItem, Morning } from '@agency/core/today/api';
import { addDays, type Day } from '@agency/core/calendar/dates';
import type { Scope, WriteScope } from '../access/scope';
import type { MembershipRow } from '../db/tables/agencies';
import { closeFollowUps, dueFollowUps, reopenFollowUps } from '../coaching/follow-ups';
import { notFound } from '../refusal';
import { RELEASE } from '../release';
import { buildMorning, type ListInputs } from './build';
import { criteriaChanges } from '../milestones/milestones';
import type { MarkRow } from '../db/tables/today';

type PersonScope = Scope & { member: MembershipRow };

export interface PersonalList {
  membershipId: string;
  basis: string;
  /** With today's marks applied. */
  morning: Morning;
}

/** Older marks no longer bear on any list. */
export function oldestMarkDay({ today }: Scope): Day {
  return addDays(today, 1 - MILESTONE_LISTED_DAYS);
}

/** By creator id. */
function statusesToday({ today }: Scope, marks: readonly MarkRow[]): Map<string, ActionStatus> {
  return new Map(
    marks.filter(({ date }) => date === today).map(({ creatorId, status }) => [creatorId, status]),
  );
}

async function inputsOf(scope: PersonScope): Promise<ListInputs> {
  const marks = await scope.db
    .selectFrom('actionMarks')
    .selectAll()
    .where('membershipId', '=', scope.member.id)
    .where('date', '>=', oldestMarkDay(scope))
    .execute();
  // A follow-up that was closed today stays on the list of whoever marked it done, so that they can undo that.
  const statuses = statusesToday(scope, marks);
  const followUps = new Map<string, Day>();
  for (const { creatorId, followUp, closed } of await dueFollowUps(scope)) {
    if (!closed || statuses.get(creatorId) === 'done') followUps.set(creatorId, followUp);
  }
  return { marks, followUps, changes: await criteriaChanges(scope) };
}

function basisOf({ agency, today }: Scope, { changes, followUps }: ListInputs): string {
  const parts = [RELEASE, today, agency.rosterVersion, agency.tierFloors, changes, [...followUps].sort()];
  return createHash('sha256').update(JSON.stringify(parts)).digest('base64url');
}

/** The stored list while nothing behind it has changed, and otherwise one worked out now. */
export async function listFor(scope: PersonScope): Promise<PersonalList> {
  const membershipId = scope.member.id;
  const inputs = await inputsOf(scope);
  const basis = basisOf(scope, inputs);
  const stored = await scope.db
    .selectFrom('morningLists')
    .select('list')
    .where('membershipId', '=', membershipId)
    .where('basis', '=', basis)
    .executeTakeFirst();
  const morning = stored ? (JSON.parse(stored.list) as Morning) : await buildMorning(scope, inputs);
  const statuses = statusesToday(scope, inputs.marks);
  const actions = morning.actions.map((item) => ({
    ...item,
    status: statuses.get(item.creatorId) ?? 'open',
  }));
  return { membershipId, basis, morning: { ...morning, actions } };
}

export async function storeList(
  scope: WriteScope,
  { membershipId, basis, morning }: PersonalList,
): Promise<void> {
  const built = { basis, list: JSON.stringify(morning) };
  await scope.db
    .insertInto('morningLists')
    .values({ agencyId: scope.agency.id, membershipId, ...built })
    .onConflict((conflict) => conflict.column('membershipId').doUpdateSet(built))
    .execute();
}

/** The owner and the creator's agent each have the creator on a list of their own. */
async function isDoneOnAnyList({ db, today }: Scope, creatorId: string): Promise<boolean> {
  const mark = await db
    .selectFrom('actionMarks')
    .select('status')
    .where((row) => row.and({ creatorId, date: today, status: 'done' }))
    .executeTakeFirst();
  return mark !== undefined;
}

export async function markAction(
  scope: WriteScope<PersonScope>,
  id: string,
  status: ActionStatus,
): Promise<ActionItem> {
  const list = await listFor(scope);
  const item = list.morning.actions.find((action) => action.id === id) ?? notFound();
  const { creatorId } = item;
  const mark = { status, milestoneDue: item.milestone?.dueDate ?? null };
  await scope.db
    .insertInto('actionMarks')
    .values({
      agencyId: scope.agency.id,
      membershipId: scope.member.id,
      date: scope.today,
      creatorId,
      ...mark,
    })
    .onConflict((conflict) => conflict.columns(['membershipId', 'date', 'creatorId']).doUpdateSet(mark))
    .execute();
  if (status === 'done') await closeFollowUps(scope, creatorId);
  else if (!(await isDoneOnAnyList(scope, creatorId))) await reopenFollowUps(scope, creatorId);
  await storeList(scope, list);
  return { ...item, status };
}
