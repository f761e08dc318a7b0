import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton, QueryState, Screen } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useRead } from '@/hooks/use-read';
import { useWrite } from '@/hooks/use-write';
import { deleteNote, editNote, getNote } from './endpoints';
import { NoteForm } from './NoteForm';

export default function EditNoteScreen(): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useAgency();
  const params = { id: useLocalSearchParams<{ id: string }>().id };
  const query = useRead(getNote, { params });
  const update = useWrite(editNote, { quiet: true });
  const remove = useWrite(deleteNote);
  const note = query.data;
  if (!note) {
    return (
      <Screen narrow title={t('notes.edit')} back="/creators">
        <QueryState query={query} />
      </Screen>
    );
  }
  return (
    <NoteForm
      title={t('notes.edit')}
      creatorId={note.creatorId}
      stored={note}
      save={({ edits }) => update.run({ params, body: edits })}
      below={(leave) => (
        <ConfirmButton
          variant="outlined"
          icon="trash-outline"
          label={t('common.delete')}
          title={t('notes.deleteTitle')}
          disabled={!canEdit}
          onConfirm={async () => (await remove.run({ params })).ok && leave()}
        />
      )}
    />
  );
}
