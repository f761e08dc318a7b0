import { monthOf, type Day, type Month } from '@agency/core/calendar/dates';
import { isFinal } from '@agency/core/pace/pace';
import { isLeftBehind } from '@agency/core/pace/unlisted';
import { visibleCreators } from '../access/creators';
import { wholeAgency, type Scope } from '../access/scope';
import { laterFigures, withNewestStanding } from '../figures/read-standings';

interface Listed {
  id: string;
  portalGroup: string | null;
  finishedThrough: Day | null;
  /** The newest day of their figures, in this month or an earlier one. */
  listedThrough: Day | null;
}

type Reach = (creator: Listed) => Day | null;

/** How far the figures of a creator's portal group run, up to `month`. One without a group has the whole agency. */
async function groupReach(scope: Scope, month: Month): Promise<Reach> {
  const groups = await withNewestStanding(visibleCreators(wholeAgency(scope)), month)
    .select((row) => ['portalGroup', row.fn.max('figuresThrough').as('through')])
    .groupBy('portalGroup')
    .execute();
  const reach = new Map(groups.map(({ portalGroup, through }) => [portalGroup, through]));
  reach.set(
    null,
    groups
      .flatMap(({ through }) => through ?? [])
      .sort()
      .at(-1) ?? null,
  );
  return ({ portalGroup }) => reach.get(portalGroup) ?? null;
}

function lagging(creators: readonly Listed[], reach: Reach): Listed[] {
  return creators.filter((one) => one.listedThrough !== null && isLeftBehind(one.listedThrough, reach(one)));
}

/** The ids of those whom the exports had stopped listing. A month whose figures are final for them never says so. */
export async function unlistedAmong(
  scope: Scope,
  month: Month,
  creators: readonly Listed[],
): Promise<Set<string>> {
  // Read afresh, since the caller may be the write that has just brought figures.
  const { figuresThrough: newest } = await scope.db
    .selectFrom('agencies')
    .select('figuresThrough')
    .where('id', '=', scope.agency.id)
    .executeTakeFirstOrThrow();
  const behindAnyone = lagging(creators, () => newest).filter((creator) => !isFinal(creator, month));
  if (newest === null || behindAnyone.length === 0) return new Set();

  const unlisted = new Set(lagging(behindAnyone, await groupReach(scope, month)).map(({ id }) => id));
  if (monthOf(newest) <= month) return unlisted;
  const passedSince = lagging(behindAnyone, await groupReach(scope, monthOf(newest))).map(({ id }) => id);
  const stillListed = await laterFigures(scope, passedSince, month);
  return new Set([...unlisted, ...passedSince.filter((id) => !stillListed.has(id))]);
}
