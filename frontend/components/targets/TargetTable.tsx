import type { Period } from '@agency/core/pace/display';
import type { TargetRow } from '@agency/core/targets/table';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Checkbox } from '@/components/ui';
import { colors, radii, space } from '@/constants/theme';
import type { RosterQuery } from '@/components/creators/use-roster-query';
import { ROW_HEIGHT, useShownColumns } from './table-layout';
import { TableHead } from './TableHead';
import { TableRow } from './TableRow';
import { TableTotals } from './TableTotals';
import type { CellEdit } from './use-cell-edits';
import { useRowActions, type TableState } from './use-row-actions';
import { useTargetWording } from './wording';

type Props = TableState & { period: Period; editable: boolean; query: RosterQuery; empty: ReactElement };

export function TargetTable({ period, editable, query, empty, ...table }: Props): ReactElement {
  const { t } = useTranslation();
  const wording = useTargetWording();
  const columns = useShownColumns(period, table.measures);
  const list = useRef<FlatList<TargetRow>>(null);
  const actions = useRowActions(table, list);
  const { selection, edits } = table;
  const { shown, unordered } = table.rows;
  const { month, today } = period;
  const editsOf = ({ id }: TargetRow): CellEdit[] | undefined => {
    const own = [...edits.refused, ...edits.saving].filter(({ row }) => row.id === id);
    return own.length > 0 ? own : undefined;
  };
  return (
    <View role="table" aria-label={t('targets.title')} aria-rowcount={shown.length + 2} style={styles.table}>
      <TableHead
        columns={columns}
        editable={editable}
        lastResult={wording.lastResult(
          month,
          unordered.some((row) => row.estimated),
        )}
        sort={query.sort}
        setSort={(sort) => {
          list.current?.scrollToOffset({ offset: 0, animated: false });
          query.setSort(sort);
        }}
        selectAll={
          <Checkbox
            hideLabel
            label={t('targets.selectAll')}
            value={selection.hasAll(unordered)}
            onChange={(on) => selection.setAll(unordered, on)}
          />
        }
      />
      <FlatList
        ref={list}
        role="rowgroup"
        data={shown}
        // By place, so that a sort refills the rows on show instead of building them again.
        keyExtractor={(_, index) => String(index)}
        getItemLayout={(_, index) => ({ index, length: ROW_HEIGHT, offset: index * ROW_HEIGHT })}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        showsVerticalScrollIndicator={false}
        ListEmptyComponent={empty}
        renderItem={({ item }) => (
          <TableRow
            row={item}
            month={month}
            today={today}
            columns={columns}
            editable={editable}
            selected={selection.ids.has(item.id)}
            edits={editsOf(item)}
            actions={actions}
          />
        )}
      />
      <TableTotals rows={unordered} month={month} columns={columns} editable={editable} />
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    flex: 1,
    marginBottom: space.md,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
