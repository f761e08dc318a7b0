import type { AssignmentCause } from '@agency/core/team/api';
import type { Day } from '@agency/core/calendar/dates';
import type { Generated } from 'kysely';
import type { Flag } from '../flag';

export interface TeamTables {
  assignmentChanges: {
    id: Generated<number>;
    agencyId: string;
    creatorId: string;
    /** Memberships; `null` is unassigned. */
    fromId: string | null;
    toId: string | null;
    cause: AssignmentCause;
    at: string;
    /** Shared by the moves that are undone together. */
    batchId: string | null;
    /** The creator had never been assigned before. */
    isFirst: Flag;
  };
  /** `coverId` sees and works the creators of `agentId` on these days. */
  covers: { agencyId: string; agentId: string; coverId: string; from: Day; through: Day };
  /** The agent that the owner confirmed for a name in the export's manager column. */
  managerMatches: { agencyId: string; managerKey: string; agentId: string };
}
