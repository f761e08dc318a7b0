import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { colors, space, widths } from '@/constants/theme';
import type { Reading } from '@/hooks/use-read';
import { failureText } from '@/services/failure';
import { Button, type Offer } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = { icon: IconName; title: string; help?: string; action?: Offer };

export function EmptyState({ icon, title, help, action }: Props): ReactElement {
  return (
    <View style={styles.state}>
      <View style={styles.circle}>
        <Icon name={icon} size={28} />
      </View>
      <Text variant="section" align="center">
        {title}
      </Text>
      {help ? (
        <Text muted align="center" style={styles.help}>
          {help}
        </Text>
      ) : null}
      {action && <Button {...action} />}
    </View>
  );
}

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator size={32} aria-label={t('common.loading')} />
    </View>
  );
}

/** What stands in for data that is not there. */
export function QueryState({
  query,
}: {
  query: Pick<Reading<unknown>, 'error' | 'fetching' | 'refetch'>;
}): ReactElement {
  const { t } = useTranslation();
  const { error, fetching, refetch } = query;
  if (!error || fetching) return <Spinner />;
  const retry = { label: t('common.retry'), onPress: refetch };
  if (error.code === 'offline')
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('states.offline')}
        help={t('states.offlineHelp')}
        action={retry}
      />
    );
  if (error.code === 'not_found')
    return <EmptyState icon="search-outline" title={t('states.notFound')} help={t('states.notFoundHelp')} />;
  if (error.code === 'forbidden')
    return <EmptyState icon="lock-closed-outline" title={failureText(t, error)} />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('states.failed')}
      help={failureText(t, error)}
      action={retry}
    />
  );
}

export function Loaded<Data>({
  query,
  children,
}: {
  query: Reading<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  return query.data === undefined ? <QueryState query={query} /> : children(query.data);
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.md, paddingVertical: space.xl },
  circle: {
    width: 64,
    height: 64,
    borderRadius: 32,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
  },
  help: { maxWidth: widths.signIn },
});
