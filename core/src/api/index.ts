import { agencyApi } from './agency';
import { authApi, authRefusals } from './auth';
import { billingApi, billingRefusals } from './billing';
import { bonusApi } from './bonus';
import { chatApi } from './chat';
import { coachingApi } from './coaching';
import { creatorsApi } from './creators';
import { deletionApi, deletionRefusals } from './deletion';
import { importsApi, importsRefusals } from './imports';
import { offlineApi } from './offline';
import { overviewApi } from './overview';
import { portalApi, portalRefusals } from './portal';
import { recruitsApi, recruitsRefusals } from './recruits';
import { reportsApi } from './reports';
import { systemApi, systemRefusals } from './system';
import { targetsApi, targetsRefusals } from './targets';
import { teamApi, teamRefusals } from './team';
import { todayApi } from './today';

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
