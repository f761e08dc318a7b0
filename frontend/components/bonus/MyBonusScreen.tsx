import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthPicker } from '@/components/pace/MonthPicker';
import { Loaded, Screen } from '@/components/ui';
import { useCall } from '@/hooks/use-call';
import { useMonth } from '@/hooks/use-month';
import { BonusBreakdown } from './BonusBreakdown';
import { BonusCard } from './BonusCard';

export default function MyBonusScreen(): ReactElement {
  const { t } = useTranslation();
  const { picker, query } = useMonth();
  const bonus = useCall('getMyBonus', { query });
  return (
    <Screen narrow title={t('nav.bonus')} actions={<MonthPicker {...picker} />}>
      <Loaded query={bonus}>
        {(data) => (
          <>
            <BonusCard bonus={data} />
            <BonusBreakdown bonus={data} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
