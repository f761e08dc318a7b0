import type { Month } from '@agency/core/calendar/dates';
import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthPicker } from '@/components/pace/MonthPicker';
import { ReportButton } from '@/components/reports/ReportButton';
import { Button, IconButton, Row, type Screen } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useLayout } from '@/hooks/use-layout';

interface Heading {
  heading: Pick<ComponentProps<typeof Screen>, 'title' | 'back' | 'actions'>;
  /** The month's tools, where the title row has no room for them. */
  toolbar: ReactNode;
}

export function useHeading(month: Month, onMonthChange: (month: Month) => void): Heading {
  const { t } = useTranslation();
  const { today } = useAgency().agency;
  const { twoColumns } = useLayout();
  const monthTools = (
    <Row spread wrap>
      <MonthPicker ahead month={month} today={today} onChange={onMonthChange} />
      <ReportButton month={month} />
    </Row>
  );
  const actions = (
    <>
      {twoColumns && monthTools}
      <Button
        compact
        variant="text"
        label={t('goals.title')}
        onPress={() => router.push({ pathname: '/goals', params: { month } })}
      />
      <IconButton
        icon="settings-outline"
        label={t('targets.settings')}
        onPress={() => router.push('/settings/tiers')}
      />
    </>
  );
  return {
    heading: { title: t('targets.title'), back: '/creators', actions },
    toolbar: !twoColumns && monthTools,
  };
}
