import type { Briefing } from '@agency/core/today/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Text } from '@/components/ui';
import { MilestoneTag } from '@/components/milestones/MilestoneTag';

type Props = { briefing: Briefing };

export function MilestonesDueCard({ briefing: { milestones, milestonesDue } }: Props): ReactElement {
  const { t } = useTranslation();
  const more = milestonesDue - milestones.length;
  return (
    <Card title={t('today.milestonesDue')} icon="flag-outline">
      {milestones.map(({ creatorId, displayName, kind, met }) => (
        <ListRow
          key={creatorId}
          title={displayName}
          subtitle={t(`milestones.${kind}`)}
          trailing={<MilestoneTag met={met} due />}
          onPress={() => router.push(`/creator/${creatorId}`)}
        />
      ))}
      {more > 0 && <Text muted>{t('today.list.more', { number: more })}</Text>}
    </Card>
  );
}
