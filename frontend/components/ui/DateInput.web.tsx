import type { ReactElement, SyntheticEvent } from 'react';
import { View } from 'react-native';
import { colors } from '@/constants/theme';
import { inputStyles } from './Field';
import type { DateInputProps } from './date-input';

export function DateInput({
  label,
  value,
  onChange,
  invalid,
  trailing,
  ...limits
}: DateInputProps): ReactElement {
  // A browser gives a half-typed date the value of an empty one, and sends no change event for it.
  function report({ currentTarget }: SyntheticEvent<HTMLInputElement>): void {
    const typed = currentTarget.value || (currentTarget.validity.badInput ? '' : null);
    if (typed !== value) onChange(typed);
  }

  return (
    <View style={[inputStyles.box, invalid && inputStyles.invalid]}>
      <input
        {...limits}
        type="date"
        aria-label={label}
        aria-invalid={invalid}
        value={value ?? ''}
        onChange={report}
        onKeyUp={report}
        style={INPUT}
      />
      {trailing}
    </View>
  );
}

const INPUT = {
  flex: 1,
  minWidth: 0,
  height: 44,
  border: 0,
  background: 'none',
  color: colors.text,
  font: '16px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};
