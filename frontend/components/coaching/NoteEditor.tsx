import type { Note } from '@agency/core/api/coaching';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog } from '@/components/ui';
import { useAction } from '@/hooks/use-action';
import { useAgency } from '@/hooks/use-agency';
import { NoteForm } from './NoteForm';

type Props = { note: Note };

export function NoteEditor({ note }: Props): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useAgency();
  const update = useAction('updateNote');
  const remove = useAction('deleteNote');
  const [deleting, setDeleting] = useState(false);
  const params = { id: note.id };
  return (
    <NoteForm
      title={t('notes.edit')}
      creatorId={note.creatorId}
      initial={note}
      saving={update.pending}
      onSave={async (body) => (await update.run({ params, body })).ok}
      below={(leave) => (
        <>
          <Button
            variant="outlined"
            icon="trash-outline"
            label={t('common.delete')}
            disabled={!canEdit}
            onPress={() => setDeleting(true)}
          />
          {deleting && (
            <ConfirmDialog
              danger
              title={t('notes.deleteTitle')}
              confirmLabel={t('common.delete')}
              loading={remove.pending}
              onConfirm={async () => {
                const { ok } = await remove.run({ params });
                setDeleting(false);
                if (ok) leave();
              }}
              onClose={() => setDeleting(false)}
            />
          )}
        </>
      )}
    />
  );
}
