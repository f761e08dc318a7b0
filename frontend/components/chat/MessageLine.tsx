import type { Message } from '@agency/core/chat/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { colors, radii, space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import type { OpenThread } from './use-thread';
import { QueuedStatus } from '@/components/outbox/QueuedStatus';
import { WrittenText } from '@/components/ui/WrittenText';

export type Line = { key: string } & (
  { message: Message; previous?: Message } | { entry: OpenThread['queued'][number] }
);

/** Stored messages, oldest first, then those still in the outbox. */
export function linesOf({ page, queued }: OpenThread): Line[] {
  const messages = page?.messages ?? [];
  return [
    ...messages.map((message, index) => ({ key: message.id, message, previous: messages[index - 1] })),
    ...queued.map((entry) => ({ key: entry.clientId, entry })),
  ];
}

type Props = { line: Line; firstUnread: boolean };

export function MessageLine({ line, firstUnread }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { agency } = useAgency();
  if ('entry' in line) {
    return (
      <View testID="message" style={[styles.bubble, styles.queued]}>
        <WrittenText text={line.entry.body} />
        <QueuedStatus entry={line.entry} />
      </View>
    );
  }

  const { message, previous } = line;
  const own = message.senderId === agency.membershipId;
  const date = format.date(message.sentAt);
  const newDay = !previous || format.date(previous.sentAt) !== date;
  return (
    <View>
      {firstUnread && (
        <Text variant="label" color={colors.dark} align="center" style={styles.unread}>
          {t('chat.unreadFrom')}
        </Text>
      )}
      {newDay && (
        <Text variant="caption" muted align="center" style={styles.day}>
          {date}
        </Text>
      )}
      <View testID="message" style={[styles.bubble, own ? styles.own : styles.others]}>
        {!own && (newDay || previous.senderId !== message.senderId) && (
          <Text variant="label" color={colors.dark} numberOfLines={1}>
            {message.senderName ?? t('chat.formerAgent')}
          </Text>
        )}
        <WrittenText text={message.body} color={own ? colors.card : colors.text} />
        <Text variant="caption" align="end" color={own ? colors.tint : colors.muted}>
          {format.time(message.sentAt)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  unread: {
    marginTop: space.sm,
    padding: space.xs,
    borderRadius: radii.chip,
    backgroundColor: colors.tintMid,
  },
  day: { marginTop: space.md, marginBottom: space.xs },
  bubble: {
    maxWidth: '85%',
    gap: 2,
    marginTop: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.row,
    borderWidth: 1,
  },
  own: { alignSelf: 'flex-end', backgroundColor: colors.dark, borderColor: colors.dark },
  others: { alignSelf: 'flex-start', backgroundColor: colors.card, borderColor: colors.tintMid },
  queued: {
    alignSelf: 'flex-end',
    gap: space.xs,
    backgroundColor: colors.card,
    borderColor: colors.primary,
    borderStyle: 'dashed',
  },
});
