import type { Day, Month } from '@agency/core/calendar/dates';
import type { Generated, Selectable } from 'kysely';
import type { Flag } from '../flag';

export interface CreatorsTable {
  id: string;
  agencyId: string;
  portalCreatorId: string | null;
  /** Empty while no row has named them. */
  handle: string;
  displayName: string;
  /** A membership. It alone decides which agent may see the creator. */
  agentId: string | null;
  everAssigned: Generated<Flag>;
  /** The export's manager column. */
  manager: string | null;
  /** The export's group column. */
  portalGroup: string | null;
  /** Stamp of the newest figures that listed the creator, so that a backfill cannot rename or revive them. */
  listedAt: string | null;
  joinedOn: Day | null;
  status: 'active' | 'left';
  /** Whether any figures show LIVE activity; `null` without figures. The ledger keeps it. */
  wentLive: Flag | null;
}

export type CreatorRow = Selectable<CreatorsTable>;

export interface CreatorMonth {
  agencyId: string;
  creatorId: string;
  month: Month;
}

export interface FigureTables {
  creators: CreatorsTable;
  /** `readings` is JSON, in the layout of figures/readings-codec.ts. */
  figures: CreatorMonth & { hadLive: Flag; readings: string };
}
