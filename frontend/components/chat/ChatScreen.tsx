import { searchThreads } from '@agency/core/chat/threads';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoster } from '@/components/creators/use-roster';
import { useCoverLabel } from '@/components/members/use-cover-label';
import { UnsentCard } from '@/components/outbox/UnsentCard';
import { useOutbox } from '@/components/outbox/use-outbox';
import { Button, EmptyState, ListScreen, QueryState, SearchField } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useRead } from '@/hooks/use-read';
import { listThreads } from './endpoints';
import { PasteNumbersSheet } from './MessengerSheets';
import { ThreadRow } from './ThreadRow';

export default function ChatScreen(): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useAgency();
  const coverLabel = useCoverLabel();
  const [search, setSearch] = useState('');
  const [pasting, setPasting] = useState(false);
  const query = useRead(listThreads);
  const creators = useRoster().data?.creators ?? [];
  const covered = new Map(creators.flatMap(({ id, agentId, covered }) => (covered ? [[id, agentId]] : [])));
  const pending = new Map(
    useOutbox().entries.flatMap((entry) =>
      entry.kind === 'message' && entry.refusal === null ? [[entry.threadId, entry.body]] : [],
    ),
  );
  const found = query.data ? searchThreads(query.data.threads, creators, search) : [];
  const leads = ({ id, kind }: (typeof found)[number]): boolean => kind === 'team' || pending.has(id);

  return (
    <>
      <ListScreen
        narrow
        title={t('nav.chat')}
        actions={
          canEdit &&
          creators.length > 0 && (
            <Button
              compact
              variant="outlined"
              icon="call-outline"
              label={t('chat.paste.title')}
              onPress={() => setPasting(true)}
            />
          )
        }
        header={
          <>
            <UnsentCard />
            <SearchField label={t('chat.search')} value={search} onChangeText={setSearch} />
          </>
        }
        data={[...found.filter(leads), ...found.filter((thread) => !leads(thread))]}
        renderItem={({ item }) => (
          <ThreadRow
            thread={item}
            pending={pending.get(item.id)}
            coverLabel={coverLabel(covered.get(item.id))}
          />
        )}
        ListEmptyComponent={
          query.data ? (
            <EmptyState icon="search-outline" title={t('common.noMatches')} />
          ) : (
            <QueryState query={query} />
          )
        }
      />
      {pasting && <PasteNumbersSheet onClose={() => setPasting(false)} />}
    </>
  );
}
