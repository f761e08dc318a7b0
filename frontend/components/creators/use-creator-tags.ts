import type { Creator } from '@agency/core/roster/api';
import type { Period } from '@agency/core/pace/display';
import { isEarlyEstimate, joinedDuring } from '@agency/core/pace/explanation';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

export interface CreatorTag {
  label: string;
  tone: Tone;
}

/** What a reader should know beside the figures, most important first. */
export function useCreatorTags(creator: Creator, period: Period): CreatorTag[] {
  const { t } = useTranslation();
  const format = useFormat();
  const joined = joinedDuring(creator, period.month);
  const notes: [boolean, () => string, Tone][] = [
    [creator.status === 'left', () => t('pace.left'), 'grey'],
    [creator.neverLive, () => t('pace.neverLive'), 'amber'],
    [creator.atRisk && creator.silent, () => t('pace.silent'), 'red'],
    [joined !== null, () => t('pace.joinedOn', { date: format.day(joined) }), 'blue'],
    [isEarlyEstimate(creator, period), () => t('pace.earlyEstimate'), 'grey'],
  ];
  return notes.flatMap(([applies, label, tone]) => (applies ? [{ label: label(), tone }] : []));
}
