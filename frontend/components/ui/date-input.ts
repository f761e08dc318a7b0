import type { Day } from '@agency/core/calendar/dates';
import type { ReactNode } from 'react';

export interface DateInputProps {
  label: string;
  value: Day | null;
  /** A half-typed date comes as `''`, which no schema takes for a day. */
  onChange: (day: Day | null) => void;
  min?: Day;
  max?: Day;
  disabled?: boolean;
  invalid: boolean;
  trailing: ReactNode;
}
