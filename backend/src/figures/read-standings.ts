import { addMonths, type Day, type Month } from '@agency/core/calendar/dates';
import type { Earlier } from '@agency/core/pace/standing';
import type { SelectQueryBuilderWithLeftJoin } from 'kysely';
import { visibleCreators, type CreatorsQuery } from '../access/creators';
import { wholeAgency, type Scope } from '../access/scope';
import { inBatches } from '../db/batches';
import type { Flag } from '../db/flag';
import type { Tables } from '../db/tables/all';

// Ids given here are of creators that the caller has already been let through to.

/** Each creator beside their newest standing of `month` or before. */
export function withNewestStanding(
  creators: CreatorsQuery,
  month: Month,
): SelectQueryBuilderWithLeftJoin<Tables, 'creators', object, 'standings'> {
  return creators.leftJoin('standings', (join) =>
    join.onRef('standings.creatorId', '=', 'creators.id').on('standings.month', '=', (row) =>
      row
        .selectFrom('standings as own')
        .select((own) => own.fn.max('own.month').as('newest'))
        .whereRef('own.creatorId', '=', 'creators.id')
        .where('own.month', '<=', month),
    ),
  );
}

type EarlierRow = Earlier & { figuresThrough: Day | null; curve: string };

/** Each creator's newest standing from before `month`. Those who have none are left out. */
export async function earlierStandings(
  scope: Scope,
  creatorIds: readonly string[],
  month: Month,
): Promise<Map<string, EarlierRow>> {
  const batches = await inBatches(creatorIds, (ids) =>
    withNewestStanding(visibleCreators(wholeAgency(scope)).where('id', 'in', ids), addMonths(month, -1))
      .select(['id', 'month', 'figuresThrough', 'finishedThrough', 'diamonds', 'curve'])
      .select(['quietDays', 'quietThrough', 'recentDaily'])
      .execute(),
  );
  const found = batches.flat().filter((row): row is EarlierRow & { id: string } => row.month !== null);
  return new Map(found.map((row) => [row.id, row]));
}

/** Those of the creators who have figures in a month after `month`, and whether any of those show LIVE activity. */
export async function laterFigures(
  scope: Scope,
  creatorIds: readonly string[],
  month: Month,
): Promise<Map<string, { hadLive: Flag }>> {
  const batches = await inBatches(creatorIds, (ids) =>
    scope.db
      .selectFrom('figures')
      .select((row) => ['creatorId', row.fn.max('hadLive').as('hadLive')])
      .where('creatorId', 'in', ids)
      .where('month', '>', month)
      .groupBy('creatorId')
      .execute(),
  );
  return new Map(batches.flat().map((row) => [row.creatorId, row]));
}
