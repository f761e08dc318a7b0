import { dayIn } from '@agency/core/calendar/dates';
import { chartDays, type ChartDay, type MonthLines } from '@agency/core/pace/chart-series';
import type { TierAim } from '@agency/core/roster/tier-aim';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { tierAimText, useWords } from '@/components/pace/wording';
import { Column, Row, Text } from '@/components/ui';
import { colors, space, tones } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { Plot, type Scale } from './Plot';

/** Each line differs in weight or dash as well as in colour. */
const LINES = [
  { key: 'actual', label: 'charts.actual', pen: { stroke: colors.primary, strokeWidth: 3 } },
  {
    key: 'target',
    label: 'charts.targetLine',
    pen: { stroke: tones.green.solid, strokeWidth: 1.5, strokeDasharray: '6 5' },
  },
  {
    key: 'projected',
    label: 'figures.projected',
    pen: { stroke: colors.primary, strokeWidth: 2.5, strokeDasharray: '0.5 6' },
  },
  { key: 'lastMonth', label: 'figures.lastMonth', pen: { stroke: colors.outline, strokeWidth: 1.5 } },
] as const;

const TIER_PEN = { stroke: tones.amber.solid, strokeWidth: 1.5, strokeDasharray: '10 4 1 4' };
/** A tier further above the other lines than this many times would flatten them, and is only named. */
const TIER_REACH = 2;

type Point = { day: number; value: number };

function pointsOf(days: ChartDay[], key: keyof ChartDay): Point[] {
  return days.flatMap((values, day) => (values[key] === null ? [] : [{ day, value: values[key] }]));
}

/** With `skipGaps`, the pen lifts over days whose total is unknown. */
function pathOf(points: Point[], { x, y }: Scale, skipGaps = false): string {
  const joins = (index: number, day: number): boolean =>
    index > 0 && (!skipGaps || points[index - 1]?.day === day - 1);
  return points
    .map(({ day, value }, index) => `${joins(index, day) ? 'L' : 'M'}${x(day)} ${y(value)}`)
    .join('');
}

/** The month's running total against the straight line to target, with the projection, last month and a tier. */
export function CumulativeChart({ aim, ...lines }: MonthLines & { aim?: TierAim }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const { wide } = useLayout();
  const [pointed, setPointed] = useState<number | null>(null);
  const { month, curve } = lines;
  if (curve.length <= 1) return <Text muted>{t('charts.empty')}</Text>;

  const days = chartDays(lines);
  const last = days.length - 1;
  const drawn = LINES.map((line) => ({ ...line, points: pointsOf(days, line.key) })).filter(
    ({ points }) => points.length > 1,
  );
  const actual = pointsOf(days, 'actual');
  const covered = curve.length - 1;
  const hasGaps = actual.length < curve.length;
  const day = Math.min(last, Math.max(1, Math.round(pointed ?? covered)));
  // Until a later day is read, the projection is given for the month's end.
  const atEnd = (key: keyof ChartDay): boolean => key === 'projected' && day <= covered;
  const values = drawn.map((line) => ({
    ...line,
    name: atEnd(line.key) ? `${t(line.label)} · ${format.day(dayIn(month, last))}` : t(line.label),
    value: format.number(days[atEnd(line.key) ? last : day]?.[line.key] ?? null),
  }));
  const highest = Math.max(...drawn.flatMap(({ points }) => points.map(({ value }) => value)));
  const floor = aim && aim.floor <= highest * TIER_REACH ? aim.floor : null;
  const tier = aim && {
    key: 'tier',
    pen: floor === null ? null : TIER_PEN,
    name: tierAimText(words, aim),
    value: t('pace.perDay', { daily: format.number(aim.requiredDaily) }),
  };
  const readout = tier ? [...values, tier] : values;
  const date = format.day(dayIn(month, day));

  return (
    <Column gap={space.sm}>
      <Plot
        label={[t('charts.cumulative'), date, ...readout.map(({ name, value }) => `${name}: ${value}`)].join(
          ', ',
        )}
        height={wide ? 250 : 200}
        span={last}
        highest={Math.max(highest, floor ?? 0)}
        ticks={[1, 10, 20, last].map((position) => ({ position, label: format.day(dayIn(month, position)) }))}
        onPoint={setPointed}
      >
        {(scale) => (
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d={`${pathOf(actual, scale)}V${scale.y(0)}Z`} fill={colors.primary} fillOpacity={0.09} />
            {floor !== null && <Path d={`M${scale.x(0)} ${scale.y(floor)}H${scale.x(last)}`} {...TIER_PEN} />}
            {hasGaps && <Path d={pathOf(actual, scale)} stroke={colors.tintStrong} strokeWidth={2} />}
            <Line x1={scale.x(day)} x2={scale.x(day)} y1={14} y2={scale.y(0)} stroke={colors.tintStrong} />
            {[...drawn].reverse().map(({ key, points, pen }) => (
              <Path key={key} d={pathOf(points, scale, key === 'actual')} {...pen} />
            ))}
            {hasGaps &&
              actual.map((point) => (
                <Circle
                  key={point.day}
                  cx={scale.x(point.day)}
                  cy={scale.y(point.value)}
                  r={3}
                  fill={colors.primary}
                />
              ))}
            {[...drawn].reverse().map(({ key, points, pen }) => {
              const point = points.find((each) => each.day === day);
              return (
                point && (
                  <Circle
                    key={key}
                    cx={scale.x(day)}
                    cy={scale.y(point.value)}
                    r={4}
                    fill={colors.card}
                    stroke={pen.stroke}
                    strokeWidth={2}
                  />
                )
              );
            })}
          </G>
        )}
      </Plot>
      <Text variant="strong">{date}</Text>
      <View style={styles.readout}>
        {readout.map(({ key, pen, name, value }) => (
          <View key={key} style={styles.entry}>
            <Row gap={6}>
              {pen && (
                <Svg width={22} height={6} aria-hidden>
                  <Line x1={2} x2={20} y1={3} y2={3} strokeLinecap="round" {...pen} />
                </Svg>
              )}
              <Text variant="caption" muted style={styles.name}>
                {name}
              </Text>
            </Row>
            <Text variant="strong">{value}</Text>
          </View>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  entry: { flexGrow: 1, flexBasis: 132 },
  name: { flexShrink: 1 },
});
