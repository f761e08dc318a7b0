import type { Bonus } from '@agency/core/bonus/api';
import { isPast } from '@agency/core/pace/display';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Row, Tag, Text } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { bonusAmountText } from './bonus-text';
import { BonusArithmetic } from './BonusArithmetic';

type Props = { bonus: Bonus; action?: ReactElement };

export function BonusCard({ bonus, action }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { rule, amountAtClose, currency } = bonus;
  return (
    <Card title={t('bonus.title')} icon="cash-outline" action={action}>
      <Column gap={space.xs}>
        <Row wrap>
          <Text style={styles.amount} testID="bonus-amount">
            {bonusAmountText(t, format, bonus)}
          </Text>
          {rule && <Tag tone="blue" label={t('bonus.projection')} />}
        </Row>
        {amountAtClose !== null && (
          <Text muted>{t('bonus.atClose', { value: format.currency(amountAtClose, currency) })}</Text>
        )}
        {rule && isPast(bonus) && bonus.projected !== null && (
          <Text tone={bonus.final ? 'green' : 'amber'}>
            {t(bonus.final ? 'bonus.final' : 'bonus.awaiting')}
          </Text>
        )}
      </Column>
      {rule && <BonusArithmetic rule={rule} result={bonus} />}
      <Text variant="caption" muted>
        {rule ? t('bonus.disclaimer') : t('bonus.notSetHelp')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 1, fontSize: 32, lineHeight: 40, fontWeight: '800', color: colors.deepest },
});
