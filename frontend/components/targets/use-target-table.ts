import { addMonths, monthOf, type Month } from '@agency/core/calendar/dates';
import type { Roster } from '@agency/core/roster/api';
import { baselinesOf } from '@agency/core/targets/baseline';
import { tableRows, type TargetRow } from '@agency/core/targets/table';
import { useEffect, useMemo } from 'react';
import { useRoster } from '@/components/creators/use-roster';
import { useAgency } from '@/hooks/use-agency';
import { useRead, type Reading } from '@/hooks/use-read';
import { invalidate } from '@/store/endpoints';
import { getTargetBaselines, getTargetSettings, listClearedTargets } from './endpoints';

export interface MonthTable extends Roster {
  creators: TargetRow[];
}

/** A month's roster, with what each creator had the month before. */
export function useTargetTable(month: Month): Reading<MonthTable> {
  const { today, tierFloors, carryTargets: carries } = useAgency().agency;
  const ahead = month > monthOf(today);
  const own = useRoster(month);
  // The month before one that lies ahead is still open. Its roster follows each change without being read whole.
  const before = useRoster(ahead ? addMonths(month, -1) : month);
  const closed = useRead(getTargetBaselines, { query: { month } }, { skip: ahead });
  const removed = useRead(listClearedTargets, { query: { month } }, { skip: !ahead });
  const settings = useRead(getTargetSettings, undefined, { skip: !ahead });

  const [roster, lastRoster, baselines] = [own.data, before.data, closed.data?.baselines];
  const [cleared, standingRule] = [removed.data?.cleared, settings.data?.standingRule];
  const data = useMemo(() => {
    const results = ahead ? lastRoster && baselinesOf(lastRoster.creators, lastRoster.month) : baselines;
    const opening = cleared && standingRule && { month, cleared, standingRule, carries, tierFloors };
    if (roster?.month !== month || !results || (ahead && !opening)) return undefined;
    const creators = tableRows(roster.creators, results, roster, opening);
    // "Last month" sorts by the result that the table shows, which may be a projection.
    for (const row of creators) row.lastMonthDiamonds = row.lastResult;
    return { ...roster, creators };
  }, [month, ahead, roster, lastRoster, baselines, cleared, standingRule, carries, tierFloors]);

  const monthHasTurned = roster !== undefined && monthOf(roster.today) !== monthOf(today);
  useEffect(() => {
    if (monthHasTurned) void invalidate('agency', 'roster');
  }, [monthHasTurned]);

  const readings = [own, before, closed, removed, settings];
  const error = readings.find((reading) => reading.error)?.error;
  return {
    data,
    error,
    loading: !data && !error,
    fetching: readings.some((reading) => reading.fetching),
    refetch: () => void invalidate('roster', 'targets'),
  };
}
