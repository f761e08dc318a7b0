import type { Day } from '../calendar/dates';
import { LIMITS } from '../contract/limits';
import type { Measure, TierMove } from '../figures/readings';

export const LONGEST_NAME = 200;

/** More than this is a fault in the source. A stream counts on the day it began, so minutes get some slack. */
export const MOST_IN_MONTH: Record<Measure, number> = {
  diamonds: LIMITS.diamonds,
  liveMinutes: 40 * 24 * 60,
  liveDays: 31,
};

/** `null` is "not stated". */
export type Amounts = Record<Measure, number | null>;

/** A creator's running totals at the end of `through`. */
export interface DatedTotals extends Amounts {
  through: Day;
  tier: string | null;
  tierMove: TierMove | null;
}

/** What one report says of one creator. */
export interface Listing {
  /** Its row in a file, or its place in a feed. */
  row: number;
  /** `null` when absent or not to be trusted, in which case the handle identifies the creator. */
  portalCreatorId: string | null;
  handle: string;
  displayName: string | null;
  joinedOn: Day | null;
  manager: string | null;
  left: boolean;
  /** Each counts from the 1st of its month, or from the report's `from` when that is later. */
  totals: DatedTotals[];
  /** The final totals of the month before the report's. */
  lastMonth: Amounts | null;
}

/** One source's word on a period: an export file, or a pull of the portal's feed. */
export interface SourceFigures {
  /** Names the source in a refusal. */
  source: string;
  /** When the figures were taken, in milliseconds. */
  takenAt: number;
  from: Day;
  through: Day;
  listings: Listing[];
}

/** Handles are the same whatever their case, with or without a leading `@`. */
export function handleKey(handle: string): string {
  return handle.replace(/^@/, '').toLowerCase();
}
