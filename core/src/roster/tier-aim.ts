import { monthOf } from '../calendar/dates';
import { chanceOf, chanceWordOf } from '../pace/chance';
import { isProjecting, type Period } from '../pace/display';
import { daysToGo } from '../pace/pace';
import { requiredPerDay } from '../pace/progress';
import type { Creator } from './api';

/** So little of a tier's diamonds remains that the creator is near it whatever the odds. */
const LAST_STRETCH = 0.1;
/** With no more than this share remaining, they are near it unless it is unlikely. */
const IN_SIGHT = 0.5;

/** The tier that a creator is working towards: their own until it is safe, and then the next. */
export interface TierAim {
  kind: 'keep' | 'next';
  tier: string;
  /** The month's diamonds that it takes. */
  floor: number;
  remaining: number;
  requiredDaily: number;
  chance: number | null;
}

/** The odds of earning this many more diamonds in the month. */
function chanceOfMore(creator: Creator, remaining: number | null): number | null {
  const { diamonds, figuresThrough } = creator;
  if (!remaining || diamonds === null || figuresThrough === null) return null;
  return chanceOf({ ...creator, target: diamonds + remaining }, monthOf(figuresThrough));
}

/** The odds of the nearer aim. */
export function tierChanceOf(creator: Creator): number | null {
  return chanceOfMore(creator, creator.toKeepTier || creator.toNextTier);
}

function aimAt(creator: Creator, kind: TierAim['kind'], period: Period): TierAim | null {
  const remaining = kind === 'keep' ? creator.toKeepTier : creator.toNextTier;
  if (!remaining || !isProjecting(creator, period)) return null;
  const floor = (creator.diamonds ?? 0) + remaining;
  return {
    kind,
    tier: String(kind === 'keep' ? creator.tier : creator.nextTier),
    floor,
    remaining,
    requiredDaily: requiredPerDay(floor, creator.diamonds, daysToGo(creator, period.month, period.today)),
    chance: chanceOfMore(creator, remaining),
  };
}

/** Keeping the tier while that is open, and the next one. None once the creator's month is settled. */
export function tierAimsOf(creator: Creator, period: Period): TierAim[] {
  return [aimAt(creator, 'keep', period), aimAt(creator, 'next', period)].filter((aim) => aim !== null);
}

/** The nearer aim, when it is close enough to be worth a push. */
export function nearTierAim(creator: Creator, period: Period): TierAim | null {
  const remaining = creator.toKeepTier || creator.toNextTier;
  const share = remaining ? remaining / (remaining + (creator.diamonds ?? 0)) : 1;
  if (share > IN_SIGHT) return null;
  const aim = aimAt(creator, creator.toKeepTier ? 'keep' : 'next', period);
  const hopeful = chanceWordOf(aim?.chance ?? 0) !== 'unlikely';
  return hopeful || share <= LAST_STRETCH ? aim : null;
}
