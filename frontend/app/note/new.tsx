import { Redirect, useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoteForm } from '@/components/coaching/NoteForm';
import { useAgency } from '@/hooks/use-agency';
import { useOutbox } from '@/components/outbox/use-outbox';

export default function NewNoteScreen(): ReactElement {
  const { t } = useTranslation();
  const { creatorId } = useLocalSearchParams<{ creatorId?: string }>();
  const { agency } = useAgency();
  const { queue } = useOutbox();
  const saved = useRef(false);
  if (!creatorId) return <Redirect href="/creators" />;
  return (
    <NoteForm
      title={t('notes.new')}
      creatorId={creatorId}
      initial={{ date: agency.today, topics: [], actions: '', followUp: null }}
      onSave={async (note) => {
        // Save can be tapped again while the screen slides away.
        if (saved.current) return false;
        saved.current = true;
        queue({ kind: 'note', threadId: creatorId, note });
        return true;
      }}
    />
  );
}
