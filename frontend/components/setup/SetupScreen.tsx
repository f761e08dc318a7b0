import { unfinishedSteps } from '@agency/core/setup';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen, Spinner } from '@/components/ui';
import { useOptionalAgency } from '@/hooks/use-agency';
import { useCall } from '@/hooks/use-call';
import { useFormat } from '@/hooks/use-format';
import { useSession } from '@/hooks/use-session';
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
  const regions = useCall('listRegions', { query: { locale: language } }, { skip: owns });
  const setup = useCall('getSetup', undefined, { skip: !owns || viewAs !== null });

  if (viewAs) return <Redirect href="/today" />;
  if (!owns) {
    return (
      <Screen title={t('setup.agency.title')} subtitle={t('setup.agency.help')} back="/role" narrow>
        <StepProgress step="agency" />
        <Loaded query={regions}>{({ countries }) => <AgencyForm countries={countries} />}</Loaded>
      </Screen>
    );
  }
  if (agency && setup.data) return <OwnerSteps unfinished={unfinishedSteps(agency, setup.data.finished)} />;
  return (
    <Screen title={t('setup.resume')} back="/today" narrow>
      <Loaded query={setup}>{() => <Spinner />}</Loaded>
    </Screen>
  );
}
