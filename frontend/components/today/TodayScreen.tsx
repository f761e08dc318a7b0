import type { Morning } from '@agency/core/today/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Columns, EmptyState, Loaded, Screen } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useCall } from '@/hooks/use-call';
import { useFormat } from '@/hooks/use-format';
import { ActionList } from './ActionList';
import { BriefingCards } from './BriefingCards';
import { MilestonesDueCard } from './MilestonesDueCard';
import { NextSteps } from './NextSteps';

export default function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { agency } = useAgency();
  const today = useCall('getToday');
  return (
    <Screen title={t('nav.today')} eyebrow={format.fullDay(today.data?.date ?? agency.today)}>
      <Loaded query={today}>{(morning) => <MorningView morning={morning} />}</Loaded>
    </Screen>
  );
}

type Props = { morning: Morning };

function MorningView({ morning }: Props): ReactElement {
  const { isOwner } = useAgency();
  const { briefing } = morning;
  const nextSteps = isOwner && <NextSteps briefing={briefing} />;
  if (briefing.totals.creators === 0) {
    return (
      <>
        <NoCreators />
        {nextSteps}
      </>
    );
  }
  const list = <ActionList morning={morning} />;
  return (
    <>
      <BriefingCards briefing={briefing} date={morning.date} />
      {nextSteps}
      {briefing.milestonesDue > 0 ? (
        <Columns main={list} side={<MilestonesDueCard briefing={briefing} />} />
      ) : (
        list
      )}
    </>
  );
}

function NoCreators(): ReactElement {
  const { t } = useTranslation();
  const { isOwner, canEdit } = useAgency();
  const connect = { label: t('today.empty.connect'), onPress: () => router.push('/settings/figures') };
  return (
    <Card>
      <EmptyState
        icon="people-outline"
        title={t(isOwner ? 'today.empty.owner' : 'today.empty.agent')}
        help={t(isOwner ? 'today.empty.ownerHelp' : 'today.empty.agentHelp')}
        action={isOwner && canEdit ? connect : undefined}
      />
    </Card>
  );
}
