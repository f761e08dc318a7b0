import type { Briefing } from '@agency/core/api/today';
import { unfinishedSteps } from '@agency/core/setup';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ListRow } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useCall } from '@/hooks/use-call';

type Props = { briefing: Briefing };

/** What the owner has still to do before every creator is tracked and looked after. */
export function NextSteps({ briefing }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { agency, canEdit } = useAgency();
  const setup = useCall('getSetup');
  const [step] = setup.data ? unfinishedSteps(agency, setup.data.finished) : [];
  const { withoutTarget } = briefing;
  const unassigned = agency.seatsUsed > 0 ? briefing.unassigned : 0;
  if (!canEdit || (!step && withoutTarget + unassigned === 0)) return null;

  return (
    <Card title={t('today.next.title')} icon="checkmark-done-outline">
      <View>
        {step && (
          <ListRow
            icon="rocket-outline"
            title={t('setup.resume')}
            subtitle={t(`setup.${step}.title`)}
            onPress={() => router.push('/setup')}
          />
        )}
        {withoutTarget > 0 && (
          <ListRow
            icon="speedometer-outline"
            title={t('today.next.targets')}
            subtitle={t('today.next.withoutTarget', { number: withoutTarget })}
            onPress={() => router.push('/targets')}
          />
        )}
        {unassigned > 0 && (
          <ListRow
            icon="person-add-outline"
            title={t('today.next.assign')}
            subtitle={t('today.next.withoutAgent', { number: unassigned })}
            onPress={() => router.push('/assign')}
          />
        )}
      </View>
    </Card>
  );
}
