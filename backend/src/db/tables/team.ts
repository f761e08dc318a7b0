import type { AssignmentCause } from '@agency/core/team/assignments-api';
import type { Day, Month } from '@agency/core/calendar/dates';
import type { Generated } from 'kysely';
import type { Flag } from '../flag';

interface Match {
  agencyId: string;
  nameKey: string;
  agentId: string;
}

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
    /** The month in which the move counts. A wrong clock can put `at` in another. */
    month: Month | null;
    /** Shared by the moves that are undone together. */
    batchId: string | null;
    /** The creator had never been assigned before. */
    isFirst: Flag;
  };
  /** `coverId` sees and works the creators of `agentId` on these days. */
  covers: { agencyId: string; agentId: string; coverId: string; from: Day; through: Day };
  /** The agent that the owner confirmed for a name in the export's manager column, and in its group column. */
  managerMatches: Match;
  groupMatches: Match;
  /** The move that the portal suggested for a creator, and that the owner turned down. */
  declinedMoves: { agencyId: string; creatorId: string; toId: string };
  /** Rows stay once their month has begun, so that they wait again if the month before it reopens. */
  scheduledMoves: {
    id: Generated<number>;
    agencyId: string;
    creatorId: string;
    month: Month;
    toId: string | null;
    batchId: string;
    /** The batch of the owner's later word on this creator. Undoing that batch brings this row back. */
    replacedBy: string | null;
  };
  /** The agents that a month ended with. */
  closedTeams: { agencyId: string; month: Month; agentId: string; closedAt: string | null };
}
