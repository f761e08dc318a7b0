import { month as monthField } from '@agency/core/api/fields';
import { monthOf, type Day, type Month } from '@agency/core/calendar';
import { router, useLocalSearchParams } from 'expo-router';
import { useAgency } from '@/hooks/use-agency';

interface MonthOnShow {
  /** `MonthPicker`'s props. */
  picker: { month: Month; today: Day; onChange: (month: Month) => void };
  /** For a call or a link. Empty for the present month, so that its reply is shared with other screens. */
  query: { month?: Month };
  isPresent: boolean;
}

/** The month in the screen's address. */
export function useMonth(): MonthOnShow {
  const { today } = useAgency().agency;
  const present = monthOf(today);
  const month = monthField.catch(present).parse(useLocalSearchParams().month);
  const onChange = (next: Month): void => router.setParams({ month: next === present ? undefined : next });
  return {
    picker: { month, today, onChange },
    query: month === present ? {} : { month },
    isPresent: month === present,
  };
}
