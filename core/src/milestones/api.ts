import { z } from 'zod';
import { was } from '../contract/edits';
import type { Endpoints } from '../contract/endpoint';
import { count, day, idParams } from '../contract/fields';
import { MILESTONE_DAYS, MILESTONE_KINDS, type Minimums, type Milestone } from './milestones';

function minimumsWithin(days: number): z.ZodObject<Record<keyof Minimums, z.ZodInt>> {
  return z.object({ liveDays: count.max(days), liveHours: count.max(days * 24) });
}

export const milestoneCriteria = z.object({
  t14: minimumsWithin(MILESTONE_DAYS.t14),
  t30: minimumsWithin(MILESTONE_DAYS.t30),
});

const bounds = z.object({ least: count, most: count.nullable() });

export const milestone = z.object({
  kind: z.enum(MILESTONE_KINDS),
  dueDate: day,
  criteria: z.object({ liveDays: count, liveHours: count }),
  liveDays: bounds.nullable(),
  liveMinutes: bounds.nullable(),
  met: z.boolean().nullable(),
}) satisfies z.ZodType<Milestone>;

export const milestonesApi = {
  listMilestones: {
    method: 'GET',
    path: '/creators/:id/milestones',
    summary: "A creator's 14- and 30-day milestones. None when the joining day is unknown",
    params: idParams,
    reply: z.object({ today: day, milestones: z.array(milestone) }),
  },
  getMilestoneCriteria: {
    method: 'GET',
    path: '/settings/milestones',
    summary: 'What new creators must reach in 14 and 30 days',
    reply: milestoneCriteria,
  },
  setMilestoneCriteria: {
    method: 'PUT',
    path: '/settings/milestones',
    summary: 'Change the criteria of milestones due from today on',
    body: milestoneCriteria.partial().extend({ was }),
    reply: milestoneCriteria,
  },
} as const satisfies Endpoints;
