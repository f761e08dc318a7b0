import { reachedShare, type Period } from '@agency/core/pace/display';
import { growthOf, type TargetRow } from '@agency/core/targets/table';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { nameOf } from '@/components/pace/pace-look';
import { PaceBadge } from '@/components/pace/PaceBadge';
import { Checkbox, Handle, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { isolate } from '@/utils/bidi';
import { FigureCells } from './FigureCells';
import { cells, type ShownColumns } from './table-layout';
import { TargetCell } from './TargetCell';
import type { Unsaved } from './use-cell-edits';
import type { RowActions } from './use-row-actions';
import { useTargetWording } from './wording';

type Props = Period & {
  row: TargetRow;
  columns: ShownColumns;
  editable: boolean;
  selected: boolean;
  unsaved: Unsaved | undefined;
  actions: RowActions;
};

export const TableRow = memo(function TableRow(props: Props): ReactElement {
  const { row, month, today, columns, editable, selected, unsaved, actions } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useTargetWording();
  const share = reachedShare(row);
  const note = wording.note(row);
  return (
    <View role="row" style={[cells.row, selected && styles.selected]}>
      <View role="cell" style={cells.check}>
        {editable && (
          <Checkbox
            hideLabel
            label={t('targets.select', { name: nameOf(row) })}
            value={selected}
            onChange={() => actions.toggle(row.id)}
          />
        )}
      </View>
      <View role="rowheader" style={cells.name}>
        {unsaved ? (
          <>
            <Handle handle={row.handle} variant="label" numberOfLines={1} />
            <Text variant="caption" tone="red" role="alert" numberOfLines={2}>
              {unsaved.message}
            </Text>
          </>
        ) : (
          <>
            <Text variant="strong" numberOfLines={1}>
              {isolate(nameOf(row))}
            </Text>
            {note ? (
              <Text variant="caption" numberOfLines={1}>
                {note}
              </Text>
            ) : null}
          </>
        )}
      </View>
      <FigureCells
        figures={row}
        growth={growthOf(row)}
        reached={share === null ? null : format.percent(share)}
        columns={columns}
      >
        {editable ? (
          <TargetCell key={row.id} row={row} unsaved={unsaved} actions={actions} />
        ) : (
          <Text variant="strong" align="end">
            {format.number(row.target)}
          </Text>
        )}
      </FigureCells>
      <View role="cell" style={cells.pace}>
        <PaceBadge key={row.id} creator={row} period={{ month, today }} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  selected: { backgroundColor: colors.page },
});
