import { monthOf, type Month } from '@agency/core/calendar/dates';
import type { Roster } from '@agency/core/roster/api';
import { useAgency } from '@/hooks/use-agency';
import { useRead, type Reading } from '@/hooks/use-read';
import { listCreators, rosterInput } from './endpoints';

/** A month's creators, by default this month's, without the leavers who have nothing in it. */
export function useRoster(month?: Month, options?: { skip?: boolean }): Reading<Roster> {
  const { today } = useAgency().agency;
  return useRead(listCreators, rosterInput(month === monthOf(today) ? undefined : month), options);
}
