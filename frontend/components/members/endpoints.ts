import { teamApi } from '@agency/core/team/api';
import { injectQuery } from '@/store/endpoints';

export const listMembers = injectQuery(teamApi, 'listMembers', { providesTags: ['team'] });

export const listAgents = injectQuery(teamApi, 'listAgents', { providesTags: ['team', 'roster', 'bonus'] });
