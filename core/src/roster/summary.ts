import type { Creator, Roster } from './api';
import type { Day } from '../calendar/dates';
import { diamondsProgress, requiredDailyOf, type Earnings } from '../pace/pace';
import { paceAt } from '../pace/progress';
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
 * What a roster adds up to for the owner (`agentId` null) or for an agent, leaving out whom they cover. A past
 * month credits an agent with the creators it ended with, including those who have moved on.
 */
export function summaryOf(roster: Roster, agentId: string | null): Summary {
  const credited = roster.creators.filter((creator) => agentId === null || creator.agentId === agentId);
  const own = roster.creators.filter((creator) => !creator.covered);
  return {
    totals: addTotals(totalsOf(credited, roster.month), roster.movedAway ?? NO_TOTALS),
    figuresThrough: newest(own, 'figuresThrough'),
    finishedThrough: newest(own, 'finishedThrough'),
  };
}

/** A group read as if it were one creator. Only those with a target count, so that the share is attainment. */
export function groupProgress({ totals, figuresThrough, finishedThrough }: Summary): Earnings {
  return {
    diamonds: totals.targetedDiamonds,
    target: totals.target,
    figuresThrough,
    finishedThrough,
    diamondsAtClose: null,
    newSince: null,
    status: 'active',
    unlisted: false,
  };
}

/** A goal and all the diamonds that count towards it, read as if they were one creator's. */
export interface GoalPace extends Earnings, Pick<Creator, 'projected' | 'requiredDaily' | 'pace'> {}

/** A goal is judged on the sum of the creators' projections, which is the one projection that screens show. */
export function goalPaceOf(summary: Summary, goal: number, { month, today }: Period): GoalPace {
  const { diamonds, projected, projectedAtClose } = summary.totals;
  const earnings = { ...groupProgress(summary), diamonds, target: goal };
  const progress = diamondsProgress(earnings, month);
  const better = { total: Math.max(projected ?? 0, projectedAtClose ?? 0), days: progress.length };
  return {
    ...earnings,
    projected,
    requiredDaily: requiredDailyOf(earnings, month, today),
    pace: paceAt(progress, progress.finished > 0 ? better : null),
  };
}

export function countPaces(creators: readonly Creator[], period: Period): Record<ShownPace, number> {
  const counts = Object.fromEntries(SHOWN_PACES.map((pace) => [pace, 0])) as Record<ShownPace, number>;
  for (const creator of creators) counts[shownPace(creator, period)]++;
  return counts;
}
