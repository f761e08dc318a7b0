import { addMonths, type Day, type Month } from '@agency/core/calendar/dates';
import type { Earlier } from '@agency/core/pace/standing';
import type { SelectQueryBuilderWithLeftJoin } from 'kysely';
import { visibleCreators, type CreatorsQuery } from '../access/creators';
import { wholeAgency, type Scope } from '../access/scope';
import { inBatches } from '../db/batches';
import type { Flag } from '../db/flag';
import type { Tables } from '../db/tables/all';
import { areFew, monthlyRows } from './monthly-rows';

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

const EARLIER = [
  'creatorId',
  'month',
  'figuresThrough',
  'finishedThrough',
  'diamonds',
  'curve',
  'quietDays',
  'quietThrough',
  'recentDaily',
] as const;

/** For at least these creators, the newest standing from before `month`. Those who have none are left out. */
export async function earlierStandings(
  scope: Scope,
  creatorIds: readonly string[],
  month: Month,
): Promise<Map<string, EarlierRow>> {
  const lastMonth = addMonths(month, -1);
  const found = new Map<string, EarlierRow>();
  // Nearly everyone has one of last month, and a pass over those is much faster than a search for each.
  const usual = areFew(creatorIds) ? undefined : monthlyRows(scope, 'standings', lastMonth, creatorIds);
  for (const row of (await usual?.select(EARLIER).execute()) ?? []) found.set(row.creatorId, row);

  const others = creatorIds.filter((id) => !found.has(id));
  await inBatches(others, async (ids) => {
    const searched = withNewestStanding(
      visibleCreators(wholeAgency(scope)).where('id', 'in', ids),
      lastMonth,
    );
    for (const row of await searched.select(EARLIER).execute()) {
      if (row.creatorId !== null) found.set(row.creatorId, row as EarlierRow);
    }
  });
  return found;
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
