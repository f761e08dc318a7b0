import type { Period } from '@agency/core/pace/display';
import { isEarlyEstimate, joinedDuring } from '@agency/core/pace/explanation';
import { quietnessOf } from '@agency/core/pace/quiet';
import type { Creator } from '@agency/core/roster/api';
import { nearTierAim } from '@agency/core/roster/tier-aim';
import { tierAimText, type Words } from '@/components/pace/wording';
import type { Tone } from '@/constants/theme';

export interface CreatorTag {
  label: string;
  tone: Tone;
}

function tag(label: string | false | null | undefined, tone: Tone): CreatorTag[] {
  return label ? [{ label, tone }] : [];
}

/** Why nothing is coming in. It explains "At risk" beside a good projection. */
function absenceTags({ t, format }: Words, creator: Creator): CreatorTag[] {
  if (creator.status === 'left') return tag(t('pace.left'), 'grey');
  if (creator.unlisted) return tag(t('pace.unlisted', { date: format.day(creator.unlistedSince) }), 'amber');
  if (creator.neverLive) return tag(t('pace.neverLive'), 'amber');
  const quiet = creator.atRisk && creator.silent && t('pace.quiet', { count: creator.quietDays ?? 0 });
  return tag(quiet, quietnessOf(creator) === 'dormant' ? 'grey' : 'red');
}

function startTags({ t, format }: Words, creator: Creator, period: Period): CreatorTag[] {
  const joined = joinedDuring(creator, period.month);
  return [
    ...tag(joined && t('pace.joinedOn', { date: format.day(joined) }), 'blue'),
    ...tag(isEarlyEstimate(creator, period) && t('pace.earlyEstimate'), 'grey'),
  ];
}

/** What a reader of a creator's page should know beside the figures, most important first. */
export function pageTags(words: Words, creator: Creator, period: Period, cover: string | null): CreatorTag[] {
  return [...tag(cover, 'violet'), ...absenceTags(words, creator), ...startTags(words, creator, period)];
}

/** A row also names a tier that is near. */
export function rowTags(words: Words, creator: Creator, period: Period, cover?: string | null): CreatorTag[] {
  const aim = nearTierAim(creator, period);
  return [
    ...tag(cover, 'violet'),
    ...absenceTags(words, creator),
    ...tag(aim && tierAimText(words, aim), 'violet'),
    ...startTags(words, creator, period),
  ];
}
