import { shownPace, type Period } from '@agency/core/pace/display';
import { GROUP_DECIMALS } from '@agency/core/pace/totals';
import { goalPaceOf, type Summary } from '@agency/core/roster/summary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Headline } from '@/components/pace/Headline';
import { Column, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { GoalVerdict } from './GoalVerdict';

type Props = { goal: number; summary: Summary; period: Period; compact?: boolean };

/** Everyone's diamonds against their goal, with its pace. */
export function GoalHeadline({ goal, summary, ...rest }: Props): ReactElement {
  const { t } = useTranslation();
  const pace = goalPaceOf(summary, goal, rest.period);
  // The headline says that itself.
  const awaits = shownPace(pace, rest.period) === 'awaiting';
  return (
    <Column gap={space.xs}>
      <Row spread wrap gap={space.xs}>
        <Text variant="eyebrow">{t('goals.goal')}</Text>
        {!awaits && <GoalVerdict pace={pace} period={rest.period} />}
      </Row>
      <Headline {...rest} diamonds={pace.diamonds} progress={pace} decimals={GROUP_DECIMALS} />
    </Column>
  );
}
