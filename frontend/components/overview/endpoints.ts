import { overviewApi } from '@agency/core/overview/api';
import { injectQuery } from '@/store/endpoints';

export const getOverview = injectQuery(overviewApi, 'getOverview', {
  providesTags: ['roster', 'targets', 'team'],
});
