import { z } from 'zod';
import { PACES } from '../pace/progress';
import { DAYS_PACES } from '../pace/valid-days';
import { TIER_MOVES } from '../figures/readings';
import type { Totals } from '../pace/totals';
import type { Endpoints } from '../contract/endpoint';
import { count, day, id, idParams, month, monthQuery } from '../contract/fields';

/** A creator in one month. docs/rules.md defines the figures. */
export const creator = z.object({
  id,
  portalCreatorId: z.string().nullable(),
  handle: z.string(),
  displayName: z.string(),
  /** For a past month, the agent it ended with, which an agent is told only when it is themselves. */
  agentId: id.nullable(),
  /** The caller sees them only as their agent's cover, so they count in none of the caller's totals. */
  covered: z.boolean(),
  /** For a past month, as it ended. */
  status: z.enum(['active', 'left']),
  joinedOn: day.nullable(),
  /** The joining day of a creator who is new this month and not returning. Their pace counts from it. */
  newSince: day.nullable(),
  unlisted: z.boolean(),
  /** The last day that an unlisted creator has figures for. */
  unlistedSince: day.nullable(),
  tier: z.string().nullable(),
  tierMove: z.enum(TIER_MOVES).nullable(),
  rankedUp: z.boolean(),
  toKeepTier: count.nullable(),
  toNextTier: count.nullable(),
  /** The tier that `toNextTier` leads to. */
  nextTier: count.nullable(),
  diamonds: count.nullable(),
  liveMinutes: count.nullable(),
  liveDays: count.nullable(),
  /** The days of the month that could still become valid LIVE days. */
  openDays: count.nullable(),
  figuresThrough: day.nullable(),
  finishedThrough: day.nullable(),
  diamondsAtClose: count.nullable(),
  lastMonthDiamonds: count.nullable(),
  recentDaily: count.nullable(),
  quietDays: count.nullable(),
  /** The newest finished day, on which `quietDays` ends. It can lie in last month. */
  quietThrough: day.nullable(),
  silent: z.boolean(),
  neverLive: z.boolean(),
  target: count.nullable(),
  daysTarget: count.nullable(),
  hoursTarget: count.nullable(),
  carriedOver: z.boolean(),
  projected: count.nullable(),
  requiredDaily: count.nullable(),
  pace: z.enum(PACES),
  atRisk: z.boolean(),
  chance: z.number().min(0).max(1).nullable(),
  daysPace: z.enum(DAYS_PACES).nullable(),
  hoursPace: z.enum(PACES),
});
export type Creator = z.infer<typeof creator>;

export const totals = z.object({
  creators: count,
  diamonds: count.nullable(),
  projected: count.nullable(),
  projectedAtClose: count.nullable(),
  target: count.nullable(),
  targetedDiamonds: count.nullable(),
  targetedProjected: count.nullable(),
}) satisfies z.ZodType<Totals>;

const roster = z.object({
  month,
  today: day,
  /** For an agent in a past month: the creators it credits them with who have since moved on. */
  movedAway: totals.nullable(),
  creators: z.array(creator),
});
export type Roster = z.infer<typeof roster>;

const rosterQuery = monthQuery.extend({
  /** `in_month` leaves out the leavers who have neither figures nor a target in the month. */
  leavers: z.enum(['all', 'in_month']).default('all'),
  /** The `version` of a roster that the caller holds. */
  since: z.string().max(200).optional(),
});
export type Leavers = z.output<typeof rosterQuery>['leavers'];

const rosterReply = roster.extend({
  version: z.string(),
  /** `creators` holds only those who have changed since the version that was named. */
  partial: z.boolean(),
});
export type RosterReply = z.infer<typeof rosterReply>;

const dailyStat = z.object({ date: day, diamonds: count.nullable(), liveMinutes: count.nullable() });
export type DailyStat = z.infer<typeof dailyStat>;

export const creatorsApi = {
  listCreators: {
    method: 'GET',
    path: '/creators',
    summary: "Everyone in the caller's scope for a month. Honours If-None-Match",
    query: rosterQuery,
    reply: rosterReply,
  },
  getCreator: {
    method: 'GET',
    path: '/creators/:id',
    summary: 'One creator in a month',
    params: idParams,
    query: monthQuery,
    reply: creator,
  },
  getCreatorStats: {
    method: 'GET',
    path: '/creators/:id/stats',
    summary: 'Daily figures, oldest first, ending today',
    params: idParams,
    query: z.object({ days: z.coerce.number<number>().int().min(1).max(400).default(30) }),
    reply: z.object({ days: z.array(dailyStat) }),
  },
} as const satisfies Endpoints;
