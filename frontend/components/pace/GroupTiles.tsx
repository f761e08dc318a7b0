import type { Period } from '@agency/core/pace/display';
import type { Summary } from '@agency/core/roster/summary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/use-format';
import { FigureTile, FigureTiles } from './FigureTile';
import { GroupProjection } from './GroupProjection';

type Props = { summary: Summary; period: Period };

/** A group's total target and projection. */
export function GroupTiles({ summary, period }: Props): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { target } = summary.totals;
  return (
    <FigureTiles>
      <FigureTile
        label={t('overview.totalTarget')}
        value={target === null ? t('pace.no_target') : number(target)}
      />
      <GroupProjection summary={summary} period={period} />
    </FigureTiles>
  );
}
