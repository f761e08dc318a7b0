import { agencyApi } from '@agency/core/agency/api';
import { injectQuery } from './queries';

/** Every screen needs the agency: for the caller's role, the subscription and today's date. */
export const getAgency = injectQuery(agencyApi, 'getAgency', {
  providesTags: ['agency'],
  storedFirst: () => true,
});
