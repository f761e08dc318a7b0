import type { Milestone } from '@agency/core/milestones/milestones';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui';

type Props = { met: Milestone['met']; due: boolean };

export function MilestoneTag({ met, due }: Props): ReactElement {
  const { t } = useTranslation();
  if (met === true) return <Tag label={t('milestones.met')} tone="green" icon="checkmark-circle" />;
  if (met === false) return <Tag label={t('milestones.notMet')} tone="red" icon="close-circle" />;
  if (due) return <Tag label={t('figures.unknown')} tone="grey" icon="help-circle" />;
  return <Tag label={t('milestones.inProgress')} tone="blue" icon="time" />;
}
