import type { ImportPreview } from '@agency/core/imports/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row, Text } from '@/components/ui';
import { colors, radii, space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

type Props = { months: ImportPreview['months'] };

/** The agency's diamonds before and after an import: the newest month, and any other that changes. */
export function MonthTotals({ months }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Column gap={space.sm}>
      {months
        .filter(({ before, after }, index) => index === 0 || before !== after)
        .map(({ month, before, after }) => (
          <View key={month} style={styles.month}>
            <Text variant="strong">{t('imports.diamondsIn', { month: format.month(month) })}</Text>
            <Row spread wrap>
              <View>
                <Text variant="caption">{t('imports.before')}</Text>
                <Text variant="rowTitle">{format.number(before)}</Text>
              </View>
              <View>
                <Text variant="caption" align="end">
                  {t('imports.after')}
                </Text>
                <Text variant="total" align="end">
                  {format.number(after)}
                </Text>
              </View>
            </Row>
            {before !== null && after !== null && after < before && (
              <Text variant="caption" tone="amber">
                {t('imports.goesDown')}
              </Text>
            )}
          </View>
        ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  month: { gap: space.xs, padding: space.md, borderRadius: radii.row, backgroundColor: colors.page },
});
