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
  /** The month so far. Leavers are included, and creators whom the caller only covers are not. */
  totals,
  figuresThrough: day.nullable(),
  finishedThrough: day.nullable(),
  /** The caller's own goal for the month. */
  goal: count.nullable(),
  /** While a day is running, what `totals.targetedProjected` was at the last close. */
  targetedProjectedAtClose: count.nullish(),
  /** The dormant included. */
  atRisk: count,
  dormant: count,
  nearTier: count,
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
  /** The note that set the follow-up, with the start of what was agreed. */
  followUpNote: z.object({ id, agreed: z.string() }).nullable(),
  /** The day on which a snoozed item comes back. */
  until: day.nullable(),
  /** A snooze has brought it back. */
  returned: z.boolean(),
  /** No reason applies any more. It is listed because it was snoozed, or has been marked today. */
  cleared: z.boolean(),
  /** The newest logged message or coaching note. `by` is null for a deleted account. */
  lastContact: z.object({ date: day, by: z.string().nullable() }).nullable(),
  messengerLink: z.string().nullable(),
  agentName: z.string().nullable(),
  /** For the owner: an agent has marked the creator done, or with `until` has snoozed them. */
  agentMark: z.object({ date: day, by: z.string().nullable(), until: day.nullable() }).nullable(),
});
export type ActionItem = z.infer<typeof actionItem>;

const marking = z
  .object({ status: z.enum(ACTION_STATUSES), until: day.nullish() })
  .refine(({ status, until }) => !until || status === 'snoozed', {
    path: ['until'],
    message: 'Only a snooze has a day',
  });
export type Marking = z.infer<typeof marking>;

const morning = z.object({
  date: day,
  /** When the list was worked out: the morning build, or now if anything has changed since. */
  builtAt: instant,
  briefing,
  actions: z.array(actionItem),
  /** How many more creators need contact. Those who are resting or snoozed do not count. */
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
    summary: "Mark one of today's items done, snooze it to tomorrow or a day within 30, or reopen it",
    params: idParams,
    body: marking,
    reply: actionItem,
  },
} as const satisfies Endpoints;
