import { z } from 'zod';
import { ACTION_REASONS, ACTION_STATUSES } from './actions';
import type { LastClose } from './briefing';
import { milestone } from '../milestones/api';
import { creator, totals } from '../roster/api';
import type { Endpoints } from '../contract/endpoint';
import { count, day, id, idParams, instant } from '../contract/fields';

const lastClose = z.object({
  from: day,
  through: day,
  diamonds: count.nullable(),
  targetedDiamonds: count.nullable(),
  pace: count.nullable(),
}) satisfies z.ZodType<LastClose>;

const briefing = z.object({
  lastClose: lastClose.nullable(),
  /** The month so far, leavers included. */
  totals,
  /** While a day is running, what `totals.targetedProjected` was at the last close. */
  targetedProjectedAtClose: count.nullish(),
  atRisk: count,
  withoutTarget: count,
  unassigned: count,
  milestonesDue: count,
  /** The first of those due today, the unmet ones before the rest. */
  milestones: z.array(milestone.extend({ creatorId: id, displayName: z.string() })),
});
export type Briefing = z.infer<typeof briefing>;

const actionItem = z.object({
  id,
  creatorId: id,
  reason: z.enum(ACTION_REASONS),
  priority: count,
  status: z.enum(ACTION_STATUSES),
  tags: z.array(z.enum(ACTION_REASONS)),
  creator,
  averageDaily: count.nullable(),
  milestone: milestone.nullable(),
  followUpOn: day.nullable(),
});
export type ActionItem = z.infer<typeof actionItem>;

const morning = z.object({
  date: day,
  /** When the list was worked out: the morning build, or now if anything has changed since. */
  builtAt: instant,
  briefing,
  actions: z.array(actionItem),
  /** How many creators the cap left off the list. */
  more: count,
});
export type Morning = z.infer<typeof morning>;

export const todayApi = {
  getToday: {
    method: 'GET',
    path: '/today',
    summary: "The caller's briefing, and their action list in rank order",
    reply: morning,
  },
  markAction: {
    method: 'PATCH',
    path: '/actions/:id',
    summary: "Mark one of today's items done, snooze it to tomorrow, or reopen it",
    params: idParams,
    body: z.object({ status: z.enum(ACTION_STATUSES) }),
    reply: actionItem,
  },
} as const satisfies Endpoints;
