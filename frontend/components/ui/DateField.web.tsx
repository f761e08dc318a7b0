import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '@/constants/theme';
import { Field, inputStyles } from './Field';
import { IconButton } from './IconButton';
import type { DateFieldProps } from './date-field';

export function DateField({
  value,
  onChange,
  min,
  max,
  clearable,
  disabled,
  ...field
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field {...field}>
      <View style={[inputStyles.box, !!field.error && inputStyles.invalid]}>
        <input
          type="date"
          aria-label={field.label}
          aria-invalid={!!field.error}
          value={value ?? ''}
          min={min}
          max={max}
          disabled={disabled}
          onChange={(event) => onChange(event.target.value || null)}
          style={INPUT}
        />
        {clearable && value && (
          <IconButton
            icon="close-circle"
            color={colors.muted}
            label={t('common.clear')}
            disabled={disabled}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </Field>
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
