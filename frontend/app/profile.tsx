import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { UnconfirmedNotice } from '@/components/auth/ResendButton';
import { RoleChoices } from '@/components/auth/RoleChoices';
import { Avatar, Button, Card, Column, Row, ListRow, Screen, Tag, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useOptionalAgency } from '@/hooks/use-agency';
import { useSession } from '@/hooks/use-session';
import { signOut, switchMembership } from '@/store/account';
import { leftToRight } from '@/utils/bidi';
import { startOver } from '@/utils/start-over';

function open(membershipId: string): void {
  switchMembership(membershipId);
  startOver('/');
}

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, memberships, membership } = useSession();
  const place = useOptionalAgency();
  return (
    <Screen narrow title={t('nav.profile')} back="/">
      {user && (
        <Card>
          <Row gap={space.md}>
            <Avatar name={user.displayName} size={56} />
            <Column gap={0} style={styles.person}>
              <Text variant="section">{user.displayName}</Text>
              <Text muted>{leftToRight(user.email)}</Text>
            </Column>
          </Row>
          {!user.emailConfirmed && <UnconfirmedNotice />}
        </Card>
      )}
      <Column>
        {place?.isOwner && (
          <ListRow icon="card-outline" title={t('nav.plan')} onPress={() => router.push('/plan')} />
        )}
        {(place?.isOwner || place?.agency.deputy) && place.allows('read') && (
          <ListRow
            icon="cloud-upload-outline"
            title={t('nav.import')}
            onPress={() => router.push('/import')}
          />
        )}
        <ListRow icon="settings-outline" title={t('nav.settings')} onPress={() => router.push('/settings')} />
        <ListRow icon="help-circle-outline" title={t('help.title')} onPress={() => router.push('/help')} />
      </Column>
      <Card title={t('role.agencies')} icon="business">
        {memberships.map(({ id, agencyName, role }) => (
          <ListRow
            key={id}
            leading={<Avatar name={agencyName} size={32} />}
            title={agencyName}
            subtitle={t(`common.${role}`)}
            trailing={id === membership?.id && <Tag tone="violet" label={t('role.current')} />}
            onPress={id === membership?.id ? undefined : () => open(id)}
          />
        ))}
        <RoleChoices />
      </Card>
      <Button variant="outlined" icon="log-out-outline" label={t('common.signOut')} onPress={signOut} />
    </Screen>
  );
}

const styles = StyleSheet.create({ person: { flex: 1 } });
