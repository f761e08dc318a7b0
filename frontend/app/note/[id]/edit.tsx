import type { Note } from '@agency/core/coaching/api';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoteEditor } from '@/components/coaching/NoteEditor';
import { QueryState, Screen } from '@/components/ui';
import { useCall } from '@/hooks/use-call';

export default function EditNoteScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  // The form starts from a fresh read and then stays, so nothing typed is replaced or taken away.
  const [note, setNote] = useState<Note>();
  const query = useCall('getNote', { params: { id } }, { skip: note !== undefined });
  if (!note && query.data && !query.fetching) setNote(query.data);
  if (note) return <NoteEditor note={note} />;
  return (
    <Screen narrow title={t('notes.edit')} back="/creators">
      <QueryState query={query} />
    </Screen>
  );
}
