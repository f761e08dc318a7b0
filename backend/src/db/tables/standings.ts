import type { Month } from '@agency/core/calendar/dates';
import type { Standing } from '@agency/core/pace/standing';
import type { Generated } from 'kysely';
import type { CreatorMonth, CreatorRow } from './figures';

export interface StandingTables {
  /** One for each row of `figures`. `curve` is JSON: the month's running total of diamonds. */
  standings: CreatorMonth & Standing & { curve: string };
  /** The version of the rules that an agency's standings follow. */
  standingRules: {
    agencyId: string;
    version: number;
    /** While they are being rebuilt, the last creator done, in the order of ids. */
    rebuiltThrough: string | null;
  };
  /** The latest steps of `rosterVersion` that changed only a few creators. `creatorIds` is JSON. */
  rosterChanges: {
    id: Generated<number>;
    agencyId: string;
    fromVersion: number;
    toVersion: number;
    creatorIds: string;
  };
  /** The creators that an agency had when a month ended. */
  closedRosters: CreatorMonth & Pick<CreatorRow, 'status' | 'joinedOn'>;
  /** Who had each creator when a month ended. No row means unassigned. */
  closedAssignments: CreatorMonth & { agentId: string };
  /** The tier ladder that a month ended with, as JSON. It also holds for later closed months that have no row. */
  closedTierFloors: { agencyId: string; month: Month; floors: string };
}
