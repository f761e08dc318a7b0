import { endOf } from '@agency/core/chat/threads';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, QueryState, Text } from '@/components/ui';
import { useThread } from './use-thread';
import { Composer } from './Composer';
import { linesOf, MessageLine } from './MessageLine';
import { MessengerLink } from './MessengerLink';

type Props = { creatorId: string };

/** The page around it scrolls, so a long thread opens on a screen of its own. */
const SHOWN = 8;

function RecentMessages({ creatorId }: Props): ReactElement {
  const { t } = useTranslation();
  const thread = useThread(creatorId);
  const page = thread.page && endOf(thread.page, SHOWN);
  const lines = linesOf({ ...thread, page });
  return (
    <Card>
      {page ? (
        <MessengerLink creatorId={creatorId} link={page.messengerLink} />
      ) : (
        <QueryState query={thread.query} />
      )}
      {page?.hasEarlier && (
        <Button variant="text" label={t('chat.earlier')} onPress={() => router.push(`/chat/${creatorId}`)} />
      )}
      {page && lines.length === 0 && <Text muted>{t('chat.emptyCreator')}</Text>}
      <View role="log">
        {lines.map((line) => (
          <MessageLine key={line.key} line={line} />
        ))}
      </View>
      <Composer threadId={creatorId} />
    </Card>
  );
}

export function CreatorThread({ creatorId }: Props): ReactElement {
  return <RecentMessages key={creatorId} creatorId={creatorId} />;
}
