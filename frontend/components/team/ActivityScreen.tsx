import { ACTIVITY_TOPICS, type ActivityTopic } from '@agency/core/team/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listMembers } from '@/components/members/endpoints';
import { memberNamer } from '@/components/members/names';
import { Button, Chip, ChipRow, Column, EmptyState, QueryState, Screen } from '@/components/ui';
import { space } from '@/constants/theme';
import { useRead } from '@/hooks/use-read';
import { ActivityLine } from './ActivityLine';
import { listActivity } from './endpoints';

export default function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const [topic, setTopic] = useState<ActivityTopic>();
  return (
    <Screen narrow title={t('activity.title')} back="/team">
      <ChipRow scroll>
        {[undefined, ...ACTIVITY_TOPICS].map((each) => (
          <Chip
            key={each ?? ''}
            label={each ? t(`activity.topic.${each}`) : t('common.all')}
            selected={each === topic}
            onPress={() => setTopic(each)}
          />
        ))}
      </ChipRow>
      <Column gap={space.sm}>
        <Page key={topic} topic={topic} />
      </Column>
    </Screen>
  );
}

/** Each page draws the next one, so a refreshed first page leaves no gap before the second. */
function Page({ topic, before }: { topic?: ActivityTopic; before?: number }): ReactElement {
  const { t } = useTranslation();
  const page = useRead(listActivity, { query: { topic, before } });
  const members = useRead(listMembers);
  const [continued, setContinued] = useState(false);
  if (!page.data || !members.data) return <QueryState query={page.data ? members : page} />;
  const nameOf = memberNamer(t, members.data.members);
  const { entries, next } = page.data;
  if (entries.length === 0) {
    return <EmptyState icon="time-outline" title={t('activity.emptyTitle')} help={t('activity.emptyHelp')} />;
  }
  return (
    <>
      {entries.map((entry) => (
        <ActivityLine key={entry.id} entry={entry} nameOf={nameOf} />
      ))}
      {next !== null && continued && <Page topic={topic} before={next} />}
      {next !== null && !continued && (
        <Button variant="text" label={t('common.showMore')} onPress={() => setContinued(true)} />
      )}
    </>
  );
}
