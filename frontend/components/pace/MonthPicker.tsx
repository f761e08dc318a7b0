import { addMonths, monthOf, monthsFrom, type Day, type Month } from '@agency/core/calendar/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow, IconButton, Row, Sheet, Text, Touchable } from '@/components/ui';
import { colors, radii, space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

/** The sheet's reach. The arrow goes on from there. */
const LISTED_MONTHS = 12;

type Props = {
  month: Month;
  today: Day;
  onChange: (month: Month) => void;
  /** Also offers next month. */
  ahead?: boolean;
};

export function MonthPicker({ month, today, onChange, ahead = false }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const latest = addMonths(monthOf(today), ahead ? 1 : 0);
  const choose = (chosen: Month): void => {
    setOpen(false);
    onChange(chosen);
  };
  return (
    <Row gap={0} style={styles.picker}>
      <IconButton
        icon="chevron-back"
        label={t('months.previous')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Touchable
        accessibilityLabel={t('months.choose', { month: format.month(month) })}
        onPress={() => setOpen(true)}
        style={styles.month}
      >
        <Text variant="strong" color={colors.deepest} align="center">
          {format.month(month)}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={t('months.next')}
        disabled={month >= latest}
        onPress={() => onChange(addMonths(month, 1))}
      />
      {open && (
        <Sheet title={t('months.title')} onClose={() => setOpen(false)}>
          <ChipRow>
            {monthsFrom(addMonths(latest, -LISTED_MONTHS), latest)
              .reverse()
              .map((each) => (
                <Chip
                  key={each}
                  label={format.month(each)}
                  selected={each === month}
                  onPress={() => choose(each)}
                />
              ))}
          </ChipRow>
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  picker: { flexShrink: 1 },
  month: {
    flexShrink: 1,
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.chip,
  },
});
