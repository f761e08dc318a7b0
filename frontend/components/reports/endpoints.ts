import { reportsApi } from '@agency/core/reports/api';
import { injectMutation, injectQuery } from '@/store/endpoints';

export const getMonthResult = injectQuery(reportsApi, 'getMonthResult', { providesTags: ['roster'] });

export const getMonthWorkbook = injectMutation(reportsApi, 'getMonthWorkbook');
export const getCreatorsCsv = injectMutation(reportsApi, 'getCreatorsCsv');
export const getAgentsCsv = injectMutation(reportsApi, 'getAgentsCsv');
