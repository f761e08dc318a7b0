import type { Creator } from '@agency/core/roster/api';
import { isPast, type Period } from '@agency/core/pace/display';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Properties, PropertyRow } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useAgentNames } from '@/components/members/use-agent-names';

type Props = { creator: Creator; period: Period };

export function ActivityCard({ creator, period }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const endedWith = useAgentNames()(creator.agentId);
  return (
    <Card title={t('creators.detail.activity')} icon="videocam-outline">
      <Properties>
        <PropertyRow label={t('figures.liveDays')} value={format.number(creator.liveDays)} />
        <PropertyRow label={t('figures.liveHours')} value={format.hours(creator.liveMinutes)} />
        <PropertyRow
          label={t('figures.tier')}
          value={creator.tier ?? t('figures.unknown')}
          help={creator.tierMove ? t(`figures.tierMove.${creator.tierMove}`) : undefined}
        />
        <PropertyRow label={t('figures.lastMonth')} value={format.number(creator.lastMonthDiamonds)} />
        {isPast(period) && endedWith && <PropertyRow label={t('common.agent')} value={endedWith} />}
      </Properties>
    </Card>
  );
}
