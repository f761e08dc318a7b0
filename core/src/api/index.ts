import { agencyApi } from './agency';
import { authApi, authRefusals } from './auth';
import { billingApi, billingRefusals } from './billing';
import { bonusApi, bonusRefusals } from './bonus';
import { chatApi, chatRefusals } from './chat';
import { coachingApi, coachingRefusals } from './coaching';
import { creatorsApi } from './creators';
import { deletionApi, deletionRefusals } from './deletion';
import { importsApi, importsRefusals } from './imports';
import { offlineApi } from './offline';
import { overviewApi, overviewRefusals } from './overview';
import { portalApi, portalRefusals } from './portal';
import { recruitsApi, recruitsRefusals } from './recruits';
import { reportsApi, reportsRefusals } from './reports';
import { systemApi, systemRefusals } from './system';
import { targetsApi, targetsRefusals } from './targets';
import { teamApi, teamRefusals } from './team';
import { todayApi, todayRefusals } from './today';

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
  ...overviewRefusals,
  ...targetsRefusals,
  ...reportsRefusals,
  ...teamRefusals,
  ...bonusRefusals,
  ...todayRefusals,
  ...recruitsRefusals,
  ...chatRefusals,
  ...coachingRefusals,
  ...billingRefusals,
  ...deletionRefusals,
} as const;

export type RefusalCode = keyof typeof REFUSALS;
