import { monthOf } from '@agency/core/calendar/dates';
import type { ImportRecord } from '@agency/core/imports/api';
import { Redirect, router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Columns, ListRow, Loaded, Notice, Screen } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useRead } from '@/hooks/use-read';
import { listImports } from './endpoints';
import { ImportHistory } from './ImportHistory';
import { ImportPanel } from './ImportPanel';
import { OpenQuestions } from './OpenQuestions';

type Props = {
  /** Other features' notices to the owner, shown above the upload. */
  notices: ReactNode;
};

/** The owner's upload and history. A deputy gets the upload alone. */
export default function ImportScreen({ notices }: Props): ReactElement {
  const { t } = useTranslation();
  const { agency, isOwner, canEdit } = useAgency();
  const history = useRead(listImports, undefined, { skip: !isOwner });
  const [applied, setApplied] = useState<ImportRecord | null>(null);
  if (!isOwner && !agency.deputy) return <Redirect href="/today" />;

  const isUndone = history.data?.imports.some(({ id, undoneAt }) => id === applied?.id && undoneAt !== null);
  const questions = history.data?.questions ?? [];
  const needsPlan = history.data?.needsPlan && agency.subscriptionState === 'none';
  const seePlans = { label: t('nav.plan'), onPress: () => router.push('/plan') };
  const seeCreators = ({ through }: ImportRecord): void => {
    const month = monthOf(through);
    router.dismissTo({ pathname: '/creators', params: month === monthOf(agency.today) ? {} : { month } });
  };

  const upload = (
    <>
      {applied && !isUndone && (
        <Notice
          tone="green"
          message={t('imports.applied')}
          action={{ label: t('imports.seeCreators'), onPress: () => seeCreators(applied) }}
        />
      )}
      {isOwner && notices}
      {canEdit && questions.length > 0 && <OpenQuestions questions={questions} />}
      {needsPlan ? (
        <Notice tone="violet" message={t('imports.needsPlan')} action={seePlans} />
      ) : (
        <Card>
          <ImportPanel onChosen={() => setApplied(null)} onApplied={setApplied} />
        </Card>
      )}
    </>
  );

  return (
    <Screen title={t('nav.import')} back="/creators" narrow={!isOwner}>
      {isOwner ? (
        <Columns
          main={
            <>
              {upload}
              {applied && !isUndone && applied.added === applied.creators && agency.seatsUsed > 0 && (
                <ListRow
                  icon="people-outline"
                  title={t('imports.assign')}
                  onPress={() => router.push('/assign')}
                />
              )}
              <ListRow
                icon="sync-outline"
                title={t('portal.title')}
                subtitle={t('portal.subtitle')}
                onPress={() => router.push('/settings/figures')}
              />
            </>
          }
          side={<Loaded query={history}>{({ imports }) => <ImportHistory imports={imports} />}</Loaded>}
        />
      ) : (
        upload
      )}
    </Screen>
  );
}
