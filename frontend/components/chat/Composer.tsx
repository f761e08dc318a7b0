import { socketEvents } from '@agency/core/chat/api';
import { LIMITS } from '@agency/core/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type TextInputKeyPressEvent } from 'react-native';
import { Column, IconButton, Text, TextField } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useLayout } from '@/hooks/use-layout';
import { useOutbox } from '@/components/outbox/use-outbox';
import { useDraft } from './use-draft';

type Props = { threadId: string; onSent?: () => void };

const messageBody = socketEvents['message:send'].payload.shape.body;

/** A phone's field grows with its text by itself; a browser's has to be told. */
function linesFor(text: string, wide: boolean): number {
  return text.split('\n').length + Math.floor(text.length / (wide ? 80 : 32));
}

export function Composer({ threadId, onSent }: Props): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useAgency();
  const { wide } = useLayout();
  const { queue } = useOutbox();
  const [text, type] = useDraft(threadId);
  const checked = messageBody.safeParse(text);
  const problem = text.trim() === '' ? undefined : checked.error?.issues[0]?.code;
  const tooLong = t('form.tooLong', { count: LIMITS.messageCharacters });

  function send(): void {
    if (!checked.success || !canEdit) return;
    queue({ kind: 'message', threadId, body: checked.data });
    type('');
    onSent?.();
  }

  /** On a laptop Enter sends, unless it is choosing a word in an input method. Only browsers report Shift. */
  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as Partial<KeyboardEvent>;
    if (!wide || key !== 'Enter' || shiftKey !== false || isComposing || keyCode === 229) return;
    event.preventDefault();
    send();
  }

  return (
    <Column gap={space.xs}>
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            hideLabel
            multiline
            numberOfLines={Platform.OS === 'web' ? linesFor(text, wide) : undefined}
            label={t('chat.message')}
            placeholder={t('chat.message')}
            value={text}
            onChangeText={type}
            onKeyPress={sendOnEnter}
            editable={canEdit}
            style={styles.input}
            error={problem && (problem === 'too_big' ? tooLong : t('form.invalid'))}
          />
        </View>
        <IconButton
          icon="send"
          label={t('chat.send')}
          color={colors.primary}
          disabled={!checked.success || !canEdit}
          onPress={send}
        />
      </View>
      {!canEdit && (
        <Text variant="caption" muted>
          {t('chat.readOnly')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  field: { flex: 1 },
  input: { minHeight: 48, maxHeight: 140 },
});
