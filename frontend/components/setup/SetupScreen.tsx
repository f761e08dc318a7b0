import { unfinishedSteps } from '@agency/core/setup/steps';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen, Spinner } from '@/components/ui';
import { useOptionalAgency } from '@/hooks/use-agency';
import { useCall } from '@/hooks/use-call';
import { useFormat } from '@/hooks/use-format';
import { useSession } from '@/hooks/use-session';
import { prefetch } from '@/store/cache';
import { AgencyForm } from './AgencyForm';
import { OwnerSteps } from './OwnerSteps';
import { StepProgress } from './StepProgress';

export default function SetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { membership, viewAs } = useSession();
  const agency = useOptionalAgency()?.agency;
  // An owner comes with `?new=1` to create another agency.
  const another = useLocalSearchParams<{ new?: string }>().new === '1';
  const owns = membership?.role === 'owner' && !another;
  const ownerId = owns && !viewAs ? membership.id : undefined;
  const regions = useCall('listRegions', { query: { locale: language } }, { skip: owns });
  const setup = useCall('getSetup', undefined, { skip: !ownerId });

  // The step to resume at is chosen once, so not from a cache that another device may have overtaken.
  const [readFor, setReadFor] = useState<string>();
  useEffect(() => {
    if (ownerId)
      void Promise.allSettled([prefetch('getAgency'), prefetch('getSetup')]).then(() => setReadFor(ownerId));
  }, [ownerId]);

  if (viewAs) return <Redirect href="/today" />;
  if (!owns) {
    return (
      <Screen title={t('setup.agency.title')} subtitle={t('setup.agency.help')} back="/role" narrow>
        <StepProgress step="agency" />
        <Loaded query={regions}>{({ countries }) => <AgencyForm countries={countries} />}</Loaded>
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
