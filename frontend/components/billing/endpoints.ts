import { agencyApi } from '@agency/core/agency/api';
import { billingApi } from '@agency/core/billing/api';
import { TOPICS } from '@agency/core/live/api';
import { injectMutation, injectQuery } from '@/store/endpoints';

export const getSubscription = injectQuery(billingApi, 'getSubscription', { providesTags: ['agency'] });

/** A purchase can unlock the agency, and with it every reply that was refused. */
export const verifySubscription = injectMutation(billingApi, 'verifySubscription', {
  invalidatesTags: [...TOPICS],
});

// A checkout must not rest on cached replies.
export const checkAgency = injectMutation(agencyApi, 'getAgency');
export const checkSubscription = injectMutation(billingApi, 'getSubscription');
