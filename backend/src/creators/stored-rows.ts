import type { Day, Month } from '@agency/core/calendar/dates';
import type { Standing } from '@agency/core/pace/standing';
import type { Profile } from '@agency/core/roster/creator';
import type { CreatorsQuery } from '../access/creators';
import type { Scope } from '../access/scope';
import type { Tables } from '../db/tables/all';
import type { CreatorRow } from '../db/tables/figures';
import { wideRows } from '../db/wide-rows';

/** A creator beside their standing and their targets of one month. */
export interface StoredRow extends Profile, Standing {
  portalGroup: string | null;
  hasStanding: boolean;
  /** The newest day of their figures, in this month or an earlier one. */
  listedThrough: Day | null;
}

/** `rowOf` reads them by position. */
const COLUMNS = [
  'id',
  'portalCreatorId',
  'portalGroup',
  'handle',
  'displayName',
  'agentId',
  'status',
  'joinedOn',
  'wentLive',
  'targets.diamonds',
  'targets.days',
  'targets.hours',
  'diamondsState',
  'standings.month',
  'standings.diamonds',
  'figuresThrough',
  'finishedThrough',
  'newSince',
  'diamondsAtClose',
  'liveMinutes',
  'minutesAtClose',
  'minutesThrough',
  'minutesFinishedThrough',
  'liveDays',
  'openDays',
  'quietDays',
  'quietThrough',
  'recentDaily',
  'lastMonthDiamonds',
  'statedTier',
  'tierMove',
] as const;

type Joined = CreatorRow & Standing & Tables['targets'];
type ValueOf<Column> = Joined[(Column extends `${string}.${infer Name}` ? Name : Column) & keyof Joined];
type ValuesOf<Columns> = { -readonly [Place in keyof Columns]: ValueOf<Columns[Place]> };

function rowOf(values: ValuesOf<typeof COLUMNS>, callerId: string | null): StoredRow {
  return {
    id: values[0],
    portalCreatorId: values[1],
    portalGroup: values[2],
    handle: values[3],
    displayName: values[4],
    agentId: values[5],
    covered: callerId !== null && values[5] !== callerId,
    status: values[6],
    joinedOn: values[7],
    neverLive: values[8] === 0,
    target: values[9],
    daysTarget: values[10],
    hoursTarget: values[11],
    carriedOver: values[12] === 'carried',
    hasStanding: values[13] !== null,
    diamonds: values[14],
    figuresThrough: values[15],
    listedThrough: values[15],
    finishedThrough: values[16],
    newSince: values[17],
    diamondsAtClose: values[18],
    liveMinutes: values[19],
    minutesAtClose: values[20],
    minutesThrough: values[21],
    minutesFinishedThrough: values[22],
    liveDays: values[23],
    openDays: values[24],
    quietDays: values[25],
    quietThrough: values[26],
    recentDaily: values[27],
    lastMonthDiamonds: values[28],
    statedTier: values[29],
    tierMove: values[30],
    unlistedSince: null,
  };
}

export function storedRows(scope: Scope, month: Month, creators: CreatorsQuery): Promise<StoredRow[]> {
  const joined = creators
    .leftJoin('standings', (join) =>
      join.onRef('standings.creatorId', '=', 'creators.id').on('standings.month', '=', month),
    )
    .leftJoin('targets', (join) =>
      join.onRef('targets.creatorId', '=', 'creators.id').on('targets.month', '=', month),
    );
  return wideRows(scope.db, joined, COLUMNS, (values: ValuesOf<typeof COLUMNS>) =>
    rowOf(values, scope.agentId),
  );
}
