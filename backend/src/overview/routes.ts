import { addMonths, type Month } from '@agency/core/calendar/dates';
import { seriesOf, type Curve } from '@agency/core/figures/curves';
import type { Measure } from '@agency/core/figures/readings';
import { requireCreator } from '../access/creators';
import { MEMBER_READS } from '../access/door';
import { route, type Route } from '../access/route';
import { loadReadings } from '../figures/read-ledger';
import { overviewOf } from './overview';

export const overviewRoutes: Route[] = [
  route('getOverview', MEMBER_READS, ({ scope, query }) => overviewOf(scope, query.month ?? scope.month)),

  route('getCreatorCurves', MEMBER_READS, async ({ scope, params, query: { month = scope.month } }) => {
    const { id, joinedOn } = await requireCreator(scope, params.id);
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
  }),
];
