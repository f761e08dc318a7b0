import type { Topic } from '@agency/core/live/api';
import { teamApi } from '@agency/core/team/api';
import { listAgents } from '@/components/members/endpoints';
import { injectMutation, injectQuery, patchCached } from '@/store/endpoints';

const TEAM: Topic[] = ['team', 'activity'];
const MOVES: Topic[] = [...TEAM, 'roster'];

export const listReviews = injectQuery(teamApi, 'listReviews', {
  providesTags: ['team', 'roster', 'today', 'notes'],
});
export const listAssignmentChanges = injectQuery(teamApi, 'listAssignmentChanges', {
  providesTags: ['roster'],
});
export const listManagers = injectQuery(teamApi, 'listManagers', { providesTags: ['team', 'roster'] });
export const listDifferences = injectQuery(teamApi, 'listDifferences', { providesTags: ['team', 'roster'] });
export const listActivity = injectQuery(teamApi, 'listActivity', { providesTags: ['activity'] });

export const previewInvite = injectMutation(teamApi, 'previewInvite', { saves: false });
export const joinAgency = injectMutation(teamApi, 'joinAgency');
export const leaveAgency = injectMutation(teamApi, 'leaveAgency');
export const regenerateInvite = injectMutation(teamApi, 'regenerateInvite', {
  invalidatesTags: ['agency', 'activity'],
});

export const removeAgent = injectMutation(teamApi, 'removeAgent', {
  invalidatesTags: [...MOVES, 'agency', 'bonus', 'recruits'],
});
export const allowAgentBack = injectMutation(teamApi, 'allowAgentBack', { invalidatesTags: TEAM });
export const setCover = injectMutation(teamApi, 'setCover', { invalidatesTags: TEAM });
export const endCover = injectMutation(teamApi, 'endCover', { invalidatesTags: TEAM });
export const setDeputy = injectMutation(teamApi, 'setDeputy', {
  invalidatesTags: TEAM,
  optimistic: ({ params, body }) =>
    patchCached(listAgents, { query: {} }, (team) => {
      for (const agent of team.agents) if (agent.id === params?.id) agent.deputy = body?.deputy ?? false;
    }),
});

export const assignHandouts = injectMutation(teamApi, 'assignHandouts', { invalidatesTags: MOVES });
export const undoAssignments = injectMutation(teamApi, 'undoAssignments', { invalidatesTags: MOVES });
export const cancelScheduledMoves = injectMutation(teamApi, 'cancelScheduledMoves', {
  invalidatesTags: TEAM,
});
export const matchManagers = injectMutation(teamApi, 'matchManagers', { invalidatesTags: MOVES });
export const declineDifferences = injectMutation(teamApi, 'declineDifferences', {
  invalidatesTags: ['team'],
});
