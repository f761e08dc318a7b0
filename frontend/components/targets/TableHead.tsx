import { naturalSort, type SortKey } from '@agency/core/roster/sort';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { colors, radii, TOUCH_TARGET } from '@/constants/theme';
import type { RosterQuery } from '@/components/creators/use-roster-query';
import { cells, type ShownColumns } from './table-layout';

type Sorting = Pick<RosterQuery, 'sort' | 'setSort'>;

type TitleProps = Sorting & { label: string; by?: SortKey; style?: StyleProp<ViewStyle>; atStart?: boolean };

function Title({ label, by, style = cells.number, atStart, sort, setSort }: TitleProps): ReactElement {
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
          {title}
          {active && (
            <Icon name={sort.descending ? 'arrow-down' : 'arrow-up'} size={14} color={colors.primary} />
          )}
        </Touchable>
      ) : (
        title
      )}
    </View>
  );
}

type Props = Sorting & { columns: ShownColumns; editable: boolean; lastResult: string; selectAll: ReactNode };

export function TableHead({ columns, editable, lastResult, selectAll, ...sorting }: Props): ReactElement {
  const { t } = useTranslation();
  const shown = columns.figures;
  return (
    <View role="row" style={[cells.row, styles.head]}>
      <View role="cell" style={cells.check}>
        {editable && selectAll}
      </View>
      <Title {...sorting} label={t('targets.creator')} by="name" style={cells.name} atStart />
      {shown.includes('lastTarget') && <Title {...sorting} label={t('targets.lastTarget')} />}
      {shown.includes('lastResult') && <Title {...sorting} label={lastResult} by="lastMonth" />}
      {columns.measures.map((measure) => (
        <Title
          key={measure}
          {...sorting}
          label={t(`targets.measure.${measure}`)}
          by={measure === 'diamonds' ? 'target' : undefined}
          style={[cells[measure], editable && cells.inset]}
        />
      ))}
      {shown.includes('growth') && <Title {...sorting} label={t('targets.versusLast')} />}
      {shown.includes('diamonds') && <Title {...sorting} label={t('figures.diamonds')} by="diamonds" />}
      {shown.includes('requiredDaily') && (
        <Title {...sorting} label={t('figures.requiredDaily')} by="requiredDaily" />
      )}
      <Title {...sorting} label={t('reports.pace')} by="shortfall" style={cells.pace} atStart />
    </View>
  );
}

const styles = StyleSheet.create({
  head: { borderColor: colors.border },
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
});
