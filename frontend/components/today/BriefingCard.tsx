import { monthOf, type Day } from '@agency/core/calendar/dates';
import type { Briefing } from '@agency/core/today/api';
import { leadOf, type LastClose } from '@agency/core/today/briefing';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GoalHeadline } from '@/components/goals/GoalHeadline';
import { GroupHeadline } from '@/components/pace/GroupHeadline';
import { GroupProjection } from '@/components/pace/GroupProjection';
import { Row, Text, Touchable } from '@/components/ui';
import { colors, radii, space, TOUCH_TARGET, type Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { MilestonesDueSheet } from './MilestonesDueSheet';

type Props = { briefing: Briefing; date: Day };

export function BriefingCard({ briefing, date }: Props): ReactElement {
  const { t } = useTranslation();
  const { twoColumns } = useLayout();
  const [showingMilestones, showMilestones] = useState(false);
  const { goal, lastClose, dormant, nearTier, milestonesDue } = briefing;
  const headline = { compact: true, summary: briefing, period: { month: monthOf(date), today: date } };
  // After a first upload, the only known stretch is the whole month so far.
  const repeatsHeadline =
    lastClose !== null &&
    lastClose.from !== lastClose.through &&
    lastClose.diamonds === briefing.totals.diamonds;
  const half = twoColumns && styles.half;
  const showView = (view: string) => () => router.navigate(`/creators?view=${view}`);

  return (
    <View style={[styles.card, twoColumns && styles.across]}>
      <Touchable role="link" style={half} onPress={() => router.navigate('/overview')}>
        {goal === null ? <GroupHeadline {...headline} /> : <GoalHeadline {...headline} goal={goal} />}
      </Touchable>
      <View style={half}>
        {lastClose && lastClose.diamonds !== null && !repeatsHeadline && (
          <CloseLine close={lastClose} goal={monthOf(lastClose.through) === monthOf(date) ? goal : null} />
        )}
        <View style={styles.counts}>
          <GroupProjection {...headline} />
          <Count
            label={t('pace.at_risk')}
            count={briefing.atRisk - dormant}
            tone="red"
            onPress={showView('at_risk')}
          />
          <Count label={t('today.counts.nearTier')} count={nearTier} wraps onPress={showView('near_tier')} />
          <Count
            label={t('milestones.title')}
            count={milestonesDue}
            onPress={milestonesDue > 0 ? () => showMilestones(true) : showView('new')}
          />
        </View>
      </View>
      {showingMilestones && <MilestonesDueSheet briefing={briefing} onClose={() => showMilestones(false)} />}
    </View>
  );
}

/** The last finished day against its share of the goal or the targets. */
function CloseLine({ close, goal }: { close: LastClose; goal: number | null }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { from, through } = close;
  const dates = { from: format.day(from), date: format.day(through) };
  const lead = leadOf(close, goal);
  const gap = { diamonds: format.number(lead && Math.abs(lead)) };
  return (
    <Row gap={space.xs} spread wrap style={styles.close}>
      <Text variant="caption" muted>
        {t(from === through ? 'today.close.day' : 'today.close.days', dates)}{' '}
        <Text variant="label">{format.number(close.diamonds)}</Text>
      </Text>
      {lead !== null && (
        <Text variant="caption" tone={lead < 0 ? 'amber' : 'green'} style={styles.lead}>
          {lead === 0 ? t('pace.on_pace') : t(lead > 0 ? 'today.close.above' : 'today.close.below', gap)}
        </Text>
      )}
    </Row>
  );
}

type CountProps = { label: string; count: number; tone?: Tone; wraps?: boolean; onPress: () => void };

function Count({ label, count, tone, wraps, onPress }: CountProps): ReactElement {
  const format = useFormat();
  return (
    <Touchable style={[styles.count, wraps && styles.wraps]} onPress={onPress}>
      <Text variant="rowTitle" tone={count > 0 ? (tone ?? 'violet') : 'grey'}>
        {format.number(count)}
      </Text>
      <Text variant="caption" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingTop: space.sm,
    paddingBottom: space.md,
    paddingHorizontal: space.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  across: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xl,
    paddingHorizontal: space.lg,
  },
  wraps: { flexBasis: 56 },
  half: { flex: 1 },
  close: { paddingTop: space.xs },
  lead: { fontWeight: '600' },
  counts: { flexDirection: 'row', flexWrap: 'wrap', paddingTop: space.xs },
  count: {
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: 6,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 2,
  },
});
