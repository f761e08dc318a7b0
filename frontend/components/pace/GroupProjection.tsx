import { isProjecting, reachedShare, type Period } from '@agency/core/pace/display';
import { hasRunningDay } from '@agency/core/pace/explanation';
import { groupProgress, type Summary } from '@agency/core/roster/summary';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { FigureTile } from './FigureTile';

type Props = { summary: Summary; period: Period; compact?: boolean };

/** A group's one projection, which counts everyone. Its variants wait behind a tap. */
export function GroupProjection({ summary, period, compact }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { number, percent } = useFormat();
  const [explaining, setExplaining] = useState(false);
  if (!isProjecting(groupProgress(summary), period)) return null;
  const { target, projected, projectedAtClose, targetedProjected } = summary.totals;
  const share = reachedShare({ diamonds: targetedProjected, target });
  return (
    <>
      <FigureTile
        label={t('figures.projected')}
        value={number(projected)}
        compact={compact}
        onExplain={() => setExplaining(true)}
      />
      {explaining && (
        <Sheet title={t('pace.why.title')} onClose={() => setExplaining(false)}>
          <Text>{t('overview.groupWhy', { projected: number(projected) })}</Text>
          {share !== null && (
            <Text>
              {t('overview.shareWhy', {
                projected: number(targetedProjected),
                target: number(target),
                percent: percent(share),
              })}
            </Text>
          )}
          {hasRunningDay(summary) && <Text>{t('pace.atClose', { value: number(projectedAtClose) })}</Text>}
        </Sheet>
      )}
    </>
  );
}
