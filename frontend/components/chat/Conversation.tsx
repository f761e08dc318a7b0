import { MESSAGE_PAGE } from '@agency/core/chat/api';
import { router } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useRoster } from '@/components/creators/use-roster';
import { useCoverLabel } from '@/components/members/use-cover-label';
import { nameOf } from '@/components/pace/pace-look';
import { Button, EmptyState, IconButton, QueryState, Screen } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useOnline } from '@/hooks/use-session';
import { useReadingPlace } from './use-reading-place';
import { useThread, type OpenThread } from './use-thread';
import { Composer } from './Composer';
import { linesOf, MessageLine } from './MessageLine';
import { MessengerLink } from './MessengerLink';

type Props = { threadId: string };

/** The rest of a longer backlog is loaded on request. */
const LOADED_UNASKED = 5 * MESSAGE_PAGE;

/** Loads history back to the first unread message, trying each page once. */
function useBacklog({ page, unreadEarlier, query, loadEarlier }: OpenThread): void {
  const wanted = unreadEarlier && !query.fetching && page && page.messages.length < LOADED_UNASKED;
  const before = useOnline() && wanted ? page.messages[0]?.position : undefined;
  const tried = useRef<number>(undefined);
  useEffect(() => {
    if (before !== undefined && before !== tried.current) void loadEarlier();
    tried.current = before;
  });
}

export function Conversation({ threadId }: Props): ReactElement {
  const { t } = useTranslation();
  const isTeam = threadId === useAgency().agency.id;
  const roster = useRoster(undefined, { skip: isTeam });
  const creator = roster.data?.creators.find(({ id }) => id === threadId);
  const thread = useThread(threadId);
  const coverLabel = useCoverLabel();
  const { page } = thread;
  const lines = linesOf(thread);
  const list = useRef<ScrollView>(null);
  const place = useReadingPlace(list, thread, lines);
  useBacklog(thread);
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
      subtitle={coverLabel(creator?.agentId) ?? undefined}
      actions={
        creator && (
          <IconButton
            icon="stats-chart-outline"
            label={t('chat.figures')}
            onPress={() => router.push(`/creator/${threadId}`)}
          />
        )
      }
      footer={!gone && <Composer threadId={threadId} onSent={place.goToEnd} />}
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
      {thread.unreadEarlier && lines.length >= LOADED_UNASKED && (
        <Button variant="text" label={t('chat.readAll')} onPress={thread.readAll} />
      )}
      {lines.length > 0 && (
        <ScrollView
          ref={list}
          role="log"
          tabIndex={0}
          onLayout={place.onLayout}
          onScroll={place.onScroll}
          scrollEventThrottle={16}
          keyboardShouldPersistTaps="handled"
          style={[styles.list, !place.placed && styles.unplaced]}
          contentContainerStyle={styles.messages}
        >
          {lines.map((line, index) => (
            <View key={line.key} onLayout={(event) => place.onLineLayout(line.key, event)}>
              {index === 0 && earlier}
              <MessageLine line={line} firstUnread={line.key === place.markerKey} />
            </View>
          ))}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginBottom: space.sm },
  unplaced: { opacity: 0 },
  messages: { flexGrow: 1, justifyContent: 'flex-end' },
});
