import type { Day, Month } from '@agency/core/calendar';
import { useAgency } from '@/hooks/use-agency';
import { useMonthParam } from '@/hooks/use-roster-query';

interface MonthOnShow {
  /** `MonthPicker`'s props. */
  picker: { month: Month; today: Day; onChange: (month: Month) => void };
  /** For a call or a link. */
  query: { month?: Month };
  isPresent: boolean;
}

export function useMonth(): MonthOnShow {
  const { today } = useAgency().agency;
  const { month, otherMonth, setMonth } = useMonthParam(today);
  return {
    picker: { month, today, onChange: setMonth },
    query: otherMonth ? { month: otherMonth } : {},
    isPresent: otherMonth === undefined,
  };
}
