import type { Month } from '@agency/core/calendar/dates';
import type { Goal } from '@agency/core/goals/api';
import type { Period } from '@agency/core/pace/display';
import { goalPaceOf } from '@agency/core/roster/summary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TargetBar } from '@/components/pace/TargetBar';
import { Column, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { GoalVerdict } from './GoalVerdict';
import { useGoal } from './use-goal';

export function GoalProgress({ goal, period }: { goal: Goal; period: Period }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const pace = goalPaceOf(goal, goal.diamondsGoal, period);
  return (
    <Column gap={space.xs}>
      <Row spread wrap gap={space.xs}>
        <Text variant="strong">
          {t('goals.progress', { diamonds: format.number(pace.diamonds), goal: format.number(pace.target) })}
        </Text>
        <GoalVerdict pace={pace} period={period} />
      </Row>
      <TargetBar progress={pace} period={period} />
    </Column>
  );
}

/** An agent's goal, for their row in a list. Nothing until one is set. */
export function GoalLine({ month, agentId }: { month: Month; agentId: string }): ReactElement | undefined {
  const { today } = useAgency().agency;
  const goal = useGoal(month, agentId);
  return goal && <GoalProgress goal={goal} period={{ month, today }} />;
}
