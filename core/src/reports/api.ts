import type { Endpoints } from '../contract/endpoint';
import { language, monthQuery } from '../contract/fields';

/** `locale` defaults to the user's. */
const query = monthQuery.extend({ locale: language.optional() });

export const reportsApi = {
  getCreatorsCsv: {
    method: 'GET',
    path: '/reports/creators.csv',
    summary: "The caller's creators for a month",
    query,
    reply: 'file',
  },
  getAgentsCsv: {
    method: 'GET',
    path: '/reports/agents.csv',
    summary: "A month's totals by agent. An agent gets their own row",
    query,
    reply: 'file',
  },
  getMonthWorkbook: {
    method: 'GET',
    path: '/reports/month.xlsx',
    summary: 'Both reports, as the sheets of one workbook',
    query,
    reply: 'file',
  },
} as const satisfies Endpoints;
