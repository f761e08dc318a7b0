import type { Bonus } from '@agency/core/bonus/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { nameOf } from '@/components/pace/pace-look';
import { Button, Card, Properties, PropertyRow } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';

type Props = { bonus: Bonus; collapsible?: boolean };

const STEP = 50;

export function BonusBreakdown({ bonus, collapsible }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const [shown, setShown] = useState(STEP);
  const { rule, rows, movedAway, amount, currency } = bonus;
  if (rule === null || amount === null) return null;

  function basisOf(projected: number | null, target?: number | null): string {
    if (projected === null) return t('pace.no_figures');
    if (rule?.type === 'percent_of_diamonds' || target === undefined)
      return t('bonus.rowProjected', { count: projected });
    return target === null ? t('pace.no_target') : t('bonus.rowTarget', { projected, target });
  }

  return (
    <Card title={t('bonus.breakdown')} icon="list-outline" collapsible={collapsible}>
      <Properties>
        {rows.slice(0, shown).map((row) => (
          <PropertyRow
            key={row.creatorId}
            label={nameOf(row)}
            help={basisOf(row.projected, row.target)}
            value={format.currency(row.amount, currency)}
          />
        ))}
        {rows.length > shown && (
          <Button variant="text" label={t('common.showMore')} onPress={() => setShown(shown + STEP)} />
        )}
        {movedAway && (
          <PropertyRow
            label={t('figures.movedAway', { count: movedAway.creators })}
            help={basisOf(movedAway.projected)}
            value={format.currency(movedAway.amount, currency)}
          />
        )}
        <PropertyRow total label={t('bonus.projected')} value={format.currency(amount, currency)} />
      </Properties>
    </Card>
  );
}
