import type { Thread } from '@agency/core/chat/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Icon, Row, Tag, Text, Touchable } from '@/components/ui';
import { colors, radii, space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { WrittenText } from '@/components/ui/WrittenText';

type Props = {
  thread: Thread;
  /** The newest message that still waits to be sent to it. */
  pending: string | undefined;
  coverLabel: string | null;
};

const FACE = 44;

export function ThreadRow({ thread, pending, coverLabel }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, kind, preview, unread } = thread;
  const title = thread.creatorName ?? t('chat.team');
  return (
    <Touchable role="link" style={styles.row} onPress={() => router.push(`/chat/${id}`)}>
      {kind === 'team' ? (
        <View style={styles.team}>
          <Icon name="people" color={colors.card} />
        </View>
      ) : (
        <Avatar name={title} size={FACE} />
      )}
      <View style={styles.grow}>
        <Row gap={space.sm}>
          <Text variant="rowTitle" numberOfLines={1} style={styles.grow}>
            {title}
          </Text>
          {pending && <Tag label={t('outbox.pending')} tone="amber" icon="time-outline" />}
          {preview && !pending && (
            <Text variant="caption" muted>
              {format.instant(preview.sentAt)}
            </Text>
          )}
        </Row>
        <Row gap={space.sm}>
          <Row gap={space.xs} style={styles.grow}>
            {preview && !pending && (
              <Text variant="label" muted numberOfLines={1} style={styles.sender}>
                {preview.senderName?.split(' ')[0] ?? t('chat.formerAgent')}
              </Text>
            )}
            <View style={styles.grow}>
              <WrittenText
                text={pending ?? preview?.body ?? t('chat.noMessages')}
                muted={unread === 0}
                selectable={false}
                numberOfLines={1}
              />
            </View>
          </Row>
          {unread > 0 && <Tag tone="violet" label={t('chat.unread', { count: unread })} />}
        </Row>
        {coverLabel && <Tag tone="blue" label={coverLabel} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    marginBottom: space.sm,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  team: {
    width: FACE,
    height: FACE,
    borderRadius: FACE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
  sender: { maxWidth: '45%' },
  grow: { flex: 1 },
});
