import { agencyApi } from '@agency/core/agency/api';
import { deletionApi } from '@agency/core/deletion/api';
import { TOPICS } from '@agency/core/live/api';
import { systemApi } from '@agency/core/system/api';
import { getAgency } from '@/store/agency';
import { injectMutation, injectQuery, putCached } from '@/store/endpoints';

export const listRegions = injectQuery(agencyApi, 'listRegions', { providesTags: [] });
export const listTimeZones = injectQuery(systemApi, 'listTimeZones', { providesTags: [] });

export const updateAgency = injectMutation(agencyApi, 'updateAgency', {
  onReply: (agency) => putCached(getAgency, undefined, agency),
  // Another zone can mean another day or month, and another currency other amounts.
  invalidatesTags: ({ body }) => (body.timeZone || body.currency ? [...TOPICS] : [getAgency.tag]),
});

export const deleteAgency = injectMutation(deletionApi, 'deleteAgency');
export const deleteAccount = injectMutation(deletionApi, 'deleteAccount');
