import type { Day, Month } from '@agency/core/calendar/dates';
import type { Standing } from '@agency/core/pace/standing';
import type { Targets } from '@agency/core/roster/creator';
import type { SqlBool } from 'kysely';
import type { CreatorsQuery } from '../access/creators';
import type { CreatorRow } from '../db/tables/figures';
import type { TargetState } from '../db/tables/targets';

const CREATOR_COLUMNS = [
  'id',
  'portalCreatorId',
  'portalGroup',
  'handle',
  'displayName',
  'agentId',
  'status',
  'joinedOn',
  'wentLive',
] as const;

/** A creator beside their standing and their targets of one month. */
export interface StoredRow extends Pick<CreatorRow, (typeof CREATOR_COLUMNS)[number]>, Standing, Targets {
  hasStanding: SqlBool;
  /** The newest day of their figures, in this month or an earlier one. */
  listedThrough: Day | null;
  /** Who has them now. For a closed month, `agentId` becomes who had them then. */
  presentAgentId: string | null;
  diamondsState: TargetState | null;
}

export function storedRows(creators: CreatorsQuery, month: Month): Promise<StoredRow[]> {
  return creators
    .leftJoin('standings', (join) =>
      join.onRef('standings.creatorId', '=', 'creators.id').on('standings.month', '=', month),
    )
    .leftJoin('targets', (join) =>
      join.onRef('targets.creatorId', '=', 'creators.id').on('targets.month', '=', month),
    )
    .select(CREATOR_COLUMNS)
    .select((row) => row('standings.month', 'is not', null).as('hasStanding'))
    .select(['figuresThrough as listedThrough', 'agentId as presentAgentId'])
    .select(['figuresThrough', 'finishedThrough', 'newSince', 'standings.diamonds', 'diamondsAtClose'])
    .select([
      'liveMinutes',
      'minutesAtClose',
      'minutesThrough',
      'minutesFinishedThrough',
      'liveDays',
      'openDays',
    ])
    .select(['quietDays', 'quietThrough', 'recentDaily', 'lastMonthDiamonds', 'statedTier', 'tierMove'])
    .select(['targets.diamonds as target', 'days as daysTarget', 'hours as hoursTarget', 'diamondsState'])
    .execute();
}
