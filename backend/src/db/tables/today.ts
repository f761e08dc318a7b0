import type { ActionMark } from '@agency/core/today/actions';
import type { Day } from '@agency/core/calendar/dates';

export type MarkRow = ActionMark & { agencyId: string; membershipId: string; creatorId: string };

export interface TodayTables {
  /** Each person's last built list, as JSON. It is served for as long as `basis`, a digest of its inputs, holds. */
  morningLists: { agencyId: string; membershipId: string; basis: string; list: string };
  actionMarks: MarkRow;
  /** `criteria` is JSON, and applies to milestones due from `since` on. */
  milestoneCriteria: { agencyId: string; since: Day; criteria: string };
  finishedSetups: { agencyId: string };
  devices: { token: string; userId: string; platform: string; registeredAt: string };
}
