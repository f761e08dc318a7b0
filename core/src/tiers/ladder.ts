const UK_FLOORS = [0, 100, 200, 300, 500, 700, 1000, 1600, 2500, 5000];
const BRAZIL_FLOORS = [0, 40, 80, 150, 250, 350, 500, 800, 1200, 1600];

/** The least diamonds of last month for tier 1, tier 2 and so on. Floors are regional. */
export function defaultTierFloors(country: string): number[] {
  return (country === 'BR' ? BRAZIL_FLOORS : UK_FLOORS).map((thousands) => thousands * 1000);
}

/** The tier, from 1, that a month's diamonds earn. */
function tierEarnedBy(diamonds: number, floors: readonly number[]): number {
  const above = floors.findIndex((floor) => floor > diamonds);
  return above === -1 ? floors.length : above;
}

/** The portal's word wins; otherwise last month's diamonds decide. Our own tiers are "1", "2", … */
export function tierOf(
  standing: { statedTier: string | null; lastMonthDiamonds: number | null },
  floors: readonly number[],
): string | null {
  const { statedTier, lastMonthDiamonds } = standing;
  if (statedTier !== null || lastMonthDiamonds === null) return statedTier;
  return String(tierEarnedBy(lastMonthDiamonds, floors));
}

interface Tiered {
  tier: string | null;
  lastMonthDiamonds: number | null;
}

/** The creator's place on the ladder, from 1. Last month's diamonds place a tier whose name has no number. */
function presentTierOf({ tier, lastMonthDiamonds }: Tiered, floors: readonly number[]): number {
  const numbered = Number(tier?.match(/\d+/)?.[0]);
  return numbered >= 1 && numbered <= floors.length ? numbered : tierEarnedBy(lastMonthDiamonds ?? 0, floors);
}

/** The diamonds that keep the creator in their tier. */
export function presentTierFloor(creator: Tiered, floors: readonly number[]): number {
  return floors[presentTierOf(creator, floors) - 1] ?? 0;
}

/** `null` at the top of the ladder. */
export function nextTierFloor(diamonds: number, floors: readonly number[]): number | null {
  return floors[tierEarnedBy(diamonds, floors)] ?? null;
}

interface TierDistance {
  toKeepTier: number | null;
  toNextTier: number | null;
  /** The tier that `toNextTier` leads to. */
  nextTier: number | null;
  /** The month's diamonds already earn a tier above the present one. */
  outgrown: boolean;
}

export function tierDistanceOf(
  creator: Tiered,
  diamonds: number | null,
  floors: readonly number[],
): TierDistance {
  if (diamonds === null) return { toKeepTier: null, toNextTier: null, nextTier: null, outgrown: false };
  const present = presentTierOf(creator, floors);
  const highest = Math.max(present, tierEarnedBy(diamonds, floors));
  const nextFloor = floors[highest];
  return {
    toKeepTier: Math.max(0, (floors[present - 1] ?? 0) - diamonds),
    toNextTier: nextFloor === undefined ? null : nextFloor - diamonds,
    nextTier: nextFloor === undefined ? null : highest + 1,
    outgrown: highest > present,
  };
}
