import type { Bounds, Milestone } from '@agency/core/milestones/milestones';
import { useWords, type Words } from '@/components/pace/wording';

type MilestoneText = { milestone: string; days: string; hours: string };

/** A milestone's name, and its progress as "5 of 7", or "5–8 of 7" where the figures are days apart. */
export function useMilestoneText(words?: Words): (milestone: Milestone) => MilestoneText {
  const own = useWords();
  const { t, format } = words ?? own;
  // Rounded down to a tenth of an hour, so that 599 minutes never read as ten hours.
  const hours = (minutes: number): string => format.hours(minutes - (minutes % 6));

  function progress(bounds: Bounds | null, goal: number, print: (value: number) => string): string {
    if (!bounds) return t('milestones.progress', { value: format.number(null), goal });
    const ends = new Set([print(bounds.least), print(bounds.most ?? bounds.least)]);
    return t('milestones.progress', { value: [...ends].join('–'), goal });
  }

  return ({ kind, criteria, liveDays, liveMinutes }) => ({
    milestone: t(`milestones.${kind}`),
    days: progress(liveDays, criteria.liveDays, format.number),
    hours: progress(liveMinutes, criteria.liveHours, hours),
  });
}
