import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Loaded, Properties, PropertyRow, Text } from '@/components/ui';
import { useCall } from '@/hooks/use-call';
import { useFormat } from '@/hooks/use-format';
import { MilestoneTag } from './MilestoneTag';
import { useMilestoneText } from './use-milestone-text';

type Props = { creatorId: string };

export function MilestonesCard({ creatorId }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const milestoneText = useMilestoneText();
  const query = useCall('listMilestones', { params: { id: creatorId } });
  return (
    <Card title={t('milestones.title')} icon="flag-outline" collapsible>
      <Loaded query={query}>
        {({ today, milestones }) =>
          milestones.length === 0 ? (
            <Text muted>{t('milestones.none')}</Text>
          ) : (
            milestones.map((milestone) => {
              const text = milestoneText(milestone);
              return (
                <Properties key={milestone.kind}>
                  <PropertyRow
                    label={text.milestone}
                    help={t('milestones.due', { date: format.fullDay(milestone.dueDate) })}
                    value={<MilestoneTag met={milestone.met} due={milestone.dueDate <= today} />}
                  />
                  {milestone.liveDays && <PropertyRow label={t('figures.liveDays')} value={text.days} />}
                  {milestone.liveMinutes && <PropertyRow label={t('figures.liveHours')} value={text.hours} />}
                </Properties>
              );
            })
          )
        }
      </Loaded>
    </Card>
  );
}
