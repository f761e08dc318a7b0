import { z } from 'zod';
import { SHOWN_PACES } from '../pace/display';
import { totals } from '../roster/api';
import type { Endpoints } from '../contract/endpoint';
import { count, day, id, idParams, month, monthQuery } from '../contract/fields';

/** A running total by day number: entry 0 is 0, and `null` is a day whose total is unknown. */
const curve = z.array(count.nullable());

const agentRow = z.object({
  /** `null` for the creators who have no agent. */
  agentId: id.nullable(),
  /** `null` for no agent, and for one whose account is gone. */
  displayName: z.string().nullable(),
  totals,
  atRisk: count,
  reached: count,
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
  /** Of the creators with a target, so that it compares with the total target. Of everyone if none has one. */
  curve,
  /** Of the same creators. Just `[0]` when some of them have moved away. */
  lastMonthCurve: curve,
  paces: z.record(z.enum(SHOWN_PACES), count),
  atRisk: count,
  /** Empty for an agent. */
  agents: z.array(agentRow),
});
export type Overview = z.infer<typeof overview>;

const creatorCurves = z.object({ month, curve, liveMinutesCurve: curve, lastMonthCurve: curve });
export type CreatorCurves = z.infer<typeof creatorCurves>;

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
} as const satisfies Endpoints;
