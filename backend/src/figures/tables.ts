import type { Day, Month } from '@agency/core/calendar';
import type { Standing } from '@agency/core/standing';
import type { Generated, Selectable } from 'kysely';
import type { Flag } from '../db/schema';

export interface CreatorsTable {
  id: string;
  agencyId: string;
  portalCreatorId: string | null;
  handle: string;
  displayName: string;
  /** A membership. It alone decides which agent may see the creator. */
  agentId: string | null;
  everAssigned: Generated<Flag>;
  /** The export's manager column. */
  manager: string | null;
  /** Stamp of the newest report that described the creator, so that a backfill cannot rename or revive them. */
  listedAt: string | null;
  joinedOn: Day | null;
  status: 'active' | 'left';
  /** Whether any figures show LIVE activity; `null` without figures. The ledger keeps it. */
  wentLive: Flag | null;
}

export type CreatorRow = Selectable<CreatorsTable>;

interface CreatorMonth {
  agencyId: string;
  creatorId: string;
  month: Month;
}

export type StandingRow = CreatorMonth &
  Omit<Standing, 'silent' | 'curve'> & {
    carried: Flag;
    silent: Flag;
    /** JSON: the month's running total of diamonds. */
    curve: string;
  };

export interface FigureTables {
  creators: CreatorsTable;
  /** `readings` is JSON, in the layout of figures/readings-codec.ts. */
  figures: CreatorMonth & { hadLive: Flag; readings: string };
  /** A row with no diamonds is a cleared target, which stops carry-over. */
  targets: CreatorMonth & { diamonds: number | null; carried: Flag };
  /** Who had each creator when a month ended. No row means unassigned. */
  closedAssignments: CreatorMonth & { agentId: string };
  standings: StandingRow;
}
