import type { RosterFilter } from '@agency/core/roster/filter';
import { router, type Href } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Row, Sheet } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useLayout } from '@/hooks/use-layout';
import type { MonthParam } from '@/hooks/use-month';

type Props = { monthParam: MonthParam; filter: RosterFilter; report: ReactNode };

/** The ways on from the list: in the title row where they fit, and otherwise in a sheet. */
export function RosterActions({ monthParam: { otherMonth }, filter, report }: Props): ReactElement {
  const { t } = useTranslation();
  const { isOwner } = useAgency();
  const { twoColumns } = useLayout();
  const [open, setOpen] = useState(false);
  const go = (href: Href): void => {
    setOpen(false);
    router.push(href);
  };
  const { search, view, ...narrowing } = filter;
  const onShow = Object.entries({
    ...narrowing,
    view: view !== 'all' ? view : undefined,
    q: search,
    month: otherMonth,
  }).filter(([, value]) => value);
  const buttons = (
    <>
      {report}
      {isOwner && (
        <>
          <Button
            compact
            variant="outlined"
            icon="cloud-upload-outline"
            label={t('nav.import')}
            onPress={() => go('/import')}
          />
          <Button
            compact
            icon="flag-outline"
            label={t('creators.targets')}
            onPress={() => go({ pathname: '/targets', params: Object.fromEntries(onShow) })}
          />
        </>
      )}
    </>
  );
  if (twoColumns)
    return (
      <Row gap={space.sm} wrap>
        {buttons}
      </Row>
    );
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('creators.actions')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('creators.actions')} onClose={() => setOpen(false)}>
          {buttons}
        </Sheet>
      )}
    </>
  );
}
