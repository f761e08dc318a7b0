import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, Text } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { restart } from '@/services/direction';
import { signOut } from '@/store/account';
import { directionProps } from '@/utils/bidi';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View {...directionProps} style={styles.page}>
      <EmptyState
        icon="bug-outline"
        title={t('states.crashed')}
        help={t('states.crashedHelp')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
      <Button variant="text" label={t('states.restart')} onPress={() => restart('/')} />
      <Button variant="text" label={t('common.signOut')} onPress={() => signOut().then(retry)} />
      <Text variant="caption" align="center" selectable>
        {error.message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', padding: space.lg, backgroundColor: colors.page },
});
