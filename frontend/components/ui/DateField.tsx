import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { Field, inputStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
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
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const shown = value ? format.fullDay(value) : t('common.choose');
  return (
    <Field {...field}>
      <Row>
        <Touchable
          aria-label={`${field.label}: ${shown}`}
          disabled={disabled}
          onPress={() => setOpen(!open)}
          style={[inputStyles.box, styles.box, !!field.error && inputStyles.invalid]}
        >
          <Text muted={!value} style={inputStyles.value}>
            {shown}
          </Text>
          <Icon name="calendar-outline" />
        </Touchable>
        {clearable && value && (
          <IconButton
            icon="close-circle"
            label={t('common.clear')}
            disabled={disabled}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {open && (
        <DateTimePicker
          value={dayjs(value ?? min).toDate()}
          minimumDate={min ? dayjs(min).toDate() : undefined}
          maximumDate={max ? dayjs(max).toDate() : undefined}
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          locale={`${format.language}@calendar=gregorian`}
          accentColor={colors.primary}
          onChange={(event, date) => {
            setOpen(false);
            if (event.type === 'set') onChange(dayjs(date).format('YYYY-MM-DD'));
          }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ box: { flex: 1 } });
