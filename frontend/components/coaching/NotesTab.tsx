import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueuedStatus } from '@/components/outbox/QueuedStatus';
import { Button, Card, EmptyState, IconButton, QueryState } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useCall } from '@/hooks/use-call';
import { useOutbox } from '@/components/outbox/use-outbox';
import { NoteCard } from './NoteCard';

type Props = { creatorId: string };

const STEP = 20;

export function NotesTab({ creatorId }: Props): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useAgency();
  const query = useCall('listNotes', { params: { id: creatorId } });
  const [shown, setShown] = useState(STEP);
  const notes = query.data?.notes ?? [];
  const queued = useOutbox()
    .entriesFor('note', creatorId)
    .filter((entry) => !notes.some(({ clientId }) => clientId === entry.clientId))
    .reverse();
  const write = (): void => router.push({ pathname: '/note/new', params: { creatorId } });

  return (
    <Card
      title={t('notes.title')}
      icon="document-text-outline"
      action={canEdit && <Button compact icon="add" label={t('notes.new')} onPress={write} />}
    >
      {queued.map((entry) => (
        <NoteCard key={entry.clientId} note={entry.note}>
          <QueuedStatus entry={entry} />
        </NoteCard>
      ))}
      {!query.data && <QueryState query={query} />}
      {query.data && notes.length + queued.length === 0 && (
        <EmptyState icon="document-text-outline" title={t('notes.none')} help={t('notes.noneHelp')} />
      )}
      {notes.slice(0, shown).map((note) => (
        <NoteCard
          key={note.id}
          note={note}
          author={note.authorName ?? t('chat.formerAgent')}
          action={
            canEdit &&
            note.editable && (
              <IconButton
                icon="create-outline"
                label={t('notes.edit')}
                onPress={() => router.push(`/note/${note.id}/edit`)}
              />
            )
          }
        />
      ))}
      {notes.length > shown && (
        <Button variant="text" label={t('common.showMore')} onPress={() => setShown(shown + STEP)} />
      )}
    </Card>
  );
}
