import { reachedShare, type Period } from '@agency/core/pace-display';
import { growthOf, type PlanRow } from '@agency/core/target-plan';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { nameOf } from '@/components/creators/pace-look';
import { PaceBadge } from '@/components/creators/PaceBadge';
import { Checkbox, Handle, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { isolate } from '@/utils/bidi';
import { cells } from './table-layout';
import { TargetCell, type CellActions } from './TargetCell';
import type { Unsaved } from './use-cell-edits';
import { useTargetWording } from './wording';

export interface RowActions extends CellActions {
  toggle: (creatorId: string) => void;
  register: (creatorId: string, input: TextInput | null) => void;
}

type Props = Period & {
  row: PlanRow;
  roomy: boolean;
  editable: boolean;
  selected: boolean;
  unsaved: Unsaved | undefined;
  actions: RowActions;
};

export function NumberCell({
  value,
  note,
  strong,
}: {
  value: string;
  note?: string;
  strong?: boolean;
}): ReactElement {
  return (
    <View role="cell" style={cells.number}>
      <Text variant={strong ? 'strong' : 'body'} align="end" numberOfLines={1}>
        {value}
      </Text>
      {note ? (
        <Text variant="caption" align="end" numberOfLines={1}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

export const TableRow = memo(function TableRow(props: Props): ReactElement {
  const { row, month, today, roomy, editable, selected, unsaved, actions } = props;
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
      {roomy && <NumberCell value={format.number(row.lastTarget)} />}
      <NumberCell value={format.number(row.lastResult)} />
      <View role="cell" style={cells.target}>
        {editable ? (
          <TargetCell
            row={row}
            unsaved={unsaved}
            actions={actions}
            ref={(input) => actions.register(row.id, input)}
          />
        ) : (
          <Text variant="strong" align="end">
            {format.number(row.target)}
          </Text>
        )}
      </View>
      {roomy && <NumberCell value={wording.growth(growthOf(row))} />}
      <NumberCell
        value={format.number(row.diamonds)}
        note={share === null ? undefined : t('pace.percentReached', { percent: format.percent(share) })}
      />
      <NumberCell value={format.number(row.requiredDaily)} />
      <View role="cell" style={cells.pace}>
        <PaceBadge creator={row} period={{ month, today }} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  selected: { backgroundColor: colors.page },
});
