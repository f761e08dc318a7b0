import type { Appearance } from '@agency/core/today/appearances';
import type { Day } from '@agency/core/calendar/dates';

export type MarkRow = Appearance & {
  agencyId: string;
  membershipId: string;
  creatorId: string;
  /** JSON: the ids of the notes whose follow-ups Done closed, which Undo opens again. */
  closedNotes: string;
};

export interface TodayTables {
  /** Each person's last built list, as JSON. It is served for as long as `basis`, a digest of its inputs, holds. */
  morningLists: { agencyId: string; membershipId: string; basis: string; list: string };
  /** Every item that a person has been shown, open ones included. */
  actionMarks: MarkRow;
  /** `criteria` is JSON, and applies to milestones due from `since` on. */
  milestoneCriteria: { agencyId: string; since: Day; criteria: string };
  finishedSetups: { agencyId: string };
  devices: { token: string; userId: string; platform: string; registeredAt: string };
}
