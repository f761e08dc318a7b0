import { z } from 'zod';
import { SHOWN_PACES } from '../pace/display';
import { milestone } from '../milestones/api';
import { creator, creatorsApi, totals } from '../roster/api';
import { VIEWS } from '../roster/filter';
import { targetsApi } from '../targets/api';
import { tierHistoryApi } from '../tiers/api';
import type { Endpoints } from '../contract/endpoint';
import { count, day, id, idParams, month, monthQuery } from '../contract/fields';

/** A running total by day number: entry 0 is 0, and `null` is a day whose total is unknown. */
const curve = z.array(count.nullable());

const headcount = z.object({
  /** Those who have not left. */
  active: count,
  /** The dormant included. */
  atRisk: count,
  dormant: count,
  reached: count,
  rankedUp: count,
});
export type Headcount = z.infer<typeof headcount>;

const agentRow = z.object({
  /** `null` for the creators who have no agent. */
  agentId: id.nullable(),
  /** `null` for no agent, and for one whose account is gone. */
  displayName: z.string().nullable(),
  totals,
  ...headcount.shape,
});
export type OverviewAgent = z.infer<typeof agentRow>;

const overview = z.object({
  month,
  today: day,
  /** For an agent, the creators that the month credits them with, `movedAway` included. */
  totals,
  movedAway: totals.nullable(),
  figuresThrough: day.nullable(),
  finishedThrough: day.nullable(),
  /** The caller's own: the agency's for the owner. */
  goal: count.nullable(),
  /** Of the creators with a target, to compare with the total target. Of everyone with a goal or with no targets. */
  curve,
  /** Of the same creators. Just `[0]` when some of them have moved away. */
  lastMonthCurve: curve,
  paces: z.record(z.enum(SHOWN_PACES), count),
  /** How many each view of the Creators list holds, apart from those whom an agent covers. */
  views: z.record(z.enum(VIEWS), count),
  ...headcount.shape,
  /** Empty for an agent. */
  agents: z.array(agentRow),
});
export type Overview = z.infer<typeof overview>;

const creatorCurves = z.object({ month, curve, liveMinutesCurve: curve, lastMonthCurve: curve });
export type CreatorCurves = z.infer<typeof creatorCurves>;

const creatorPage = creatorCurves.extend({
  today: day,
  /** `null` for a past month from before they joined. */
  creator: creator.nullable(),
  /** The last 30, whatever the month. */
  days: creatorsApi.getCreatorStats.reply.shape.days,
  /** When exports are taken too early to finish a day: the agency's time, as `HH:mm`, at which the portal's day ends. */
  dayEndsAt: z.string().nullable(),
  milestones: z.array(milestone),
  tierHistory: tierHistoryApi.getTierHistory.reply.shape.months,
  targetChanges: targetsApi.listTargetChanges.reply.shape.changes,
});
export type CreatorPage = z.infer<typeof creatorPage>;

const rosterCues = z.object({
  followUps: z.array(z.object({ creatorId: id, dueOn: day })),
  milestones: z.array(milestone.extend({ creatorId: id })),
});
export type RosterCues = z.infer<typeof rosterCues>;

export const overviewApi = {
  getOverview: {
    method: 'GET',
    path: '/overview',
    summary: "A month's totals, running total, counts by pace and rows by agent, within the caller's scope",
    query: monthQuery,
    reply: overview,
  },
  getCreatorCurves: {
    method: 'GET',
    path: '/creators/:id/curves',
    summary: "A creator's running totals through a month, with the month before",
    params: idParams,
    query: monthQuery,
    reply: creatorCurves,
  },
  getCreatorPage: {
    method: 'GET',
    path: '/creators/:id/page',
    summary: "A creator's month with their charts, milestones, tier history and target history, in one reply",
    params: idParams,
    query: monthQuery,
    reply: creatorPage,
  },
  getRosterCues: {
    method: 'GET',
    path: '/roster-cues',
    summary: "The follow-ups that are due, and each new creator's next milestone, within the caller's scope",
    reply: rosterCues,
  },
} as const satisfies Endpoints;
