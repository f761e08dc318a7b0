import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Text } from '@/components/ui';
import { AccountActions } from './AccountActions';

/** The address for deletion that Google Play's listing links to. */
export default function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen narrow title={t('deletion.account')} back="/settings">
      <Text>{t('deletion.accountHelp')}</Text>
      <AccountActions />
    </Screen>
  );
}
