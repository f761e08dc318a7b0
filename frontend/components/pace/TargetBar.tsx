import type { Earnings } from '@agency/core/pace/pace';
import { expectedShare, reachedShare, type Period } from '@agency/core/pace/display';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';

type Props = { progress: Earnings; period: Period };

/** Diamonds against target, marked with where they should be by now. */
export function TargetBar({ progress, period }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (progress.target === null) return null;
  const share = reachedShare(progress, 1);
  const done = share !== null && share >= 1;
  return (
    <ProgressBar
      value={Math.min(1, share ?? 0)}
      marker={done ? undefined : (expectedShare(progress, period) ?? undefined)}
      tone={done ? 'green' : 'violet'}
      label={
        share === null
          ? t('pace.no_figures')
          : t('pace.percentReached', { percent: format.percent(share, 1) })
      }
    />
  );
}
