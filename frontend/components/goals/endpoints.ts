import { goalsApi } from '@agency/core/goals/api';
import { injectMutation, injectQuery } from '@/store/endpoints';

export const listGoals = injectQuery(goalsApi, 'listGoals', { providesTags: ['targets', 'roster'] });
export const setGoal = injectMutation(goalsApi, 'setGoal', {
  invalidatesTags: ['targets', 'today', 'activity'],
});
