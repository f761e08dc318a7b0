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

/** One creator's row in an export, or their entry in the feed. */
export interface Listing {
  /** Its row in a file, or its place in a feed. */
  row: number;
  /** `null` when absent or not to be trusted, in which case the handle identifies the creator. */
  portalCreatorId: string | null;
  /** Empty when the row has no username. */
  handle: string;
  displayName: string | null;
  joinedOn: Day | null;
  manager: string | null;
  /** The creator's group in the portal. */
  group: string | null;
  left: boolean;
  /** Each counts from the 1st of its month, or from the source's `from` when that is later. */
  totals: DatedTotals[];
  /** The final totals of the month before the source's period. */
  lastMonth: Amounts | null;
}

/** The figures for one period, from an export file or from a pull of the portal's feed. */
export interface SourceFigures {
  /** Names the source in a refusal. */
  source: string;
  /** When the figures were taken, in milliseconds. */
  takenAt: number;
  /** Whether the source stated that time. A file with none in its name counts as taken at upload. */
  dated: boolean;
  from: Day;
  through: Day;
  listings: Listing[];
}

/** Handles are the same whatever their case, with or without a leading `@`. */
export function handleKey(handle: string): string {
  return handle.replace(/^@/, '').toLowerCase();
}
