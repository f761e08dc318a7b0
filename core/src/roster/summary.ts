import type { Creator, Roster } from './api';
import type { Day } from '../calendar/dates';
import type { Progress } from '../pace/pace';
import { SHOWN_PACES, shownPace, type Period, type ShownPace } from '../pace/display';
import { addTotals, NO_TOTALS, totalsOf, type Totals } from '../pace/totals';

/** A group's totals, with the newest days that any of its figures reach. */
export interface Summary {
  totals: Totals;
  figuresThrough: Day | null;
  finishedThrough: Day | null;
}

function newest(creators: readonly Creator[], field: 'figuresThrough' | 'finishedThrough'): Day | null {
  return creators.reduce<Day | null>(
    (day, creator) => ((creator[field] ?? '') > (day ?? '') ? creator[field] : day),
    null,
  );
}

/**
 * What a roster adds up to for the owner (`agentId` null) or for an agent. A past month credits an agent
 * with the creators it ended with: not those who have come since, but also those who have moved on.
 */
export function summaryOf(roster: Roster, agentId: string | null): Summary {
  const credited = roster.creators.filter((creator) => agentId === null || creator.agentId === agentId);
  return {
    totals: addTotals(totalsOf(credited, roster.month), roster.movedAway ?? NO_TOTALS),
    figuresThrough: newest(roster.creators, 'figuresThrough'),
    finishedThrough: newest(roster.creators, 'finishedThrough'),
  };
}

/** A group read as if it were one creator. Only those with a target count, so that the share is attainment. */
export function groupProgress({
  totals,
  figuresThrough,
  finishedThrough,
}: Summary): Omit<Progress, 'diamondsAtClose'> {
  return {
    diamonds: totals.targetedDiamonds,
    target: totals.target,
    figuresThrough,
    finishedThrough,
    status: 'active',
  };
}

export function countPaces(creators: readonly Creator[], period: Period): Record<ShownPace, number> {
  const counts = Object.fromEntries(SHOWN_PACES.map((pace) => [pace, 0])) as Record<ShownPace, number>;
  for (const creator of creators) counts[shownPace(creator, period)]++;
  return counts;
}
