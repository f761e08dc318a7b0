import type { Briefing } from '@agency/core/today/api';
import type { LastClose } from '@agency/core/today/briefing';
import { monthOf, type Day } from '@agency/core/calendar/dates';
import { attainmentOf, GROUP_DECIMALS, shareOfTarget } from '@agency/core/pace/totals';
import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, ProgressBar, Row, Tag, Text, Touchable, type IconName } from '@/components/ui';
import { colors, radii, space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';

type Props = { briefing: Briefing; date: Day };

export function BriefingCards({ briefing, date }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { twoColumns } = useLayout();
  const { totals, lastClose, atRisk, milestonesDue, targetedProjectedAtClose: atClose = null } = briefing;
  const share = attainmentOf(totals);
  const reached = t('pace.percentReached', { percent: format.percent(share, GROUP_DECIMALS) });
  const part = twoColumns && styles.part;

  return (
    <View style={[styles.briefing, twoColumns && styles.across]}>
      <Tile
        icon="diamond-outline"
        title={t('today.month', { month: format.month(monthOf(date)) })}
        href="/overview"
        style={part}
      >
        <Row spread wrap>
          <Text style={styles.figure}>{format.number(totals.diamonds)}</Text>
          <Tag
            label={
              totals.target === null ? t('pace.no_target') : share === null ? t('pace.no_figures') : reached
            }
            tone="violet"
          />
        </Row>
        {share !== null && (
          <>
            <ProgressBar value={share} label={reached} />
            <Text variant="caption" muted>
              {t('today.monthAgainstTarget', {
                diamonds: format.number(totals.targetedDiamonds),
                target: format.number(totals.target),
                projected: format.number(totals.targetedProjected),
              })}
              {atClose !== null && `\n${t('pace.atClose', { value: format.number(atClose) })}`}
            </Text>
          </>
        )}
      </Tile>
      <CloseTile close={lastClose} style={part} />
      <View style={[styles.briefing, twoColumns ? styles.counts : styles.across]}>
        <Tile
          icon="alert-circle-outline"
          title={t('pace.at_risk')}
          href="/creators?view=at_risk"
          style={styles.part}
        >
          <Text variant="total" tone={atRisk > 0 ? 'red' : undefined}>
            {format.number(atRisk)}
          </Text>
        </Tile>
        <Tile icon="flag-outline" title={t('today.milestonesDue')} style={styles.part}>
          <Text variant="total">{format.number(milestonesDue)}</Text>
        </Tile>
      </View>
    </View>
  );
}

type CloseProps = { close: LastClose | null; style: StyleProp<ViewStyle> };

function CloseTile({ close, style }: CloseProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (!close || close.diamonds === null) {
    return (
      <Tile icon="calendar-outline" title={t('today.close.none')} style={style}>
        <Text muted>{t('today.close.noneHelp')}</Text>
      </Tile>
    );
  }
  const { targetedDiamonds, pace } = close;
  const dates = { from: format.day(close.from), date: format.day(close.through) };
  const againstPace = t('today.close.againstPace', {
    diamonds: format.number(targetedDiamonds),
    pace: format.number(pace),
  });
  const lead = targetedDiamonds === null || pace === null ? null : targetedDiamonds - pace;
  return (
    <Tile
      icon="calendar-outline"
      title={t(close.from === close.through ? 'today.close.day' : 'today.close.days', dates)}
      style={style}
    >
      <Row spread wrap>
        <Text style={styles.figure}>{format.number(close.diamonds)}</Text>
        {lead !== null && (
          <Tag
            label={
              lead === 0
                ? t('pace.on_pace')
                : t(lead > 0 ? 'today.close.above' : 'today.close.below', {
                    diamonds: format.number(Math.abs(lead)),
                  })
            }
            tone={lead < 0 ? 'amber' : 'green'}
            icon={lead < 0 ? 'trending-down' : 'trending-up'}
          />
        )}
      </Row>
      {lead !== null && (
        <>
          <ProgressBar
            value={lead >= 0 ? 1 : (shareOfTarget(targetedDiamonds, pace) ?? 0)}
            label={againstPace}
            tone={lead < 0 ? 'amber' : 'green'}
          />
          <Text variant="caption" muted>
            {againstPace}
          </Text>
        </>
      )}
    </Tile>
  );
}

type TileProps = {
  icon: IconName;
  title: string;
  href?: Href;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

function Tile({ icon, title, href, style, children }: TileProps): ReactElement {
  const content = (
    <>
      <Row gap={space.sm}>
        <Icon name={icon} size={18} color={colors.dark} />
        <Text variant="label" style={styles.part}>
          {title}
        </Text>
        {href && <Icon name="chevron-forward" size={18} color={colors.primary} />}
      </Row>
      {children}
    </>
  );
  if (!href) return <View style={[styles.tile, style]}>{content}</View>;
  return (
    <Touchable role="link" style={[styles.tile, style]} onPress={() => router.navigate(href)}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  briefing: { gap: space.md },
  across: { flexDirection: 'row' },
  part: { flex: 1 },
  counts: { width: 250 },
  tile: {
    gap: space.sm,
    padding: 16,
    justifyContent: 'space-between',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  figure: { fontSize: 28, lineHeight: 34, fontWeight: '800', color: colors.deepest },
});
