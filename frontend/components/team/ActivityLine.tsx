import type { ActivityDetails, ActivityKind } from '@agency/core/agency/activity';
import type { ActivityEntry } from '@agency/core/team/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { rateText } from '@/components/bonus/bonus-text';
import type { Namer } from '@/components/members/names';
import { ListRow, Text, type IconName } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { isolate, leftToRight } from '@/utils/bidi';

type Props = { entry: ActivityEntry; nameOf: Namer };

const ICONS: Record<ActivityKind, IconName> = {
  joined: 'person-add-outline',
  left: 'exit-outline',
  removed: 'person-remove-outline',
  allowed_back: 'lock-open-outline',
  code_changed: 'key-outline',
  cover_set: 'umbrella-outline',
  cover_ended: 'umbrella-outline',
  deputy_named: 'cloud-upload-outline',
  deputy_ended: 'cloud-upload-outline',
  assigned: 'swap-horizontal-outline',
  move_scheduled: 'calendar-outline',
  move_cancelled: 'calendar-outline',
  move_undone: 'arrow-undo-outline',
  bonus_rule_changed: 'cash-outline',
  goal_changed: 'flag-outline',
  standing_rule_changed: 'repeat-outline',
  targets_changed: 'flag-outline',
  targets_undone: 'arrow-undo-outline',
  imported: 'cloud-upload-outline',
  import_undone: 'arrow-undo-outline',
};

export function ActivityLine({
  entry: { kind, at, actor, member, details, handle },
  nameOf,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { agency } = useAgency();
  const { count, month, fileName, creatorId, cover } = details;
  const isOwnMove = kind === 'joined' || kind === 'left';
  const subject = isOwnMove ? actor : member;
  const names = {
    name: isolate(kind === 'goal_changed' && !member ? agency.name : nameOf(subject?.id ?? null)),
    cover: cover && isolate(nameOf(cover.coverId)),
  };

  function ruleText(rule: ActivityDetails['oldRule']): string {
    if (!rule) return t('bonus.notSet');
    const rate = rateText(t, format, rule, rule.currency);
    return rule.threshold ? t('bonus.rateAbove', { rate, threshold: rule.threshold }) : rate;
  }

  const change =
    kind === 'bonus_rule_changed'
      ? { from: ruleText(details.oldRule), to: ruleText(details.newRule) }
      : kind === 'goal_changed' && {
          from: format.number(details.from ?? null),
          to: details.to ? format.number(details.to) : t('bonus.notSet'),
        };
  const facts = [
    handle ? leftToRight(`@${handle}`) : count && t('overview.creatorCount', { count }),
    month && format.month(month),
    cover && `${format.day(cover.from)} – ${format.day(cover.through)}`,
    fileName && isolate(fileName),
    !isOwnMove && (actor ? isolate(nameOf(actor.id)) : t('activity.automatic')),
    format.instant(at),
  ];
  return (
    <ListRow
      icon={ICONS[kind]}
      title={t(`activity.kind.${kind === 'assigned' && !member ? 'unassigned' : kind}`, names)}
      subtitle={facts.filter(Boolean).join(' · ')}
      onPress={creatorId && handle !== null ? () => router.push(`/creator/${creatorId}`) : undefined}
    >
      {change && <Text>{(details.oldRule ?? details.from) ? t('activity.change', change) : change.to}</Text>}
    </ListRow>
  );
}
