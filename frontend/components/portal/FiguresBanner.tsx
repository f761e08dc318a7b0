import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { problemText, refusedFileName } from '@/components/imports/problem-text';
import { Banner } from '@/components/ui';
import { useAction } from '@/hooks/use-action';
import { useOptionalAgency } from '@/hooks/use-agency';
import { useCall } from '@/hooks/use-call';
import { useFormat } from '@/hooks/use-format';
import type { Failure } from '@/services/failure';
import { isolate } from '@/utils/bidi';

/** Tells the owner when figures have stopped arriving for a reason that only they can mend. */
export function FiguresBanner(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const context = useOptionalAgency();
  const concerned = context !== null && context.isOwner && context.canEdit;
  const { data } = useCall('getFigureSources', undefined, { skip: !concerned });
  const dismiss = useAction('dismissRefusedUpload');
  if (!concerned || !data) return null;

  const { status, lastSyncAt, refusedUpload } = data;
  const refusal = refusedUpload && ({ code: refusedUpload.error, details: refusedUpload.details } as Failure);
  return (
    <>
      {status === 'error' && (
        <Banner
          tone="red"
          message={
            lastSyncAt
              ? t('portal.expiredSince', { time: format.instant(lastSyncAt) })
              : t('portal.problem.expired')
          }
          action={{ label: t('portal.reconnect'), onPress: () => router.navigate('/settings/figures') }}
        />
      )}
      {refusedUpload && refusal && (
        <Banner
          tone="amber"
          title={t('portal.key.refused', {
            file: isolate(refusedFileName(refusal) ?? format.instant(refusedUpload.at)),
          })}
          message={problemText(t, format, refusal, 1)}
          action={{ label: t('common.close'), onPress: () => dismiss.run({}) }}
        />
      )}
    </>
  );
}
