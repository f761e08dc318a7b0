import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Row, Select } from '@/components/ui';
import type { Price } from './billing-service';

type SeatPickerProps = {
  prices: Price[];
  chosen: Price;
  onChange: (seats: number) => void;
  disabled: boolean;
};

export function SeatPicker({ prices, chosen, onChange, disabled }: SeatPickerProps): ReactElement {
  const { t } = useTranslation();
  const step = (by: number): { disabled: boolean; onPress: () => void } => {
    const next = prices[prices.indexOf(chosen) + by];
    return { disabled: disabled || !next, onPress: () => next && onChange(next.seats) };
  };
  return (
    <Row>
      <IconButton icon="remove-circle-outline" label={t('plan.fewer')} {...step(-1)} />
      <View style={styles.choice}>
        <Select
          hideLabel
          label={t('plan.size')}
          value={String(chosen.seats)}
          options={prices.map(({ seats, price }) => ({
            value: String(seats),
            label: t('plan.team', { count: seats }),
            help: t('plan.perMonth', { price }),
          }))}
          onChange={(seats) => onChange(Number(seats))}
          disabled={disabled}
        />
      </View>
      <IconButton icon="add-circle-outline" label={t('plan.more')} {...step(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({ choice: { flex: 1 } });
