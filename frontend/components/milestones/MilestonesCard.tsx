import type { Day } from '@agency/core/calendar/dates';
import type { Milestone } from '@agency/core/milestones/milestones';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Properties, PropertyRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { MilestoneTag } from './MilestoneTag';
import { useMilestoneText } from './use-milestone-text';

type Props = { milestones: Milestone[]; today: Day };

export function MilestonesCard({ milestones, today }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const milestoneText = useMilestoneText();
  return (
    <Card title={t('milestones.title')} icon="flag-outline" collapsible>
      {milestones.length === 0 ? (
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
      )}
    </Card>
  );
}
