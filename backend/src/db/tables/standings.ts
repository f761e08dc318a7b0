import type { Standing } from '@agency/core/pace/standing';
import type { Flag } from '../flag';
import type { CreatorMonth } from './figures';

export type StandingRow = CreatorMonth &
  Omit<Standing, 'silent' | 'curve'> & {
    carried: Flag;
    silent: Flag;
    /** JSON: the month's running total of diamonds. */
    curve: string;
  };

export interface StandingTables {
  /** Who had each creator when a month ended. No row means unassigned. */
  closedAssignments: CreatorMonth & { agentId: string };
  standings: StandingRow;
}
