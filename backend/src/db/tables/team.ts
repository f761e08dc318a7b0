import type { AssignmentCause } from '@agency/core/team/api';
import type { Generated } from 'kysely';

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
  };
  /** The agent that the owner confirmed for a name in the export's manager column. */
  managerMatches: { agencyId: string; managerKey: string; agentId: string };
}
