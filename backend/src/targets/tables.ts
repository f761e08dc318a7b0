import type { TargetChange } from '@agency/core/api/targets';
import type { Month } from '@agency/core/calendar';
import type { Generated } from 'kysely';

export interface TargetChangesTable {
  id: Generated<number>;
  agencyId: string;
  creatorId: string;
  month: Month;
  was: number | null;
  /** An undo has to tell a target that was never set from a cleared one, which stops carry-over. */
  wasState: 'unset' | 'set' | 'carried';
  diamonds: number | null;
  cause: TargetChange['cause'];
  /** Shared by the edits of one call, which are undone together. */
  batchId: string | null;
  /** A membership. */
  actorId: string | null;
  at: string;
}

export interface TargetsTables {
  targetChanges: TargetChangesTable;
}
