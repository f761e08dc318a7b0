import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, QueryState } from '@/components/ui';
import { space } from '@/constants/theme';
import { useRead } from '@/hooks/use-read';
import { useSession } from '@/hooks/use-session';
import { refreshAccount, signOut } from '@/store/account';
import { getAgency } from '@/store/agency';

/** Shown until the account and the agency are known, which on a first start needs the server. */
export function Waiting(): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const agency = useRead(getAgency, undefined, { skip: !user });
  const retry = { label: t('common.retry'), onPress: () => refreshAccount() };
  return (
    <View style={styles.page}>
      {user ? (
        <QueryState query={agency} />
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('states.failed')}
          help={t('errors.offline')}
          action={retry}
        />
      )}
      {(!user || agency.error) && <Button variant="text" label={t('common.signOut')} onPress={signOut} />}
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'center', padding: space.lg } });
