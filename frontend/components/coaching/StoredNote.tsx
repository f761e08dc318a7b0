import type { Note } from '@agency/core/coaching/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Row } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useWrite } from '@/hooks/use-write';
import { setFollowUpDone } from './endpoints';
import { NoteCard } from './NoteCard';

type Props = { note: Note };

/** A note that the server holds, with what the reader may do to it. */
export function StoredNote({ note }: Props): ReactElement {
  const { t } = useTranslation();
  const { agency, canEdit } = useAgency();
  const closing = useWrite(setFollowUpDone);
  const { id, followUp, followUpDone } = note;
  const edit = (
    <IconButton
      icon="create-outline"
      label={t('notes.edit')}
      onPress={() => router.push(`/note/${id}/edit`)}
    />
  );
  const setDone = (done: boolean): unknown => closing.run({ params: { id }, body: { done } });
  const closable = canEdit && note.closable && followUp !== null;

  return (
    <NoteCard
      note={note}
      author={note.authorName ?? t('chat.formerAgent')}
      action={
        <Row gap={0}>
          {closable && followUpDone && (
            <IconButton
              icon="arrow-undo-outline"
              label={t('notes.reopenFollowUp')}
              disabled={closing.pending}
              onPress={() => setDone(false)}
            />
          )}
          {canEdit && note.editable && edit}
        </Row>
      }
    >
      {closable && !followUpDone && followUp <= agency.today && (
        <Button
          compact
          variant="outlined"
          icon="checkmark"
          label={t('notes.closeFollowUp')}
          loading={closing.pending}
          onPress={() => setDone(true)}
        />
      )}
    </NoteCard>
  );
}
