import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthPicker } from '@/components/pace/MonthPicker';
import { nameOf } from '@/components/pace/pace-look';
import { EmptyState, QueryState, Screen } from '@/components/ui';
import { useMonth } from '@/hooks/use-month';
import { useCached, useRead } from '@/hooks/use-read';
import { isolate, leftToRight } from '@/utils/bidi';
import { CreatorDetail, type CreatorParts } from './CreatorDetail';
import { getCreatorPage, listCreators, rosterInput } from './endpoints';

/** One request brings the page. Until it answers, and offline, the figures come from the list's stored reply. */
export function CreatorScreen({ parts }: { parts: CreatorParts }): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { otherMonth, setMonth, query, picker } = useMonth();
  const page = useRead(getCreatorPage, { params: { id }, query });
  const roster = useCached(listCreators, rosterInput(otherMonth));
  const listed = roster?.creators.find((each) => each.id === id);
  const isFresh = page.data && !page.fetching && !page.error;
  const period = listed && !isFresh ? roster : page.data;
  const creator = listed && !isFresh ? listed : page.data?.creator;
  const heading = { title: t('creators.detail.title'), back: '/creators' } as const;

  if (page.error?.status === 404) {
    return (
      <Screen {...heading}>
        <EmptyState
          icon="person-outline"
          title={t('creators.detail.notFound')}
          help={t('creators.detail.notFoundHelp')}
          action={{ label: t('nav.creators'), onPress: () => router.dismissTo('/creators') }}
        />
      </Screen>
    );
  }
  if (!period || !creator) {
    return (
      <Screen {...heading}>
        {otherMonth && <MonthPicker {...picker} />}
        {page.data ? (
          <EmptyState icon="calendar-outline" title={t('creators.detail.notJoined')} />
        ) : (
          <QueryState query={page} />
        )}
      </Screen>
    );
  }
  const name = nameOf(creator);
  return (
    <Screen
      {...heading}
      title={isolate(name)}
      subtitle={creator.handle && name !== creator.handle ? leftToRight(`@${creator.handle}`) : undefined}
    >
      <CreatorDetail creator={creator} period={period} page={page} parts={parts} onMonthChange={setMonth} />
    </Screen>
  );
}
