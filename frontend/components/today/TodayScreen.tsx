import type { Message } from '@agency/core/chat/api';
import type { Morning } from '@agency/core/today/api';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UploadPrompt } from '@/components/imports/UploadPrompt';
import { LastMonthCard } from '@/components/reports/LastMonthCard';
import { Card, Column, EmptyState, Loaded, Screen, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useRead } from '@/hooks/use-read';
import { onSocket } from '@/services/socket';
import { patchCached } from '@/store/endpoints';
import { ActionList } from './ActionList';
import { BriefingCard } from './BriefingCard';
import { getToday } from './endpoints';
import { NextSteps } from './NextSteps';

function showContact({ threadId, senderName }: Message): void {
  patchCached(getToday, undefined, ({ date, actions }) => {
    const item = actions.find(({ creatorId }) => creatorId === threadId);
    if (item) item.lastContact = { date, by: senderName };
  });
}

export default function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { agency } = useAgency();
  const today = useRead(getToday);
  useEffect(() => onSocket('message:new', showContact), []);
  const { wide } = useLayout();
  const date = format.fullDay(today.data?.date ?? agency.today);
  return (
    <Screen
      title={t('nav.today')}
      {...(wide ? { eyebrow: date } : { actions: <Text variant="eyebrow">{date}</Text> })}
    >
      <Loaded query={today}>{(morning) => <MorningView morning={morning} />}</Loaded>
    </Screen>
  );
}

type Props = { morning: Morning };

function MorningView({ morning }: Props): ReactElement {
  const { isOwner } = useAgency();
  const { twoColumns } = useLayout();
  const { briefing, actions } = morning;
  const hasCreators = briefing.totals.creators > 0;
  const aside = (
    <>
      <LastMonthCard />
      {isOwner && <NextSteps briefing={briefing} />}
    </>
  );
  const asideFirst = twoColumns || actions.length === 0;
  // An agent with no creators may still be covering another's.
  const isEmpty = !hasCreators && actions.length === 0;
  return (
    <Column gap={twoColumns ? space.md : space.sm}>
      <UploadPrompt finishedThrough={briefing.lastClose?.through} />
      {hasCreators && <BriefingCard briefing={briefing} date={morning.date} />}
      {isEmpty && <NoCreators />}
      {asideFirst && aside}
      {!isEmpty && <ActionList morning={morning} aside={!asideFirst && aside} />}
    </Column>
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
