import { reachedShare } from '@agency/core/pace/display';
import type { ActionItem } from '@agency/core/today/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMilestoneText } from '@/components/milestones/use-milestone-text';
import { nameOf } from '@/components/pace/pace-look';
import { Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { WrittenText } from '@/components/ui/WrittenText';
import { colors, radii, space, tones, TOUCH_TARGET } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { isolate } from '@/utils/bidi';
import { ActionTags } from './ActionTags';

type Props = { item: ActionItem };

/** Who to contact, and why, in numbers. */
export function ActionSummary({ item }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { isOwner, agency } = useAgency();
  const { twoColumns } = useLayout();
  const milestoneText = useMilestoneText();
  const { creator, milestone } = item;
  const share = reachedShare(creator);
  const percent = format.percent(share);
  const variant = twoColumns ? 'body' : 'caption';
  const offPace =
    item.reason !== 'no_live_3_days' && (creator.pace === 'at_risk' || creator.pace === 'behind');

  return (
    <>
      <Touchable
        role="link"
        style={[styles.summary, twoColumns && styles.wideSummary]}
        onPress={() => router.push(`/creator/${item.creatorId}`)}
      >
        {twoColumns && (
          <View style={styles.leading}>
            <Text variant="total" color={colors.deepest}>
              {percent}
            </Text>
            <Text variant="caption" muted align="center">
              {t(creator.target === null ? 'pace.no_target' : 'today.list.ofTarget')}
            </Text>
          </View>
        )}
        <Column gap={space.xs} style={styles.body}>
          <Row gap={space.sm}>
            <Text variant="rowTitle" numberOfLines={1} style={styles.shrinks}>
              {nameOf(creator)}
            </Text>
            <Text variant="caption" muted numberOfLines={1} style={styles.agent}>
              {isOwner && agency.seatsUsed > 0 && (item.agentName ?? t('today.agent.none'))}
            </Text>
            {!twoColumns && share !== null && (
              <Text variant="rowTitle" color={colors.dark}>
                {percent}
              </Text>
            )}
          </Row>
          <ActionTags item={item}>
            {offPace && (
              <Text variant={variant} style={styles.shrinks}>
                {t('today.reason.pace', {
                  required: format.number(creator.requiredDaily),
                  average: format.number(item.averageDaily),
                })}
              </Text>
            )}
          </ActionTags>
          {milestone && (
            <Text variant={variant}>
              {t(
                milestone.met === false ? 'today.reason.milestoneMissed' : 'today.reason.milestoneOpen',
                milestoneText(milestone),
              )}
            </Text>
          )}
        </Column>
      </Touchable>
      <FollowUp item={item} />
    </>
  );
}

function FollowUp({ item: { creatorId, followUpOn, followUpNote } }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { twoColumns } = useLayout();
  if (!followUpNote) return null;
  return (
    <Touchable
      role="link"
      style={[styles.followUp, twoColumns && styles.wideFollowUp]}
      onPress={() => router.push(`/note/${followUpNote.id}?creatorId=${creatorId}`)}
    >
      <View style={styles.body}>
        <Text variant="caption" tone="blue">
          {t('today.reason.followUpOn', { date: format.day(followUpOn) })}
        </Text>
        <WrittenText text={followUpNote.agreed} selectable={false} numberOfLines={1} />
      </View>
      <Icon name="chevron-forward" size={18} color={tones.blue.text} />
    </Touchable>
  );
}

export function LastContact({ item: { lastContact } }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const name = isolate(lastContact?.by ?? t('chat.formerAgent'));
  return (
    <Text variant="caption" muted numberOfLines={3}>
      {lastContact
        ? t('today.contact.last', { date: format.day(lastContact.date), name })
        : t('today.contact.none')}
    </Text>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: 16, paddingTop: 6, paddingHorizontal: space.md },
  wideSummary: { paddingTop: space.md, paddingBottom: space.md },
  leading: {
    width: 96,
    paddingEnd: space.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderEndWidth: 1,
    borderColor: colors.border,
  },
  body: { flex: 1, justifyContent: 'center' },
  shrinks: { flexShrink: 1 },
  agent: { flexGrow: 1, flexShrink: 1 },
  wideFollowUp: { marginStart: 124, marginTop: 0, marginBottom: space.md },
  followUp: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    marginHorizontal: space.md,
    marginTop: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radii.chip,
    backgroundColor: tones.blue.fill,
  },
});
