import { bonusApi } from '@agency/core/bonus/api';
import { injectMutation, injectQuery } from '@/store/endpoints';

export const getMyBonus = injectQuery(bonusApi, 'getMyBonus', { providesTags: ['bonus', 'roster'] });

export const getAgentBonus = injectQuery(bonusApi, 'getAgentBonus', { providesTags: ['bonus', 'roster'] });

export const listStatements = injectQuery(bonusApi, 'listStatements', { providesTags: ['bonus', 'roster'] });

export const setBonusRule = injectMutation(bonusApi, 'setBonusRule', {
  invalidatesTags: ['bonus', 'activity'],
});

export const setAllBonusRules = injectMutation(bonusApi, 'setAllBonusRules', {
  invalidatesTags: ['bonus', 'activity'],
});
