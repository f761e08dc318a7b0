import { z } from 'zod';
import type { Month } from '../calendar/dates';
import { count } from '../contract/fields';
import { hasStopped, isFinal, progressOf } from '../pace/pace';
import { projectionOf } from '../pace/progress';
import type { Creator } from '../roster/api';

/** What a rule starts from: the creator's month before the one being planned. */
export const baseline = z.object({
  lastTarget: count.nullable(),
  lastDaysTarget: count.nullable(),
  lastHoursTarget: count.nullable(),
  lastResult: count.nullable(),
  lastDays: count.nullable(),
  lastHours: count.nullable(),
  /** The results are projections, because that month is not final. */
  estimated: z.boolean(),
});
export type Baseline = z.infer<typeof baseline>;

export type CreatorBaseline = Baseline & { creatorId: string };

export const NO_BASELINE: Baseline = {
  lastTarget: null,
  lastDaysTarget: null,
  lastHoursTarget: null,
  lastResult: null,
  lastDays: null,
  lastHours: null,
  estimated: false,
};

/** What `month`'s creators bring into the next one. Those with neither a target nor figures are left out. */
export function baselinesOf(creators: readonly Creator[], month: Month): CreatorBaseline[] {
  return creators.flatMap((creator) => {
    const { id, target, daysTarget, hoursTarget, projected } = creator;
    if ((projected ?? target ?? daysTarget ?? hoursTarget) === null) return [];
    const project = (total: number | null): number | null =>
      projectionOf(progressOf(creator, month, { target: null, total, totalAtClose: null }));
    const minutes = project(creator.liveMinutes);
    return {
      creatorId: id,
      lastTarget: target,
      lastDaysTarget: daysTarget,
      lastHoursTarget: hoursTarget,
      lastResult: projected,
      lastDays: project(creator.liveDays),
      lastHours: minutes && Math.round(minutes / 60),
      estimated: projected !== null && !hasStopped(creator) && !isFinal(creator, month),
    };
  });
}

export function baselineFinder(baselines: readonly CreatorBaseline[]): (creatorId: string) => Baseline {
  const byId = new Map(baselines.map((each) => [each.creatorId, each]));
  return (creatorId) => byId.get(creatorId) ?? NO_BASELINE;
}
