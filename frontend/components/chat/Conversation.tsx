import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { nameOf } from '@/components/pace/pace-look';
import { Button, EmptyState, IconButton, QueryState, Screen } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useCall } from '@/hooks/use-call';
import { useThread } from './use-thread';
import { Composer } from './Composer';
import { linesOf, MessageLine, type Line } from './MessageLine';
import { MessengerLink } from './MessengerLink';

type Props = { threadId: string };

export function Conversation({ threadId }: Props): ReactElement {
  const { t } = useTranslation();
  const isTeam = threadId === useAgency().agency.id;
  const roster = useCall('listCreators', { query: {} }, { skip: isTeam });
  const creator = roster.data?.creators.find(({ id }) => id === threadId);
  const thread = useThread(threadId);
  const list = useRef<FlatList<Line>>(null);
  const { page } = thread;
  const lines = linesOf(thread).reverse();
  const gone = thread.query.error?.code === 'not_found';
  const earlier = page?.hasEarlier && (
    <Button
      variant="text"
      label={t('chat.earlier')}
      loading={thread.loadingEarlier}
      onPress={thread.loadEarlier}
    />
  );

  return (
    <Screen
      fill
      narrow
      back="/chat"
      title={isTeam ? t('chat.team') : creator ? nameOf(creator) : t('nav.chat')}
      actions={
        creator && (
          <IconButton
            icon="stats-chart-outline"
            label={t('chat.figures')}
            onPress={() => router.push(`/creator/${threadId}`)}
          />
        )
      }
      footer={
        !gone && <Composer threadId={threadId} onSent={() => list.current?.scrollToOffset({ offset: 0 })} />
      }
    >
      {!page && <QueryState query={thread.query} />}
      {page && !isTeam && <MessengerLink creatorId={threadId} link={page.messengerLink} />}
      {page && lines.length === 0 && (
        <EmptyState
          icon="chatbubbles-outline"
          title={t('chat.noMessages')}
          help={isTeam ? t('chat.emptyTeam') : t('chat.emptyCreator')}
        />
      )}
      {lines.length > 0 && (
        <FlatList
          ref={list}
          inverted
          role="log"
          tabIndex={0}
          data={lines}
          // The list draws its rows in batches, which would push a footer away from under a finger.
          renderItem={({ item, index }) => (
            <View>
              {index === lines.length - 1 && earlier}
              <MessageLine line={item} />
            </View>
          )}
          initialNumToRender={20}
          keyboardShouldPersistTaps="handled"
          style={styles.list}
          contentContainerStyle={styles.messages}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  messages: { paddingVertical: space.md },
});
