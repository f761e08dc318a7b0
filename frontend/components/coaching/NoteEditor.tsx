import type { Note } from '@agency/core/coaching/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/components/ui';
import { useAction } from '@/hooks/use-action';
import { useAgency } from '@/hooks/use-agency';
import { NoteForm } from './NoteForm';

type Props = { note: Note };

export function NoteEditor({ note }: Props): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useAgency();
  const update = useAction('updateNote');
  const remove = useAction('deleteNote');
  const params = { id: note.id };
  return (
    <NoteForm
      title={t('notes.edit')}
      creatorId={note.creatorId}
      initial={note}
      saving={update.pending}
      onSave={async (body) => (await update.run({ params, body })).ok}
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
