import type { Month } from '@agency/core/calendar/dates';
import type { Goal } from '@agency/core/goals/api';
import { useRead, type Reading } from '@/hooks/use-read';
import { listGoals } from './endpoints';

export function useGoals(month: Month): Reading<{ goals: Goal[] }> {
  return useRead(listGoals, { query: { month } });
}

/** An agent's goal, or with `null` the agency's, once it is known to be set. */
export function useGoal(month: Month, agentId: string | null): Goal | undefined {
  return useGoals(month).data?.goals.find((goal) => goal.agentId === agentId);
}
