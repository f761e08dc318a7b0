import type { Day } from '@agency/core/calendar';
import type { FieldProps } from './Field';

export type DateFieldProps = FieldProps & {
  value: Day | null;
  onChange: (day: Day | null) => void;
  min?: Day;
  max?: Day;
  clearable?: boolean;
  disabled?: boolean;
};
