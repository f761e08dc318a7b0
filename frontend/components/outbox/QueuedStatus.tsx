import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, ConfirmButton, Row, Tag, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { failureText, type Failure } from '@/services/failure';
import { copyText } from '@/services/sharing';
import { useAppDispatch } from '@/store/hooks';
import { outboxActions, type Queued } from '@/store/outbox';

type Props = { entry: Queued };

export function textOf(entry: Queued): string {
  if (entry.kind === 'message') return entry.body;
  return [...entry.note.topics, entry.note.actions].filter(Boolean).join('\n');
}

/** "Pending", or "Not sent" with the cause and what can be done about it. */
export function QueuedStatus({ entry }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clientId, refusal } = entry;
  if (refusal === null) return <Tag label={t('outbox.pending')} tone="amber" icon="time-outline" />;

  return (
    <Column gap={space.xs}>
      <Tag label={t('outbox.notSent')} tone="red" icon="alert-circle-outline" />
      <Text variant="caption" muted>
        {refusal === 'not_found'
          ? t('outbox.creatorGone')
          : failureText(t, { code: refusal as Failure['code'], status: 0, details: {} })}
      </Text>
      <Row gap={0} wrap>
        {refusal !== 'no_membership' && (
          <Button
            compact
            variant="text"
            label={t('common.retry')}
            onPress={() => dispatch(outboxActions.marked({ clientId, refusal: null }))}
          />
        )}
        <Button compact variant="text" label={t('common.copy')} onPress={() => copyText(textOf(entry))} />
        <ConfirmButton
          compact
          variant="text"
          label={t('common.delete')}
          title={t('outbox.discard')}
          onConfirm={() => dispatch(outboxActions.removed(clientId))}
        />
      </Row>
    </Column>
  );
}
