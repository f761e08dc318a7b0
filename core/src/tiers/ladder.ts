const UK_FLOORS = [0, 100, 200, 300, 500, 700, 1000, 1600, 2500, 5000];
const BRAZIL_FLOORS = [0, 40, 80, 150, 250, 350, 500, 800, 1200, 1600];

/** The least diamonds of last month for tier 1, tier 2 and so on. Floors are regional. */
export function defaultTierFloors(country: string): number[] {
  return (country === 'BR' ? BRAZIL_FLOORS : UK_FLOORS).map((thousands) => thousands * 1000);
}

/** The portal's word wins; otherwise last month's diamonds decide. Our own tiers are "1", "2", … */
export function tierOf(
  standing: { statedTier: string | null; lastMonthDiamonds: number | null },
  floors: readonly number[],
): string | null {
  const { statedTier, lastMonthDiamonds } = standing;
  if (statedTier !== null || lastMonthDiamonds === null) return statedTier;
  const above = floors.findIndex((floor) => floor > lastMonthDiamonds);
  return String(above === -1 ? floors.length : above);
}

/** `null` at the top of the ladder. */
export function nextTierFloor(diamonds: number, floors: readonly number[]): number | null {
  return floors.find((floor) => floor > diamonds) ?? null;
}
