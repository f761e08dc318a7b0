import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { inputStyles } from './Field';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { DateInputProps } from './date-input';

export function DateInput(props: DateInputProps): ReactElement {
  const { label, value, onChange, min, max, disabled, invalid, trailing } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const shown = value ? format.fullDay(value) : t('common.choose');
  return (
    <>
      <Row>
        <Touchable
          aria-label={`${label}: ${shown}`}
          disabled={disabled}
          onPress={() => setOpen(!open)}
          style={[inputStyles.box, styles.box, invalid && inputStyles.invalid]}
        >
          <Text muted={!value} style={inputStyles.text}>
            {shown}
          </Text>
          <Icon name="calendar-outline" />
        </Touchable>
        {trailing}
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
    </>
  );
}

const styles = StyleSheet.create({ box: { flex: 1 } });
