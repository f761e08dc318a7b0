import type { Month } from '@agency/core/calendar/dates';
import { targetTotals, type TargetRow } from '@agency/core/targets/table';
import { attainmentOf, GROUP_DECIMALS } from '@agency/core/pace/totals';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { FigureCells } from './FigureCells';
import { cells, type ShownColumns } from './table-layout';

type Props = { rows: TargetRow[]; month: Month; columns: ShownColumns; editable: boolean };

export const TableTotals = memo(function TableTotals({
  rows,
  month,
  columns,
  editable,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const totals = targetTotals(rows, month);
  const share = attainmentOf(totals);
  return (
    <View role="row" style={[cells.row, styles.totals]}>
      <View role="cell" style={cells.check} />
      <Text role="rowheader" variant="strong" style={cells.name}>
        {t('targets.totalOf', { count: rows.length })}
      </Text>
      <FigureCells
        strong
        figures={totals}
        growth={totals.growth}
        reached={share === null ? null : format.percent(share, GROUP_DECIMALS)}
        columns={columns}
      >
        {(measure) =>
          measure === 'diamonds' && (
            <Text variant="rowTitle" color={colors.primary} align="end" style={editable && cells.inset}>
              {format.number(totals.target)}
            </Text>
          )
        }
      </FigureCells>
      <View role="cell" style={cells.pace} />
    </View>
  );
});

const styles = StyleSheet.create({
  totals: { borderTopWidth: 1, borderBottomWidth: 0, borderColor: colors.border },
});
