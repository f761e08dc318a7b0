import { milestonesApi } from '@agency/core/milestones/api';
import { injectMutation, injectQuery } from '@/store/endpoints';

export const getMilestoneCriteria = injectQuery(milestonesApi, 'getMilestoneCriteria', {
  providesTags: ['agency'],
});

export const setMilestoneCriteria = injectMutation(milestonesApi, 'setMilestoneCriteria', {
  invalidatesTags: [getMilestoneCriteria.tag, 'roster'],
});
