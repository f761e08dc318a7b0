import type { TargetChange } from '@agency/core/targets/api';
import type { Month } from '@agency/core/calendar/dates';
import type { TargetMeasure, Targets } from '@agency/core/targets/measures';
import type { Generated } from 'kysely';
import type { CreatorMonth } from './figures';

/**
 * Where a target came from. `set` is by a person, who may also have cleared it. `provisional` and `rule` are
 * by the standing rule, before and after last month became final. Only `unset` is open to carry-over.
 */
export type TargetState = 'unset' | 'set' | 'carried' | 'provisional' | 'rule';

export type StoredTargets = Targets & Record<`${TargetMeasure}State`, TargetState>;

export interface TargetChangesTable {
  id: Generated<number>;
  agencyId: string;
  creatorId: string;
  month: Month;
  measure: TargetMeasure;
  was: number | null;
  wasState: TargetState;
  value: number | null;
  cause: TargetChange['cause'];
  /** Shared by the edits of one call, which are undone together. */
  batchId: string | null;
  /** A membership. */
  actorId: string | null;
  at: string;
}

export interface TargetsTables {
  targets: CreatorMonth & StoredTargets;
  targetChanges: TargetChangesTable;
  /** A batch whose history is being written ahead of its targets, and does not count yet. */
  pendingBatches: { id: string; agencyId: string; expiresAt: string };
  /** All but the id are JSON. An agency that has changed none of them has no row. */
  targetSettings: { agencyId: string; levels: string; standingRule: string; openingRules: string };
  /** The agency's own goal has no agent. */
  goals: { agencyId: string; month: Month; agentId: string | null; diamonds: number };
}
