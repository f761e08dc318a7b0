import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, EmptyState } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';

type Props = {
  /** Given when there are creators, and the filters hide them all. */
  onClear?: () => void;
  isPast?: boolean;
};

export function RosterEmpty({ onClear, isPast }: Props): ReactElement {
  const { t } = useTranslation();
  const { isOwner } = useAgency();
  if (onClear) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('creators.empty.noMatchTitle')}
        help={t('creators.empty.noMatchHelp')}
        action={{ label: t('creators.clearFilters'), onPress: onClear }}
      />
    );
  }
  if (isPast) return <EmptyState icon="calendar-outline" title={t('creators.empty.pastTitle')} />;
  if (!isOwner) {
    return (
      <EmptyState
        icon="people-outline"
        title={t('creators.empty.agentTitle')}
        help={t('creators.empty.agentHelp')}
      />
    );
  }
  return (
    <Column gap={0}>
      <EmptyState
        icon="people-outline"
        title={t('creators.empty.ownerTitle')}
        help={t('creators.empty.ownerHelp')}
        action={{ label: t('creators.empty.connect'), onPress: () => router.push('/settings/figures') }}
      />
      <Button
        variant="outlined"
        icon="cloud-upload-outline"
        label={t('nav.import')}
        onPress={() => router.push('/import')}
        style={styles.upload}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  upload: { alignSelf: 'center' },
});
