import type { Month } from '@agency/core/calendar/dates';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Row } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { GoalGap } from './GoalGap';
import { GoalHeadline } from './GoalHeadline';
import { useGoal } from './use-goal';

type Props = { month: Month; agentId?: string };

/** The agency's goal, or an agent's. Nothing until one is set. */
export function GoalCard({ month, agentId }: Props): ReactElement | undefined {
  const { t } = useTranslation();
  const { agency, isOwner } = useAgency();
  const goal = useGoal(month, agentId ?? null);
  const open = (): void => router.push({ pathname: '/goals', params: { month } });
  return (
    goal && (
      <Card>
        <GoalHeadline
          compact
          goal={goal.diamondsGoal}
          summary={goal}
          period={{ month, today: agency.today }}
        />
        {isOwner && (
          <Row spread>
            <GoalGap goal={goal.diamondsGoal} targets={goal.totals.target} />
            <Button compact variant="text" label={t('goals.title')} onPress={open} />
          </Row>
        )}
      </Card>
    )
  );
}
