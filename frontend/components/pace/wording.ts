import { chanceWordOf, tenthsOf } from '@agency/core/pace/chance';
import type { Creator } from '@agency/core/roster/api';
import type { TierAim } from '@agency/core/roster/tier-aim';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/use-format';
import { leftToRight } from '@/utils/bidi';
import type { Format } from '@/utils/format';

/** One language's labels and its way of writing numbers. */
export interface Words {
  t: TFunction;
  format: Format;
}

export function useWords(): Words {
  const { t } = useTranslation();
  const format = useFormat();
  return { t, format };
}

/** "4,648 to tier 2" */
export function tierAimText({ t, format }: Words, { kind, tier, remaining }: TierAim): string {
  return t(`pace.tierAim.${kind}`, { diamonds: format.number(remaining), tier });
}

/** "Possible" */
export function chanceText({ t, format }: Words, chance: number | null): string {
  return chance === null ? format.number(null) : t(`odds.${chanceWordOf(chance)}`);
}

/** "About 4 in 10" */
export function tenthsText({ t, format }: Words, chance: number): string {
  const tenths = tenthsOf(chance);
  if (tenths < 1) return t('odds.underOne');
  return tenths > 9 ? t('odds.overNine') : t('odds.about', { tenths: format.number(tenths) });
}

/** "7/8", or "7" without a target. */
export function outOf({ format }: Words, done: string, target: number | null): string {
  return target === null ? done : leftToRight(`${done}/${format.number(target)}`);
}

type Activity = Pick<Creator, 'liveDays' | 'liveMinutes' | 'daysTarget' | 'hoursTarget'>;

/** "7/8 days · 15/20 h", for the measures that have a target. */
export function daysAndHoursText(
  words: Words,
  { liveDays, liveMinutes, daysTarget, hoursTarget }: Activity,
): string {
  const { t, format } = words;
  return [
    daysTarget &&
      t('pace.daysOf', { count: daysTarget, progress: outOf(words, format.number(liveDays), daysTarget) }),
    hoursTarget && t('pace.hoursOf', { progress: outOf(words, format.hours(liveMinutes), hoursTarget) }),
  ]
    .filter(Boolean)
    .join(' · ');
}
