import { z } from 'zod';
import type { Endpoints } from '../contract/endpoint';
import { count, day, language, month, monthQuery } from '../contract/fields';
import { totals } from '../roster/api';
import { tally } from './tally';

/** `locale` defaults to the user's. */
const query = monthQuery.extend({ locale: language.optional() });

const monthResult = z.object({
  month,
  today: day,
  totals,
  figuresThrough: day.nullable(),
  finishedThrough: day.nullable(),
  goal: count.nullable(),
  tally,
});
export type MonthResult = z.infer<typeof monthResult>;

export const reportsApi = {
  getMonthResult: {
    method: 'GET',
    path: '/month-result',
    summary: "How a month went for the caller's own creators: totals, goal, targets reached and rank-ups",
    query: monthQuery,
    reply: monthResult,
  },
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
