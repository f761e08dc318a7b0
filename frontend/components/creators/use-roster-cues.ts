import type { View } from '@agency/core/roster/filter';
import { daysAndHoursText, useWords } from '@/components/pace/wording';
import { useRead } from '@/hooks/use-read';
import { getRosterCues } from './endpoints';

interface Cues {
  /** Due days by creator. */
  followUps: ReadonlyMap<string, string>;
  /** What a creator's row adds in the view on show. `undefined` in a view that adds nothing. */
  detailOf: (creatorId: string) => string | undefined;
}

/** What the list needs from notes and milestones. They speak of today, so a past month skips them. */
export function useRosterCues(view: View, skip: boolean): Cues {
  const words = useWords();
  const { t, format } = words;
  const cues = useRead(getRosterCues, undefined, { skip }).data;
  const followUps = new Map(cues?.followUps.map(({ creatorId, dueOn }) => [creatorId, dueOn]));
  const milestones = new Map(cues?.milestones.map((milestone) => [milestone.creatorId, milestone]));

  function milestoneText(creatorId: string): string {
    const milestone = milestones.get(creatorId);
    if (!milestone) return '';
    const progress = daysAndHoursText(words, {
      liveDays: milestone.liveDays?.least ?? null,
      liveMinutes: milestone.liveMinutes?.least ?? null,
      daysTarget: milestone.criteria.liveDays,
      hoursTarget: milestone.criteria.liveHours,
    });
    return t(milestone.met ? 'creators.milestoneMet' : 'creators.milestoneDue', {
      progress,
      date: format.day(milestone.dueDate),
    });
  }

  function detailOf(creatorId: string): string | undefined {
    if (view === 'follow_ups')
      return t('creators.followUpDue', { date: format.day(followUps.get(creatorId)) });
    return view === 'new' ? milestoneText(creatorId) : undefined;
  }

  return { followUps, detailOf };
}
