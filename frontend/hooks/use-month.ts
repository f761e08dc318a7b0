import { month as monthField } from '@agency/core/contract/fields';
import { monthOf, type Day, type Month } from '@agency/core/calendar/dates';
import type { NavigationProp, ParamListBase } from '@react-navigation/native';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useAgency } from './use-agency';

export interface MonthParam {
  month: Month;
  /** `undefined` for this month, so that links and cached calls follow the calendar. */
  otherMonth: Month | undefined;
  setMonth: (month: Month) => void;
  /** For a call or a link. */
  query: { month?: Month };
  /** `MonthPicker`'s props. */
  picker: { month: Month; today: Day; onChange: (month: Month) => void };
}

/** The month in the screen's URL, or this month when the URL names none that makes sense. */
export function useMonth(): MonthParam {
  const { today } = useAgency().agency;
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const month = monthField.safeParse(useLocalSearchParams().month).data ?? monthOf(today);
  const unlessCurrent = (wanted: Month): Month | undefined =>
    wanted === monthOf(today) ? undefined : wanted;
  const otherMonth = unlessCurrent(month);
  const setMonth = (wanted: Month): void => navigation.setParams({ month: unlessCurrent(wanted) });
  return {
    month,
    otherMonth,
    setMonth,
    query: otherMonth ? { month } : {},
    picker: { month, today, onChange: setMonth },
  };
}
