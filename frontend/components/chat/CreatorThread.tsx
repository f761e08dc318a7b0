import { endOf, newestPosition } from '@agency/core/chat/threads';
import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions, View } from 'react-native';
import { Button, Card, QueryState, Text } from '@/components/ui';
import { useThread } from './use-thread';
import { Composer } from './Composer';
import { linesOf, MessageLine } from './MessageLine';
import { MessengerLink } from './MessengerLink';

type Props = { creatorId: string };

/** The page around it scrolls, so a long thread opens on a screen of its own. */
const SHOWN = 8;
const LOOK_EVERY_MS = 400;

function RecentMessages({ creatorId }: Props): ReactElement {
  const { t } = useTranslation();
  const thread = useThread(creatorId);
  const page = thread.page && endOf(thread.page, SHOWN);
  const lines = linesOf({ ...thread, page });
  const firstUnread = thread.unread[0];
  const unreadFit = !thread.unreadEarlier && lines.some(({ key }) => key === firstUnread?.id);
  const [markerKey, setMarkerKey] = useState<string>();
  if (unreadFit && !markerKey) setMarkerKey(firstUnread?.id);

  // The page's scrolling is not this card's to hear, so it looks whether its end has come into view.
  const log = useRef<View>(null);
  useEffect(() => {
    if (!page || !unreadFit || !thread.watched) return undefined;
    const timer = setInterval(() => {
      log.current?.measureInWindow((_x, top, _width, height) => {
        const bottom = top + height;
        if (bottom > 0 && bottom <= Dimensions.get('window').height) thread.readThrough(newestPosition(page));
      });
    }, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  });

  const more =
    firstUnread && !unreadFit ? t('chat.unread', { count: thread.unreadCount }) : t('chat.earlier');
  return (
    <Card>
      {page ? (
        <MessengerLink creatorId={creatorId} link={page.messengerLink} />
      ) : (
        <QueryState query={thread.query} />
      )}
      {page?.hasEarlier && (
        <Button variant="text" label={more} onPress={() => router.push(`/chat/${creatorId}`)} />
      )}
      {page && lines.length === 0 && <Text muted>{t('chat.emptyCreator')}</Text>}
      <View ref={log} role="log">
        {lines.map((line) => (
          <MessageLine key={line.key} line={line} firstUnread={line.key === markerKey} />
        ))}
      </View>
      <Composer threadId={creatorId} />
    </Card>
  );
}

export function CreatorThread({ creatorId }: Props): ReactElement {
  return <RecentMessages key={creatorId} creatorId={creatorId} />;
}
