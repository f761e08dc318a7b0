import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Loaded, Screen } from '@/components/ui';
import { useCached, useRead } from '@/hooks/use-read';
import { getNote, listNotes } from './endpoints';
import { StoredNote } from './StoredNote';
import { useCreatorName } from './use-creator-name';

export default function NoteScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, creatorId = '' } = useLocalSearchParams<{ id: string; creatorId?: string }>();
  const read = useRead(getNote, { params: { id } });
  // A note that was never opened is on the device among its creator's notes.
  const listed = useCached(listNotes, { params: { id: creatorId } })?.notes.find((note) => note.id === id);
  const query = read.error?.code === 'not_found' ? read : { ...read, data: read.data ?? listed };
  const name = useCreatorName(query.data?.creatorId);
  return (
    <Screen narrow title={t('notes.one')} subtitle={name} back="/today">
      <Loaded query={query}>
        {(note) => (
          <Card>
            <StoredNote note={note} />
            <Button
              variant="text"
              label={t('chat.figures')}
              onPress={() => router.push(`/creator/${note.creatorId}?tab=notes`)}
            />
          </Card>
        )}
      </Loaded>
    </Screen>
  );
}
