import type { Earnings } from '@agency/core/pace/pace';
import { expectedShare, isAwaited, reachedShare, type Period } from '@agency/core/pace/display';
import { asOfDay } from '@agency/core/pace/explanation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, Row, Tag, Text } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { PACE_LOOK } from './pace-look';
import { TargetBar } from './TargetBar';

type Props = {
  /** The large figure. For a group it is everyone's, while `progress` counts only those with a target. */
  diamonds: number | null;
  progress: Earnings;
  period: Period;
  /** Of the percentage. */
  decimals?: number;
  /** Smaller, and without the marker's key. */
  compact?: boolean;
};

/** The month's diamonds against target, and the day that they run through. */
export function Headline({ diamonds, progress, period, decimals = 0, compact = false }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { wide } = useLayout();
  const { target, figuresThrough } = progress;
  const share = reachedShare(progress, decimals);
  const expected = expectedShare(progress, period);
  const size = compact ? 'compact' : wide ? 'wide' : 'phone';
  const date = format.day(figuresThrough);
  return (
    <Column gap={compact ? 0 : space.sm}>
      <Row gap={space.sm} wrap spread style={styles.top}>
        <Row gap={space.sm}>
          <Icon name="diamond" size={size === 'wide' ? 26 : 20} color={colors.primary} />
          <Text color={colors.deepest} style={figures[size]}>
            {format.number(diamonds)}
          </Text>
        </Row>
        {share !== null && (
          <Text variant={size === 'wide' ? 'total' : 'rowTitle'} color={colors.dark}>
            {t('pace.percentReached', { percent: format.percent(share, decimals) })}
          </Text>
        )}
      </Row>
      <TargetBar progress={progress} period={period} />
      <Row gap={space.xs} wrap spread>
        <Text variant="caption" muted>
          {figuresThrough === null
            ? t('pace.no_figures')
            : t(asOfDay(progress, period.today) ? 'pace.asOf' : 'figures.through', { date })}
        </Text>
        <Text variant="caption" muted>
          {target === null
            ? compact && t('pace.no_target')
            : t(diamonds === progress.diamonds ? 'figures.ofTarget' : 'overview.targetedOf', {
                diamonds: format.number(progress.diamonds),
                target: format.number(target),
              })}
        </Text>
      </Row>
      {!compact && expected !== null && (share ?? 0) < 1 && (
        <Row gap={space.sm}>
          <View style={styles.marker} />
          <Text variant="caption" muted style={styles.key}>
            {t('pace.expected', { percent: format.percent(expected), date })}
          </Text>
        </Row>
      )}
      {isAwaited(progress, period) && (
        <Row>
          <Tag label={t('pace.awaiting')} {...PACE_LOOK.awaiting} tone="amber" />
        </Row>
      )}
    </Column>
  );
}

const figures = StyleSheet.create({
  compact: { fontSize: 22, lineHeight: 27, fontWeight: '800' },
  phone: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
  wide: { fontSize: 38, lineHeight: 46, fontWeight: '800' },
});

const styles = StyleSheet.create({
  top: { rowGap: 0 },
  marker: { width: 2, height: 12, borderRadius: 1, backgroundColor: colors.deepest },
  key: { flexShrink: 1 },
});
