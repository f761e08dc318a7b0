import { lastDayOf, monthOf, type Day, type Month } from '@agency/core/calendar/dates';
import { listedThrough, type CreatorFacts } from '@agency/core/imports/register';
import type { Creator } from '@agency/core/roster/api';
import { sql } from 'kysely';
import { visibleCreators, type CreatorsQuery } from '../access/creators';
import type { Scope, WriteScope } from '../access/scope';
import { inBatches } from '../db/batches';
import { laterFigures } from '../figures/read-standings';

/** Records the creators, assignments and tier ladder that a month ended with. */
export async function closeRoster(scope: WriteScope, ended: Month): Promise<void> {
  const { db, agency } = scope;
  const month = sql<Month>`cast(${ended} as text)`.as('month');
  // West of Greenwich, the portal's next month can bring joiners before the agency's own month is over.
  const creators = visibleCreators(scope).where((row) =>
    row.or([
      row('joinedOn', 'is', null),
      row('joinedOn', '<=', lastDayOf(ended)),
      row.exists(
        row
          .selectFrom('standings')
          .select('month')
          .whereRef('creatorId', '=', 'creators.id')
          .where('month', '=', ended),
      ),
    ]),
  );
  await db
    .insertInto('closedRosters')
    .columns(['agencyId', 'creatorId', 'status', 'joinedOn', 'month'])
    .expression(creators.select(['agencyId', 'id', 'status', 'joinedOn', month]))
    .execute();
  await db
    .insertInto('closedAssignments')
    .columns(['agencyId', 'creatorId', 'agentId', 'month'])
    .expression(creators.select(['agencyId', 'id', 'agentId', month]).where('agentId', 'is not', null))
    .execute();
  await db
    .insertInto('closedTierFloors')
    .values({ agencyId: agency.id, month: ended, floors: agency.tierFloors })
    .execute();
}

export async function reopenRoster({ db, agency }: WriteScope, month: Month): Promise<void> {
  for (const table of ['closedRosters', 'closedAssignments', 'closedTierFloors'] as const) {
    await db.deleteFrom(table).where('agencyId', '=', agency.id).where('month', '=', month).execute();
  }
}

/** A month that was loaded after it ended may have no record. Whoever went LIVE in a later one had not yet left. */
function unrecordedStatus(status: Creator['status'], wentLiveLater: boolean): Creator['status'] {
  return wentLiveLater ? 'active' : status;
}

/**
 * Call before storing figures that say that creators have left or come back, so that earlier months without a
 * record keep them as they were. Returns the records that it made, for an undo.
 */
export async function keepPastStatuses(
  { db, agency }: WriteScope,
  changes: readonly { before: CreatorFacts; after: CreatorFacts }[],
): Promise<{ creatorId: string; month: Month }[]> {
  const turned = changes.filter(({ before, after }) => before.status !== after.status);
  const records = await inBatches(turned, async (batch) => {
    const figures = await db
      .selectFrom('figures')
      .select(['creatorId', 'month', 'hadLive'])
      .where(
        'creatorId',
        'in',
        batch.map(({ after }) => after.id),
      )
      .execute();
    return batch.flatMap(({ before, after }) => {
      const own = figures.filter(({ creatorId }) => creatorId === after.id);
      return own
        .filter(({ month }) => month < agency.openMonth && month < monthOf(listedThrough(after)))
        .map(({ creatorId, month }) => {
          const status = unrecordedStatus(
            before.status,
            own.some((row) => row.month > month && row.hadLive),
          );
          return { agencyId: agency.id, creatorId, month, status, joinedOn: before.joinedOn };
        });
    });
  });
  const made = await inBatches(records.flat(), (some) =>
    db
      .insertInto('closedRosters')
      .values(some)
      .onConflict((conflict) => conflict.doNothing())
      .returning(['creatorId', 'month'])
      .execute(),
  );
  return made.flat();
}

interface Listed extends Pick<Creator, 'id' | 'agentId' | 'covered' | 'status' | 'joinedOn'> {
  /** The newest day of their figures, in this month or an earlier one. */
  listedThrough: Day | null;
}

/** Keeps the creators whom a past month holds, and gives each the agent, status and joining day of that time. */
export async function asMonthEnded<Row extends Listed>(
  scope: Scope,
  month: Month,
  creators: CreatorsQuery,
  rows: readonly Row[],
): Promise<Row[]> {
  const records = await creators
    .leftJoin('closedRosters as roster', (join) =>
      join.onRef('roster.creatorId', '=', 'creators.id').on('roster.month', '=', month),
    )
    .leftJoin('closedAssignments as assigned', (join) =>
      join.onRef('assigned.creatorId', '=', 'creators.id').on('assigned.month', '=', month),
    )
    .select(['id', 'roster.status', 'roster.joinedOn', 'assigned.agentId'])
    .execute();
  const recorded = new Map(records.map((record) => [record.id, record]));
  const unrecordedLeavers = rows.filter(({ id, status }) => status === 'left' && !recorded.get(id)?.status);
  const later = await laterFigures(
    scope,
    unrecordedLeavers.map(({ id }) => id),
    month,
  );
  const end = lastDayOf(month);

  return rows.flatMap((row) => {
    const { status = null, joinedOn = null, agentId = null } = recorded.get(row.id) ?? {};
    const hadJoined = row.joinedOn !== null && row.joinedOn <= end;
    if (!hadJoined && row.listedThrough === null && status === null && agentId === null) return [];
    return {
      ...row,
      agentId: scope.agentId === null || agentId === scope.agentId ? agentId : null,
      covered: row.covered && agentId !== scope.agentId,
      status: status ?? unrecordedStatus(row.status, later.get(row.id)?.hadLive === 1),
      joinedOn: hadJoined ? row.joinedOn : joinedOn,
    };
  });
}
