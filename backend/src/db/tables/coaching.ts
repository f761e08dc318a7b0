import type { Day } from '@agency/core/calendar/dates';

export interface NoteRow {
  id: string;
  agencyId: string;
  creatorId: string;
  /** A membership. */
  authorId: string;
  clientId: string;
  date: Day;
  /** JSON: texts. */
  topics: string;
  actions: string;
  followUp: Day | null;
  followUpClosedOn: Day | null;
  createdAt: string;
}

export interface CoachingTables {
  notes: NoteRow;
}
