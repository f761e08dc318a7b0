import { searchThreads } from '@agency/core/chat/threads';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ThreadRow } from '@/components/chat/ThreadRow';
import { UnsentCard } from '@/components/outbox/UnsentCard';
import { EmptyState, ListScreen, QueryState, SearchField } from '@/components/ui';
import { useCall } from '@/hooks/use-call';

export default function ChatScreen(): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useCall('listThreads');
  const creators = useCall('listCreators', { query: {} }).data?.creators;
  return (
    <ListScreen
      narrow
      title={t('nav.chat')}
      header={
        <>
          <UnsentCard />
          <SearchField label={t('chat.search')} value={search} onChangeText={setSearch} />
        </>
      }
      data={query.data ? searchThreads(query.data.threads, creators ?? [], search) : []}
      renderItem={({ item }) => <ThreadRow thread={item} />}
      ListEmptyComponent={
        query.data ? (
          <EmptyState icon="search-outline" title={t('common.noMatches')} />
        ) : (
          <QueryState query={query} />
        )
      }
    />
  );
}
