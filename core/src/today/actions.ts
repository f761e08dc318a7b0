import type { Creator } from '../roster/api';
import { daysBetween, type Day } from '../calendar/dates';
import { hasReached, type Milestone } from '../milestones/milestones';
import { decidingRate } from '../pace/pace';
import { shortfallOf } from '../pace/display';

/** Highest priority first. */
export const ACTION_REASONS = [
  'at_risk',
  'milestone_due',
  'behind_pace',
  'no_live_3_days',
  'follow_up',
] as const;
export type ActionReason = (typeof ACTION_REASONS)[number];

const PRIORITIES: Record<ActionReason, number> = {
  at_risk: 100,
  milestone_due: 80,
  behind_pace: 60,
  no_live_3_days: 50,
  follow_up: 40,
};

export const ACTION_STATUSES = ['open', 'done', 'snoozed'] as const;
export type ActionStatus = (typeof ACTION_STATUSES)[number];

export const ACTION_CAP = 20;

/** How long a missed milestone waits on the list for someone to deal with it, or for late figures. */
export const MILESTONE_LISTED_DAYS = 7;

/** What one person did with a creator's item on one day. */
export interface ActionMark {
  date: Day;
  status: ActionStatus;
  /** The due date of the milestone that the item carried, if any. */
  milestoneDue: Day | null;
}

export interface Candidate {
  creator: Creator;
  milestone: Milestone | null;
  /** The oldest follow-up that is due. */
  followUpOn: Day | null;
}

interface RankedAction extends Candidate {
  reason: ActionReason;
  priority: number;
  /** The other reasons that apply. */
  tags: ActionReason[];
  /** The daily average that pace was judged on. */
  averageDaily: number | null;
}

/** Whether a milestone belongs on a person's list, given their marks on its creator. */
export function needsAttention(
  milestone: Milestone,
  { today, firstFiguresOn, marks }: { today: Day; firstFiguresOn: Day; marks: readonly ActionMark[] },
): boolean {
  const { dueDate, met } = milestone;
  if (dueDate > today || dueDate < firstFiguresOn || hasReached(milestone)) return false;
  const earlier = marks.filter((mark) => mark.date < today && mark.milestoneDue === dueDate);
  if (earlier.some((mark) => mark.status === 'done')) return false;
  if (dueDate === today || earlier.some((mark) => mark.status === 'snoozed')) return true;
  return met === false && daysBetween(dueDate, today) < MILESTONE_LISTED_DAYS;
}

function reasonsFor({ creator, milestone, followUpOn }: Candidate): ActionReason[] {
  if (creator.status === 'left') return [];
  const applies: Record<ActionReason, boolean> = {
    at_risk: creator.atRisk,
    milestone_due: milestone !== null,
    behind_pace: creator.pace === 'behind',
    no_live_3_days: creator.atRisk && creator.silent,
    follow_up: followUpOn !== null,
  };
  return ACTION_REASONS.filter((reason) => applies[reason]);
}

function diamondsAtStake(creator: Creator): number {
  return Math.max(0, shortfallOf(creator) ?? 0);
}

function byRank(a: RankedAction, b: RankedAction): number {
  return (
    b.priority - a.priority ||
    Number(a.creator.neverLive) - Number(b.creator.neverLive) ||
    diamondsAtStake(b.creator) - diamondsAtStake(a.creator) ||
    (a.creator.id < b.creator.id ? -1 : 1)
  );
}

/** One item per creator who needs contact, most urgent first, and how many the cap left out. */
export function rankActions(candidates: readonly Candidate[]): { actions: RankedAction[]; more: number } {
  const ranked = candidates.flatMap((candidate): RankedAction[] => {
    const [reason, ...tags] = reasonsFor(candidate);
    if (!reason) return [];
    const rate = decidingRate(candidate.creator);
    const averageDaily = rate && Math.round(rate.diamonds / rate.days);
    return [{ ...candidate, reason, priority: PRIORITIES[reason], tags, averageDaily }];
  });
  ranked.sort(byRank);
  return { actions: ranked.slice(0, ACTION_CAP), more: Math.max(0, ranked.length - ACTION_CAP) };
}
