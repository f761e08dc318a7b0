import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, Screen, Spinner } from '@/components/ui';
import { useCall } from '@/hooks/use-call';
import { useMonth } from '@/hooks/use-month';
import { isolate, leftToRight } from '@/utils/bidi';
import { CreatorDetail } from './CreatorDetail';
import { MonthPicker } from '@/components/pace/MonthPicker';
import { nameOf } from '@/components/pace/pace-look';

/** Reads its creator from the list's own reply, so it opens at once, works offline and agrees with the list. */
export default function CreatorScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { otherMonth, setMonth, query, picker } = useMonth();
  const call = useCall('listCreators', { query });
  const curves = useCall('getCreatorCurves', { params: { id }, query });
  const roster = call.data;
  const gone = curves.error?.status === 404;
  const creator = gone ? undefined : roster?.creators.find((each) => each.id === id);

  if (!roster || !creator) {
    return (
      <Screen title={t('creators.detail.title')} back="/creators">
        {otherMonth && !gone && <MonthPicker {...picker} />}
        {!roster && !gone ? (
          <QueryState query={call} />
        ) : call.fetching && !gone ? (
          <Spinner />
        ) : (
          <EmptyState
            icon="person-outline"
            title={t('creators.detail.notFound')}
            help={t('creators.detail.notFoundHelp')}
            action={{ label: t('nav.creators'), onPress: () => router.dismissTo('/creators') }}
          />
        )}
      </Screen>
    );
  }
  const name = nameOf(creator);
  return (
    <Screen
      title={isolate(name)}
      subtitle={name === creator.handle ? undefined : leftToRight(`@${creator.handle}`)}
      back="/creators"
    >
      <CreatorDetail creator={creator} period={roster} curves={curves} onMonthChange={setMonth} />
    </Screen>
  );
}
