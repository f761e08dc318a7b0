import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueuedStatus } from '@/components/outbox/QueuedStatus';
import { Button, Card, EmptyState, QueryState } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useRead } from '@/hooks/use-read';
import { useOutbox } from '@/components/outbox/use-outbox';
import { listNotes } from './endpoints';
import { NoteCard } from './NoteCard';
import { StoredNote } from './StoredNote';

type Props = { creatorId: string };

/** A button that becomes the page, and offers the one after. */
function LaterNotes({ creatorId, page }: Props & { page: number }): ReactElement {
  const { t } = useTranslation();
  const [wanted, setWanted] = useState(false);
  const query = useRead(listNotes, { params: { id: creatorId }, query: { page } }, { skip: !wanted });
  if (!wanted) return <Button variant="text" label={t('common.showMore')} onPress={() => setWanted(true)} />;
  if (!query.data) return <QueryState query={query} />;
  return (
    <>
      {query.data.notes.map((note) => (
        <StoredNote key={note.id} note={note} />
      ))}
      {query.data.hasMore && <LaterNotes creatorId={creatorId} page={page + 1} />}
    </>
  );
}

export function NotesTab({ creatorId }: Props): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useAgency();
  const query = useRead(listNotes, { params: { id: creatorId } });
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
      {notes.map((note) => (
        <StoredNote key={note.id} note={note} />
      ))}
      {query.data?.hasMore && <LaterNotes creatorId={creatorId} page={2} />}
    </Card>
  );
}
