import type { ActivityKind } from '@agency/core/agency/activity';
import { ACTIVITY_TOPICS, type ActivityEntry, type ActivityTopic } from '@agency/core/team/api';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Chip,
  ChipRow,
  Column,
  EmptyState,
  ListRow,
  QueryState,
  Screen,
  type IconName,
} from '@/components/ui';
import { space } from '@/constants/theme';
import { useCall } from '@/hooks/use-call';
import { useFormat } from '@/hooks/use-format';
import { isolate, leftToRight } from '@/utils/bidi';
import { personName } from '@/components/members/names';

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

export default function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const [topic, setTopic] = useState<ActivityTopic>();
  return (
    <Screen narrow title={t('activity.title')} back="/team">
      <ChipRow scroll>
        {[undefined, ...ACTIVITY_TOPICS].map((each) => (
          <Chip
            key={each ?? ''}
            label={each ? t(`activity.topic.${each}`) : t('common.all')}
            selected={each === topic}
            onPress={() => setTopic(each)}
          />
        ))}
      </ChipRow>
      <Column gap={space.sm}>
        <Page key={topic} topic={topic} />
      </Column>
    </Screen>
  );
}

/** Each page draws the next one, so a refreshed first page leaves no gap before the second. */
function Page({ topic, before }: { topic?: ActivityTopic; before?: number }): ReactElement {
  const { t } = useTranslation();
  const page = useCall('listActivity', { query: { topic, before } });
  const [continued, setContinued] = useState(false);
  if (!page.data) return <QueryState query={page} />;
  const { entries, next } = page.data;
  if (entries.length === 0) {
    return <EmptyState icon="time-outline" title={t('activity.emptyTitle')} help={t('activity.emptyHelp')} />;
  }
  return (
    <>
      {entries.map((entry) => (
        <Entry key={entry.id} entry={entry} />
      ))}
      {next !== null && continued && <Page topic={topic} before={next} />}
      {next !== null && !continued && (
        <Button variant="text" label={t('common.showMore')} onPress={() => setContinued(true)} />
      )}
    </>
  );
}

function Entry({
  entry: { kind, at, actor, member, details, handle },
}: {
  entry: ActivityEntry;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { count, month, fileName, creatorId } = details;
  const isOwnMove = kind === 'joined' || kind === 'left';
  const name = isolate(personName(t, member ?? actor));
  const facts = [
    handle === null
      ? count && t('overview.creatorCount', { number: format.number(count) })
      : leftToRight(`@${handle}`),
    month && format.month(month),
    fileName && isolate(fileName),
    !isOwnMove && (actor ? isolate(personName(t, actor)) : t('activity.automatic')),
    format.instant(at),
  ];
  return (
    <ListRow
      icon={ICONS[kind]}
      title={t(`activity.kind.${kind === 'assigned' && !member ? 'unassigned' : kind}`, { name })}
      subtitle={facts.filter(Boolean).join(' · ')}
      onPress={creatorId && handle !== null ? () => router.push(`/creator/${creatorId}`) : undefined}
    />
  );
}
