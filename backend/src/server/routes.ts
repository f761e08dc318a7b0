import type { Route } from '../access/route';
import { agenciesRoutes } from '../settings/routes';
import { authRoutes } from '../auth/routes';
import { billingRoutes } from '../billing/routes';
import { bonusRoutes } from '../bonus/routes';
import { chatRoutes } from '../chat/routes';
import { coachingRoutes } from '../coaching/routes';
import { creatorsRoutes } from '../creators/routes';
import { deletionRoutes } from '../deletion/routes';
import { demoRoutes } from '../demo/routes';
import { importsRoutes } from '../imports/routes';
import { offlineRoutes } from '../offline/routes';
import { overviewRoutes } from '../overview/routes';
import { portalRoutes } from '../portal/routes';
import { recruitsRoutes } from '../recruits/routes';
import { reportsRoutes } from '../reports/routes';
import { systemRoutes } from '../system/routes';
import { targetsRoutes } from '../targets/routes';
import { teamRoutes } from '../team/routes';
import { todayRoutes } from '../today/routes';
import { milestonesRoutes } from '../milestones/routes';
import { tierHistoryRoutes } from '../tier-history/routes';
import { setupRoutes } from '../setup/routes';
import { devicesRoutes } from '../devices/routes';
import { goalsRoutes } from '../goals/routes';

/** The route table. The access test calls every entry as every kind of caller. */
export const ROUTES: Route[] = [
  ...systemRoutes,
  ...authRoutes,
  ...agenciesRoutes,
  ...creatorsRoutes,
  ...importsRoutes,
  ...portalRoutes,
  ...overviewRoutes,
  ...targetsRoutes,
  ...reportsRoutes,
  ...teamRoutes,
  ...bonusRoutes,
  ...todayRoutes,
  ...milestonesRoutes,
  ...tierHistoryRoutes,
  ...setupRoutes,
  ...devicesRoutes,
  ...goalsRoutes,
  ...recruitsRoutes,
  ...chatRoutes,
  ...coachingRoutes,
  ...offlineRoutes,
  ...billingRoutes,
  ...deletionRoutes,
  ...demoRoutes,
];
