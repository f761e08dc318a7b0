import type { Roster } from '@agency/core/roster/api';
import { monthOf, type Day, type Month } from '@agency/core/calendar/dates';
import { planOf, type TargetRow } from '@agency/core/targets/table';
import { useMemo } from 'react';
import { useAgency } from '@/hooks/use-agency';
import { useCall, type Query } from '@/hooks/use-call';

export interface Plan extends Roster {
  creators: TargetRow[];
}

/** This month goes unnamed, so that the roster is shared with the other screens. */
export function planInput(month: Month, today: Day): { query: { month: Month | undefined } } {
  return { query: { month: month === monthOf(today) ? undefined : month } };
}

/** A month's roster, with what each creator had the month before. */
export function useTargetTable(month: Month): Query<Plan> {
  const input = planInput(month, useAgency().agency.today);
  const rosterQuery = useCall('listCreators', input);
  const baselinesQuery = useCall('getTargetBaselines', input);
  const roster = rosterQuery.data;
  const baselines = baselinesQuery.data?.baselines;
  const data = useMemo(
    () => roster && baselines && { ...roster, creators: planOf(roster.creators, baselines, roster) },
    [roster, baselines],
  );
  const error = rosterQuery.error ?? baselinesQuery.error;
  return {
    data,
    error,
    loading: !data && !error,
    fetching: rosterQuery.fetching || baselinesQuery.fetching,
    refetch: () => {
      rosterQuery.refetch();
      baselinesQuery.refetch();
    },
  };
}
