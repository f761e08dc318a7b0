import type { Month } from '@agency/core/calendar/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button, ListRow, Sheet } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useWrite } from '@/hooks/use-write';
import { getAgentsCsv, getCreatorsCsv, getMonthWorkbook } from './endpoints';

const REPORTS = [
  { call: getMonthWorkbook, title: 'workbook', help: 'workbookHelp', icon: 'grid-outline' },
  { call: getCreatorsCsv, title: 'byCreator', help: 'csv', icon: 'document-text-outline' },
  { call: getAgentsCsv, title: 'byAgent', help: 'csv', icon: 'people-outline' },
] as const;

type Props = { month: Month };
type ChoiceProps = Props & { report: (typeof REPORTS)[number]; onSaved: () => void };

function ReportChoice({ report, month, onSaved }: ChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { run, pending } = useWrite<(typeof report.call)['contract']>(report.call);

  async function download(): Promise<void> {
    if (!pending && (await run({ query: { month, locale: language } })).ok) onSaved();
  }

  return (
    <ListRow
      icon={report.icon}
      title={t(`reports.${report.title}`)}
      subtitle={t(`reports.${report.help}`)}
      trailing={pending && <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />}
      onPress={download}
    />
  );
}

/** Downloads the month's report on the web, and shares it on a phone. */
export function ReportButton({ month }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Button
        compact
        variant="outlined"
        icon="download-outline"
        label={t('reports.title')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('reports.sheetTitle', { month: format.month(month) })} onClose={close}>
          {REPORTS.map((report) => (
            <ReportChoice key={report.title} report={report} month={month} onSaved={close} />
          ))}
        </Sheet>
      )}
    </>
  );
}
