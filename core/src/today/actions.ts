import { addDays, type Day } from '../calendar/dates';

/** Highest priority first. */
export const ACTION_REASONS = [
  'at_risk',
  'milestone_due',
  'behind_pace',
  'no_live_3_days',
  'follow_up',
] as const;
export type ActionReason = (typeof ACTION_REASONS)[number];

export const PRIORITIES: Record<ActionReason, number> = {
  at_risk: 100,
  milestone_due: 80,
  behind_pace: 60,
  no_live_3_days: 50,
  follow_up: 40,
};

export const ACTION_STATUSES = ['open', 'done', 'snoozed'] as const;
export type ActionStatus = (typeof ACTION_STATUSES)[number];

export const ACTION_CAP = 20;
export const LONGEST_SNOOZE_DAYS = 30;

const REST_DAYS = 3;
const DORMANT_REST_DAYS = 14;

/** The first day on which a creator who is marked done today can be back without anything being due. */
export function dayAfterRest(today: Day, dormant: boolean): Day {
  return addDays(today, (dormant ? DORMANT_REST_DAYS : REST_DAYS) + 1);
}

/** The days that an item can be snoozed until. The first is the default. */
export function snoozeRange(today: Day): { first: Day; last: Day } {
  return { first: addDays(today, 1), last: addDays(today, LONGEST_SNOOZE_DAYS) };
}
