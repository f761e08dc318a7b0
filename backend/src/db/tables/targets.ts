import type { TargetChange } from '@agency/core/targets/api';
import type { Month } from '@agency/core/calendar/dates';
import type { Generated } from 'kysely';
import type { Flag } from '../flag';
import type { CreatorMonth } from './figures';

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
  /** A row with no diamonds is a cleared target, which stops carry-over. */
  targets: CreatorMonth & {
    diamonds: number | null;
    days: number | null;
    hours: number | null;
    carried: Flag;
  };
  targetChanges: TargetChangesTable;
}
