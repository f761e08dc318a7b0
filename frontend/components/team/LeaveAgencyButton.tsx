import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog } from '@/components/ui';
import { useOptionalAgency } from '@/hooks/use-agency';
import { useWrite } from '@/hooks/use-write';
import { refreshAccount } from '@/store/account';
import { isolate } from '@/utils/bidi';
import { leaveAgency } from './endpoints';

/** For an agent. Anyone else gets nothing. */
export function LeaveAgencyButton(): ReactElement | null {
  const { t } = useTranslation();
  const place = useOptionalAgency();
  const leave = useWrite(leaveAgency);
  const [asking, setAsking] = useState(false);
  if (!place || place.isOwner || place.viewingAs) return null;

  async function confirm(): Promise<void> {
    if (!(await leave.run()).ok) return;
    setAsking(false);
    await refreshAccount();
    router.replace('/');
  }

  return (
    <>
      <Button
        variant="outlined"
        icon="exit-outline"
        label={t('team.leave')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          danger
          title={t('team.leaveTitle', { name: isolate(place.agency.name) })}
          message={t('team.leaveHelp')}
          confirmLabel={t('team.leave')}
          loading={leave.pending}
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
