import type { Creator } from '@agency/core/roster/api';
import type { CreatorCurves } from '@agency/core/overview/api';
import { dayRows } from '@agency/core/pace/chart-series';
import { isRunningDay } from '@agency/core/pace/explanation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

type LineProps = { cells: string[]; heading?: boolean };

function TableLine({ cells, heading = false }: LineProps): ReactElement {
  return (
    <View role="row" style={styles.line}>
      {cells.map((cell, column) => (
        <View key={column} role={heading ? 'columnheader' : 'cell'} style={styles.cell}>
          <Text
            variant={heading ? 'caption' : 'body'}
            muted={heading}
            align={column === 0 ? undefined : 'end'}
          >
            {cell}
          </Text>
        </View>
      ))}
    </View>
  );
}

type Props = { curves: CreatorCurves; creator: Creator };

/** The chart's days as numbers, newest first, for checking against the portal. */
export function DayTable({ curves, creator }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const rows = dayRows(curves.month, curves.curve, curves.liveMinutesCurve, creator.joinedOn).reverse();
  if (rows.length === 0) return null;
  const running = rows.find(({ date }) => isRunningDay(creator, date));
  return (
    <Card title={t('charts.table')} icon="list-outline" collapsible>
      <View role="table" aria-label={t('charts.table')}>
        <TableLine
          heading
          cells={[t('charts.day'), t('figures.diamonds'), t('charts.total'), t('figures.liveHours')]}
        />
        {rows.map(({ date, diamonds, total, liveMinutes }) => (
          <TableLine
            key={date}
            cells={[
              format.day(date),
              format.number(diamonds),
              format.number(total),
              format.hours(liveMinutes),
            ]}
          />
        ))}
      </View>
      <Text variant="caption" muted>
        {t('charts.tableHelp')}
      </Text>
      {running && (
        <Text variant="caption" muted>{`${format.day(running.date)}: ${t('charts.running')}`}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 7,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  cell: { flex: 1 },
});
