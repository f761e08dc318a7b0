import { reachedShare, type Period } from '@agency/core/pace/display';
import { targetsOf } from '@agency/core/targets/edits';
import { growthOf, type TargetRow } from '@agency/core/targets/table';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { nameOf } from '@/components/pace/pace-look';
import { PaceBadge } from '@/components/pace/PaceBadge';
import { Checkbox, Row, Text } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { isolate } from '@/utils/bidi';
import { FigureCells } from './FigureCells';
import { cells, type ShownColumns } from './table-layout';
import { TargetCell } from './TargetCell';
import type { CellEdit } from './use-cell-edits';
import type { RowActions } from './use-row-actions';
import { useTargetWording } from './wording';

type Props = Period & {
  row: TargetRow;
  columns: ShownColumns;
  editable: boolean;
  selected: boolean;
  /** Those of its cells that the server does not hold. */
  edits: CellEdit[] | undefined;
  actions: RowActions;
};

export const TableRow = memo(function TableRow(props: Props): ReactElement {
  const { row, month, today, columns, editable, selected, edits, actions } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useTargetWording();
  const share = reachedShare(row);
  const note = wording.note(row);
  const problem = edits?.find((edit) => edit.problem)?.problem;
  const soFar = {
    diamonds: null,
    days: row.liveDays,
    hours: row.liveMinutes && Math.floor(row.liveMinutes / 60),
  };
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
        <Text variant={problem ? 'label' : 'strong'} numberOfLines={1}>
          {isolate(nameOf(row))}
        </Text>
        {problem ? (
          <Text variant="caption" tone="red" role="alert" numberOfLines={2}>
            {problem}
          </Text>
        ) : (
          note !== '' && (
            <Text variant="caption" numberOfLines={1}>
              {note}
            </Text>
          )
        )}
      </View>
      <FigureCells
        figures={row}
        growth={growthOf(row)}
        reached={share === null ? null : format.percent(share)}
        columns={columns}
      >
        {(measure) => {
          const edit = edits?.find((each) => each.measure === measure);
          return (
            <Row gap={space.xs} style={styles.target}>
              {soFar[measure] !== null && (
                <Text muted style={styles.soFar}>{`${format.number(soFar[measure])} /`}</Text>
              )}
              {editable || edit ? (
                <TargetCell key={row.id} {...{ row, month, measure, edit, actions }} />
              ) : (
                <Text variant="strong">{format.number(targetsOf(row)[measure])}</Text>
              )}
            </Row>
          );
        }}
      </FigureCells>
      <View role="cell" style={cells.pace}>
        <PaceBadge key={row.id} creator={row} period={{ month, today }} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  selected: { backgroundColor: colors.page },
  target: { justifyContent: 'flex-end' },
  soFar: { flexShrink: 0 },
});
