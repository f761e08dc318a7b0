import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Loaded, Screen } from '@/components/ui';
import { useRead } from '@/hooks/use-read';
import { getNote } from './endpoints';
import { StoredNote } from './StoredNote';
import { useCreatorName } from './use-creator-name';

export default function NoteScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(getNote, { params: { id } });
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
