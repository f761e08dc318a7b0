import { runningDayNote } from '@agency/core/pace/explanation';
import { naturalSort, type SortKey } from '@agency/core/roster/sort';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { nameOf } from '@/components/pace/pace-look';
import { TargetBar } from '@/components/pace/TargetBar';
import { daysAndHoursText, useWords } from '@/components/pace/wording';
import { Icon, Text, Touchable } from '@/components/ui';
import { colors, radii, space, TOUCH_TARGET } from '@/constants/theme';
import { isolate, leftToRight } from '@/utils/bidi';
import { rowTags, type CreatorTag } from './creator-tags';
import { RowShell, TagLine, TickBox, type RowLook, type RowProps } from './row-parts';
import { SORT_LABELS, SORTED_FIGURES } from './sorted-figures';
import { BADGE_WIDTH, type TableColumn } from './table-columns';
import type { RosterQuery } from './use-roster-query';

/** Of the head and of every row. */
export function useTableRowHeight(): number {
  return Math.round(TOUCH_TARGET * Math.max(1, useWindowDimensions().fontScale));
}

type Sorting = Pick<RosterQuery, 'sort' | 'setSort'>;

function Title({ by, style, sort, setSort }: Sorting & { by: SortKey; style: ViewStyle }): ReactElement {
  const { t } = useTranslation();
  const label = t(SORT_LABELS[by]);
  const active = by === sort.key;
  const order = t(sort.descending ? 'creators.descending' : 'creators.ascending');
  return (
    <Touchable
      accessibilityLabel={active ? `${label}: ${order}` : label}
      accessibilityHint={t('creators.sortBy')}
      onPress={() => setSort(active ? { key: by, descending: !sort.descending } : naturalSort(by))}
      style={[styles.title, style]}
    >
      {active && <Icon name={sort.descending ? 'arrow-down' : 'arrow-up'} size={14} color={colors.primary} />}
      <Text
        variant="caption"
        color={active ? colors.deepest : undefined}
        align="end"
        numberOfLines={2}
        style={styles.bold}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function RosterTableHead({ columns, ...sorting }: Sorting & { columns: TableColumn[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.line, styles.head, { height: useTableRowHeight() }]}>
      <Title {...sorting} by="name" style={styles.nameTitle} />
      {columns.map(({ key, width }) => (
        <Title {...sorting} key={key} by={key} style={{ width }} />
      ))}
      <View style={styles.badge}>
        <Text variant="caption" style={styles.bold}>
          {t('creators.detail.tabs.pace')}
        </Text>
      </View>
    </View>
  );
}

/** A creator in the wide list. */
export const RosterTableRow = memo(function RosterTableRow(
  props: RowProps & { columns: TableColumn[] },
): ReactElement {
  const { creator, period, columns, agentLabel, coverLabel, sortKey = 'name', detail, selected } = props;
  const words = useWords();
  const height = useTableRowHeight();
  const name = nameOf(creator);
  const { t } = words;
  // Apart from the creator, so that a sort does not translate them again for every row.
  const titled = useMemo(
    () => columns.map((column) => ({ ...column, title: t(SORT_LABELS[column.key]) })),
    [columns, t],
  );
  const cells = titled.map((column) => ({ ...column, text: SORTED_FIGURES[column.key](words, creator) }));
  const hasColumn = sortKey === 'name' || columns.some(({ key }) => key === sortKey);
  // Both figures have columns. In words they explain the order of those who are short of them.
  const activity = sortKey === 'spareDays' && daysAndHoursText(words, creator);
  const leading = [
    !hasColumn && `${t(SORT_LABELS[sortKey])}: ${SORTED_FIGURES[sortKey](words, creator)}`,
    activity,
    detail,
  ];
  const tags = [
    ...leading.flatMap((label): CreatorTag[] => (label ? [{ label, tone: 'violet' }] : [])),
    ...rowTags(words, creator, period, coverLabel),
  ];
  // The projection has a column here, and a day that is not over can set it at odds with the badge.
  const running = runningDayNote(creator, period);
  if (running && running !== 'lifted_today') tags.push({ label: t(`pace.running.${running}`), tone: 'grey' });
  const about = [
    creator.handle && name !== creator.handle && leftToRight(`@${creator.handle}`),
    agentLabel && isolate(agentLabel),
  ].filter(Boolean);
  const spoken = [
    name,
    ...cells.map(({ title, text }) => `${title}: ${text}`),
    ...tags.map(({ label }) => label),
    agentLabel,
  ];

  return (
    <RowShell row={props} height={height} look={LOOK} spoken={spoken}>
      {selected !== undefined && <TickBox selected={selected} />}
      <View style={styles.name}>
        <View style={styles.who}>
          <Text variant="strong" numberOfLines={1}>
            {isolate(name)}
          </Text>
          <Text variant="caption" numberOfLines={1} style={styles.fill}>
            {about.join(' · ')}
          </Text>
        </View>
        <TagLine tags={tags} />
      </View>
      {cells.map(({ key, width, text }) =>
        key === 'reached' ? (
          <View key={key} style={[styles.share, { width }]}>
            <Text variant="label" color={colors.deepest} align="end">
              {text}
            </Text>
            <TargetBar progress={creator} period={period} />
          </View>
        ) : (
          <Text
            key={key}
            variant={key === 'chance' ? 'caption' : key === sortKey ? 'strong' : 'body'}
            color={colors.text}
            align="end"
            style={[styles.cell, { width }]}
          >
            {text}
          </Text>
        ),
      )}
    </RowShell>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.sm,
    paddingEnd: BADGE_WIDTH,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  head: { borderTopWidth: 1, borderTopStartRadius: radii.row, borderTopEndRadius: radii.row },
  selected: { backgroundColor: colors.page },
  title: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingStart: 6,
  },
  nameTitle: { flex: 1, justifyContent: 'flex-start', paddingStart: space.sm },
  bold: { fontWeight: '700' },
  fill: { flex: 1 },
  name: { flex: 1, paddingStart: space.sm },
  who: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  cell: { flexShrink: 0 },
  share: { paddingStart: space.lg },
  badge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: 0,
    width: BADGE_WIDTH,
    justifyContent: 'center',
    paddingStart: space.md,
    paddingEnd: space.xs,
  },
});

const LOOK: RowLook = { button: [styles.line, styles.fill], selected: styles.selected, badge: styles.badge };
