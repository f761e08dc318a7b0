import { unfinishedSteps } from '@agency/core/setup/steps';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Places } from '@/components/settings/Places';
import { Loaded, Screen, Spinner } from '@/components/ui';
import { useOptionalAgency } from '@/hooks/use-agency';
import { useRead } from '@/hooks/use-read';
import { useSession } from '@/hooks/use-session';
import { getAgency } from '@/store/agency';
import { readAgain } from '@/store/endpoints';
import { AgencyForm } from './AgencyForm';
import { getSetup } from './endpoints';
import { OwnerSteps } from './OwnerSteps';
import { StepProgress } from './StepProgress';

export default function SetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { membership, viewAs } = useSession();
  const agency = useOptionalAgency()?.agency;
  // An owner comes with `?new=1` to create another agency.
  const another = useLocalSearchParams<{ new?: string }>().new === '1';
  const owns = membership?.role === 'owner' && !another;
  const ownerId = owns && !viewAs ? membership.id : undefined;
  const setup = useRead(getSetup, undefined, { skip: !ownerId });

  // The step to resume at is chosen once, so not from a cache that another device may have overtaken.
  const [readFor, setReadFor] = useState<string>();
  useEffect(() => {
    if (ownerId)
      void Promise.allSettled([readAgain(getAgency), readAgain(getSetup)]).then(() => setReadFor(ownerId));
  }, [ownerId]);

  if (viewAs) return <Redirect href="/today" />;
  if (!owns) {
    return (
      <Screen title={t('setup.agency.title')} subtitle={t('setup.agency.help')} back="/role" narrow>
        <StepProgress step="agency" />
        <Places>{(places) => <AgencyForm places={places} />}</Places>
      </Screen>
    );
  }
  if (agency && setup.data && readFor === ownerId)
    return <OwnerSteps unfinished={unfinishedSteps(agency, setup.data.finished)} />;
  return (
    <Screen title={t('setup.resume')} back="/today" narrow>
      <Loaded query={setup}>{() => <Spinner />}</Loaded>
    </Screen>
  );
}
