import type { Creator, DailyStat } from '@agency/core/roster/api';
import { isRunningDay } from '@agency/core/pace/explanation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { G, Rect } from 'react-native-svg';
import { Column, Row, Text } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { Plot } from './Plot';

const UNKNOWN_HEIGHT = 14;
const ZERO_HEIGHT = 2;

type Props = { days: DailyStat[]; creator: Creator };

/** A bar for each day. A day with no diamonds is a flat dash, and one with no figures a hollow box. */
export function DailyChart({ days, creator }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [pointed, setPointed] = useState<number | null>(null);
  const last = days.length - 1;
  const lastKnown = days.map((each) => each.diamonds !== null).lastIndexOf(true);
  if (lastKnown < 0) return <Text muted>{t('charts.noDays')}</Text>;

  const index = pointed === null ? lastKnown : Math.min(last, Math.max(0, Math.floor(pointed)));
  const shown = days[index];
  const amount = (diamonds: number | null): string =>
    diamonds === null ? t('figures.unknown') : format.number(diamonds);
  const keys = [
    { label: t('charts.zero'), style: styles.zero, used: days.some((each) => each.diamonds === 0) },
    { label: t('figures.unknown'), style: styles.unknown, used: days.some((each) => each.diamonds === null) },
    {
      label: t('charts.running'),
      style: styles.running,
      used: days.some((each) => each.diamonds && isRunningDay(creator, each.date)),
    },
  ];

  return (
    <Column gap={space.sm}>
      <Plot
        label={[
          t('charts.daily'),
          ...days.map((each) => `${format.day(each.date)}: ${amount(each.diamonds)}`),
        ].join('; ')}
        height={160}
        span={days.length}
        highest={Math.max(0, ...days.map((each) => each.diamonds ?? 0))}
        ticks={days.flatMap((each, at) =>
          at % 10 === 0 || at === last ? [{ position: at + 0.5, label: format.day(each.date) }] : [],
        )}
        onPoint={setPointed}
      >
        {({ x, y }) => (
          <G>
            <Rect x={x(index)} width={x(1) - x(0)} y={14} height={y(0) - 14} rx={3} fill={colors.tint} />
            {days.map(({ date, diamonds }, at) => {
              const height =
                diamonds === null
                  ? UNKNOWN_HEIGHT
                  : diamonds === 0
                    ? ZERO_HEIGHT
                    : Math.max(3, y(0) - y(diamonds));
              const bar = { x: x(at + 0.16), width: x(0.68) - x(0), y: y(0) - height, height };
              if (diamonds === null)
                return (
                  <Rect
                    key={date}
                    {...bar}
                    rx={2}
                    fill="none"
                    stroke={colors.outline}
                    strokeDasharray="2 2"
                  />
                );
              const fill =
                diamonds === 0
                  ? colors.muted
                  : isRunningDay(creator, date)
                    ? colors.tintStrong
                    : colors.primary;
              return <Rect key={date} {...bar} rx={diamonds === 0 ? 0 : 2} fill={fill} />;
            })}
          </G>
        )}
      </Plot>
      {shown && (
        <Row gap={space.md} wrap style={styles.tight}>
          <Text variant="strong">{format.day(shown.date)}</Text>
          <Text>{`${t('figures.diamonds')}: ${amount(shown.diamonds)}`}</Text>
          <Text>{`${t('figures.liveHours')}: ${format.hours(shown.liveMinutes)}`}</Text>
          {shown.diamonds !== null && isRunningDay(creator, shown.date) && (
            <Text muted>{t('charts.running')}</Text>
          )}
        </Row>
      )}
      <Row gap={space.md} wrap style={styles.tight}>
        {keys.map(
          ({ label, style, used }) =>
            used && (
              <Row key={label} gap={6}>
                <View style={style} />
                <Text variant="caption" muted>
                  {label}
                </Text>
              </Row>
            ),
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  tight: { rowGap: 0 },
  zero: { width: 10, height: ZERO_HEIGHT, backgroundColor: colors.muted },
  unknown: {
    width: 10,
    height: 12,
    borderRadius: 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  running: { width: 10, height: 12, borderRadius: 2, backgroundColor: colors.tintStrong },
});
