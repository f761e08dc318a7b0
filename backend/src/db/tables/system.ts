import type { Flag } from '../flag';

export interface JobRow {
  id: string;
  kind: string;
  agencyId: string | null;
  dueAt: string;
  /** While an instance runs the job, or a failed one waits to be tried again. */
  heldUntil: string | null;
  failures: number;
  /** The last turn was passed over because the plan did not allow it. */
  skipped: Flag;
}

export interface SystemTables {
  installation: { key: string; value: string };
  attempts: { id: string; subject: string; expiresAt: string };
  requestKeys: {
    key: string;
    userId: string | null;
    agencyId: string | null;
    /** Sealed JSON */
    result: string | null;
    expiresAt: string;
  };
  jobs: JobRow;
  /** Agencies that nobody can reach any more, and whose rows are being removed. */
  deletions: { agencyId: string };
}
