import type { Briefing } from '@agency/core/today/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MilestoneTag } from '@/components/milestones/MilestoneTag';
import { nameOf } from '@/components/pace/pace-look';
import { ListRow, Sheet, Text } from '@/components/ui';

type Props = { briefing: Briefing; onClose: () => void };

export function MilestonesDueSheet({
  briefing: { milestones, milestonesDue },
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const more = milestonesDue - milestones.length;

  function open(creatorId: string): void {
    onClose();
    router.push(`/creator/${creatorId}`);
  }

  return (
    <Sheet title={t('today.milestonesDue')} onClose={onClose}>
      {milestones.map(({ creatorId, displayName, kind, met }) => (
        <ListRow
          key={creatorId}
          title={nameOf({ displayName, handle: '' })}
          subtitle={t(`milestones.${kind}`)}
          trailing={<MilestoneTag met={met} due />}
          onPress={() => open(creatorId)}
        />
      ))}
      {more > 0 && <Text muted>{t('today.list.more', { count: more })}</Text>}
    </Sheet>
  );
}
