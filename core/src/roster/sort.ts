import type { Creator } from './api';
import { remainingOf, shortfallOf } from '../pace/display';
import { spareDaysOf } from '../pace/valid-days';
import { tierChanceOf } from './tier-aim';
import type { View } from './filter';
import { foldedName, foldText } from '../text/search';
import { shareOfTarget } from '../pace/totals';

export const SORT_KEYS = [
  'diamonds',
  'reached',
  'projected',
  'shortfall',
  'remaining',
  'requiredDaily',
  'target',
  'chance',
  'tierChance',
  'liveDays',
  'liveHours',
  'spareDays',
  'quietDays',
  'lastMonth',
  'joined',
  'tier',
  'name',
] as const;
export type SortKey = (typeof SORT_KEYS)[number];

export interface RosterSort {
  key: SortKey;
  descending: boolean;
}

/** Pads numbers, so that tier 10 follows tier 9. */
function tierRank(tier: string): string {
  return foldText(tier).replace(/\d+/g, (digits) => digits.padStart(6, '0'));
}

const VALUE_OF: Record<SortKey, (creator: Creator) => number | string | null> = {
  diamonds: (creator) => creator.diamonds,
  reached: (creator) => shareOfTarget(creator.diamonds, creator.target),
  projected: (creator) => creator.projected,
  shortfall: shortfallOf,
  remaining: remainingOf,
  requiredDaily: (creator) => creator.requiredDaily,
  target: (creator) => creator.target,
  chance: (creator) => creator.chance,
  tierChance: tierChanceOf,
  liveDays: (creator) => creator.liveDays,
  liveHours: (creator) => creator.liveMinutes,
  spareDays: spareDaysOf,
  quietDays: (creator) => creator.quietDays,
  joined: (creator) => creator.joinedOn,
  lastMonth: (creator) => creator.lastMonthDiamonds,
  tier: (creator) => (creator.tier === null ? null : tierRank(creator.tier)),
  name: foldedName,
};

const LEAST_FIRST: readonly SortKey[] = ['name', 'remaining', 'spareDays', 'joined'];

/** A key in the direction that people first want it. */
export function naturalSort(key: SortKey): RosterSort {
  return { key, descending: !LEAST_FIRST.includes(key) };
}

const VIEW_ORDER: Partial<Record<View, SortKey>> = {
  at_risk: 'shortfall',
  behind: 'shortfall',
  near_tier: 'tierChance',
  days_hours: 'spareDays',
  new: 'joined',
  dormant: 'lastMonth',
  never_live: 'name',
};

/** The order of a ready-made view until another is chosen. */
export function sortOfView(view: View = 'all'): RosterSort {
  return naturalSort(VIEW_ORDER[view] ?? 'diamonds');
}

function compare<T extends number | string>(a: T, b: T): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

/** Unknown values come last in both directions, and ties go by diamonds and then by name. */
export function sortRoster<Row extends Creator>(
  creators: readonly Row[],
  { key, descending }: RosterSort,
): Row[] {
  const sign = descending ? -1 : 1;
  return creators
    .map((creator) => ({ creator, value: VALUE_OF[key](creator), name: foldedName(creator) }))
    .sort((a, b) => {
      const byValue =
        a.value === null || b.value === null
          ? Number(a.value === null) - Number(b.value === null)
          : sign * compare(a.value, b.value);
      const byDiamonds = (b.creator.diamonds ?? 0) - (a.creator.diamonds ?? 0);
      return byValue || byDiamonds || compare(a.name, b.name) || compare(a.creator.id, b.creator.id);
    })
    .map(({ creator }) => creator);
}

/** The tiers that occur, lowest first. */
export function tiersAmong(creators: readonly Creator[]): string[] {
  const tiers = new Set(creators.flatMap((creator) => creator.tier ?? []));
  return [...tiers].sort((a, b) => compare(tierRank(a), tierRank(b)));
}
