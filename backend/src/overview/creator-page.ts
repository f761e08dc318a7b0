import { addMonths, type Month } from '@agency/core/calendar/dates';
import { exportsTooEarly, seriesOf, type Curve } from '@agency/core/figures/curves';
import type { Measure } from '@agency/core/figures/readings';
import type { CreatorCurves, CreatorPage } from '@agency/core/overview/api';
import type { Scope } from '../access/scope';
import { recentDays } from '../creators/days';
import { listSome } from '../creators/roster';
import type { CreatorRow } from '../db/tables/figures';
import { portalDayEnd } from '../figures/day-end';
import { loadReadings } from '../figures/read-ledger';
import { listMilestones } from '../milestones/milestones';
import { targetHistory } from '../targets/records';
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
  const readings = await loadReadings(scope, [row.id], [month]);
  const tooEarly = exportsTooEarly(readings(row.id, month), month);
  return {
    ...(await curvesOf(scope, row, month)),
    today: scope.today,
    creator,
    days: await recentDays(scope, row, CHARTED_DAYS),
    dayEndsAt: tooEarly ? portalDayEnd(scope.now, scope.agency.timeZone) : null,
    milestones: await listMilestones(scope, row.id),
    tierHistory: await listTierHistory(scope, row.id),
    targetChanges: await targetHistory(scope, row.id),
  };
}
