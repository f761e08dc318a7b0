import type { ReactElement } from 'react';
import { PlanScreen } from '@/components/billing/PlanScreen';
import { UnsentCard } from '@/components/outbox/UnsentCard';
import { AccountActions } from '@/components/settings/AccountActions';
import { ChooseAgents } from '@/components/team/ChooseAgents';

export default function PlanRoute(): ReactElement {
  return (
    <PlanScreen
      above={<ChooseAgents />}
      whileLocked={
        <>
          <UnsentCard />
          <AccountActions />
        </>
      }
    />
  );
}
