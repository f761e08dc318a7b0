import { DAY_MS, monthOf, type Day } from '@agency/core/calendar/dates';
import { noiseAt, seededRandom } from '../seeded-random';
import type { InventedCreator } from './invented-creators';

// The numbers are fitted to a month of figures that one agency published (AQUANETWORKTT/dan-battle-generator
// on GitHub): 5% of creators earn most diamonds, over a third are silent, and a month hangs on a few days.

type Curve = [rank: number, value: number][];

const LOG10_DIAMONDS_PER_LIVE_DAY: Curve = [
  [0.15, 1],
  [0.3, 1.75],
  [0.5, 2.35],
  [0.8, 3.12],
  [0.95, 3.85],
  [1, 4.45],
];
/** Outside their breaks. */
const CHANCE_OF_LIVE: Curve = [
  [0.115, 0],
  [0.19, 0.3],
  [0.5, 0.54],
  [0.8, 0.72],
  [1, 0.93],
];
/** Of a short break and of a long one alike. */
const CHANCE_OF_BREAK: Curve = [
  [0.15, 0.22],
  [0.5, 0.13],
  [0.8, 0.05],
  [1, 0.01],
];
const BREAK_DAYS = [6, 23];
/** A creator's fortune drifts to a new level over this many days. */
const DRIFT_DAYS = 20;
const SPREAD = { drift: 0.5, day: 1.1 };

export interface InventedDay {
  diamonds: number;
  liveMinutes: number;
  validDay: boolean;
}

const NO_LIVE: InventedDay = { diamonds: 0, liveMinutes: 0, validDay: false };

function valueAt(curve: Curve, rank: number): number {
  const above = curve.findIndex(([upTo]) => rank < upTo);
  const [toRank, to] = curve[above] ?? [1, 0];
  const [fromRank, from] = curve[above - 1] ?? [0, to];
  return from + ((to - from) * (rank - fromRank)) / (toRank - fromRank);
}

/** Turns even noise into a bell curve of spread 1, by Tukey's approximation. */
function bell(noise: number): number {
  return 4.91 * (noise ** 0.14 - (1 - noise) ** 0.14);
}

function isMember({ joinedOn, returning, leftOn }: InventedCreator, day: Day): boolean {
  if (leftOn !== null && day >= leftOn) return false;
  return day >= joinedOn || (returning && monthOf(day) < monthOf(joinedOn));
}

/** What a creator had earned on `day` by the time `now`, in milliseconds; by its end if none is given. */
export function inventedDay(creator: InventedCreator, day: Day, now = Infinity): InventedDay {
  const { rank, seed } = creator;
  const start = Date.parse(day);
  // Shifted, so that creators do not all start their breaks on the same days.
  const ownDay = start / DAY_MS + seed;
  const random = seededRandom(noiseAt(seed, ownDay) * 2 ** 32);
  const onBreak = BREAK_DAYS.some(
    (length) => noiseAt(seed, length, Math.floor(ownDay / length)) < valueAt(CHANCE_OF_BREAK, rank),
  );
  if (!isMember(creator, day) || onBreak || random() >= valueAt(CHANCE_OF_LIVE, rank)) return NO_LIVE;

  const level = (ahead: number): number =>
    bell(noiseAt(seed, DRIFT_DAYS, Math.floor(ownDay / DRIFT_DAYS) + ahead));
  const drift = level(0) + ((level(1) - level(0)) * (ownDay % DRIFT_DAYS)) / DRIFT_DAYS;
  const luck = Math.exp(SPREAD.drift * drift + SPREAD.day * bell(random()));
  const share = Math.min(1, Math.max(0, (now - start) / DAY_MS));
  const liveMinutes = Math.ceil((20 + random() * (60 + 270 * rank)) * share);
  const diamonds = Math.floor(10 ** valueAt(LOG10_DIAMONDS_PER_LIVE_DAY, rank) * luck * share);
  return { diamonds, liveMinutes, validDay: liveMinutes >= 60 };
}

export function inventedTotals(
  creator: InventedCreator,
  days: readonly Day[],
  now?: number,
): { diamonds: number; liveMinutes: number; liveDays: number } {
  const totals = { diamonds: 0, liveMinutes: 0, liveDays: 0 };
  for (const day of days) {
    const { diamonds, liveMinutes, validDay } = inventedDay(creator, day, now);
    totals.diamonds += diamonds;
    totals.liveMinutes += liveMinutes;
    totals.liveDays += Number(validDay);
  }
  return totals;
}
