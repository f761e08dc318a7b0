import { addDays, daysBetween, type Day } from '../calendar/dates';
import type { Milestone } from '../milestones/milestones';
import type { ActionReason, ActionStatus } from './actions';

/** How long a missed milestone waits on the list for someone to deal with it, or for late figures. */
export const MILESTONE_LISTED_DAYS = 7;

/** Older appearances bear on no list. It outlasts the longest snooze followed by a holiday. */
export const REMEMBERED_DAYS = 60;

/** A creator's item as one person's list showed it on one day, and what that person did with it. */
export interface Appearance {
  date: Day;
  reason: ActionReason;
  status: ActionStatus;
  /** The day on which a snooze or a rest is over. */
  backOn: Day | null;
  /** For a creator who was slipping or dormant, the newest of their quiet days. */
  quietThrough: Day | null;
  /** The due date of the milestone that the item carried, if any. */
  milestoneDue: Day | null;
  milestoneVerdict: 'missed' | 'undecided' | null;
}

/** What a creator's last mark means today. */
export interface Hold {
  kind: 'resting' | 'snoozed' | 'returning';
  mark: Appearance;
}

/** `earlier` is the creator's appearances before today, oldest first, here and below. */
export function holdOn(today: Day, earlier: readonly Appearance[]): Hold | null {
  const mark = earlier.filter(({ status }) => status !== 'open').at(-1);
  const lastShown = earlier.at(-1)?.date ?? '';
  if (!mark?.backOn) return null;
  if (mark.status === 'done') {
    // Only something due can have listed them since, and that ended the rest.
    return today < mark.backOn && lastShown === mark.date ? { kind: 'resting', mark } : null;
  }
  if (today < mark.backOn) return { kind: 'snoozed', mark };
  return lastShown < mark.backOn ? { kind: 'returning', mark } : null;
}

/** Whether the spell of `quietDays` that ends on `through` has been listed as a silence. */
export function wasListedInSpell(quietDays: number, through: Day, earlier: readonly Appearance[]): boolean {
  return earlier.some(
    ({ quietThrough }) => quietThrough !== null && quietThrough > addDays(through, -quietDays),
  );
}

/** Whether a milestone is a reason to list its creator. */
export function needsAttention(
  { dueDate, met }: Milestone,
  { today, firstFiguresOn }: { today: Day; firstFiguresOn: Day },
  earlier: readonly Appearance[],
): boolean {
  if (dueDate > today || dueDate < firstFiguresOn || met) return false;
  const hold = holdOn(today, earlier);
  if (hold?.mark.status === 'snoozed' && hold.mark.milestoneDue === dueDate) return hold.kind === 'returning';

  const done = earlier.filter(({ status, milestoneDue }) => status === 'done' && milestoneDue === dueDate);
  if (done.length > 0) return met === false && done.every((mark) => mark.milestoneVerdict === 'undecided');
  return dueDate === today || (met === false && daysBetween(dueDate, today) < MILESTONE_LISTED_DAYS);
}
