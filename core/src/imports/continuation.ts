import { dayIn, dayOfMonth, monthOf } from '../calendar/dates';
import { finishedIn, type Reading } from '../figures/readings';
import { unusablePeriod } from './refusals';
import type { CreatorFacts } from './register';
import type { Round } from './rounds';

/**
 * A period that starts mid-month adds to the day before it. Throws a `FileRefusal` unless the agency has that
 * day, finished. Every earlier period passed this check too, so there is then no gap back to the 1st.
 */
export function requireDayBefore(
  round: Round,
  creators: Iterable<CreatorFacts>,
  readingsOf: (creatorId: string) => Reading[],
): void {
  const month = monthOf(round.from);
  const eve = dayOfMonth(round.from) - 1;
  const isFinished = finishedIn(month);
  let lastFinished = 0;
  // Groups may be exported apart, so that one has the whole day and another only its morning.
  const evesByGroup = new Map<string | null, Reading[]>();
  for (const { id, portalGroup: group } of creators) {
    for (const reading of readingsOf(id)) {
      if (reading.day > eve || reading.diamonds === null) continue;
      if (isFinished(reading)) lastFinished = Math.max(lastFinished, reading.day);
      if (reading.day === eve && !evesByGroup.get(group)?.push(reading)) evesByGroup.set(group, [reading]);
    }
  }

  const listedGroups = [...new Set(round.rows.map(({ listing }) => listing.group))];
  const isUnfinished = (group: string | null): boolean =>
    group !== null && evesByGroup.get(group)?.some(isFinished) === false;
  if (lastFinished === eve && !listedGroups.some(isUnfinished)) return;
  throw unusablePeriod(evesByGroup.size > 0 ? 'unfinished' : 'no_start', round, round.through, {
    fileName: round.name,
    missingFrom: dayIn(month, Math.min(lastFinished + 1, eve)),
    missingThrough: dayIn(month, eve),
  });
}
