import { z } from 'zod';
import { PACES } from '../pace/pace';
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
  /** For a past month, the agent it ended with. An agent is never told another agent's id. */
  agentId: id.nullable(),
  status: z.enum(['active', 'left']),
  joinedOn: day.nullable(),
  tier: z.string().nullable(),
  tierMove: z.enum(TIER_MOVES).nullable(),
  diamonds: count.nullable(),
  liveMinutes: count.nullable(),
  liveDays: count.nullable(),
  figuresThrough: day.nullable(),
  finishedThrough: day.nullable(),
  diamondsAtClose: count.nullable(),
  lastMonthDiamonds: count.nullable(),
  recentDaily: count.nullable(),
  target: count.nullable(),
  carriedOver: z.boolean(),
  projected: count.nullable(),
  requiredDaily: count.nullable(),
  pace: z.enum(PACES),
  silent: z.boolean(),
  atRisk: z.boolean(),
  neverLive: z.boolean(),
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

const dailyStat = z.object({ date: day, diamonds: count.nullable(), liveMinutes: count.nullable() });
export type DailyStat = z.infer<typeof dailyStat>;

export const creatorsApi = {
  listCreators: {
    method: 'GET',
    path: '/creators',
    summary: "Everyone in the caller's scope for a month. Honours If-None-Match",
    query: monthQuery,
    reply: roster,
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
