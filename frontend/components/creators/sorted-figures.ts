import { reachedShare, remainingOf, shortfallOf } from '@agency/core/pace/display';
import { spareDaysOf } from '@agency/core/pace/valid-days';
import type { Creator } from '@agency/core/roster/api';
import type { SortKey } from '@agency/core/roster/sort';
import { tierChanceOf } from '@agency/core/roster/tier-aim';
import { nameOf } from '@/components/pace/pace-look';
import { chanceText, outOf, type Words } from '@/components/pace/wording';

export const SORT_LABELS = {
  diamonds: 'figures.diamonds',
  reached: 'figures.reached',
  projected: 'figures.projected',
  shortfall: 'creators.sort.shortfall',
  remaining: 'figures.remaining',
  requiredDaily: 'figures.requiredDaily',
  target: 'figures.target',
  chance: 'odds.title',
  tierChance: 'creators.sort.tierChance',
  liveDays: 'figures.liveDays',
  liveHours: 'figures.liveHours',
  spareDays: 'creators.sort.spareDays',
  quietDays: 'creators.sort.quietDays',
  lastMonth: 'figures.lastMonth',
  joined: 'creators.sort.joined',
  tier: 'figures.tier',
  name: 'creators.sort.name',
} as const satisfies Record<SortKey, string>;

/** Each figure that a list can be sorted by, as a row prints it. */
export const SORTED_FIGURES: Record<SortKey, (words: Words, creator: Creator) => string> = {
  diamonds: ({ format }, creator) => format.number(creator.diamonds),
  reached: ({ format }, creator) => format.percent(reachedShare(creator)),
  projected: ({ format }, creator) => format.number(creator.projected),
  shortfall({ format }, creator) {
    const shortfall = shortfallOf(creator);
    return format.number(shortfall && Math.max(0, shortfall));
  },
  remaining: ({ format }, creator) => format.number(remainingOf(creator)),
  requiredDaily: ({ format }, creator) => format.number(creator.requiredDaily),
  target: ({ format }, creator) => format.number(creator.target),
  chance: (words, { chance }) =>
    chance === 1 || chance === 0
      ? words.t(chance ? 'pace.reached' : 'pace.missed')
      : chanceText(words, chance),
  tierChance: (words, creator) => chanceText(words, tierChanceOf(creator)),
  liveDays: (words, creator) => outOf(words, words.format.number(creator.liveDays), creator.daysTarget),
  liveHours: (words, creator) => outOf(words, words.format.hours(creator.liveMinutes), creator.hoursTarget),
  spareDays: ({ t, format }, creator) =>
    creator.daysPace === 'out_of_reach' ? t('pace.days.out_of_reach') : format.number(spareDaysOf(creator)),
  quietDays: ({ format }, creator) => format.number(creator.quietDays),
  lastMonth: ({ format }, creator) => format.number(creator.lastMonthDiamonds),
  joined: ({ format }, creator) => format.fullDay(creator.joinedOn),
  tier: ({ format }, creator) => creator.tier ?? format.number(null),
  name: (_, creator) => nameOf(creator),
};
