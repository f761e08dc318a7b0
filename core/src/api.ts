import { agencyApi } from './agency/api';
import { authApi, authRefusals } from './accounts/api';
import { billingApi, billingRefusals } from './billing/api';
import { bonusApi } from './bonus/api';
import { chatApi } from './chat/api';
import { coachingApi } from './coaching/api';
import { editRefusals } from './contract/edits';
import { creatorsApi } from './roster/api';
import { deletionApi, deletionRefusals } from './deletion/api';
import { importsApi, importsRefusals } from './imports/api';
import { offlineApi } from './offline/api';
import { overviewApi } from './overview/api';
import { portalApi, portalRefusals } from './portal/api';
import { recruitsApi, recruitsRefusals } from './recruits/api';
import { reportsApi } from './reports/api';
import { systemApi, systemRefusals } from './system/api';
import { targetsApi, targetsRefusals } from './targets/api';
import { teamApi, teamRefusals } from './team/api';
import { todayApi } from './today/api';
import { milestonesApi } from './milestones/api';
import { tierHistoryApi } from './tiers/api';
import { setupApi } from './setup/api';
import { devicesApi } from './devices/api';
import { goalsApi } from './goals/api';

/** The whole contract between server and app, by call name. */
export const api = {
  ...systemApi,
  ...authApi,
  ...agencyApi,
  ...creatorsApi,
  ...importsApi,
  ...portalApi,
  ...overviewApi,
  ...targetsApi,
  ...reportsApi,
  ...teamApi,
  ...bonusApi,
  ...todayApi,
  ...milestonesApi,
  ...tierHistoryApi,
  ...setupApi,
  ...devicesApi,
  ...goalsApi,
  ...recruitsApi,
  ...chatApi,
  ...coachingApi,
  ...offlineApi,
  ...billingApi,
  ...deletionApi,
} as const;

export type Api = typeof api;

export const REFUSALS = {
  ...systemRefusals,
  ...editRefusals,
  ...authRefusals,
  ...importsRefusals,
  ...portalRefusals,
  ...targetsRefusals,
  ...teamRefusals,
  ...recruitsRefusals,
  ...billingRefusals,
  ...deletionRefusals,
} as const;

export type RefusalCode = keyof typeof REFUSALS;
