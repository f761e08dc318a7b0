import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutbox } from '@/components/outbox/use-outbox';
import { useToday } from '@/hooks/use-today';
import { NoteForm } from './NoteForm';

export default function NewNoteScreen(): ReactElement {
  const { t } = useTranslation();
  const { creatorId } = useLocalSearchParams<{ creatorId?: string }>();
  const today = useToday();
  const { queue } = useOutbox();
  if (!creatorId) return <Redirect href="/creators" />;
  return (
    <NoteForm
      title={t('notes.new')}
      creatorId={creatorId}
      stored={{ date: today, topics: [], actions: '', followUp: null }}
      save={async ({ body }) => ({
        ok: true,
        data: queue({ kind: 'note', threadId: creatorId, note: body }),
      })}
    />
  );
}
