import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LeaveAgencyButton } from '@/components/team/LeaveAgencyButton';
import { Button, Card } from '@/components/ui';
import { useOptionalAgency } from '@/hooks/use-agency';
import { signOut } from '@/store/account';
import { DeleteAccountButton } from './DeleteAccountButton';
import { DeleteAgencyDialog } from './DeleteAgencyDialog';

/** The ways out, which stay open in every state of the plan. */
export function AccountActions(): ReactElement {
  const { t } = useTranslation();
  const place = useOptionalAgency();
  const [deleting, setDeleting] = useState(false);
  return (
    <Card>
      <Button
        variant="outlined"
        icon="log-out-outline"
        label={t('common.signOut')}
        onPress={() => signOut()}
      />
      {place && <LeaveAgencyButton />}
      {place?.isOwner && (
        <Button
          variant="text"
          icon="trash-outline"
          label={t('deletion.agency')}
          onPress={() => setDeleting(true)}
        />
      )}
      <DeleteAccountButton />
      {place && deleting && (
        <DeleteAgencyDialog name={place.agency.name} onClose={() => setDeleting(false)} />
      )}
    </Card>
  );
}
