import { addMonths, type Month } from '@agency/core/calendar/dates';
import { seriesOf, type Curve } from '@agency/core/figures/curves';
import type { Measure } from '@agency/core/figures/readings';
import type { CreatorCurves, CreatorPage } from '@agency/core/overview/api';
import type { Scope } from '../access/scope';
import { recentDays } from '../creators/days';
import { listSome } from '../creators/roster';
import type { CreatorRow } from '../db/tables/figures';
import { loadReadings } from '../figures/read-ledger';
import { listMilestones } from '../milestones/milestones';
import { targetHistory } from '../targets/edits';
import { listTierHistory } from '../tier-history/tier-history';

const CHARTED_DAYS = 30;

export async function curvesOf(
  scope: Scope,
  { id, joinedOn }: CreatorRow,
  month: Month,
): Promise<CreatorCurves> {
  const lastMonth = addMonths(month, -1);
  const readings = await loadReadings(scope, [id], [lastMonth, month]);
  const curveOf = (measure: Measure, of: Month): Curve =>
    seriesOf(readings(id, of), measure, of, joinedOn).curve;
  return {
    month,
    curve: curveOf('diamonds', month),
    liveMinutesCurve: curveOf('liveMinutes', month),
    lastMonthCurve: curveOf('diamonds', lastMonth),
  };
}

export async function creatorPageOf(scope: Scope, row: CreatorRow, month: Month): Promise<CreatorPage> {
  const [creator = null] = await listSome(scope, month, [row.id]);
  return {
    ...(await curvesOf(scope, row, month)),
    today: scope.today,
    creator,
    days: await recentDays(scope, row, CHARTED_DAYS),
    dayEndsAt: null,
    milestones: await listMilestones(scope, row.id),
    tierHistory: await listTierHistory(scope, row.id),
    targetChanges: await targetHistory(scope, row.id),
  };
}
