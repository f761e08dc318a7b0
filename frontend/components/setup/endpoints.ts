import { agencyApi } from '@agency/core/agency/api';
import { setupApi } from '@agency/core/setup/api';
import { injectMutation, injectQuery, putCached } from '@/store/endpoints';

export const getSetup = injectQuery(setupApi, 'getSetup', { providesTags: ['agency'] });

export const createAgency = injectMutation(agencyApi, 'createAgency');

export const finishSetup = injectMutation(setupApi, 'finishSetup', {
  onReply: (setup) => putCached(getSetup, undefined, setup),
});
