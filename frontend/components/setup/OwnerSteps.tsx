import { SETUP_STEPS, type SetupStep } from '@agency/core/setup/steps';
import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SubscribePanel } from '@/components/billing/SubscribePanel';
import { ImportPanel } from '@/components/imports/ImportPanel';
import { ConnectPortalPanel } from '@/components/portal/ConnectPortalPanel';
import { SampleNotice } from '@/components/portal/SampleNotice';
import { InviteCard } from '@/components/team/InviteCard';
import { ReminderCard } from '@/components/reminder/ReminderCard';
import { Button, Card, Row, Screen } from '@/components/ui';
import { useWrite } from '@/hooks/use-write';
import { finishSetup } from './endpoints';
import { StepProgress } from './StepProgress';

function openToday(): void {
  router.dismissTo('/today');
}

type Props = { unfinished: SetupStep[] };

/** Starts at the first unfinished step. A step stays on show once done, until the owner moves on. */
export function OwnerSteps({ unfinished }: Props): ReactElement {
  const { t } = useTranslation();
  const finish = useWrite(finishSetup);
  const [step, setStep] = useState<SetupStep | 'reminder' | undefined>(unfinished[0]);

  if (!step) return <Redirect href="/today" />;
  if (step === 'reminder') {
    return (
      <Screen title={t('setup.ready')} narrow>
        <ReminderCard />
        <Button label={t('setup.openToday')} variant="outlined" onPress={openToday} />
      </Screen>
    );
  }

  const later = SETUP_STEPS.slice(SETUP_STEPS.indexOf(step) + 1);
  const moveOn = (): void => setStep(later.find((next) => unfinished.includes(next)) ?? 'reminder');
  const isDone = !unfinished.includes(step);

  async function endInviting(): Promise<void> {
    if ((await finish.run()).ok) moveOn();
  }

  const footer = (
    <Row spread wrap>
      <Button label={t('setup.later')} variant="text" onPress={openToday} />
      {step === 'figures' && !isDone && (
        <Button label={t('setup.skip')} variant="outlined" onPress={moveOn} />
      )}
      {step !== 'invite' && isDone && <Button label={t('common.continue')} onPress={moveOn} />}
      {step === 'invite' && (
        <Button label={t('setup.finish')} loading={finish.pending} onPress={endInviting} />
      )}
    </Row>
  );

  return (
    <Screen
      key={step}
      title={t(`setup.${step}.title`)}
      subtitle={t(`setup.${step}.help`)}
      footer={footer}
      narrow
    >
      <StepProgress step={step} />
      {step === 'figures' && (
        <>
          <SampleNotice />
          {!isDone && (
            <Card title={t('nav.import')} icon="cloud-upload-outline">
              <ImportPanel onApplied={moveOn} />
            </Card>
          )}
          <Card>
            <ConnectPortalPanel />
          </Card>
        </>
      )}
      {step === 'plan' && (
        <Card>
          <SubscribePanel onSubscribed={moveOn} />
        </Card>
      )}
      {step === 'invite' && <InviteCard />}
    </Screen>
  );
}
