import type { Totals } from '@agency/core/pace/totals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PropertyRow } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';

type Props = { totals: Totals };

/** The part of an agent's past month that came from creators they may no longer see. */
export function MovedAwayRow({ totals }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <PropertyRow
      label={t('figures.movedAway', { count: totals.creators })}
      value={format.number(totals.diamonds)}
    />
  );
}
