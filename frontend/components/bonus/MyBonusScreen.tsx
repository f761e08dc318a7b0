import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthPicker } from '@/components/pace/MonthPicker';
import { Loaded, Screen } from '@/components/ui';
import { useMonth } from '@/hooks/use-month';
import { useRead } from '@/hooks/use-read';
import { BonusBreakdown } from './BonusBreakdown';
import { BonusCard } from './BonusCard';
import { getMyBonus } from './endpoints';

export default function MyBonusScreen(): ReactElement {
  const { t } = useTranslation();
  const { picker, query } = useMonth();
  const bonus = useRead(getMyBonus, { query });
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
