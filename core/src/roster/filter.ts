import type { Creator } from './api';
import { isAhead, isPast, shownPace, type Period, type ShownPace } from '../pace/display';
import { searchFor } from '../text/search';

/** The `agent` filter's value for creators who have none. */
export const UNASSIGNED = 'unassigned';

export const VIEWS = [
  'all',
  'at_risk',
  'behind',
  'within_reach',
  'reached',
  'missed',
  'no_target',
  'never_live',
] as const;
export type View = (typeof VIEWS)[number];

/** The views that can list anyone: a month has a pace only while it runs. */
export function viewsIn(period: Period): readonly View[] {
  if (isAhead(period)) return ['all', 'no_target', 'never_live'];
  return isPast(period)
    ? ['all', 'reached', 'missed', 'no_target']
    : VIEWS.filter((view) => view !== 'missed');
}

const IN_VIEW: Record<View, (creator: Creator, pace: ShownPace) => boolean> = {
  all: () => true,
  at_risk: (creator) => creator.atRisk,
  behind: (_, pace) => pace === 'behind',
  within_reach: (_, pace) => pace === 'behind' || pace === 'on_pace',
  reached: (_, pace) => pace === 'reached',
  missed: (_, pace) => pace === 'missed',
  no_target: (creator) => creator.status === 'active' && creator.target === null,
  never_live: (creator) => creator.status === 'active' && creator.neverLive,
};

/** Every part that is given has to match. */
export interface RosterFilter {
  search?: string;
  view?: View;
  pace?: ShownPace;
  tier?: string;
  /** A membership id, or `UNASSIGNED`. */
  agent?: string;
}

/** Keeps the order. */
export function filterRoster<Row extends Creator>(
  creators: readonly Row[],
  filter: RosterFilter,
  period: Period,
): Row[] {
  const { search = '', view = 'all', pace, tier, agent } = filter;
  const matchesSearch = searchFor(search);
  return creators.filter((creator) => {
    if (agent !== undefined && (creator.agentId ?? UNASSIGNED) !== agent) return false;
    if (tier !== undefined && creator.tier !== tier) return false;
    const shown = shownPace(creator, period);
    return (pace === undefined || shown === pace) && IN_VIEW[view](creator, shown) && matchesSearch(creator);
  });
}

export function countViews(creators: readonly Creator[], period: Period): Record<View, number> {
  const counts = Object.fromEntries(VIEWS.map((view) => [view, 0])) as Record<View, number>;
  for (const creator of creators) {
    const pace = shownPace(creator, period);
    for (const view of VIEWS) if (IN_VIEW[view](creator, pace)) counts[view]++;
  }
  return counts;
}
