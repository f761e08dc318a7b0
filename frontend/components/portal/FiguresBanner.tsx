import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { problemText, refusedFileName } from '@/components/imports/problem-text';
import { Banner, toast } from '@/components/ui';
import { useWrite } from '@/hooks/use-write';
import { useOptionalAgency } from '@/hooks/use-agency';
import { useRead } from '@/hooks/use-read';
import { useFormat } from '@/hooks/use-format';
import type { Failure } from '@/services/failure';
import { isolate } from '@/utils/bidi';
import { dismissRefusedUpload, getFigureSources } from './endpoints';
import { usePortalConnection } from './use-portal-connection';

function QuestionsBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (usePathname() === '/import') return null;
  const answer = { label: t('imports.ask.title'), onPress: () => router.push('/import') };
  return <Banner tone="amber" message={t('imports.ask.open')} action={answer} />;
}

/** Tells the owner when figures have stopped arriving, or may be wrong, for a reason that only they can mend. */
export function FiguresBanner(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const context = useOptionalAgency();
  const concerned = context !== null && context.isOwner && context.canEdit;
  const { data } = useRead(getFigureSources, undefined, { skip: !concerned });
  const dismiss = useWrite(dismissRefusedUpload);
  const { connect, connecting } = usePortalConnection();
  if (!concerned || !data) return null;

  async function reconnect(): Promise<void> {
    if (connecting) return;
    const failure = await connect();
    if (failure) toast(failure, { tone: 'red' });
  }

  const { status, problem, lastSyncAt, refusedUpload, openQuestions } = data;
  const refusal = refusedUpload && ({ code: refusedUpload.error, details: refusedUpload.details } as Failure);
  const since = lastSyncAt ? [t('portal.updatedAt', { time: format.instant(lastSyncAt) })] : [];
  return (
    <>
      {status === 'error' && problem && (
        <Banner
          tone="red"
          message={[t(`portal.problem.${problem}`), ...since].join(' ')}
          action={{ label: t('portal.reconnect'), onPress: reconnect }}
        />
      )}
      {openQuestions > 0 && <QuestionsBanner />}
      {refusedUpload && refusal && (
        <Banner
          tone="amber"
          title={t('portal.key.refused', {
            file: isolate(refusedFileName(refusal) ?? format.instant(refusedUpload.at)),
          })}
          message={problemText(t, format, refusal, 1)}
          action={{ label: t('common.close'), onPress: () => dismiss.run() }}
        />
      )}
    </>
  );
}
