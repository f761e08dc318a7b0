import { isProjecting, reachedShare, type Period } from '@agency/core/pace/display';
import { hasRunningDay } from '@agency/core/pace/explanation';
import { groupProgress, type Summary } from '@agency/core/roster/summary';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureTile, FigureTiles } from './FigureTile';
import { Sheet, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';

type Props = { summary: Summary; period: Period };

/** A group's total target and projection. */
export function GroupTiles({ summary, period }: Props): ReactElement {
  const { t } = useTranslation();
  const { number, percent } = useFormat();
  const [explaining, setExplaining] = useState(false);
  const { target, projected, projectedAtClose, targetedProjected, creators } = summary.totals;
  const share = reachedShare({ diamonds: targetedProjected, target });
  const projecting = isProjecting(groupProgress(summary), period);
  // Only those with a target compare with the total target, so everyone's projection gets a tile of its own.
  const hasUntargeted = projected !== targetedProjected;
  const atClose = hasRunningDay(summary) && t('pace.atClose', { value: number(projectedAtClose) });
  const explain = (): void => setExplaining(true);
  return (
    <FigureTiles>
      <FigureTile
        label={t('overview.totalTarget')}
        value={target === null ? t('pace.no_target') : number(target)}
        notes={[t('overview.creatorCount', { number: number(creators) })]}
      />
      {projecting && share !== null && (
        <FigureTile
          label={t('figures.projected')}
          value={number(targetedProjected)}
          notes={[t('pace.percentProjected', { percent: percent(share) }), !hasUntargeted && atClose]}
          onExplain={explain}
        />
      )}
      {projecting && hasUntargeted && (
        <FigureTile
          label={t('overview.allProjected')}
          value={number(projected)}
          notes={[atClose]}
          onExplain={explain}
        />
      )}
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
        </Sheet>
      )}
    </FigureTiles>
  );
}
