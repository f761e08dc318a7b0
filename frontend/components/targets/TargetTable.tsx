import { isPast, reachedShare, type Period } from '@agency/core/pace-display';
import { naturalSort, type SortKey } from '@agency/core/roster-sort';
import { planTotals, type PlanRow } from '@agency/core/target-plan';
import { useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type StyleProp, type TextInput, type ViewStyle } from 'react-native';
import { Checkbox, Icon, Text, Touchable } from '@/components/ui';
import { colors, radii, space, TOUCH_TARGET } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import type { RosterQuery } from '@/hooks/use-roster-query';
import { cells, ROOMY_WIDTH, ROW_HEIGHT } from './table-layout';
import { NumberCell, TableRow, type RowActions } from './TableRow';
import type { CellEdits } from './use-cell-edits';
import type { Selection } from './use-selection';
import { useTargetWording } from './wording';

type HeadProps = {
  label: string;
  style: StyleProp<ViewStyle>;
  by?: SortKey;
  query: RosterQuery;
  atStart?: boolean;
};

function Head({ label, style, by, query: { sort, setSort }, atStart }: HeadProps): ReactElement {
  const active = by === sort.key;
  const title = (
    <Text
      variant="caption"
      color={active ? colors.deepest : undefined}
      align={atStart ? 'start' : 'end'}
      numberOfLines={3}
      style={styles.title}
    >
      {label}
    </Text>
  );
  const order = active ? { 'aria-sort': sort.descending ? 'descending' : 'ascending' } : {};
  return (
    <View role="columnheader" style={style} {...order}>
      {by ? (
        <Touchable
          onPress={() => setSort(active ? { key: by, descending: !sort.descending } : naturalSort(by))}
          style={[styles.sorter, !atStart && styles.atEnd]}
        >
          {active && (
            <Icon name={sort.descending ? 'arrow-down' : 'arrow-up'} size={14} color={colors.primary} />
          )}
          {title}
        </Touchable>
      ) : (
        title
      )}
    </View>
  );
}

type Props = {
  rows: PlanRow[];
  period: Period;
  editable: boolean;
  query: RosterQuery;
  selection: Selection;
  edits: CellEdits;
  onEditing: () => void;
  empty: ReactElement;
};

export function TargetTable(props: Props): ReactElement {
  const { rows, period, editable, query, selection, edits, empty } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useTargetWording();
  const roomy = useLayout().width >= ROOMY_WIDTH;
  const inputs = useRef(new Map<string, TextInput | null>());
  const awaitingFocus = useRef<string>(undefined);
  const list = useRef<FlatList<PlanRow>>(null);

  // The rows get actions that never change, so that an edit draws one row again and not all.
  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = props;
  });
  const actions = useMemo<RowActions>(
    () => ({
      commit: (row, text) => latest.current.edits.commit(row, text),
      discard: (id) => latest.current.edits.discard(id),
      enter: () => latest.current.onEditing(),
      toggle: (id) => latest.current.selection.toggle(id),
      register: (id, input) => {
        inputs.current.set(id, input);
        if (!input || awaitingFocus.current !== id) return;
        awaitingFocus.current = undefined;
        input.focus();
      },
      move: (id, step) => {
        const index = latest.current.rows.findIndex((row) => row.id === id) + step;
        const next = latest.current.rows[index];
        if (!next) return false;
        list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
        const input = inputs.current.get(next.id);
        // A held arrow key can outrun the rows that are drawn.
        awaitingFocus.current = input ? undefined : next.id;
        input?.focus();
        return true;
      },
    }),
    [],
  );

  const totals = planTotals(rows, period.month);
  const share = reachedShare({ diamonds: totals.targetedDiamonds, target: totals.target });
  const estimated = rows.some((row) => row.estimated);
  return (
    <View role="table" aria-label={t('targets.title')} aria-rowcount={rows.length + 2} style={styles.table}>
      <View role="row" style={[cells.row, styles.band]}>
        <View role="cell" style={cells.check}>
          {editable && (
            <Checkbox
              hideLabel
              label={t('targets.selectAll')}
              value={selection.hasAll(rows)}
              onChange={(on) => selection.setAll(rows, on)}
            />
          )}
        </View>
        <Head label={t('targets.creator')} by="name" style={cells.name} query={query} atStart />
        {roomy && <Head label={t('targets.lastTarget')} style={cells.number} query={query} />}
        <Head
          label={wording.lastResult(period.month, estimated)}
          by="lastMonth"
          style={cells.number}
          query={query}
        />
        <Head
          label={t('figures.target')}
          by="target"
          style={[cells.target, editable && styles.inset]}
          query={query}
        />
        {roomy && <Head label={t('targets.versusLast')} style={cells.number} query={query} />}
        <Head label={t('figures.diamonds')} by="diamonds" style={cells.number} query={query} />
        <Head
          label={t('figures.requiredDaily')}
          by={isPast(period) ? undefined : 'requiredDaily'}
          style={cells.number}
          query={query}
        />
        <Head label={t('reports.pace')} by="shortfall" style={cells.pace} query={query} atStart />
      </View>
      <FlatList
        ref={list}
        role="rowgroup"
        data={rows}
        keyExtractor={(row) => row.id}
        getItemLayout={(_, index) => ({ index, length: ROW_HEIGHT, offset: index * ROW_HEIGHT })}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        showsVerticalScrollIndicator={false}
        ListEmptyComponent={empty}
        renderItem={({ item }) => (
          <TableRow
            row={item}
            month={period.month}
            today={period.today}
            roomy={roomy}
            editable={editable}
            selected={selection.ids.has(item.id)}
            unsaved={edits.unsaved.get(item.id)}
            actions={actions}
          />
        )}
      />
      <View role="row" style={[cells.row, styles.band, styles.totals]}>
        <View role="cell" style={cells.check} />
        <Text role="rowheader" variant="strong" style={cells.name}>
          {t('targets.totalOf', { number: format.number(rows.length) })}
        </Text>
        {roomy && <NumberCell strong value={format.number(totals.lastTarget)} />}
        <NumberCell strong value={format.number(totals.lastResult)} />
        <Text
          role="cell"
          variant="rowTitle"
          color={colors.primary}
          align="end"
          style={[cells.target, editable && styles.inset]}
        >
          {format.number(totals.target)}
        </Text>
        {roomy && <NumberCell strong value={wording.growth(totals.growth)} />}
        <NumberCell
          strong
          value={format.number(totals.diamonds)}
          note={share === null ? undefined : t('pace.percentReached', { percent: format.percent(share) })}
        />
        <NumberCell strong value={format.number(totals.requiredDaily)} />
        <View role="cell" style={cells.pace} />
      </View>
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
  band: { borderColor: colors.border },
  totals: { borderTopWidth: 1, borderBottomWidth: 0 },
  title: { fontWeight: '700' },
  sorter: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    borderRadius: radii.tag,
  },
  atEnd: { justifyContent: 'flex-end' },
  inset: { paddingEnd: space.md },
});
