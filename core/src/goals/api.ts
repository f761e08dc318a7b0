import { z } from 'zod';
import { was } from '../contract/edits';
import type { Endpoints } from '../contract/endpoint';
import { count, day, done, id, month, monthQuery } from '../contract/fields';
import { PACES } from '../pace/progress';
import { totals } from '../roster/api';

export const LARGEST_GOAL = 1_000_000_000_000;

/** A goal beside everyone who counts towards it. `totals.target` is the sum of their targets. */
const goal = z.object({
  /** `null` for the agency's. */
  agentId: id.nullable(),
  diamondsGoal: count,
  totals,
  figuresThrough: day.nullable(),
  finishedThrough: day.nullable(),
  requiredDaily: count.nullable(),
  pace: z.enum(PACES),
});
export type Goal = z.infer<typeof goal>;

export const goalsApi = {
  listGoals: {
    method: 'GET',
    path: '/goals',
    summary: "A month's goals, with their pace. An agent gets only their own",
    query: monthQuery,
    reply: z.object({ month, today: day, goals: z.array(goal) }),
  },
  setGoal: {
    method: 'PUT',
    path: '/goals',
    summary: "Set or clear the agency's goal, or one agent's, for this month or a later one",
    body: z.object({
      month,
      agentId: id.nullable().default(null),
      diamondsGoal: z.int().min(1).max(LARGEST_GOAL).nullable(),
      was,
    }),
    reply: done,
  },
} as const satisfies Endpoints;
