import { requireCreator } from '../access/creators';
import { MEMBER_READS } from '../access/door';
import { route, type Route } from '../access/route';
import { creatorPageOf, curvesOf } from './creator-page';
import { rosterCuesOf } from './cues';
import { overviewOf } from './overview';

export const overviewRoutes: Route[] = [
  route('getOverview', MEMBER_READS, ({ scope, query }) => overviewOf(scope, query.month ?? scope.month)),

  route('getCreatorCurves', MEMBER_READS, async ({ scope, params, query }) =>
    curvesOf(scope, await requireCreator(scope, params.id), query.month ?? scope.month),
  ),

  route('getCreatorPage', MEMBER_READS, async ({ scope, params, query }) =>
    creatorPageOf(scope, await requireCreator(scope, params.id), query.month ?? scope.month),
  ),

  route('getRosterCues', MEMBER_READS, ({ scope }) => rosterCuesOf(scope)),
];
