import type { ReactElement } from 'react';
import { DateInput } from './DateInput';
import { Field, type FieldProps } from './Field';
import { ClearButton } from './IconButton';
import type { DateInputProps } from './date-input';

type Props = FieldProps & Omit<DateInputProps, 'invalid' | 'trailing'> & { clearable?: boolean };

export function DateField({ hideLabel, help, error, clearable, ...input }: Props): ReactElement {
  const clear = clearable && input.value && (
    <ClearButton disabled={input.disabled} onPress={() => input.onChange(null)} />
  );
  return (
    <Field label={input.label} hideLabel={hideLabel} help={help} error={error}>
      <DateInput {...input} invalid={!!error} trailing={clear} />
    </Field>
  );
}
