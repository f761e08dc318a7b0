import type { ActionReason } from '@agency/core/today/actions';
import type { ActionItem } from '@agency/core/today/api';
import { reachedShare } from '@agency/core/pace/display';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PACE_LOOK } from '@/components/pace/pace-look';
import { Column, Row, Tag, Text } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useMilestoneText } from '@/components/milestones/use-milestone-text';

const REASON_TAGS = {
  at_risk: { key: 'pace.at_risk', ...PACE_LOOK.at_risk },
  milestone_due: { key: 'today.reason.milestone', tone: 'violet', icon: 'flag' },
  behind_pace: { key: 'pace.behind', ...PACE_LOOK.behind },
  no_live_3_days: { key: 'pace.silent', tone: 'red', icon: 'videocam-off' },
  follow_up: { key: 'today.reason.followUp', tone: 'blue', icon: 'chatbubble-ellipses' },
} as const satisfies Record<ActionReason, object>;

type Props = { item: ActionItem };

/** Who to contact, and why, in numbers. */
export function ActionSummary({ item }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { wide } = useLayout();
  const milestoneText = useMilestoneText();
  const { creator, milestone, followUpOn } = item;
  const share = reachedShare(creator);
  const percent = format.percent(share);
  const offPace = creator.pace === 'at_risk' || creator.pace === 'behind';

  return (
    <View style={styles.summary}>
      {wide && (
        <View style={styles.leading}>
          <Text variant="total" color={colors.deepest}>
            {percent}
          </Text>
          <Text variant="caption" muted align="center">
            {t(creator.target === null ? 'pace.no_target' : 'today.list.ofTarget')}
          </Text>
        </View>
      )}
      <Column gap={6} style={styles.body}>
        <Row gap={space.sm} spread>
          <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
            {creator.displayName}
          </Text>
          {!wide && share !== null && (
            <Text variant="rowTitle" color={colors.dark}>
              {percent}
            </Text>
          )}
        </Row>
        <Row gap={6} wrap>
          {[item.reason, ...item.tags].map((reason) => {
            const { key, ...look } = REASON_TAGS[reason];
            return <Tag key={reason} label={t(key)} {...look} />;
          })}
          {creator.neverLive && <Tag label={t('pace.neverLive')} tone="grey" />}
          {share !== null && (
            <Text variant="caption" muted>
              {t('figures.ofTarget', {
                diamonds: format.number(creator.diamonds),
                target: format.number(creator.target),
              })}
            </Text>
          )}
        </Row>
        {offPace && (
          <Text>
            {t('today.reason.pace', {
              required: format.number(creator.requiredDaily),
              average: format.number(item.averageDaily),
            })}
          </Text>
        )}
        {milestone && (
          <Text>
            {t(
              milestone.met === false ? 'today.reason.milestoneMissed' : 'today.reason.milestoneOpen',
              milestoneText(milestone),
            )}
          </Text>
        )}
        {followUpOn && <Text>{t('today.reason.followUpOn', { date: format.day(followUpOn) })}</Text>}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: 16 },
  leading: {
    width: 96,
    paddingEnd: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderEndWidth: 1,
    borderColor: colors.border,
  },
  body: { flex: 1, justifyContent: 'center' },
  name: { flexShrink: 1 },
});
